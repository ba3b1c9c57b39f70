import type { ReactElement } from 'react';

import type { DevicePosition } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { MetricRow } from '@/components/MetricRow';

const UNKNOWN_VALUE = '–';

interface DeviceMetricsProps {
  position: DevicePosition;
  remainingDays: number;
  isStale: boolean;
}

export function DeviceMetrics({
  position: { status, speedKmh, voltage, isLowVoltage },
  remainingDays,
  isStale,
}: DeviceMetricsProps): ReactElement {
  const currentSpeedKmh = isStale || status === 'offline' ? null : speedKmh;
  // Rounded down, so that a low 11.49 V does not read as the healthy 11.5 V.
  const voltageText =
    voltage === null
      ? UNKNOWN_VALUE
      : (Math.floor(Math.round(voltage * 1000) / 100) / 10).toFixed(1);

  return (
    <>
      <MetricRow
        metrics={[
          { label: 'Speed', value: currentSpeedKmh?.toFixed(0) ?? UNKNOWN_VALUE, unit: 'km/h' },
          {
            label: 'Battery',
            value: voltageText,
            unit: 'V',
            color: isLowVoltage ? 'batteryText' : undefined,
          },
          {
            label: 'Service',
            value: `${remainingDays}`,
            unit: remainingDays === 1 ? 'day' : 'days',
          },
        ]}
      />
      {isLowVoltage && (
        <Banner tone="battery" icon="battery-alert" message="Battery low. Charge it soon." />
      )}
    </>
  );
}
