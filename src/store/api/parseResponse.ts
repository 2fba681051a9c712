import { z } from 'zod';

import { parseJson } from '~/utils/parseJson';

import type { ApiError, ApiErrorCode, ApiResult } from './ApiError';

const EMPTY_BODY_STATUSES = [202, 204];
const NETWORK_AUTHENTICATION_REQUIRED = 511;

const successBodySchema = z.custom((body) => typeof body === 'object' && body !== null);

const errorBodySchema = z.object({
  code: z.custom<ApiErrorCode>((code) => typeof code === 'string'),
  message: z.string(),
  reason: z.custom<ApiError['reason']>().nullish(),
  fieldErrors: z.custom<ApiError['fieldErrors']>().optional(),
});

function getTransientErrorCode(status: number): ApiErrorCode | null {
  if (status === 408) return 'timeout';
  if (status === 429) return 'rate_limited';
  if (status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED) return 'server_error';
  return null;
}

/**
 * A body that the API does not produce, such as a captive portal's page, is a `network_error`:
 * it neither confirms nor refuses the request. `Data` comes from the OpenAPI contract, and is not
 * validated again here.
 */
export function parseResponse<Data>(status: number, text: string): ApiResult<Data> {
  const networkError: ApiError = { code: 'network_error', status: null };

  if (EMPTY_BODY_STATUSES.includes(status)) return { data: null as Data };
  if (status >= 200 && status < 300) {
    const data = parseJson(text, successBodySchema);
    return data === undefined ? { error: networkError } : { data: data as Data };
  }

  const transientCode = getTransientErrorCode(status);
  if (transientCode) return { error: { code: transientCode, status } };

  const body = parseJson(text, errorBodySchema);
  if (!body) return { error: networkError };
  const { code, reason, fieldErrors } = body;
  return { error: { code, status, reason: reason ?? undefined, fieldErrors } };
}
