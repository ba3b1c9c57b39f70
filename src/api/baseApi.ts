import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { isAxiosError, type AxiosRequestConfig } from 'axios';

import type { AppServices } from '@/services/AppServices';

export interface ApiError {
  /** The server's error code, `network_error` without a reply, or `server_error` without a code. */
  code: string;
  retryAfterSeconds?: number;
}

interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'params' | 'timeout' | 'onUploadProgress'
> {
  body?: unknown;
  headers?: Record<string, string>;
}

/** Clears the token and every cache, and returns the app to Sign in. */
export const sessionEnded = createAction('session/ended');

function toApiError(error: unknown): ApiError {
  if (!isAxiosError<{ code?: string } | undefined>(error)) throw error;
  if (!error.response) return { code: 'network_error' };
  return {
    code: error.response.data?.code ?? 'server_error',
    retryAfterSeconds: Number(error.response.headers['retry-after']) || undefined,
  };
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, headers, ...request },
  { dispatch, extra, getState, signal },
) => {
  const getToken = (): string | null =>
    (getState() as { session: { token: string | null } }).session.token;
  const token = getToken();
  try {
    const response = await (extra as AppServices).httpClient.request({
      ...request,
      data: body,
      headers: token === null ? headers : { ...headers, Authorization: `Bearer ${token}` },
      signal,
    });
    // A reply that outlives its session must not reach the next account's cache.
    return token === getToken() ? { data: response.data } : { error: { code: 'unauthorized' } };
  } catch (error) {
    const isUnauthorized = isAxiosError(error) && error.response?.status === 401;
    if (isUnauthorized && token !== null && token === getToken()) dispatch(sessionEnded());
    return { error: toApiError(error) };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ['Account', 'Devices', 'Alarms'],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
