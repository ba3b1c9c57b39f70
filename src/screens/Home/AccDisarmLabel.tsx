import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

export function AccDisarmLabel({ isOn }: { isOn: boolean }): ReactElement {
  const color = isOn ? 'warningText' : 'muted';
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={isOn ? 'shield-key' : 'shield-check'} size={16} color={color} />
      <Text variant="caption" color={color}>
        {isOn ? 'ACC disarm on' : 'ACC disarm off'}
      </Text>
    </View>
  );
}
