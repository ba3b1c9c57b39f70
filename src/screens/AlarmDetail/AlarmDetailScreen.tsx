import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { ErrorView } from '@/components/ErrorView';
import { FindVehicleButton } from '@/components/FindVehicleButton';
import { MapScreen } from '@/components/map/MapScreen';
import { MapTitle } from '@/components/map/MapTitle';
import { MessagePage } from '@/components/MessagePage';
import { MessageView } from '@/components/MessageView';
import { ServiceExpiredView } from '@/components/ServiceExpiredView';
import { Skeleton } from '@/components/Skeleton';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { useRenewService } from '@/hooks/useRenewService';
import type { ScreenProps } from '@/navigation/types';
import { getCoordinate } from '@/utils/geodesy';

import { AlarmMarker } from './AlarmMarker';
import { AlarmSummary } from './AlarmSummary';
import { useAlarm } from './useAlarm';

export function AlarmDetailScreen({ navigation, route }: ScreenProps<'AlarmDetail'>): ReactElement {
  const state = useAlarm(route.params.alarmId);
  const isCompact = useIsShortWindow();
  const renewService = useRenewService();
  const coordinate = state.status === 'loaded' && getCoordinate(state.alarm);

  if (coordinate) {
    return (
      <MapScreen
        focus={[coordinate]}
        focusKey={state.alarm.id}
        followButton={{ icon: 'crosshairs-gps', accessibilityLabel: 'Centre on the alarm' }}
        header={<MapTitle title="Alarm" onBack={navigation.goBack} />}
        mapContent={
          <AlarmMarker key={state.alarm.id} type={state.alarm.type} coordinate={coordinate} />
        }
        footer={isCompact && <FindVehicleButton imei={state.alarm.imei} />}
      >
        <AlarmSummary alarm={state.alarm} />
        {!isCompact && <FindVehicleButton imei={state.alarm.imei} />}
      </MapScreen>
    );
  }

  return (
    <MessagePage title="Alarm">
      {state.status === 'loaded' && (
        <ScrollView contentContainerClassName="p-gutter">
          <View className="gap-3 rounded-card bg-card p-4">
            <AlarmSummary alarm={state.alarm} />
            <FindVehicleButton imei={state.alarm.imei} />
          </View>
        </ScrollView>
      )}
      {state.status === 'loading' && (
        <View
          accessible
          role="progressbar"
          aria-label="Loading the alarm"
          className="gap-3 p-gutter"
        >
          <Skeleton className="h-48 rounded-card" />
          <Skeleton className="h-14 w-2/3 rounded-tile" />
          <Skeleton className="h-40 rounded-button" />
        </View>
      )}
      {state.status === 'failed' && (
        <ErrorView
          title="Couldn’t load this alarm"
          message={getErrorMessage(state.error)}
          onRetry={state.retry}
        />
      )}
      {state.status === 'expired' && <ServiceExpiredView onRenew={renewService} />}
      {state.status === 'deleted' && (
        <MessageView
          icon="bell-remove"
          title="This alarm is gone"
          message="It was deleted when its device left your account."
        >
          <Button
            label="See all alarms"
            onPress={() => navigation.popTo('Tabs', { screen: 'Alarms' })}
          />
        </MessageView>
      )}
    </MessagePage>
  );
}
