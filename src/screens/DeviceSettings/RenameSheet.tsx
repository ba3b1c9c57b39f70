import type { ReactElement } from 'react';
import { z } from 'zod';

import { api } from '@/api/api';
import type { Device } from '@/api/generated';
import { FormField } from '@/components/FormField';
import { FormNotice } from '@/components/FormNotice';
import { ModalSheet } from '@/components/ModalSheet';
import { SubmitButton } from '@/components/SubmitButton';
import { useApiForm } from '@/hooks/useApiForm';
import { playSuccessHaptic } from '@/utils/feedback';
import { NICKNAME_MAX_LENGTH, nicknameSchema } from '@/utils/fieldSchemas';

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
    <ModalSheet title="Rename" onClose={onClose} onShow={() => form.setFocus('nickname')}>
      <FormNotice isOnline={form.isOnline} errorMessage={form.errorMessage} />
      <FormField
        control={form.control}
        name="nickname"
        label="Nickname"
        icon="motorbike"
        characterLimit={NICKNAME_MAX_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label="Save" form={form} />
    </ModalSheet>
  );
}
