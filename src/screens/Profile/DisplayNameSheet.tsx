import type { ReactElement } from 'react';
import { z } from 'zod';

import { api } from '@/api/api';
import { FormField } from '@/components/FormField';
import { FormNotice } from '@/components/FormNotice';
import { ModalSheet } from '@/components/ModalSheet';
import { SubmitButton } from '@/components/SubmitButton';
import { useApiForm } from '@/hooks/useApiForm';
import { playSuccessHaptic } from '@/utils/feedback';
import { DISPLAY_NAME_MAX_LENGTH, displayNameSchema } from '@/utils/fieldSchemas';

const nameFormSchema = z.object({ displayName: displayNameSchema });

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps): ReactElement {
  const [updateAccount] = api.useUpdateAccountMutation();
  const form = useApiForm({
    schema: nameFormSchema,
    defaultValues: { displayName },
    onSubmit: async (updateAccountRequest) => {
      await updateAccount({ updateAccountRequest }).unwrap();
      playSuccessHaptic();
      onClose();
    },
  });

  return (
    <ModalSheet title="Edit name" onClose={onClose} onShow={() => form.setFocus('displayName')}>
      <FormNotice isOnline={form.isOnline} errorMessage={form.errorMessage} />
      <FormField
        control={form.control}
        name="displayName"
        label="Your name"
        icon="account-outline"
        characterLimit={DISPLAY_NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label="Save" form={form} />
    </ModalSheet>
  );
}
