import type { Command, CreateCommandRequest, Device, Sensitivity } from '@/api/generated';

import type { Routes } from '../route';
import { withDevice } from './devices';

const COMMAND_TIMEOUT_MS = 60_000;

export function acknowledgeCommands(device: Device): void {
  for (const command of device.latestCommands.filter(({ state }) => state === 'sent')) {
    command.state = 'acked';
    if (command.kind === 'setSensitivity') device.sensitivity = command.value as Sensitivity;
    else device.accDisarm = command.value === 'true';
  }
}

export const commandRoutes: Routes = {
  'POST /devices/:id/commands': withDevice((device, _state, { body }) => {
    const { kind, value } = body as CreateCommandRequest;
    const sentAt = new Date().toISOString();
    const command: Command = {
      id: `${kind}-${sentAt}`,
      imei: device.imei,
      kind,
      value,
      state: 'sent',
      sentAt,
    };
    device.latestCommands = [
      ...device.latestCommands.filter((other) => other.kind !== kind),
      command,
    ];
    setTimeout(() => {
      if (command.state === 'sent') command.state = 'failed';
    }, COMMAND_TIMEOUT_MS);
    return { status: 202, body: command };
  }),
};
