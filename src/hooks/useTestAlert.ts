import { useEffect, useState } from 'react';

import { api } from '@/api/api';
import { getErrorMessage } from '@/api/errors';
import type { AlertDelivery } from '@/hooks/useAlertDelivery';
import { canDisplayNotifications } from '@/services/push/pushServices';
import { useServices } from '@/services/ServicesContext';
import { showErrorToast } from '@/utils/feedback';

const ARRIVAL_TIMEOUT_MS = 20_000;

type TestAlertState = 'idle' | 'waiting' | 'arrived' | 'timedOut';

interface TestAlert {
  state: TestAlertState;
  sendTestAlert: () => void;
}

/** Sends an alert through the server's queue and socket, and reports whether it was displayed. */
export function useTestAlert(delivery: AlertDelivery): TestAlert {
  const { pushGateway } = useServices();
  const [sendTestPush] = api.useSendTestPushMutation();
  const [state, setState] = useState<TestAlertState>('idle');

  useEffect(
    () =>
      pushGateway.onReceive(({ kind }) => {
        if (kind === 'test') setState('arrived');
      }),
    [pushGateway],
  );

  useEffect(() => {
    if (state !== 'waiting') return;
    const timer = setTimeout(() => setState('timedOut'), ARRIVAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state]);

  function sendTestAlert(): void {
    if (!canDisplayNotifications(delivery)) return showErrorToast('Allow notifications first.');
    if (state === 'waiting') return;
    setState('waiting');
    sendTestPush()
      .unwrap()
      .catch((error: unknown) => {
        setState('idle');
        showErrorToast(getErrorMessage(error));
      });
  }

  return { state, sendTestAlert };
}

export const TEST_ALERT_MESSAGES = {
  idle: undefined,
  waiting: 'Waiting for it to arrive…',
  arrived: 'It arrived on this phone',
  timedOut: 'It hasn’t arrived. Check your connection',
};
