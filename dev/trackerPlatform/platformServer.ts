import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import { ALARM_TYPES } from '@/constants/alarmTypes';
import { z } from 'zod';

import { getErrorMessage } from '@dev/scripts/lib/errors';
import { startHttpServer, type RunningService } from '@dev/scripts/lib/loopback';

import { FIX_INTERVAL_SECONDS } from './rideSimulation';
import { BEHAVIORS } from './scriptedTracker';
import type { TrackerFleet } from './trackerFleet';

const ACKNOWLEDGEMENT_INTERVAL_MS = 2_000;

const imei = z.string();
const commandSchema = z.object({
  id: z.string(),
  imei,
  kind: z.string(),
  value: z.string(),
  deadline: z.iso.datetime({ offset: true }),
});
const controlRequestSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('listTrackers') }),
  z.object({ action: z.literal('listCommands'), imei }),
  z.object({ action: z.literal('raiseAlarm'), imei, type: z.enum(ALARM_TYPES) }),
  z.object({ action: z.literal('setBehavior'), imei, behavior: z.enum(BEHAVIORS) }),
  z.object({ action: z.literal('setRemainingDays'), imei, remainingDays: z.int() }),
  z.object({ action: z.literal('setWithholding'), imei, isWithholding: z.boolean() }),
]);

export type ControlRequest = z.infer<typeof controlRequestSchema>;

function runControlRequest(fleet: TrackerFleet, request: ControlRequest): unknown {
  switch (request.action) {
    case 'listTrackers':
      return fleet.listTrackers();
    case 'listCommands':
      return fleet.listCommands(request.imei);
    case 'raiseAlarm':
      return fleet.raiseAlarm(request.imei, request.type);
    case 'setBehavior':
      return fleet.setBehavior(request.imei, request.behavior);
    case 'setRemainingDays':
      return fleet.setRemainingDays(request.imei, request.remainingDays);
    case 'setWithholding':
      return fleet.setWithholding(request.imei, request.isWithholding);
  }
}

async function handleRequest(fleet: TrackerFleet, request: IncomingMessage): Promise<unknown> {
  const route = `${request.method} ${request.url}`;
  switch (route) {
    case 'POST /commands':
      return fleet.receiveCommand(commandSchema.parse(await json(request)));
    case 'POST /control':
      return runControlRequest(fleet, controlRequestSchema.parse(await json(request)));
    default:
      throw new Error(`Unknown route: ${route}`);
  }
}

function logFailure(error: unknown): void {
  console.error(`Tracker platform: ${getErrorMessage(error)}`);
}

/**
 * Serves `POST /commands` for the Sidestand server and `POST /control` for scripts and tests,
 * and makes the fleet report positions and acknowledge commands until stopped.
 */
export async function startPlatformServer(fleet: TrackerFleet): Promise<RunningService> {
  const httpServer = await startHttpServer(async (request, response) => {
    response.setHeader('Content-Type', 'application/json');
    try {
      response.end(JSON.stringify((await handleRequest(fleet, request)) ?? null));
    } catch (error) {
      response.writeHead(400).end(JSON.stringify(getErrorMessage(error)));
    }
  });
  const timers = [
    setInterval(() => fleet.reportPositions().catch(logFailure), FIX_INTERVAL_SECONDS * 1_000),
    setInterval(() => fleet.acknowledgeCommands().catch(logFailure), ACKNOWLEDGEMENT_INTERVAL_MS),
  ];
  return {
    url: httpServer.url,
    stop: () => {
      timers.forEach(clearInterval);
      return httpServer.stop();
    },
  };
}
