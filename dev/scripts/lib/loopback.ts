import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface RunningService {
  url: string;
  stop: () => Promise<void>;
}

export function buildLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Serves `listener` on a free loopback port. */
export async function startHttpServer(listener: RequestListener): Promise<RunningService> {
  const server = createServer(listener).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: buildLoopbackUrl((server.address() as AddressInfo).port),
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
