import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Device, DevicePosition } from '@/api/generated';
import { Pill } from '@/components/Pill';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { NO_FIX_APPEARANCE } from '@/constants/deviceStatus';
import { useServerNow } from '@/hooks/useServerNow';
import type { PositionSnapshot } from '@/store/positionsSlice';
import { formatAge, formatDuration } from '@/utils/formatTime';
import { formatCoordinate, getCoordinate } from '@/utils/geodesy';

import { AccDisarmLabel } from './AccDisarmLabel';
import { DeviceMetrics } from './DeviceMetrics';
import { formatServerTime } from './formatServerTime';

function getSecondsSince(instant: string, serverNowMs: number): number {
  return (serverNowMs - Date.parse(instant)) / 1_000;
}

interface StatusLabelProps {
  position: DevicePosition;
  serverNowMs: number;
  isStale: boolean;
}

function StatusLabel({ position, serverNowMs, isStale }: StatusLabelProps): ReactElement {
  const { status, statusSince, lastFixAt } = position;
  if (lastFixAt === null) return <Pill {...NO_FIX_APPEARANCE} />;
  if (isStale) return <StatusPill isStale status={status} />;
  return (
    <View accessible className="shrink flex-row flex-wrap items-center gap-x-2">
      <StatusPill status={status} />
      {statusSince !== null && (
        <Text variant="control">
          for {formatDuration(getSecondsSince(statusSince, serverNowMs))}
        </Text>
      )}
    </View>
  );
}

interface StatusCardProps {
  device: Device;
  snapshot: PositionSnapshot;
  isStale: boolean;
}

export function StatusCard({ device, snapshot, isStale }: StatusCardProps): ReactElement {
  const serverNowMs = useServerNow(snapshot);
  const { position } = snapshot;
  const { status, address, lastFixAt } = position;
  const coordinate = getCoordinate(position);

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
        <StatusLabel position={position} serverNowMs={serverNowMs} isStale={isStale} />
        <AccDisarmLabel isOn={device.accDisarm} />
      </View>
      {coordinate === null || lastFixAt === null ? (
        <View className="gap-0.5">
          <Text role="heading" variant="heading">
            Waiting for the first fix
          </Text>
          <Text variant="caption" color="muted">
            Check that the tracker has power and a view of the sky. This can take a few minutes.
          </Text>
        </View>
      ) : (
        <View className="gap-0.5">
          {(isStale || status === 'offline') && (
            <Text variant="label" color="muted">
              Last known position
            </Text>
          )}
          <Text role="heading" variant="heading">
            {address ?? formatCoordinate(coordinate)}
          </Text>
          <Text variant="caption" color="muted">
            Last fix {formatServerTime(lastFixAt, serverNowMs)} ·{' '}
            {formatAge(getSecondsSince(lastFixAt, serverNowMs))}
          </Text>
        </View>
      )}
      <DeviceMetrics position={position} remainingDays={device.remainingDays} isStale={isStale} />
    </>
  );
}
