import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { api } from '@/api/api';
import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { ErrorView } from '@/components/ErrorView';
import { Header } from '@/components/Header';
import { MessageView } from '@/components/MessageView';
import type { TabScreenProps } from '@/navigation/types';
import { selectDevices, selectSelectedDevice } from '@/store/devicesSlice';
import { useAppSelector } from '@/store/hooks';

import { DeviceChip } from './DeviceChip';
import { DeviceHome } from './DeviceHome';
import { DeviceSwitcherSheet } from './DeviceSwitcherSheet';
import { HomeSkeleton } from './HomeSkeleton';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { error, isFetching, refetch } = api.useListDevicesQuery();
  const devices = useAppSelector(selectDevices);
  const device = useAppSelector(selectSelectedDevice);
  const displayName = useAppSelector((state) => state.account.user?.displayName);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  if (devices && device) {
    const openSwitcher = devices.length > 1 ? () => setIsSwitcherOpen(true) : undefined;
    return (
      <>
        <DeviceHome
          device={device}
          header={<DeviceChip device={device} onPress={openSwitcher} />}
        />
        {isSwitcherOpen && (
          <DeviceSwitcherSheet
            devices={devices}
            selectedImei={device.imei}
            onClose={() => setIsSwitcherOpen(false)}
          />
        )}
      </>
    );
  }

  if (!devices && (isFetching || !error)) return <HomeSkeleton />;

  return (
    <View className="flex-1 bg-page">
      <Header title={displayName ? `Hello, ${displayName}` : 'Hello'} />
      {devices ? (
        <MessageView
          icon="motorbike"
          title="Add your first device"
          message="Scan the barcode on your tracker and see your bike on the map."
        >
          <Button icon="plus" label="Add Device" onPress={() => navigation.navigate('AddDevice')} />
        </MessageView>
      ) : (
        <ErrorView
          title="Couldn’t load your devices"
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      )}
    </View>
  );
}
