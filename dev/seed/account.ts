import type { AxiosInstance } from 'axios';

import { createHttpClient } from '@dev/scripts/lib/httpClient';

export interface SignUpFields {
  identifier: string;
  password: string;
  displayName: string;
}

export interface Account extends SignUpFields {
  token: string;
  /** Calls the API with the account's session token. */
  api: AxiosInstance;
}

/** Creates an account through the public API. `headers` go with each of its requests. */
export async function signUp(
  apiUrl: string,
  fields: SignUpFields,
  headers: Record<string, string> = {},
): Promise<Account> {
  const anonymousApi = createHttpClient(apiUrl, headers);
  const { token } = (await anonymousApi.post<{ token: string }>('/auth/signup', fields)).data;
  const api = createHttpClient(apiUrl, { ...headers, Authorization: `Bearer ${token}` });
  return { ...fields, token, api };
}
