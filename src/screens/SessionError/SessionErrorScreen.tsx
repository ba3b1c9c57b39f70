import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { sessionEnded } from '@/api/baseApi';
import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { selectIsInForeground } from '@/store/environment';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { restoreSession } from '@/store/sessionThunks';

/** Shown while the secure store cannot be read, as on iOS before the first unlock. */
export function SessionErrorScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isInForeground = useAppSelector(selectIsInForeground);

  useEffect(() => {
    if (isInForeground) void dispatch(restoreSession());
  }, [dispatch, isInForeground]);

  return (
    <View className="flex-1 bg-page">
      <MessageView
        icon="lock-alert"
        title="Couldn’t open your account"
        message="Your phone didn’t let Sidestand read your saved sign-in."
      >
        <Button label="Try again" icon="refresh" onPress={() => dispatch(restoreSession())} />
        <Button
          variant="secondary"
          label="Sign in again"
          onPress={() => dispatch(sessionEnded())}
        />
      </MessageView>
    </View>
  );
}
