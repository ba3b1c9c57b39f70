import type { Device } from '@/api/generated';

import {
  createErrorResponse,
  NO_CONTENT,
  type RouteHandler,
  type Routes,
  type StandInResponse,
} from '../route';

type DeviceHandler = (device: Device, ...args: Parameters<RouteHandler>) => StandInResponse;

/** Resolves `:id` to one of the account's devices. */
export function withDevice(handleRequest: DeviceHandler): RouteHandler {
  return (state, request) => {
    const device = state.devices.find(({ imei }) => imei === request.id);
    return device
      ? handleRequest(device, state, request)
      : createErrorResponse(404, 'device_not_found');
  };
}

function createServiceResponse(device: Device, body: unknown): StandInResponse {
  return device.isExpired ? createErrorResponse(403, 'service_expired') : { status: 200, body };
}

export const deviceRoutes: Routes = {
  'GET /devices': (state) => ({ status: 200, body: state.devices }),

  'POST /devices': (state, { body }) => {
    const { imei, nickname } = body as Pick<Device, 'imei' | 'nickname'>;
    const device = state.unboundDevices.find((candidate) => candidate.imei === imei);
    if (!device) return createErrorResponse(404, 'device_not_found');
    device.nickname = nickname;
    state.devices.push(device);
    return { status: 201, body: device };
  },

  'PATCH /devices/:id': withDevice((device, _state, { body }) => {
    const { nickname = device.nickname, alertPrefs } = body as Partial<Device>;
    Object.assign(device, { nickname, alertPrefs: { ...device.alertPrefs, ...alertPrefs } });
    return { status: 200, body: device };
  }),

  'DELETE /devices/:id': withDevice((device, state) => {
    state.devices = state.devices.filter((candidate) => candidate !== device);
    return NO_CONTENT;
  }),

  'GET /devices/:id/position': withDevice((device, state) =>
    createServiceResponse(device, state.positions[device.imei]),
  ),

  'GET /devices/:id/track': withDevice((device, state) =>
    createServiceResponse(device, state.tracks[device.imei]),
  ),
};
