import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectDevices } from '@/store/devicesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { newSignInHandled } from '@/store/sessionSlice';

/** Opens Add Device once after a sign-in to an account that has no device. */
export function useFirstDeviceRedirect(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isNewSignIn = useAppSelector((state) => state.session.isNewSignIn);
  const deviceCount = useAppSelector((state) => selectDevices(state)?.length);

  useEffect(() => {
    if (!isNewSignIn || deviceCount === undefined) return;
    dispatch(newSignInHandled());
    if (deviceCount === 0) navigation.navigate('AddDevice');
  }, [deviceCount, dispatch, isNewSignIn, navigation]);
}
