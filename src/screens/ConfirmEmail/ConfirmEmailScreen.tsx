import { useState, type ReactElement } from 'react';

import type { EmailConfirmationRequest } from '@/api/generated';
import type { ScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';

import { CodeStep } from './CodeStep';
import { CurrentAddressStep } from './CurrentAddressStep';
import { NewAddressStep } from './NewAddressStep';

type Step =
  | { name: 'currentAddress' | 'newAddress' }
  | { name: 'code'; email: string; request: EmailConfirmationRequest };

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>): ReactElement {
  const user = useAppSelector((state) => state.account.user);
  const [step, setStep] = useState<Step>({ name: 'currentAddress' });
  const showFirstStep = (): void => setStep({ name: 'currentAddress' });

  if (step.name === 'code') {
    return (
      <CodeStep
        email={step.email}
        request={step.request}
        onBack={showFirstStep}
        onConfirmed={navigation.goBack}
      />
    );
  }

  const email = user?.email;
  if (step.name === 'newAddress' || !email) {
    return (
      <NewAddressStep
        onBack={email ? showFirstStep : navigation.goBack}
        onCodeSent={(request) => setStep({ name: 'code', email: request.email, request })}
      />
    );
  }

  return (
    <CurrentAddressStep
      email={email}
      isConfirmed={user.isEmailConfirmed}
      onBack={navigation.goBack}
      onChangeAddress={() => setStep({ name: 'newAddress' })}
      onCodeSent={() => setStep({ name: 'code', email, request: {} })}
    />
  );
}
