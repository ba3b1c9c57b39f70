import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { countCharacters } from '@/utils/fieldSchemas';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  /** Shows a counter. The form's schema enforces the limit. */
  characterLimit?: number;
}

/** A TextField bound to one field of a react-hook-form form. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  characterLimit,
  ...textFieldProps
}: FormFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      counter={characterLimit ? `${countCharacters(value.trim())}/${characterLimit}` : undefined}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
