import type { ExternalApps } from '@/services/externalApps';

export interface ExternalAppsStandIn extends ExternalApps {
  /** URLs, "app-settings" and "location-settings", oldest first. */
  openedTargets: string[];
  sharedMessages: string[];
  /** While false, every method rejects. */
  canOpen: boolean;
}

export function createExternalAppsStandIn(): ExternalAppsStandIn {
  async function recordCall(calls: string[], value: string): Promise<void> {
    if (!standIn.canOpen) throw new Error(`Cannot open "${value}" while canOpen is false`);
    calls.push(value);
  }

  const standIn: ExternalAppsStandIn = {
    openedTargets: [],
    sharedMessages: [],
    canOpen: true,
    openUrl: (url) => recordCall(standIn.openedTargets, url),
    openAppSettings: () => recordCall(standIn.openedTargets, 'app-settings'),
    openLocationSettings: () => recordCall(standIn.openedTargets, 'location-settings'),
    shareText: (message) => recordCall(standIn.sharedMessages, message),
  };
  return standIn;
}
