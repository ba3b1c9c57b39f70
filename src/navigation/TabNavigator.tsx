import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { AlarmsScreen } from '@/screens/Alarms/AlarmsScreen';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { ProfileScreen } from '@/screens/Profile/ProfileScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';
import { useAlertStatusRefresh } from './useAlertStatusRefresh';
import { useCachedExpiry } from './useCachedExpiry';
import { useCommandFailureNotice } from './useCommandFailureNotice';
import { useFirstDeviceRedirect } from './useFirstDeviceRedirect';
import { usePushGateway } from './usePushGateway';
import { useUnreadAlarmCount } from './useUnreadAlarmCount';

const Tab = createBottomTabNavigator<TabParamList>();

/** Stays mounted for the whole session, so it also hosts the session-long subscriptions. */
export function TabNavigator(): ReactElement {
  api.useGetAccountQuery();
  api.useGetServerConfigQuery();
  api.useListDevicesQuery();
  useCachedExpiry();
  usePushGateway();
  useAlertStatusRefresh();
  useCommandFailureNotice();
  useFirstDeviceRedirect();
  const unreadAlarmCount = useUnreadAlarmCount();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} unreadAlarmCount={unreadAlarmCount} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Alarms" component={AlarmsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
