import type { AlertStatus } from '@/services/push/pushServices';
import { useAppSelector } from '@/store/hooks';

export interface AlertDelivery extends AlertStatus {
  emailBackup: 'on' | 'unconfirmed' | 'noAddress' | 'unavailable';
}

/** How alerts can reach the rider. Null until the account and the phone's settings are known. */
export function useAlertDelivery(): AlertDelivery | null {
  const { status, isPromptRefused } = useAppSelector((state) => state.alertSetup);
  const { user, serverConfig } = useAppSelector((state) => state.account);
  if (!status || !user) return null;

  const isBlocked = status.permission === 'requestable' && isPromptRefused;
  const confirmationState = user.isEmailConfirmed ? 'on' : 'unconfirmed';
  const addressState = user.email === null ? 'noAddress' : confirmationState;
  return {
    permission: isBlocked ? 'blocked' : status.permission,
    backgroundMode: status.backgroundMode,
    emailBackup: serverConfig?.isMailEnabled === false ? 'unavailable' : addressState,
  };
}
