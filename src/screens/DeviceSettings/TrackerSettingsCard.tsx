import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { CommandState, Device, Sensitivity } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';

import { Toggle } from './Toggle';
import { useCommandSetting } from './useCommandSetting';

const SENSITIVITY_OPTIONS: {
  value: Sensitivity;
  label: string;
  caption: string;
  description: string;
}[] = [
  {
    value: 'sensitive',
    label: 'Sensitive',
    caption: '2 s',
    description: 'Alarms after 2 seconds of vibration.',
  },
  {
    value: 'medium',
    label: 'Medium',
    caption: '5 s',
    description: 'Alarms after 5 seconds of continuous vibration.',
  },
  {
    value: 'dull',
    label: 'Dull',
    caption: '8 s',
    description: 'Alarms after 8 seconds of continuous vibration.',
  },
];

interface CommandSectionProps {
  title: string;
  commandState: CommandState | undefined;
  children: ReactNode;
}

function CommandSection({ title, commandState, children }: CommandSectionProps): ReactElement {
  return (
    <View className="gap-2 py-3.5">
      <View
        aria-live="polite"
        className="min-h-8 flex-row flex-wrap items-center justify-between gap-2"
      >
        <Text variant="strong">{title}</Text>
        {commandState === 'sent' && <Pill tone="warning" icon="sync" label="Pending" />}
        {commandState === 'acked' && <Pill tone="success" icon="check" label="Synced" />}
      </View>
      {children}
      {commandState === 'failed' && (
        <Banner tone="danger" icon="alert-circle" message="Device did not respond" />
      )}
    </View>
  );
}

export function TrackerSettingsCard({
  device,
  isDisabled,
}: {
  device: Device;
  isDisabled: boolean;
}): ReactElement {
  const sensitivity = useCommandSetting(device, 'setSensitivity', device.sensitivity);
  const accDisarm = useCommandSetting(device, 'setAccDisarm', String(device.accDisarm));

  return (
    <Card>
      <CommandSection title="Vibration sensitivity" commandState={sensitivity.commandState}>
        <SegmentedControl
          accessibilityLabel="Vibration sensitivity"
          options={SENSITIVITY_OPTIONS}
          value={sensitivity.value}
          isDisabled={isDisabled || sensitivity.commandState === 'sent'}
          onChange={sensitivity.sendValue}
        />
        <Text variant="caption" color="muted">
          {SENSITIVITY_OPTIONS.find(({ value }) => value === sensitivity.value)?.description}
        </Text>
      </CommandSection>
      <CommandSection title="ACC disarm" commandState={accDisarm.commandState}>
        <View className="flex-row items-center gap-3">
          <Text variant="caption" color="muted" className="flex-1">
            No vibration alarms while the ignition is on, so riding doesn’t set them off.
          </Text>
          <Toggle
            accessibilityLabel="ACC disarm"
            isOn={accDisarm.value === 'true'}
            isDisabled={isDisabled || accDisarm.commandState === 'sent'}
            onChange={(isOn) => accDisarm.sendValue(String(isOn))}
          />
        </View>
      </CommandSection>
    </Card>
  );
}
