import type { ReactElement } from 'react';
import { z } from 'zod';

import { api } from '@/api/api';
import { getErrorMessage } from '@/api/errors';
import type { EmailConfirmationRequest } from '@/api/generated';
import { Button } from '@/components/Button';
import { CodeField } from '@/components/CodeField';
import { FormNotice } from '@/components/FormNotice';
import { SubmitButton } from '@/components/SubmitButton';
import { useApiForm } from '@/hooks/useApiForm';
import { userReceived } from '@/store/accountSlice';
import { useAppDispatch } from '@/store/hooks';
import { showErrorToast, showSuccessToast } from '@/utils/feedback';
import { mailedCodeSchema } from '@/utils/fieldSchemas';

import { EmailBackupLayout } from './EmailBackupLayout';

const codeFormSchema = z.object({
  code: mailedCodeSchema,
});

interface CodeStepProps {
  email: string;
  /** The request that sent the code. It is repeated for a new code. */
  request: EmailConfirmationRequest;
  onBack: () => void;
  onConfirmed: () => void;
}

export function CodeStep({ email, request, onBack, onConfirmed }: CodeStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const [confirmEmail] = api.useConfirmEmailMutation();
  const [requestCode, { isLoading: isResending }] = api.useRequestEmailConfirmationMutation();
  const form = useApiForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    errorFields: { invalid_code: 'code' },
    onSubmit: async (confirmEmailRequest) => {
      dispatch(userReceived(await confirmEmail({ confirmEmailRequest }).unwrap()));
      showSuccessToast('E-mail backup is on.');
      onConfirmed();
    },
  });

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ emailConfirmationRequest: request });
    if (error) return showErrorToast(getErrorMessage(error));
    form.reset();
    showSuccessToast('We sent a new code.');
  }

  return (
    <EmailBackupLayout
      heading="Check your inbox"
      message={`We sent a 6-digit code to ${email}. If it isn’t there, look in your spam folder.`}
      onBack={onBack}
      footer={
        <>
          <SubmitButton label="Confirm" form={form} />
          <Button
            variant="plain"
            label="Send a new code"
            isDisabled={!form.isOnline}
            isLoading={isResending}
            onPress={resendCode}
          />
        </>
      }
    >
      <FormNotice isOnline={form.isOnline} errorMessage={form.errorMessage} />
      <CodeField
        autoFocus
        control={form.control}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </EmailBackupLayout>
  );
}
