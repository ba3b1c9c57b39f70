import type { ComponentProps, ReactElement } from 'react';

import { FormIntroduction } from '@/components/FormIntroduction';
import { ScrollScreen } from '@/components/ScrollScreen';

const EXPLANATION = 'An alarm that’s unread after a minute goes to your inbox, with a map link.';

interface EmailBackupLayoutProps extends Omit<ComponentProps<typeof ScrollScreen>, 'title'> {
  heading: string;
  message?: string;
}

export function EmailBackupLayout({
  heading,
  message = EXPLANATION,
  children,
  ...screenProps
}: EmailBackupLayoutProps): ReactElement {
  return (
    <ScrollScreen title="E-mail backup" {...screenProps}>
      <FormIntroduction icon="email-fast-outline" heading={heading} message={message} />
      {children}
    </ScrollScreen>
  );
}
