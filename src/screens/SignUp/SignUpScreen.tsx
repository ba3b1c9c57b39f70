import type { ReactElement } from 'react';

import { AuthLayout } from '@/components/AuthLayout';
import { FormField } from '@/components/FormField';
import { FormNotice } from '@/components/FormNotice';
import { IdentifierField } from '@/components/IdentifierField';
import { SubmitButton } from '@/components/SubmitButton';
import type { ScreenProps } from '@/navigation/types';
import { PASSWORD_MIN_LENGTH } from '@/utils/fieldSchemas';

import { useSignUpForm } from './useSignUpForm';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const form = useSignUpForm();

  return (
    <AuthLayout
      isCompact
      title="Sign up"
      link={{
        prompt: 'Already have an account?',
        label: 'Sign in',
        onPress: () => navigation.goBack(),
      }}
    >
      <FormNotice isOnline={form.isOnline} errorMessage={form.errorMessage} />
      <FormField
        control={form.control}
        name="displayName"
        label="Your name"
        icon="card-account-details-outline"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('identifier')}
      />
      <IdentifierField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <FormField
        isPassword
        control={form.control}
        name="password"
        label="Password"
        icon="lock-outline"
        hint={`At least ${PASSWORD_MIN_LENGTH} characters.`}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label="Create account" form={form} />
    </AuthLayout>
  );
}
