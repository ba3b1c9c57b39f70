import type { ReactElement } from 'react';

import type { Tone } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

export interface CheckState {
  icon: IconName;
  tone: Tone;
  subtitle: string;
  /** The label of the button that fixes this state. Absent when there is nothing to fix. */
  fixLabel?: string;
}

export interface DeliveryCheck extends CheckState {
  title: string;
  onPress?: () => void;
}

export function DeliveryCheckRow({ check }: { check: DeliveryCheck }): ReactElement {
  return (
    <ListRow
      title={check.title}
      subtitle={check.subtitle}
      leading={<IconTile icon={check.icon} tone={check.tone} />}
      onPress={check.onPress}
    />
  );
}
