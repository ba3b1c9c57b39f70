import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';

import { FormField } from './FormField';

interface IdentifierFieldProps<Values extends { identifier: string }> {
  control: Control<Values, unknown, Values>;
  onSubmitEditing: () => void;
}

export function IdentifierField<Values extends { identifier: string }>({
  control,
  onSubmitEditing,
}: IdentifierFieldProps<Values>): ReactElement {
  return (
    <FormField
      control={control}
      name={'identifier' as Path<Values>}
      label="Phone number or e-mail"
      icon="account-outline"
      autoComplete="username"
      inputMode="email"
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={onSubmitEditing}
    />
  );
}
