import type { ReactElement } from 'react';

import { Button } from './Button';

interface SubmitButtonProps {
  label: string;
  form: { isOnline: boolean; isSubmitting: boolean; submitForm: () => void };
}

/** A form's main action: disabled while offline, and busy while its request is in flight. */
export function SubmitButton({ label, form }: SubmitButtonProps): ReactElement {
  return (
    <Button
      label={label}
      isDisabled={!form.isOnline}
      isLoading={form.isSubmitting}
      onPress={form.submitForm}
    />
  );
}
