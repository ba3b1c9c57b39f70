import type { ReactElement } from 'react';

import { Banner } from './Banner';

export function OfflineBanner(): ReactElement {
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      message="You’re offline. Check your connection."
    />
  );
}
