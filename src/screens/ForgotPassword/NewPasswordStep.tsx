import type { ReactElement } from 'react';
import { z } from 'zod';

import { api } from '@/api/api';
import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { CodeField } from '@/components/CodeField';
import { FormIntroduction } from '@/components/FormIntroduction';
import { FormNotice } from '@/components/FormNotice';
import { NewPasswordField } from '@/components/NewPasswordField';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SubmitButton } from '@/components/SubmitButton';
import { useApiForm } from '@/hooks/useApiForm';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/sessionThunks';
import { showErrorToast, showInfoToast, showSuccessToast } from '@/utils/feedback';
import { mailedCodeSchema, newPasswordSchema } from '@/utils/fieldSchemas';
import { getPhoneRegion } from '@/utils/phoneRegion';

import { useRequestResetCode } from './useRequestResetCode';

const resetFormSchema = z.object({
  code: mailedCodeSchema,
  newPassword: newPasswordSchema,
});

interface NewPasswordStepProps {
  identifier: string;
  onBack: () => void;
}

export function NewPasswordStep({ identifier, onBack }: NewPasswordStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const [resetPassword] = api.useResetPasswordMutation();
  const { requestCode, isRequesting } = useRequestResetCode();
  const form = useApiForm({
    schema: resetFormSchema,
    defaultValues: { code: '', newPassword: '' },
    errorFields: { invalid_code: 'code' },
    onSubmit: async (values) => {
      const resetPasswordRequest = { ...values, identifier, phoneRegion: getPhoneRegion() };
      await dispatch(startSession(await resetPassword({ resetPasswordRequest }).unwrap()));
      showSuccessToast('Password changed. Your other phones are signed out.');
    },
  });

  async function requestNewCode(): Promise<void> {
    try {
      await requestCode(identifier);
      form.resetField('code');
      showInfoToast('Use the code in the newest e-mail.');
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <ScrollScreen
      title="New password"
      onBack={onBack}
      footer={
        <>
          <SubmitButton label="Save and sign in" form={form} />
          <Button
            variant="plain"
            label="Send a new code"
            isDisabled={!form.isOnline}
            isLoading={isRequesting}
            onPress={requestNewCode}
          />
        </>
      }
    >
      <FormIntroduction
        icon="email-fast-outline"
        heading="Check your inbox"
        message={`If the account for ${identifier} has a confirmed e-mail address, a code is on its way. Look in your spam folder too.`}
      />
      <FormNotice isOnline={form.isOnline} errorMessage={form.errorMessage} />
      <CodeField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField form={form} />
    </ScrollScreen>
  );
}
