import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { FormField } from './FormField';

interface CodeFieldProps<Values extends { code: string }> extends TextInputProps {
  control: Control<Values, unknown, Values>;
}

export function CodeField<Values extends { code: string }>(
  props: CodeFieldProps<Values>,
): ReactElement {
  return (
    <FormField
      name={'code' as Path<Values>}
      label="Code"
      icon="numeric"
      hint="6 digits. It works for 15 minutes."
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
