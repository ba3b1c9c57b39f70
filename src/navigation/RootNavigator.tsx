import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';
import { AboutScreen } from '@/screens/About/AboutScreen';
import { AddDeviceScreen } from '@/screens/AddDevice/AddDeviceScreen';
import { AlarmDetailScreen } from '@/screens/AlarmDetail/AlarmDetailScreen';
import { AlertSetupScreen } from '@/screens/AlertSetup/AlertSetupScreen';
import { ChangePasswordScreen } from '@/screens/ChangePassword/ChangePasswordScreen';
import { ConfirmEmailScreen } from '@/screens/ConfirmEmail/ConfirmEmailScreen';
import { DeviceSettingsScreen } from '@/screens/DeviceSettings/DeviceSettingsScreen';
import { FindVehicleScreen } from '@/screens/FindVehicle/FindVehicleScreen';
import { ForgotPasswordScreen } from '@/screens/ForgotPassword/ForgotPasswordScreen';
import { HistoryTrackScreen } from '@/screens/HistoryTrack/HistoryTrackScreen';
import { SessionErrorScreen } from '@/screens/SessionError/SessionErrorScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { SignUpScreen } from '@/screens/SignUp/SignUpScreen';
import { useAppSelector } from '@/store/hooks';

import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

// From iOS 26, a swipe to the right anywhere goes back, also on a map or the playback slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

export function RootNavigator(): ReactElement | null {
  const sessionStatus = useAppSelector((state) => state.session.status);
  if (sessionStatus === 'restoring') return null;

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {sessionStatus === 'restoreFailed' && (
          <Stack.Screen name="SessionError" component={SessionErrorScreen} />
        )}
        {sessionStatus === 'signedIn' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
            <Stack.Screen name="AlertSetup" component={AlertSetupScreen} />
            <Stack.Screen name="FindVehicle" component={FindVehicleScreen} />
            <Stack.Screen name="HistoryTrack" component={HistoryTrackScreen} />
            <Stack.Screen name="AlarmDetail" component={AlarmDetailScreen} />
            <Stack.Screen name="DeviceSettings" component={DeviceSettingsScreen} />
            <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        )}
        {sessionStatus === 'signedOut' && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
