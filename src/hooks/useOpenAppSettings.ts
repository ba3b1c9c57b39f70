import { useServices } from '@/services/ServicesContext';
import { showErrorToast } from '@/utils/feedback';

export function useOpenAppSettings(): () => void {
  const { externalApps } = useServices();
  return () => {
    externalApps.openAppSettings().catch(() => showErrorToast('Couldn’t open Settings.'));
  };
}
