import type { ApiResult } from '~/store/api/ApiError';
import type { RefreshTokenRequest, SignInRequest, TokenResponse } from '~/store/api/generated';
import { sendRequest } from '~/store/api/sendRequest';

// These calls bypass RTK Query, so that no password or token enters an action or the store.

export type Credentials = Pick<SignInRequest, 'username' | 'password'>;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** When `accessToken` expires, in epoch milliseconds on the device's clock. */
  expiresAt: number;
}

async function requestTokens(
  apiUrl: string,
  url: string,
  body: URLSearchParams | RefreshTokenRequest,
): Promise<ApiResult<Tokens>> {
  const { data, error } = await sendRequest<TokenResponse>(apiUrl, { url, method: 'POST', body });
  if (error) return { error };
  return {
    data: {
      accessToken: data.access_token,
      refreshToken: data.refresh_token,
      expiresAt: Date.now() + data.expires_in * 1000,
    },
  };
}

export function createSession(
  apiUrl: string,
  { username, password }: Credentials,
): Promise<ApiResult<Tokens>> {
  return requestTokens(apiUrl, '/auth/session', new URLSearchParams({ username, password }));
}

export function refreshSession(apiUrl: string, refreshToken: string): Promise<ApiResult<Tokens>> {
  return requestTokens(apiUrl, '/auth/refresh', { refreshToken });
}

export function revokeSession(apiUrl: string, refreshToken: string): Promise<ApiResult<null>> {
  const body: RefreshTokenRequest = { refreshToken };
  return sendRequest(apiUrl, { url: '/auth/revoke', method: 'POST', body });
}
