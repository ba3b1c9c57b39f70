import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { getErrorMessage } from '@/api/errors';
import type { Device } from '@/api/generated';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showSuccessToast } from '@/utils/feedback';

interface UnbindButtonProps {
  device: Device;
  isDisabled: boolean;
  onUnbind: () => void;
}

export function UnbindButton({ device, isDisabled, onUnbind }: UnbindButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [unbindDevice, { isLoading, error, reset }] = api.useUnbindDeviceMutation();

  async function confirmUnbind(): Promise<void> {
    const result = await unbindDevice({ imei: device.imei });
    if (result.error) return;
    showSuccessToast(`${device.nickname} was unbound.`);
    onUnbind();
  }

  function closeDialog(): void {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="link-variant-off"
        label="Unbind"
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Unbind ${device.nickname}?`}
          message="Its trips, alarms, photo and settings are deleted for good, and you get no more alerts from it. The service time that is left stays with the tracker."
          confirmLabel="Unbind and delete"
          isLoading={isLoading}
          errorMessage={error && getErrorMessage(error)}
          onConfirm={confirmUnbind}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
