import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/constants/theme';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import type { AvatarFlow, SourceErrorCode } from './avatarFlow';

const SOURCE_ERROR_MESSAGES: Record<SourceErrorCode, string> = {
  cameraDenied: 'Camera access is off. Allow it in Settings to take a photo.',
  cameraFailed: 'The camera isn’t working. Try again, or choose from your library.',
  unreadablePhoto: 'We couldn’t open that photo. Choose another one.',
};

interface SourceStepProps {
  flow: AvatarFlow;
  errorCode?: SourceErrorCode;
  /** True while the system's picker is open and while its photo is being prepared. */
  isPicking?: boolean;
  onOpenSettings: () => void;
}

export function SourceStep({
  flow,
  errorCode,
  isPicking = false,
  onOpenSettings,
}: SourceStepProps): ReactElement {
  return (
    <>
      {errorCode && (
        <Banner tone="warning" icon="alert-circle" message={SOURCE_ERROR_MESSAGES[errorCode]} />
      )}
      {errorCode === 'cameraDenied' && (
        <Button icon="cog-outline" label="Open Settings" onPress={onOpenSettings} />
      )}
      <View>
        <ListRow
          title="Take photo"
          leading={<IconTile icon="camera-outline" tone="neutral" />}
          onPress={isPicking ? undefined : flow.openCamera}
        />
        <View className="h-px bg-border" />
        <ListRow
          title="Choose from library"
          leading={<IconTile icon="image-outline" tone="neutral" />}
          trailing={isPicking ? <ActivityIndicator color={colors.ink} /> : undefined}
          onPress={isPicking ? undefined : flow.openLibrary}
        />
      </View>
      <Button variant="secondary" label="Cancel" onPress={flow.closePicker} />
    </>
  );
}
