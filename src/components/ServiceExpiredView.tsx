import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { MessageView } from './MessageView';

interface ServiceExpiredViewProps {
  onRenew: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

export function ServiceExpiredView({ onRenew, children }: ServiceExpiredViewProps): ReactElement {
  return (
    <MessageView
      icon="calendar-remove"
      title="Service expired"
      message="Renew to see your bike’s position, trips and alarms again."
    >
      <Button label="Renew service" onPress={onRenew} />
      {children}
    </MessageView>
  );
}
