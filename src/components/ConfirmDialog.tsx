import type { ReactElement } from 'react';

import { Banner } from './Banner';
import { Button } from './Button';
import { ModalSheet } from './ModalSheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  isLoading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isLoading,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    // A request that is under way cannot be cancelled.
    <ModalSheet title={title} onClose={() => !isLoading && onCancel()}>
      <Text color="muted" className="pb-1">
        {message}
      </Text>
      {errorMessage !== undefined && (
        <Banner tone="danger" icon="alert-circle" message={errorMessage} />
      )}
      <Button variant="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="secondary" label="Cancel" isDisabled={isLoading} onPress={onCancel} />
    </ModalSheet>
  );
}
