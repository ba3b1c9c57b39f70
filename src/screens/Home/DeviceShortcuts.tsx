import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-12 grow flex-row items-center justify-center gap-1 rounded-field bg-control px-1.5 active:opacity-70"
    >
      <Icon name={icon} size={19} />
      <Text variant="control">{label}</Text>
    </Pressable>
  );
}

export function DeviceShortcuts({ imei }: { imei: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Shortcut
        icon="map-marker-path"
        label="History"
        onPress={() => navigation.navigate('HistoryTrack', { imei })}
      />
      <Shortcut
        icon="bell-outline"
        label="Alarms"
        onPress={() => navigation.navigate('Tabs', { screen: 'Alarms' })}
      />
      <Shortcut
        icon="tune-variant"
        label="Settings"
        onPress={() => navigation.navigate('DeviceSettings', { imei })}
      />
    </View>
  );
}
