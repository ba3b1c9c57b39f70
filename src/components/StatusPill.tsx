import type { ReactElement } from 'react';

import type { DeviceStatus } from '@/api/generated';
import { DEVICE_STATUS_APPEARANCE } from '@/constants/deviceStatus';

import { Pill } from './Pill';

interface StatusPillProps {
  status: DeviceStatus;
  /** True when the server has not confirmed `status` recently. */
  isStale?: boolean;
}

export function StatusPill({ status, isStale = false }: StatusPillProps): ReactElement {
  if (isStale) return <Pill tone="warning" icon="history" label={`Was ${status}`} />;
  return <Pill {...DEVICE_STATUS_APPEARANCE[status]} />;
}
