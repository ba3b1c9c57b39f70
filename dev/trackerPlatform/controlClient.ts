import { createHttpClient } from '@dev/scripts/lib/httpClient';

import type { ControlRequest } from './platformServer';
import type { TrackerFleet } from './trackerFleet';

export type ControlResult<Request extends ControlRequest> = Awaited<
  ReturnType<TrackerFleet[Request['action']]>
>;

/** Calls the TrackerFleet method `request.action` in the platform at `platformUrl`. */
export async function sendControlRequest<Request extends ControlRequest>(
  platformUrl: string,
  request: Request,
): Promise<ControlResult<Request>> {
  return (await createHttpClient(platformUrl).post('/control', request)).data;
}
