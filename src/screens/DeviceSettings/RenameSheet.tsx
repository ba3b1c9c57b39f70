import type { ReactElement } from 'react';
import { z } from 'zod';

import { api } from '@/api/api';
import type { Device } from '@/api/generated';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormNotice } from '@/components/FormNotice';
import { ModalSheet } from '@/components/ModalSheet';
import { useApiForm } from '@/hooks/useApiForm';
import { playSuccessHaptic } from '@/utils/feedback';
import { nicknameSchema } from '@/utils/fieldSchemas';

const renameSchema = z.object({ nickname: nicknameSchema });

export function RenameSheet({
  device,
  onClose,
}: {
  device: Device;
  onClose: () => void;
}): ReactElement {
  const [updateDevice] = api.useUpdateDeviceMutation();
  const form = useApiForm({
    schema: renameSchema,
    defaultValues: { nickname: device.nickname },
    onSubmit: async (updateDeviceRequest) => {
      await updateDevice({ imei: device.imei, updateDeviceRequest }).unwrap();
      playSuccessHaptic();
      onClose();
    },
  });

  return (
    <ModalSheet title="Rename" onClose={onClose}>
      <FormNotice isOnline={form.isOnline} errorMessage={form.errorMessage} />
      <FormField
        autoFocus
        control={form.control}
        name="nickname"
        label="Nickname"
        icon="motorbike"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label="Save"
        isDisabled={!form.isOnline}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </ModalSheet>
  );
}
