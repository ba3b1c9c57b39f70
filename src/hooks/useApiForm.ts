import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import type { ApiError } from '@/api/baseApi';
import { getErrorMessage } from '@/api/errors';
import type { ErrorCode } from '@/api/generated';
import { playErrorHaptic } from '@/utils/feedback';

import { useIsOnline } from './useIsOnline';

interface ApiFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** The field beside which each server error shows. Other errors show in `errorMessage`. */
  errorFields?: Partial<Record<ErrorCode, Path<Values>>>;
  /** Rejects with an ApiError when the request fails. */
  onSubmit: (values: Values) => Promise<void>;
}

export interface ApiForm<Values extends FieldValues> extends UseFormReturn<
  Values,
  unknown,
  Values
> {
  /** Does nothing while the phone is offline or a request is in flight. */
  submitForm: () => void;
  isOnline: boolean;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

/** A form that validates each field once it has been left, and shows server errors in place. */
export function useApiForm<Values extends FieldValues>({
  schema,
  defaultValues,
  errorFields,
  onSubmit,
}: ApiFormOptions<Values>): ApiForm<Values> {
  const isOnline = useIsOnline();
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });
  const { isSubmitting } = form.formState;
  // Not the form's root error, which would mark the form invalid and disable a retry.
  const [errorMessage, setErrorMessage] = useState<string>();

  const submitValidValues = form.handleSubmit(async (values) => {
    setErrorMessage(undefined);
    try {
      await onSubmit(values);
    } catch (error) {
      playErrorHaptic();
      const fieldName = errorFields?.[(error as ApiError).code as ErrorCode];
      if (fieldName) form.setError(fieldName, { message: getErrorMessage(error) });
      else setErrorMessage(getErrorMessage(error));
    }
  });

  return {
    ...form,
    submitForm: () => {
      if (isOnline && !isSubmitting) void submitValidValues();
    },
    isOnline,
    isSubmitting,
    errorMessage,
  };
}
