import { api } from '@/api/api';
import { getErrorMessage } from '@/api/errors';
import type { CommandKind, CommandState, Device } from '@/api/generated';
import { showErrorToast } from '@/utils/feedback';

export interface CommandSetting {
  /** The requested value while its command is pending, otherwise the acknowledged one. */
  value: string;
  /** Undefined until the setting has been changed once. */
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
  const command =
    isLoading && originalArgs
      ? { ...originalArgs.createCommandRequest, state: 'sent' as const }
      : device.latestCommands.find((candidate) => candidate.kind === kind);

  async function sendValue(value: string): Promise<void> {
    if (value === acknowledgedValue) return;
    const { error } = await createCommand({
      imei: device.imei,
      createCommandRequest: { kind, value },
    });
    if (error) showErrorToast(getErrorMessage(error));
  }

  return {
    value: command?.state === 'sent' ? command.value : acknowledgedValue,
    commandState: command?.state,
    sendValue,
  };
}
