import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { User } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { shadows } from '@/constants/theme';
import { useAvatarPicker } from '@/hooks/useAvatarPicker';

import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileHeader({ user }: { user: User }): ReactElement {
  const { openPicker, pickerSheet } = useAvatarPicker();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Change photo"
        onPress={openPicker}
        className="rounded-full bg-card p-1 active:opacity-80"
      >
        <Avatar kind="user" avatarUrl={user.avatarUrl} size={96} />
        <View
          className="absolute -right-1 bottom-0 rounded-full bg-card p-2"
          style={shadows.floating}
        >
          <Icon name="camera" size={19} />
        </View>
      </Pressable>
      {/* The left padding equals the pencil's width, which centres the name. */}
      <Pressable
        role="button"
        aria-label={`Edit name: ${user.displayName}`}
        onPress={() => setIsEditingName(true)}
        className="mt-1 min-h-12 max-w-full flex-row items-center gap-2 pl-7 active:opacity-60"
      >
        <Text variant="title" maxFontSizeMultiplier={1.3} className="shrink text-center">
          {user.displayName}
        </Text>
        <Icon name="pencil-outline" size={20} />
      </Pressable>
      <Text className="max-w-full text-center">
        {[user.email, user.phoneNumber].filter(Boolean).join('\n')}
      </Text>
      {isEditingName && (
        <DisplayNameSheet displayName={user.displayName} onClose={() => setIsEditingName(false)} />
      )}
      {pickerSheet}
    </>
  );
}
