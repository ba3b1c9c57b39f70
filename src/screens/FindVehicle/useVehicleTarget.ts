import type { Device, DeviceStatus } from '@/api/generated';
import { useServerNow } from '@/hooks/useServerNow';
import type { PositionSnapshot } from '@/store/positionsSlice';
import { getCoordinate, type Coordinate } from '@/utils/geodesy';

/** Without the server, a bike could have been ridden out of sight in this time. */
const MAX_UNCONFIRMED_AGE_SECONDS = 60;

export interface VehicleTarget {
  coordinate: Coordinate;
  status: DeviceStatus;
  heading: number | null;
  address: string | null;
  lastFixAt: string;
  ageSeconds: number;
  /** True when the server has not confirmed `status` recently. */
  isStatusStale: boolean;
  /** False when the bike may have left `coordinate`. */
  isPositionCertain: boolean;
}

function getFixTimeMs({ lastFixAt }: Pick<Device, 'lastFixAt'>): number {
  return lastFixAt === null ? 0 : Date.parse(lastFixAt);
}

/** Returns the newer of the polled position and the device list's, or null before the first fix. */
export function useVehicleTarget(
  device: Device,
  snapshot: PositionSnapshot | undefined,
  isStatusStale: boolean,
): VehicleTarget | null {
  const nowMs = useServerNow(snapshot);
  const isSnapshotNewest = snapshot && getFixTimeMs(snapshot.position) >= getFixTimeMs(device);
  const position = isSnapshotNewest ? snapshot.position : device;
  const { status, heading, address, lastFixAt } = position;
  const coordinate = getCoordinate(position);
  if (coordinate === null || lastFixAt === null) return null;

  const ageSeconds = (nowMs - Date.parse(lastFixAt)) / 1_000;
  const isPositionCertain =
    status === 'parked' && (!isStatusStale || ageSeconds <= MAX_UNCONFIRMED_AGE_SECONDS);
  return {
    coordinate,
    status,
    heading,
    address,
    lastFixAt,
    ageSeconds,
    isStatusStale,
    isPositionCertain,
  };
}
