import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useServerNow } from '@/hooks/useServerNow';
import type { PositionSnapshot } from '@/store/positionsSlice';

import { formatServerTime } from './formatServerTime';

export function ReconnectingBanner({ snapshot }: { snapshot: PositionSnapshot }): ReactElement {
  const updateTime = formatServerTime(snapshot.position.serverTime, useServerNow(snapshot));
  return (
    <Banner
      isFloating
      tone="neutral"
      icon="cloud-off-outline"
      message={`Updated ${updateTime}, reconnecting…`}
    />
  );
}
