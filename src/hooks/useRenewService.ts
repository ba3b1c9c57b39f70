import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { showErrorToast, showInfoToast } from '@/utils/feedback';

/** Returns the action of every Renew button. */
export function useRenewService(): () => void {
  const { externalApps } = useServices();
  const renewalUrl = useAppSelector((state) => state.account.serverConfig?.renewalUrl);
  return () => {
    if (!renewalUrl) return showInfoToast('To renew, contact the seller of your tracker.');
    externalApps.openUrl(renewalUrl).catch(() => showErrorToast('Couldn’t open the renewal page.'));
  };
}
