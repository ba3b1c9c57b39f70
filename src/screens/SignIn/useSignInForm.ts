import { z } from 'zod';

import { api } from '@/api/api';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/sessionThunks';
import { currentPasswordSchema, identifierSchema } from '@/utils/fieldSchemas';
import { getPhoneRegion } from '@/utils/phoneRegion';

const signInSchema = z.object({ identifier: identifierSchema, password: currentPasswordSchema });

export function useSignInForm(): ApiForm<z.infer<typeof signInSchema>> {
  const dispatch = useAppDispatch();
  const [signIn] = api.useSignInMutation();
  return useApiForm({
    schema: signInSchema,
    defaultValues: { identifier: '', password: '' },
    errorFields: { invalid_identifier: 'identifier' },
    onSubmit: async (values) => {
      const signInRequest = { ...values, phoneRegion: getPhoneRegion() };
      await dispatch(startSession(await signIn({ signInRequest }).unwrap()));
    },
  });
}
