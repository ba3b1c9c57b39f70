import { Argument, InvalidArgumentError, program, type Command } from 'commander';

import { ALARM_TYPES } from '@/constants/alarmTypes';
import type { AlarmType } from '@/api/generated';
import { sendControlRequest, type ControlResult } from '@dev/trackerPlatform/controlClient';
import { assertNoneRejected } from '@dev/trackerPlatform/platformApi';
import type { ControlRequest } from '@dev/trackerPlatform/platformServer';

import { exitWithError } from './lib/errors';
import { findPlatformUrl } from './lib/platformUrlFile';

async function sendRequest<Request extends ControlRequest>(
  request: Request,
): Promise<ControlResult<Request>> {
  const platformUrl = await findPlatformUrl();
  if (!platformUrl) {
    throw new Error('The scripted tracker platform is not running. Start it with `npm run dev`.');
  }
  return sendControlRequest(platformUrl, request);
}

async function printTrackers(): Promise<void> {
  const trackers = await sendRequest({ action: 'listTrackers' });
  for (const { imei, name, behavior, isWithholdingAcknowledgements } of trackers) {
    const suffix = isWithholdingAcknowledgements ? ', withholding acknowledgements' : '';
    console.log(`${imei}  ${name.padEnd(12)}${behavior}${suffix}`);
  }
}

async function findImei(nameOrImei: string): Promise<string> {
  const trackers = await sendRequest({ action: 'listTrackers' });
  const tracker = trackers.find(({ imei, name }) =>
    [imei, name.toLowerCase()].includes(nameOrImei.toLowerCase()),
  );
  if (!tracker) {
    const names = trackers.map(({ name }) => name).join(', ');
    throw new Error(`Unknown tracker "${nameOrImei}". Choose from ${names}.`);
  }
  return tracker.imei;
}

function parseDayCount(text: string): number {
  if (!/^-?\d{1,4}$/.test(text)) throw new InvalidArgumentError('Expected -9999 to 9999.');
  return Number(text);
}

function addTrackerCommand(name: string, description: string): Command {
  return program.command(name).description(description).argument('<tracker>', 'name or IMEI');
}

/** Adds a command that changes one tracker's state and then lists the trackers. */
function addStateCommand(
  name: string,
  description: string,
  buildRequest: (imei: string) => ControlRequest,
): void {
  addTrackerCommand(name, description).action(async (tracker: string) => {
    await sendRequest(buildRequest(await findImei(tracker)));
    await printTrackers();
  });
}

program
  .name('npm run tracker --')
  .description('Control the scripted trackers of a running `npm run dev`.')
  // Required by passThroughOptions(), which lets `expiry` take a negative argument.
  .enablePositionalOptions();

program.command('list').description('list the trackers').action(printTrackers);

addTrackerCommand('alarm', "raise an alarm at the tracker's location")
  .addArgument(new Argument('<type>', 'alarm type').choices(ALARM_TYPES))
  .action(async (tracker: string, type: AlarmType) => {
    const imei = await findImei(tracker);
    const result = await sendRequest({ action: 'raiseAlarm', imei, type });
    assertNoneRejected(result);
    console.log(result.acceptedCount > 0 ? `Raised ${type}.` : `Dropped ${type} as a duplicate.`);
  });

addStateCommand('ride', 'ride through the demo town', (imei) => ({
  action: 'setBehavior',
  imei,
  behavior: 'riding',
}));
addStateCommand('park', 'stop and switch the ignition off', (imei) => ({
  action: 'setBehavior',
  imei,
  behavior: 'parked',
}));
addStateCommand(
  'silence',
  'stop reporting and acknowledging; Offline after 10 minutes',
  (imei) => ({
    action: 'setBehavior',
    imei,
    behavior: 'silent',
  }),
);
addStateCommand('withhold', 'stop acknowledging commands; each fails after 60 s', (imei) => ({
  action: 'setWithholding',
  imei,
  isWithholding: true,
}));
addStateCommand('resume', 'acknowledge commands again', (imei) => ({
  action: 'setWithholding',
  imei,
  isWithholding: false,
}));

addTrackerCommand('expiry', 'set the days of service left')
  .argument('<days>', '0 expires today; -1 expired yesterday', parseDayCount)
  .passThroughOptions()
  .action(async (tracker: string, remainingDays: number) => {
    const imei = await findImei(tracker);
    await sendRequest({ action: 'setRemainingDays', imei, remainingDays });
    console.log(`Set the days of service left to ${remainingDays}.`);
  });

program.parseAsync().catch(exitWithError);
