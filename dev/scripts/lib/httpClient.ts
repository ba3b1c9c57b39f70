import { create, isAxiosError, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 30_000;

/** Returns an axios instance whose error messages name the request and the response body. */
export function createHttpClient(
  baseURL: string,
  headers: Record<string, string> = {},
): AxiosInstance {
  const client = create({ baseURL, headers, timeout: REQUEST_TIMEOUT_MS, proxy: false });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      const { config, status, data } = error.response;
      error.message = `${config.method?.toUpperCase()} ${config.url} answered ${status}: ${JSON.stringify(data)}`;
    }
    throw error;
  });
  return client;
}
