import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormNotice } from '@/components/FormNotice';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useIsOnline } from '@/hooks/useIsOnline';

import { EmailBackupLayout } from './EmailBackupLayout';

const CONFIRMED_APPEARANCE = { icon: 'email-check', tone: 'success' } as const;
const UNCONFIRMED_APPEARANCE = { icon: 'email-alert-outline', tone: 'warning' } as const;

interface CurrentAddressStepProps {
  email: string;
  isConfirmed: boolean;
  onBack: () => void;
  onChangeAddress: () => void;
  onCodeSent: () => void;
}

export function CurrentAddressStep({
  email,
  isConfirmed,
  onBack,
  onChangeAddress,
  onCodeSent,
}: CurrentAddressStepProps): ReactElement {
  const isOnline = useIsOnline();
  const [requestCode, { isLoading, error }] = api.useRequestEmailConfirmationMutation();

  async function sendCode(): Promise<void> {
    const result = await requestCode({ emailConfirmationRequest: {} });
    if (!result.error) onCodeSent();
  }

  return (
    <EmailBackupLayout
      heading={isConfirmed ? 'E-mail backup is on' : 'Confirm your address'}
      onBack={onBack}
      footer={
        <>
          {!isConfirmed && (
            <Button
              label="Send code"
              isDisabled={!isOnline}
              isLoading={isLoading}
              onPress={sendCode}
            />
          )}
          <Button variant="secondary" label="Use a different address" onPress={onChangeAddress} />
        </>
      }
    >
      <FormNotice isOnline={isOnline} errorMessage={error && getErrorMessage(error)} />
      <Card>
        <ListRow
          title={isConfirmed ? 'Confirmed' : 'Not confirmed yet'}
          subtitle={email}
          leading={<IconTile {...(isConfirmed ? CONFIRMED_APPEARANCE : UNCONFIRMED_APPEARANCE)} />}
        />
      </Card>
    </EmailBackupLayout>
  );
}
