import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Device } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { shadows } from '@/constants/theme';

const CHIP_CLASSES = 'min-h-12 shrink flex-row items-center gap-2 rounded-full bg-card pl-1.5';

interface DeviceChipProps {
  device: Device;
  /** Opens the switcher. Without it the chip only names the device. */
  onPress?: () => void;
}

export function DeviceChip({ device, onPress }: DeviceChipProps): ReactElement {
  const content = (
    <>
      <Avatar kind="device" avatarUrl={device.avatarUrl} size={36} />
      <Text variant="button" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
        {device.nickname}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View className={`${CHIP_CLASSES} pr-[18px]`} style={shadows.floating}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${device.nickname}, switch device`}
      onPress={onPress}
      className={`${CHIP_CLASSES} pr-3 active:opacity-70`}
      style={shadows.floating}
    >
      {content}
      <Icon name="chevron-down" />
    </Pressable>
  );
}
