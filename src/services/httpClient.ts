import { create, type AxiosInstance } from 'axios';

/** Shorter than the 10 s poll interval, so a request that hangs counts as one failed poll. */
const REQUEST_TIMEOUT_MS = 8_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}
