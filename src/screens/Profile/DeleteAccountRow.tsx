import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { sessionEnded } from '@/api/baseApi';
import { getErrorMessage } from '@/api/errors';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useAppDispatch } from '@/store/hooks';
import { showSuccessToast } from '@/utils/feedback';

export function DeleteAccountRow(): ReactElement {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [deleteAccount, deletion] = api.useDeleteAccountMutation();

  function openDialog(): void {
    deletion.reset();
    setIsOpen(true);
  }

  async function confirmDeletion(): Promise<void> {
    if ((await deleteAccount()).error) return;
    dispatch(sessionEnded());
    showSuccessToast('Your account was deleted.');
  }

  return (
    <>
      <ListRow
        title="Delete account"
        titleColor="dangerText"
        leading={<IconTile icon="trash-can-outline" tone="danger" />}
        onPress={openDialog}
      />
      {isOpen && (
        <ConfirmDialog
          title="Delete your account?"
          message="All your devices are unbound and you get no more alerts. Your profile, trips, alarms and photos are deleted for good. This can’t be undone."
          confirmLabel="Delete everything"
          isLoading={deletion.isLoading}
          errorMessage={deletion.error && getErrorMessage(deletion.error)}
          onConfirm={confirmDeletion}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
