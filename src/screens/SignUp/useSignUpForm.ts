import { z } from 'zod';

import { api } from '@/api/api';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/sessionThunks';
import { displayNameSchema, identifierSchema, newPasswordSchema } from '@/utils/fieldSchemas';
import { getPhoneRegion } from '@/utils/phoneRegion';

const signUpSchema = z.object({
  displayName: displayNameSchema,
  identifier: identifierSchema,
  password: newPasswordSchema,
});

export function useSignUpForm(): ApiForm<z.infer<typeof signUpSchema>> {
  const dispatch = useAppDispatch();
  const [signUp] = api.useSignUpMutation();
  return useApiForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', identifier: '', password: '' },
    errorFields: { invalid_identifier: 'identifier', identifier_taken: 'identifier' },
    onSubmit: async (values) => {
      const signUpRequest = { ...values, phoneRegion: getPhoneRegion() };
      await dispatch(startSession(await signUp({ signUpRequest }).unwrap()));
    },
  });
}
