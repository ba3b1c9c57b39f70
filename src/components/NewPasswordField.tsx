import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';

import { FormField } from '@/components/FormField';
import type { ApiForm } from '@/hooks/useApiForm';
import { PASSWORD_MIN_LENGTH } from '@/utils/fieldSchemas';

/** The last field of a form that sets a password. */
export function NewPasswordField<Values extends { newPassword: string }>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactElement {
  return (
    <FormField
      isPassword
      control={form.control}
      name={'newPassword' as Path<Values>}
      label="New password"
      icon="lock-reset"
      hint={`At least ${PASSWORD_MIN_LENGTH} characters`}
      autoComplete="new-password"
      enterKeyHint="done"
      onSubmitEditing={form.submitForm}
    />
  );
}
