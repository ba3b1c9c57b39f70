import type { ReactElement } from 'react';
import { z } from 'zod';

import { api } from '@/api/api';
import { FormField } from '@/components/FormField';
import { FormNotice } from '@/components/FormNotice';
import { SubmitButton } from '@/components/SubmitButton';
import { useApiForm } from '@/hooks/useApiForm';
import { currentPasswordSchema, emailSchema } from '@/utils/fieldSchemas';

import { EmailBackupLayout } from './EmailBackupLayout';

const newAddressSchema = z.object({ email: emailSchema, currentPassword: currentPasswordSchema });

interface NewAddressStepProps {
  onBack: () => void;
  onCodeSent: (request: z.infer<typeof newAddressSchema>) => void;
}

export function NewAddressStep({ onBack, onCodeSent }: NewAddressStepProps): ReactElement {
  const [requestCode] = api.useRequestEmailConfirmationMutation();
  const form = useApiForm({
    schema: newAddressSchema,
    defaultValues: { email: '', currentPassword: '' },
    errorFields: {
      email_taken: 'email',
      invalid_identifier: 'email',
      validation_error: 'email',
      wrong_password: 'currentPassword',
    },
    onSubmit: async (request) => {
      await requestCode({ emailConfirmationRequest: request }).unwrap();
      onCodeSent(request);
    },
  });

  return (
    <EmailBackupLayout
      heading="Where should alarms go?"
      onBack={onBack}
      footer={<SubmitButton label="Send code" form={form} />}
    >
      <FormNotice isOnline={form.isOnline} errorMessage={form.errorMessage} />
      <FormField
        control={form.control}
        name="email"
        label="E-mail address"
        icon="email-outline"
        hint="Once confirmed, it’s also the e-mail you sign in with."
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('currentPassword')}
      />
      <FormField
        isPassword
        control={form.control}
        name="currentPassword"
        label="Current password"
        icon="lock-outline"
        autoComplete="current-password"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </EmailBackupLayout>
  );
}
