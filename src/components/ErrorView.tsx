import type { ReactElement } from 'react';

import { Button } from './Button';
import { MessageView } from './MessageView';

interface ErrorViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorView({ title, message, onRetry }: ErrorViewProps): ReactElement {
  return (
    <MessageView icon="cloud-alert" title={title} message={message}>
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </MessageView>
  );
}
