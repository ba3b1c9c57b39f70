import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionThunks';

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut(): void {
    setIsSigningOut(true);
    void dispatch(signOut());
  }

  return (
    <>
      <ListRow
        title="Sign out"
        leading={<IconTile icon="logout" tone="neutral" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          message="This phone gets no alerts until you sign in again. Your devices, trips and alarms stay on your account."
          confirmLabel="Sign out and stop alerts"
          isLoading={isSigningOut}
          onConfirm={confirmSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
