import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Device } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAvatarPicker } from '@/hooks/useAvatarPicker';
import { formatImei } from '@/utils/imei';

import { RenameSheet } from './RenameSheet';

export function IdentityCard({ device }: { device: Device }): ReactElement {
  const { openPicker, pickerSheet } = useAvatarPicker({ imei: device.imei });
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <Card>
        <View className="-mr-2 flex-row items-center gap-3.5 py-3.5">
          <Pressable
            role="button"
            aria-label="Change photo"
            onPress={openPicker}
            className="active:opacity-70"
          >
            <Avatar kind="device" avatarUrl={device.avatarUrl} size={56} />
            <View className="absolute -bottom-1 -right-1 rounded-full border-2 border-card bg-brand p-1">
              <Icon name="camera" size={13} />
            </View>
          </Pressable>
          <View className="flex-1">
            <Text variant="strong">{device.nickname}</Text>
            <Text selectable variant="caption" color="muted">
              IMEI {formatImei(device.imei)}
            </Text>
          </View>
          <IconButton
            variant="plain"
            icon="pencil-outline"
            accessibilityLabel="Rename"
            onPress={() => setIsRenaming(true)}
          />
        </View>
      </Card>
      {isRenaming && <RenameSheet device={device} onClose={() => setIsRenaming(false)} />}
      {pickerSheet}
    </>
  );
}
