import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { FormNotice } from '../FormNotice';
import { Text } from '../Text';
import type { AvatarFlow, AvatarStep } from './avatarFlow';
import { PhotoFrame } from './PhotoFrame';

function UploadProgress({ progress }: { progress: number }): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="min-h-14 justify-center gap-2"
    >
      <View className="flex-row justify-between">
        <Text variant="control">Uploading…</Text>
        <Text variant="control" color="muted">
          {percent}%
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 rounded-full bg-ink" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

interface PhotoStepProps {
  flow: AvatarFlow;
  step: Extract<AvatarStep, { image: unknown }>;
  isOnline: boolean;
}

/** The chosen photo before, during and after a failed upload. */
export function PhotoStep({ flow, step, isOnline }: PhotoStepProps): ReactElement {
  const uploadImage = (): Promise<void> => flow.uploadImage(step.image);
  return (
    <>
      <PhotoFrame>
        <Image
          accessibilityLabel="New photo"
          source={step.image.uri}
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
      {step.name === 'review' && (
        <>
          <FormNotice isOnline={isOnline} />
          <Button icon="check" label="Use photo" isDisabled={!isOnline} onPress={uploadImage} />
          <Button variant="secondary" label="Retake" onPress={flow.openCamera} />
        </>
      )}
      {step.name === 'uploading' && (
        <>
          <UploadProgress progress={flow.progress} />
          <Button variant="secondary" label="Cancel" onPress={flow.closePicker} />
        </>
      )}
      {step.name === 'failed' && (
        <>
          <FormNotice isOnline={isOnline} errorMessage={step.errorMessage} />
          {step.canRetry && (
            <Button icon="refresh" label="Try again" isDisabled={!isOnline} onPress={uploadImage} />
          )}
          <Button variant="secondary" label="Choose another photo" onPress={flow.openPicker} />
        </>
      )}
    </>
  );
}
