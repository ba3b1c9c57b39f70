import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useCachedExpiry } from '@/hooks/useCachedExpiry';
import { useCommandFailureNotice } from '@/hooks/useCommandFailureNotice';
import { usePushGateway } from '@/hooks/usePushGateway';
import { useUnreadAlarmCount } from '@/hooks/useUnreadAlarmCount';
import { AlarmsScreen } from '@/screens/Alarms/AlarmsScreen';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { ProfileScreen } from '@/screens/Profile/ProfileScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';
import { useFirstDeviceRedirect } from './useFirstDeviceRedirect';

const Tab = createBottomTabNavigator<TabParamList>();

/** Stays mounted for the whole session, so it also hosts the session-long subscriptions. */
export function TabNavigator(): ReactElement {
  api.useGetAccountQuery();
  api.useGetServerConfigQuery();
  api.useListDevicesQuery();
  useCachedExpiry();
  usePushGateway();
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
