import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DeliveryCheckRow } from '@/components/DeliveryCheckRow';
import { DeliveryLimitsNote } from '@/components/DeliveryLimitsNote';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Skeleton } from '@/components/Skeleton';
import { useAlertDelivery, type AlertDelivery } from '@/hooks/useAlertDelivery';
import { useDeliveryChecks } from '@/hooks/useDeliveryChecks';
import { TEST_ALERT_MESSAGES, useTestAlert } from '@/hooks/useTestAlert';
import type { ScreenProps } from '@/navigation/types';

import { AlertIntroduction } from './AlertIntroduction';

const TITLE = 'Set up alerts';

interface AlertSetupStepsProps {
  delivery: AlertDelivery;
  onClose: () => void;
}

/** The main button offers each fix in turn, then a test alert. */
function AlertSetupSteps({ delivery, onClose }: AlertSetupStepsProps): ReactElement {
  const checks = useDeliveryChecks(delivery);
  const { state: testState, sendTestAlert } = useTestAlert(delivery);
  const nextFix = checks.find((check) => check.fixLabel !== undefined);

  const footer =
    !nextFix && testState === 'arrived' ? (
      <Button label="Done" icon="check" onPress={onClose} />
    ) : (
      <>
        <Button
          label={nextFix?.fixLabel ?? 'Send a test alert'}
          isLoading={testState === 'waiting'}
          onPress={nextFix?.onPress ?? sendTestAlert}
        />
        <Button variant="plain" label="Not now" onPress={onClose} />
      </>
    );

  return (
    <ScrollScreen isFooterPinned title={TITLE} onBack={onClose} footer={footer}>
      <AlertIntroduction />
      <Card>
        {checks.map((check) => (
          <DeliveryCheckRow key={check.title} check={check} />
        ))}
      </Card>
      <DeliveryLimitsNote delivery={delivery} />
      {testState === 'timedOut' && (
        <Banner tone="warning" icon="alert" message={TEST_ALERT_MESSAGES.timedOut} />
      )}
    </ScrollScreen>
  );
}

export function AlertSetupScreen({ navigation }: ScreenProps<'AlertSetup'>): ReactElement {
  const delivery = useAlertDelivery();
  if (delivery) return <AlertSetupSteps delivery={delivery} onClose={navigation.goBack} />;

  return (
    <ScrollScreen
      isFooterPinned
      title={TITLE}
      onBack={navigation.goBack}
      footer={<Button variant="plain" label="Not now" onPress={navigation.goBack} />}
    >
      <AlertIntroduction />
      <Skeleton className="h-52 rounded-card" />
    </ScrollScreen>
  );
}
