import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { api } from '@/api/api';
import { getErrorMessage } from '@/api/errors';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/store/hooks';
import { showErrorToast } from '@/utils/feedback';

export function MarkAllReadButton(): ReactElement {
  const [markAllAlarmsRead, { isLoading }] = api.useMarkAllAlarmsReadMutation();
  // An alarm that the app has not loaded stays unread, and so keeps its backup mail.
  const receivedUntil = useAppSelector((state) => state.alarms.countedAt);

  async function handlePress(): Promise<void> {
    const { error } = await markAllAlarmsRead({ receivedUntil });
    if (error) showErrorToast(getErrorMessage(error));
  }

  return (
    <Pressable
      role="button"
      disabled={isLoading}
      onPress={handlePress}
      className="min-h-12 justify-center rounded-full bg-card px-4 active:opacity-70"
    >
      <Text variant="control" color={isLoading ? 'muted' : 'ink'} maxFontSizeMultiplier={1.2}>
        Mark all read
      </Text>
    </Pressable>
  );
}
