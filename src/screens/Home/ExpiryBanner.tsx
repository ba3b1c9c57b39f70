import type { ReactElement } from 'react';

import type { Device } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { useRenewService } from '@/hooks/useRenewService';
import { formatCalendarDate } from '@/utils/formatTime';

const EXPIRY_WARNING_DAYS = 30;

function getExpiryMessage({ isExpired, expiresAt, remainingDays }: Device): string {
  if (isExpired) return `Expired on ${formatCalendarDate(expiresAt)}`;
  if (remainingDays === 0) return 'Expires today';
  return remainingDays === 1 ? '1 day left' : `${remainingDays} days left`;
}

export function ExpiryBanner({ device }: { device: Device }): ReactElement | null {
  const renewService = useRenewService();
  if (!device.isExpired && device.remainingDays > EXPIRY_WARNING_DAYS) return null;
  return (
    <Banner
      isFloating
      tone={device.isExpired ? 'critical' : 'warning'}
      icon={device.isExpired ? 'calendar-remove' : 'calendar-clock'}
      message={getExpiryMessage(device)}
      action={{ label: 'Renew', onPress: renewService }}
    />
  );
}
