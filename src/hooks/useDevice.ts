import type { Device } from '@/api/generated';
import { selectDevice } from '@/store/devicesSlice';
import { useAppSelector } from '@/store/hooks';

/** Returns undefined once the device has left the account. */
export function useDevice(imei: string): Device | undefined {
  return useAppSelector((state) => selectDevice(state, imei));
}
