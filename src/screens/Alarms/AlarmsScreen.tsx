import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Header } from '@/components/Header';
import { ServiceExpiredView } from '@/components/ServiceExpiredView';
import { useRenewService } from '@/hooks/useRenewService';
import type { AlarmFilter } from '@/store/alarmsSlice';
import { selectDevices } from '@/store/devicesSlice';
import { useAppSelector } from '@/store/hooks';

import { AlarmFilterBar } from './AlarmFilterBar';
import { AlarmList } from './AlarmList';
import { MarkAllReadButton } from './MarkAllReadButton';

export function AlarmsScreen(): ReactElement {
  const [filter, setFilter] = useState<AlarmFilter>('all');
  const renewService = useRenewService();
  const hasUnreadAlarms = useAppSelector((state) => state.alarms.unreadCount > 0);
  const devices = useAppSelector(selectDevices) ?? [];
  const expiredNicknames = devices
    .filter((device) => device.isExpired)
    .map(({ nickname }) => nickname);
  const isEveryDeviceExpired = devices.length > 0 && expiredNicknames.length === devices.length;

  return (
    <View className="flex-1 bg-page">
      <Header title="Alarms" action={hasUnreadAlarms && <MarkAllReadButton />} />
      {isEveryDeviceExpired ? (
        <ServiceExpiredView onRenew={renewService} />
      ) : (
        <>
          <AlarmFilterBar value={filter} onChange={setFilter} />
          {expiredNicknames.length > 0 && (
            <View className="px-gutter pt-2">
              <Banner
                tone="danger"
                icon="calendar-remove"
                message={`Service expired: no alarms for ${expiredNicknames.join(', ')}.`}
                action={{ label: 'Renew', onPress: renewService }}
              />
            </View>
          )}
          <AlarmList key={filter} filter={filter} onShowAll={() => setFilter('all')} />
        </>
      )}
    </View>
  );
}
