import { useCallback, useMemo, useState } from 'react';

import { buildAuthorizationHeaders } from '~/store/api/sendRequest';

import { useUserSession } from './store';

interface AuthorizationHeaders {
  /** They change only through `renewHeaders`, so a token refresh reloads no visible image. */
  headers: Record<string, string>;
  /** Call it when a request fails. Resolves to `true` when `headers` change as a result. */
  renewHeaders: () => Promise<boolean>;
}

/** For requests that a native view makes, such as an image's. */
export function useAuthorizationHeaders(): AuthorizationHeaders {
  const { client } = useUserSession();
  const [accessToken, setAccessToken] = useState(client.tokens.accessToken);
  const headers = useMemo(() => buildAuthorizationHeaders(accessToken), [accessToken]);

  const renewHeaders = useCallback(async () => {
    const { data: validToken = accessToken } = await client.getAccessToken();
    setAccessToken(validToken);
    return validToken !== accessToken;
  }, [accessToken, client]);

  return { headers, renewHeaders };
}
