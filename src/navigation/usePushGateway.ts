import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { api } from '@/api/api';
import { useServices } from '@/services/ServicesContext';
import { deviceSelected } from '@/store/devicesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';

const INVALIDATED_TAGS = {
  connected: ['Account', 'Devices', 'Alarms'],
  alarmsChanged: ['Alarms'],
  // Unbinding, renaming and expiry also change the alarm list.
  devicesChanged: ['Devices', 'Alarms'],
  // The refetch gets a 401, which signs the app out.
  sessionRevoked: ['Account'],
} as const;

function usePushRegistration(): void {
  const { pushGateway, getPushIdentity } = useServices();
  const store = useStore<RootState>();
  const userId = useAppSelector((state) => state.account.user?.id);

  useEffect(() => {
    const isSignedIn = (): boolean => store.getState().session.status === 'signedIn';
    void getPushIdentity().then(({ deviceToken, platform }) => {
      if (userId === undefined || !isSignedIn()) return;
      void pushGateway.register(userId, deviceToken, platform);
    });
    return () => {
      // Android also unmounts the app when it is swiped away, and delivery must outlive that.
      if (!isSignedIn()) void pushGateway.unregister();
    };
  }, [getPushIdentity, pushGateway, store, userId]);
}

function useNotificationTaps(): void {
  const { pushGateway } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(
    () =>
      pushGateway.onOpen((payload) => {
        if (payload.kind === 'alarm') {
          navigation.navigate('AlarmDetail', { alarmId: payload.alarmId });
        } else if (payload.kind === 'expiryReminder') {
          dispatch(deviceSelected(payload.imei));
          navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
        }
      }),
    [dispatch, navigation, pushGateway],
  );
}

function useLiveUpdates(): void {
  const { pushGateway } = useServices();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      pushGateway.onSignal((signal) => {
        dispatch(api.util.invalidateTags([...INVALIDATED_TAGS[signal]]));
      }),
    [dispatch, pushGateway],
  );
  useEffect(
    () =>
      pushGateway.onReceive(({ kind }) => {
        if (kind === 'alarm') dispatch(api.util.invalidateTags(['Alarms']));
        if (kind === 'expiryReminder') dispatch(api.util.invalidateTags(['Devices']));
      }),
    [dispatch, pushGateway],
  );
}

/** Connects the signed-in session to the push gateway. Mount it once, inside the navigator. */
export function usePushGateway(): void {
  usePushRegistration();
  useNotificationTaps();
  useLiveUpdates();
}
