import type { Device, DeviceStatus } from '@/api/generated';
import { useServerNow } from '@/hooks/useServerNow';
import type { PositionSnapshot } from '@/store/positionsSlice';
import { getCoordinate, type Coordinate } from '@/utils/geodesy';

/** A cached position is no longer presented as current once the server would call it offline. */
const MAX_CURRENT_AGE_SECONDS = 10 * 60;

export interface VehicleTarget {
  coordinate: Coordinate;
  status: DeviceStatus;
  heading: number | null;
  address: string | null;
  lastFixAt: string;
  ageSeconds: number;
  /** True when the server has not confirmed `status` recently. */
  isStale: boolean;
  /** True when the position is too old to say where the bike is now. */
  isOutdated: boolean;
}

function getFixTimeMs({ lastFixAt }: Pick<Device, 'lastFixAt'>): number {
  return lastFixAt === null ? 0 : Date.parse(lastFixAt);
}

/** The device list has no server time, so a zero offset makes useServerNow follow the phone. */
function createPhoneClockSnapshot(device: Device): PositionSnapshot {
  return { position: { ...device, serverTime: new Date(0).toISOString() }, receivedAtMs: 0 };
}

/** Returns the newer of the polled position and the device list's, or null before the first fix. */
export function useVehicleTarget(
  device: Device,
  snapshot: PositionSnapshot | undefined,
  isStale: boolean,
): VehicleTarget | null {
  const nowMs = useServerNow(snapshot ?? createPhoneClockSnapshot(device));
  const isSnapshotNewest = snapshot && getFixTimeMs(snapshot.position) >= getFixTimeMs(device);
  const position = isSnapshotNewest ? snapshot.position : device;
  const { status, heading, address, lastFixAt } = position;
  const coordinate = getCoordinate(position);
  if (coordinate === null || lastFixAt === null) return null;

  const ageSeconds = (nowMs - Date.parse(lastFixAt)) / 1_000;
  const isOutdated = status === 'offline' || ageSeconds > MAX_CURRENT_AGE_SECONDS;
  return { coordinate, status, heading, address, lastFixAt, ageSeconds, isStale, isOutdated };
}
