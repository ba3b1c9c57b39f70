import type { ErrorCode, ErrorResponse } from '@/api/generated';

import type { StandInApiState } from './state';

export interface StandInRequest {
  method: string;
  path: string;
  query: Record<string, string | undefined>;
  token?: string;
  body: unknown;
}

export interface StandInResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** `id` is the value of the path's one `:id` parameter. */
export type RouteHandler = (
  state: StandInApiState,
  request: StandInRequest & { id: string },
) => StandInResponse;

/** Handlers by method and path, such as `GET /devices/:id/position`. */
export type Routes = Record<string, RouteHandler>;

export const NO_CONTENT: StandInResponse = { status: 204 };

export function createErrorResponse(status: number, code: ErrorCode): StandInResponse {
  return { status, body: { code, detail: `Stand-in API error ${code}` } satisfies ErrorResponse };
}
