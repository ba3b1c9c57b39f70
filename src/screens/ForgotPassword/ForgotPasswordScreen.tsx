import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/types';

import { IdentifierStep } from './IdentifierStep';
import { NewPasswordStep } from './NewPasswordStep';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const [identifier, setIdentifier] = useState(route.params.identifier);
  const [isCodeRequested, setIsCodeRequested] = useState(false);

  if (isCodeRequested) {
    return <NewPasswordStep identifier={identifier} onBack={() => setIsCodeRequested(false)} />;
  }
  return (
    <IdentifierStep
      initialIdentifier={identifier}
      onBack={navigation.goBack}
      onCodeRequested={(submittedIdentifier) => {
        setIdentifier(submittedIdentifier);
        setIsCodeRequested(true);
      }}
    />
  );
}
