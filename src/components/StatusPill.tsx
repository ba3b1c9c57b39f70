import type { ReactElement } from 'react';

import type { DeviceStatus } from '@/api/generated';
import { DEVICE_STATUS_APPEARANCE } from '@/constants/deviceStatus';

import { Pill } from './Pill';

export function StatusPill({ status }: { status: DeviceStatus }): ReactElement {
  return <Pill {...DEVICE_STATUS_APPEARANCE[status]} />;
}
