import { differenceInHours } from 'date-fns';
import { useState } from 'react';

import { api } from '@/api/api';
import { getErrorMessage } from '@/api/errors';
import type { CommandKind, CommandState, Device } from '@/api/generated';
import { showErrorToast } from '@/utils/feedback';

const FAILURE_NOTICE_HOURS = 24;

export interface CommandSetting {
  /** The requested value while its command is pending, otherwise the acknowledged one. */
  value: string;
  /** Undefined until the setting has been changed once, and a day after a failure. */
  commandState: CommandState | undefined;
  sendValue: (value: string) => void;
}

/** A setting that the tracker must acknowledge. Its state is the server's, so it survives a restart. */
export function useCommandSetting(
  device: Device,
  kind: CommandKind,
  acknowledgedValue: string,
): CommandSetting {
  const [createCommand, { isLoading, originalArgs }] = api.useCreateCommandMutation();
  const [openedAtMs] = useState(Date.now);
  const command =
    isLoading && originalArgs
      ? { ...originalArgs.createCommandRequest, state: 'sent' as const }
      : device.latestCommands.find((candidate) => candidate.kind === kind);
  const isOldFailure =
    command?.state === 'failed' &&
    differenceInHours(openedAtMs, command.sentAt) >= FAILURE_NOTICE_HOURS;

  async function sendValue(value: string): Promise<void> {
    // After a failure, choosing the current value confirms it and clears the error.
    if (value === acknowledgedValue && command?.state !== 'failed') return;
    const { error } = await createCommand({
      imei: device.imei,
      createCommandRequest: { kind, value },
    });
    if (error) showErrorToast(getErrorMessage(error));
  }

  return {
    value: command?.state === 'sent' ? command.value : acknowledgedValue,
    commandState: isOldFailure ? undefined : command?.state,
    sendValue,
  };
}
