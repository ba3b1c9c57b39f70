import { useCallback, useEffect, useRef, useState } from 'react';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useOpenAppSettings } from '@/hooks/useOpenAppSettings';
import type { LocationAccess } from '@/services/phoneLocation';
import { useServices } from '@/services/ServicesContext';
import { reportSettingsError } from '@/utils/feedback';

/** Android's quick settings switch location without sending the app to the background. */
const RECHECK_INTERVAL_MS = 3_000;

export type AccessState = Exclude<LocationAccess, 'undetermined'> | 'checking' | 'asking';

export interface LocationAccessControls {
  access: AccessState;
  requestAccess: () => void;
  /** Opens the settings page that resolves the current `access`. */
  openSettings: () => void;
}

function toAccessState(access: LocationAccess): AccessState {
  return access === 'undetermined' ? 'denied' : access;
}

/** Prompts once if the rider has never been asked, and rechecks while the screen is active. */
export function useLocationAccess({ isEnabled }: { isEnabled: boolean }): LocationAccessControls {
  const { phoneLocation, externalApps } = useServices();
  const isScreenActive = useIsScreenActive();
  const openAppSettings = useOpenAppSettings();
  const [access, setAccess] = useState<AccessState>('checking');
  const isPromptOpen = useRef(false);
  const hasPrompted = useRef(false);
  const hasOpenedSettings = useRef(false);

  const requestAccess = useCallback(async () => {
    if (isPromptOpen.current) return;
    isPromptOpen.current = true;
    hasPrompted.current = true;
    setAccess('asking');
    const answer = await phoneLocation.requestAccess().catch(() => 'denied' as const);
    isPromptOpen.current = false;
    setAccess(toAccessState(answer));
  }, [phoneLocation]);

  useEffect(() => {
    if (!isScreenActive || !isEnabled) return;
    let isCancelled = false;

    async function checkAccess(isBackFromSettings: boolean): Promise<void> {
      const currentAccess = await phoneLocation.getAccess().catch(() => 'denied' as const);
      // Android's prompt sends the app to the background and back, and reads as denied while open.
      if (isCancelled || isPromptOpen.current) return;
      // After "Ask every time" in Settings, iOS reads as undetermined and Android still as
      // blocked. A request shows no prompt where the permission really is blocked.
      const shouldPrompt = isBackFromSettings
        ? currentAccess === 'undetermined' || currentAccess === 'blocked'
        : currentAccess === 'undetermined' && !hasPrompted.current;
      if (shouldPrompt) await requestAccess();
      else setAccess(toAccessState(currentAccess));
    }

    void checkAccess(hasOpenedSettings.current);
    hasOpenedSettings.current = false;
    const timer = setInterval(() => checkAccess(false), RECHECK_INTERVAL_MS);
    return () => {
      isCancelled = true;
      clearInterval(timer);
    };
  }, [isEnabled, isScreenActive, phoneLocation, requestAccess]);

  function openSettings(): void {
    hasOpenedSettings.current = true;
    if (access !== 'servicesOff') return openAppSettings();
    reportSettingsError(externalApps.openLocationSettings());
  }

  return { access, requestAccess: () => void requestAccess(), openSettings };
}
