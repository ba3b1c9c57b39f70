import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Device } from '@/api/generated';
import { ServiceExpiredView } from '@/components/ServiceExpiredView';
import { useRenewService } from '@/hooks/useRenewService';

import { DeviceShortcuts } from './DeviceShortcuts';
import { ExpiryBanner } from './ExpiryBanner';

interface ExpiredHomeProps {
  device: Device;
  header: ReactNode;
}

export function ExpiredHome({ device, header }: ExpiredHomeProps): ReactElement {
  const insets = useSafeAreaInsets();
  const renewService = useRenewService();
  return (
    <View className="flex-1 bg-card">
      <View className="gap-2.5 px-4" style={{ paddingTop: insets.top + 10 }}>
        <View className="flex-row">{header}</View>
        <ExpiryBanner device={device} />
      </View>
      <ServiceExpiredView onRenew={renewService}>
        <DeviceShortcuts imei={device.imei} />
      </ServiceExpiredView>
    </View>
  );
}
