import { useEffect, useRef } from 'react';

import { api } from '@/api/api';
import { selectDevices } from '@/store/devicesSlice';
import { useAppSelector } from '@/store/hooks';
import { showErrorToast } from '@/utils/feedback';

const PENDING_POLL_INTERVAL_MS = 3_000;

/** Follows sent commands on every screen, with or without the socket, and reports each that fails. */
export function useCommandFailureNotice(): void {
  const devices = useAppSelector(selectDevices);
  const sentCommandIds = useRef(new Set<string>());
  const hasSentCommand = devices?.some(({ latestCommands }) =>
    latestCommands.some(({ state }) => state === 'sent'),
  );

  api.endpoints.listDevices.useQuerySubscription(undefined, {
    pollingInterval: hasSentCommand ? PENDING_POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  useEffect(() => {
    for (const { nickname, latestCommands } of devices ?? []) {
      for (const { id, state } of latestCommands) {
        const wasSent = sentCommandIds.current.delete(id);
        if (state === 'sent') sentCommandIds.current.add(id);
        if (state === 'failed' && wasSent) showErrorToast(`${nickname}: Device did not respond`);
      }
    }
  }, [devices]);
}
