import type { ReactElement } from 'react';

import { Button } from './Button';
import { MessageView } from './MessageView';

export function DeviceGoneView({ onBack }: { onBack: () => void }): ReactElement {
  return (
    <MessageView
      icon="link-variant-off"
      title="Device removed"
      message="This device is no longer on your account."
    >
      <Button label="Back to Home" onPress={onBack} />
    </MessageView>
  );
}
