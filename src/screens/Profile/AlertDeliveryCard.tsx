import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { DeliveryCheckRow } from '@/components/DeliveryCheckRow';
import { DeliveryLimitsNote } from '@/components/DeliveryLimitsNote';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Skeleton } from '@/components/Skeleton';
import { useAlertDelivery, type AlertDelivery } from '@/hooks/useAlertDelivery';
import { useDeliveryChecks } from '@/hooks/useDeliveryChecks';
import { TEST_ALERT_MESSAGES, useTestAlert } from '@/hooks/useTestAlert';

const TEST_ALERT_TONES = {
  idle: 'neutral',
  waiting: 'neutral',
  arrived: 'success',
  timedOut: 'warning',
} as const;

function DeliveryRows({ delivery }: { delivery: AlertDelivery }): ReactElement {
  const checks = useDeliveryChecks(delivery);
  const { state: testState, sendTestAlert } = useTestAlert(delivery);
  return (
    <View className="gap-2">
      <Card title="Alert delivery">
        {checks.map((check) => (
          <DeliveryCheckRow key={check.title} check={check} />
        ))}
        <ListRow
          title="Send a test alert"
          subtitle={TEST_ALERT_MESSAGES[testState]}
          leading={<IconTile icon="bell-ring-outline" tone={TEST_ALERT_TONES[testState]} />}
          onPress={sendTestAlert}
        />
      </Card>
      <DeliveryLimitsNote delivery={delivery} />
    </View>
  );
}

export function AlertDeliveryCard(): ReactElement {
  const delivery = useAlertDelivery();
  return delivery ? (
    <DeliveryRows delivery={delivery} />
  ) : (
    <Skeleton className="h-72 rounded-card" />
  );
}
