import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { useCallback, type ReactElement } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { Alarm } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorView } from '@/components/ErrorView';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AlarmFilter } from '@/store/alarmsSlice';
import { selectDevices } from '@/store/devicesSlice';
import { useAppSelector } from '@/store/hooks';
import { formatDay } from '@/utils/formatTime';

import { AlarmListSkeleton } from './AlarmListSkeleton';
import { AlarmRow } from './AlarmRow';
import { EmptyAlarmsView } from './EmptyAlarmsView';
import { useAlarmList } from './useAlarmList';

function isOnSameDay(alarm: Alarm, adjacentAlarm: Alarm | undefined): boolean {
  return adjacentAlarm !== undefined && isSameDay(alarm.ts, adjacentAlarm.ts);
}

export function AlarmList({
  filter,
  onShowAll,
}: {
  filter: AlarmFilter;
  onShowAll: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasSeveralDevices = useAppSelector((state) => (selectDevices(state)?.length ?? 0) > 1);
  const { alarms, error, isRefreshing, refreshList, nextPageStatus, loadNextPage } =
    useAlarmList(filter);
  const openAlarm = useCallback(
    (alarmId: string) => navigation.navigate('AlarmDetail', { alarmId }),
    [navigation],
  );

  // A cached empty list is no evidence that there are no alarms now.
  if (error && !alarms?.length) {
    return (
      <ErrorView
        title="Couldn’t load your alarms"
        message={getErrorMessage(error)}
        onRetry={refreshList}
      />
    );
  }
  if (!alarms) return <AlarmListSkeleton rowCount={4} />;

  const renderRow = ({ item, index }: ListRenderItemInfo<Alarm>): ReactElement => (
    <AlarmRow
      alarm={item}
      dayHeading={isOnSameDay(item, alarms[index - 1]) ? undefined : formatDay(item.ts)}
      isLastOfDay={!isOnSameDay(item, alarms[index + 1])}
      isNicknameShown={hasSeveralDevices}
      onPress={openAlarm}
    />
  );

  return (
    <>
      {(!isOnline || Boolean(error)) && (
        <View className="px-gutter pt-2">
          <Banner
            tone="neutral"
            icon="cloud-off-outline"
            message={`${isOnline ? 'Couldn’t refresh' : 'You’re offline'}. Newer alarms may be missing.`}
            action={isOnline ? { label: 'Retry', onPress: refreshList } : undefined}
          />
        </View>
      )}
      <FlatList
        aria-label="Alarm list"
        data={alarms}
        renderItem={renderRow}
        windowSize={9}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        onEndReached={loadNextPage}
        contentContainerClassName="grow pb-4"
        ListEmptyComponent={<EmptyAlarmsView filter={filter} onShowAll={onShowAll} />}
        ListFooterComponent={
          <>
            {nextPageStatus === 'available' && <AlarmListSkeleton rowCount={1} />}
            {nextPageStatus === 'failed' && (
              <Button
                variant="secondary"
                icon="refresh"
                label="Load older alarms"
                onPress={loadNextPage}
                className="mx-gutter mt-4"
              />
            )}
          </>
        }
      />
    </>
  );
}
