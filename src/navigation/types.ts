import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Alarms: undefined;
  Profile: undefined;
};

export type StackParamList = {
  SessionError: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { identifier: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddDevice: undefined;
  AlertSetup: undefined;
  FindVehicle: { imei: string };
  HistoryTrack: { imei: string };
  AlarmDetail: { alarmId: string };
  DeviceSettings: { imei: string };
  ConfirmEmail: undefined;
  ChangePassword: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackParamList {}
  }
}
