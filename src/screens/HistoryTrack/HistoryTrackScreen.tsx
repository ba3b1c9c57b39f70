import { useState, type ReactElement } from 'react';

import { DeviceGoneView } from '@/components/DeviceGoneView';
import { MessagePage } from '@/components/MessagePage';
import { ServiceExpiredView } from '@/components/ServiceExpiredView';
import { useDevice } from '@/hooks/useDevice';
import { useRenewService } from '@/hooks/useRenewService';
import type { ScreenProps } from '@/navigation/types';

import type { Period } from './period';
import { TrackView } from './TrackView';
import { useTrack } from './useTrack';

const TITLE = 'History Track';

export function HistoryTrackScreen({
  navigation,
  route,
}: ScreenProps<'HistoryTrack'>): ReactElement {
  const device = useDevice(route.params.imei);
  const renewService = useRenewService();
  const [period, setPeriod] = useState<Period>('today');
  const query = useTrack(device, period);

  if (device && !query.isExpired) {
    return (
      <TrackView
        title={TITLE}
        device={device}
        query={query}
        period={period}
        onPeriodChange={setPeriod}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <MessagePage title={TITLE}>
      {device ? (
        <ServiceExpiredView onRenew={renewService} />
      ) : (
        <DeviceGoneView onBack={navigation.goBack} />
      )}
    </MessagePage>
  );
}
