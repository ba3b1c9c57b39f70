import type { AxiosInstance } from 'axios';

import type { AuthResponse, SignUpRequest } from '@/api/generated';
import { createHttpClient } from '@dev/scripts/lib/httpClient';

export interface Account extends SignUpRequest {
  token: string;
  /** Calls the API with the account's session token. */
  api: AxiosInstance;
}

/** Creates an account through the public API. `headers` go with each of its requests. */
export async function signUp(
  apiUrl: string,
  fields: SignUpRequest,
  headers: Record<string, string> = {},
): Promise<Account> {
  const anonymousApi = createHttpClient(apiUrl, headers);
  const { token } = (await anonymousApi.post<AuthResponse>('/auth/signup', fields)).data;
  const api = createHttpClient(apiUrl, { ...headers, Authorization: `Bearer ${token}` });
  return { ...fields, token, api };
}
