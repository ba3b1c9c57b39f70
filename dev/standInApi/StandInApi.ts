import {
  createErrorResponse,
  type Routes,
  type StandInRequest,
  type StandInResponse,
} from './route';
import { accountRoutes } from './routes/account';
import { alarmRoutes } from './routes/alarms';
import { avatarRoutes } from './routes/avatars';
import { commandRoutes } from './routes/commands';
import { deviceRoutes } from './routes/devices';
import { emailRoutes } from './routes/email';
import { pushRoutes } from './routes/push';
import { sessionRoutes } from './routes/sessions';
import { createInitialState } from './state';

const ROUTES: Routes = {
  ...sessionRoutes,
  ...accountRoutes,
  ...emailRoutes,
  ...avatarRoutes,
  ...deviceRoutes,
  ...commandRoutes,
  ...alarmRoutes,
  ...pushRoutes,
};
const PUBLIC_PATH_PATTERN = /^\/(config|auth\/(?!signout))/;

function matchRoute(route: string, { method, path }: StandInRequest): RegExpExecArray | null {
  return new RegExp(`^${route.replace(':id', '([^/]+)')}$`).exec(`${method} ${path}`);
}

/** The API over an in-memory store, with the faults that a test can inject. */
export class StandInApi {
  readonly state = createInitialState();
  /** While false, every request fails as it does without a network. */
  isReachable = true;
  /** Responses that replace a route's own, by route. */
  readonly overrides = new Map<string, StandInResponse>();
  /** Milliseconds by which a route's response is delayed, by route. */
  readonly delaysMs = new Map<string, number>();
  private readonly requests: StandInRequest[] = [];

  /** Returns the requests sent to `route`, those that found the API unreachable included. */
  getRequests(route: string): StandInRequest[] {
    return this.requests.filter((request) => matchRoute(route, request));
  }

  /** Resolves to null while the API is unreachable. */
  async handleRequest(request: StandInRequest): Promise<StandInResponse | null> {
    this.requests.push(request);
    if (!this.isReachable) return null;

    const route = Object.keys(ROUTES).find((candidate) => matchRoute(candidate, request));
    if (route === undefined) return createErrorResponse(404, 'not_found');

    // Copied before the delay, so that the reply holds the state at the time of the request.
    const response = JSON.parse(
      JSON.stringify(this.overrides.get(route) ?? this.runRoute(route, request)),
    );
    const delayMs = this.delaysMs.get(route);
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return response;
  }

  private runRoute(route: string, request: StandInRequest): StandInResponse {
    if (!PUBLIC_PATH_PATTERN.test(request.path) && request.token !== this.state.token) {
      return createErrorResponse(401, 'unauthorized');
    }
    return ROUTES[route]!(this.state, { ...request, id: matchRoute(route, request)?.[1] ?? '' });
  }
}
