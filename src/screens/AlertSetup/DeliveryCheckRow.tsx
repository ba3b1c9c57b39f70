import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';

import type { DeliveryCheck } from './useDeliveryChecks';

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
