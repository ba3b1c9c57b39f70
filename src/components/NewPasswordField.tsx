import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';

import { PASSWORD_MIN_LENGTH } from '@/utils/fieldSchemas';

import { FormField } from './FormField';

/** The last field of a form that sets a password. */
export function NewPasswordField<Values extends { newPassword: string }>({
  form,
}: {
  form: { control: Control<Values, unknown, Values>; submitForm: () => void };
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
