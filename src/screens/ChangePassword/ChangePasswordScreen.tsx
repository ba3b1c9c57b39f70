import type { ReactElement } from 'react';
import { z } from 'zod';

import { api } from '@/api/api';
import { FormField } from '@/components/FormField';
import { FormIntroduction } from '@/components/FormIntroduction';
import { FormNotice } from '@/components/FormNotice';
import { NewPasswordField } from '@/components/NewPasswordField';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SubmitButton } from '@/components/SubmitButton';
import { useApiForm } from '@/hooks/useApiForm';
import type { ScreenProps } from '@/navigation/types';
import { showSuccessToast } from '@/utils/feedback';
import { currentPasswordSchema, newPasswordSchema } from '@/utils/fieldSchemas';

const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const [changePassword] = api.useChangePasswordMutation();
  const form = useApiForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    errorFields: { wrong_password: 'currentPassword' },
    onSubmit: async (changePasswordRequest) => {
      await changePassword({ changePasswordRequest }).unwrap();
      showSuccessToast('Password changed.');
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <ScrollScreen
      title="Password"
      onBack={navigation.goBack}
      footer={<SubmitButton label="Save password" form={form} />}
    >
      <FormIntroduction
        icon="shield-key-outline"
        heading="Change your password"
        message="Your other phones will be signed out, and get no alerts until you sign in on them again."
      />
      <FormNotice isOnline={form.isOnline} errorMessage={form.errorMessage} />
      <FormField
        isPassword
        control={form.control}
        name="currentPassword"
        label="Current password"
        icon="lock-outline"
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField form={form} />
    </ScrollScreen>
  );
}
