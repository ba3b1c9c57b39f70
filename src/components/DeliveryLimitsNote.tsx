import type { ReactElement } from 'react';

import type { AlertStatus } from '@/services/push/pushServices';

import { Text } from './Text';

const IOS_LIMITS =
  'An iPhone can’t wake Sidestand for an alarm. While the app isn’t on screen, an alert can be hours late or wait until you open it.';
const ANDROID_LIMITS =
  'A battery saver or Do Not Disturb can delay or silence an alert. Open Sidestand after you restart this phone.';

export function DeliveryLimitsNote({ delivery }: { delivery: AlertStatus }): ReactElement {
  return (
    <Text variant="caption" color="muted" className="px-1">
      {delivery.backgroundMode === 'unavailable' ? IOS_LIMITS : ANDROID_LIMITS}
    </Text>
  );
}
