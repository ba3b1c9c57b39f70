import type { AccessState } from './useLocationAccess';

/** The reasons for which there is no route. */
export type NoRouteReason =
  'asking' | 'denied' | 'blocked' | 'servicesOff' | 'waiting' | 'timedOut';

export function getNoRouteReason(access: AccessState, hasTimedOut: boolean): NoRouteReason {
  if (access === 'checking') return 'waiting';
  if (access === 'precise' || access === 'approximate') return hasTimedOut ? 'timedOut' : 'waiting';
  return access;
}
