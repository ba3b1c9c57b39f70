import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormIntroduction } from '@/components/FormIntroduction';
import { FormNotice } from '@/components/FormNotice';
import { IdentifierField } from '@/components/IdentifierField';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SubmitButton } from '@/components/SubmitButton';
import { useApiForm } from '@/hooks/useApiForm';
import { identifierSchema } from '@/utils/fieldSchemas';

import { useRequestResetCode } from './useRequestResetCode';

const identifierFormSchema = z.object({ identifier: identifierSchema });

interface IdentifierStepProps {
  initialIdentifier: string;
  onBack: () => void;
  onCodeRequested: (identifier: string) => void;
}

export function IdentifierStep({
  initialIdentifier,
  onBack,
  onCodeRequested,
}: IdentifierStepProps): ReactElement {
  const { requestCode } = useRequestResetCode();
  const form = useApiForm({
    schema: identifierFormSchema,
    defaultValues: { identifier: initialIdentifier },
    errorFields: { invalid_identifier: 'identifier' },
    onSubmit: async ({ identifier }) => {
      await requestCode(identifier);
      onCodeRequested(identifier);
    },
  });

  return (
    <ScrollScreen
      title="Forgot password"
      onBack={onBack}
      footer={<SubmitButton label="Send code" form={form} />}
    >
      <FormIntroduction
        icon="key-outline"
        heading="Get a code by e-mail"
        message="Enter what you sign in with. We send a code to the e-mail address that you confirmed in Sidestand."
      />
      <FormNotice isOnline={form.isOnline} errorMessage={form.errorMessage} />
      <IdentifierField control={form.control} onSubmitEditing={form.submitForm} />
    </ScrollScreen>
  );
}
