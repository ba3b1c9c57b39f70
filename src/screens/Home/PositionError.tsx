import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

interface PositionErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function PositionError({ error, onRetry }: PositionErrorProps): ReactElement {
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile icon="cloud-alert" tone="warning" />
        <View className="flex-1">
          <Text role="heading" variant="strong">
            Couldn’t load the position
          </Text>
          <Text variant="caption" color="muted">
            {getErrorMessage(error)}
          </Text>
        </View>
      </View>
      <Button variant="secondary" icon="refresh" label="Try again" onPress={onRetry} />
    </>
  );
}
