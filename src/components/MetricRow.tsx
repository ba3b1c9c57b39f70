import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Text } from './Text';

export interface Metric {
  label: string;
  value: string;
  unit: string;
  /** Colours the label and the value of a metric that needs attention. */
  color?: ColorName;
}

export function MetricRow({ metrics }: { metrics: readonly Metric[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-y-2 rounded-button bg-page py-2.5">
      {metrics.map(({ label, value, unit, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value} ${unit}`}
          className={`grow border-border pl-3 pr-1 ${index > 0 ? 'border-l' : 'border-l-0'}`}
        >
          <Text variant="label" color={color ?? 'muted'} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-1">
            <Text variant="heading" color={color} maxFontSizeMultiplier={1.4}>
              {value}
            </Text>
            <Text variant="captionStrong" color={color ?? 'muted'} maxFontSizeMultiplier={1.4}>
              {unit}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
