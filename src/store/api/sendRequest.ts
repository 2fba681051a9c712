import type { ApiResult } from './ApiError';
import { parseResponse } from './parseResponse';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  url: string;
  method?: string;
  /** A `null` or `undefined` parameter is omitted. */
  params?: object;
  /** `URLSearchParams` is sent as a form, and any other value as JSON. */
  body?: unknown;
}

export function buildAuthorizationHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

function buildQueryString(params: object): string {
  const entries = Object.entries(params)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return entries.length > 0 ? `?${new URLSearchParams(entries).toString()}` : '';
}

// Expo's fetch sets no Content-Type for a URLSearchParams body, so both kinds name theirs.
function encodeBody(body: unknown): { text?: string; headers?: Record<string, string> } {
  if (body === undefined) return {};
  return body instanceof URLSearchParams
    ? { text: body.toString(), headers: { 'Content-Type': 'application/x-www-form-urlencoded' } }
    : { text: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
}

/** Never rejects. The timeout covers the response body as well as its headers. */
export async function sendRequest<Data>(
  apiUrl: string,
  { url, method = 'GET', params = {}, body }: ApiRequest,
  accessToken?: string,
): Promise<ApiResult<Data>> {
  const encodedBody = encodeBody(body);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(apiUrl + url + buildQueryString(params), {
      method,
      headers: {
        Accept: 'application/json',
        ...encodedBody.headers,
        ...(accessToken && buildAuthorizationHeaders(accessToken)),
      },
      body: encodedBody.text,
      signal: controller.signal,
    });
    return parseResponse(response.status, await response.text());
  } catch {
    const code = controller.signal.aborted ? 'timeout' : 'network_error';
    return { error: { code, status: null } };
  } finally {
    clearTimeout(timer);
  }
}
