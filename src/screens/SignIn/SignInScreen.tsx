import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { api } from '@/api/api';
import { AuthLayout } from '@/components/AuthLayout';
import { FormField } from '@/components/FormField';
import { FormNotice } from '@/components/FormNotice';
import { IdentifierField } from '@/components/IdentifierField';
import { SubmitButton } from '@/components/SubmitButton';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/types';

import { useSignInForm } from './useSignInForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const form = useSignInForm();
  const { data: serverConfig } = api.useGetServerConfigQuery();

  return (
    <AuthLayout
      title="Sign in"
      link={{
        prompt: 'New here?',
        label: 'Create an account',
        onPress: () => navigation.navigate('SignUp'),
      }}
    >
      <FormNotice isOnline={form.isOnline} errorMessage={form.errorMessage} />
      <IdentifierField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <FormField
        isPassword
        control={form.control}
        name="password"
        label="Password"
        icon="lock-outline"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      {serverConfig?.isMailEnabled !== false && (
        <Pressable
          role="button"
          onPress={() =>
            navigation.navigate('ForgotPassword', { identifier: form.getValues('identifier') })
          }
          className="-my-3 min-h-12 justify-center self-end active:opacity-60"
        >
          <Text variant="control">Forgot password?</Text>
        </Pressable>
      )}
      <SubmitButton label="Sign in" form={form} />
    </AuthLayout>
  );
}
