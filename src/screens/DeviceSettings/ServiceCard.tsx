import type { ReactElement } from 'react';

import type { Device } from '@/api/generated';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useRenewService } from '@/hooks/useRenewService';
import { formatCalendarDate } from '@/utils/formatTime';

export function ServiceCard({ device }: { device: Device }): ReactElement {
  const renewService = useRenewService();
  const color = device.isExpired ? 'dangerText' : 'ink';
  return (
    <Card>
      <ListRow
        title={device.isExpired ? 'Service ended' : 'Service ends'}
        titleColor={color}
        trailing={
          <Text variant="control" color={color} maxFontSizeMultiplier={1.4}>
            {formatCalendarDate(device.expiresAt)}
          </Text>
        }
      />
      <ListRow title="Renew service" onPress={renewService} />
    </Card>
  );
}
