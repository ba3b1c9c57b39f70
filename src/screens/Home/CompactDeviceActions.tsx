import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';

/** Home's actions in one row, for a short window. Alarms stays reachable through its tab. */
export function CompactDeviceActions({ imei }: { imei: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2">
      <Button
        label="Find Vehicle"
        className="flex-1"
        onPress={() => navigation.navigate('FindVehicle', { imei })}
      />
      <IconButton
        variant="filled"
        icon="map-marker-path"
        accessibilityLabel="History"
        onPress={() => navigation.navigate('HistoryTrack', { imei })}
      />
      <IconButton
        variant="filled"
        icon="tune-variant"
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('DeviceSettings', { imei })}
      />
    </View>
  );
}
