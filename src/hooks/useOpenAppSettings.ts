import { useServices } from '@/services/ServicesContext';
import { reportSettingsError } from '@/utils/feedback';

export function useOpenAppSettings(): () => void {
  const { externalApps } = useServices();
  return () => reportSettingsError(externalApps.openAppSettings());
}
