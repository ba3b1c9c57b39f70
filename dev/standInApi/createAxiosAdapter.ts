import { AxiosError, type AxiosAdapter } from 'axios';

import type { StandInApi } from './StandInApi';

/** Calls the stand-in without a socket, so that tests can use fake timers. */
export function createAxiosAdapter(standInApi: StandInApi): AxiosAdapter {
  return async (config) => {
    const reply = await standInApi.handleRequest({
      method: (config.method ?? 'get').toUpperCase(),
      path: config.url ?? '',
      query: config.params ?? {},
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
    if (reply === null) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status, body, headers = {} } = reply;
    const response = { status, statusText: '', data: body ?? '', headers, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };
}
