import { OutboxError } from '~/outbox/OutboxError';

import type { ErrorCode, ErrorResponse, InvalidDocumentReason } from './generated';

type DeviceErrorCode =
  | 'network_error'
  | 'timeout'
  | 'storage_error'
  | 'unreadable_image'
  | 'missing_file'
  | 'unreadable_draft'
  | 'draft_locked'
  | 'already_submitted';

export type ApiErrorCode = ErrorCode | DeviceErrorCode;

/** Every failure that a screen shows. Its message is the translation `errors.<code>`. */
export interface ApiError {
  code: ApiErrorCode;
  /** `null` when the error does not come from a response. */
  status: number | null;
  reason?: InvalidDocumentReason;
  fieldErrors?: ErrorResponse['fieldErrors'];
}

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
}

/** Converts the rejection of a request, of `signIn` or of an outbox operation. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof OutboxError) return error.apiError;
  return isApiError(error) ? error : { code: 'server_error', status: null };
}

export function isOfflineError(error: ApiError | null | undefined): boolean {
  return error?.code === 'network_error' || error?.code === 'timeout';
}
