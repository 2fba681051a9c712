import type { ApiError } from '~/store/api';

type ErrorDetail = Pick<ApiError, 'code'> & Partial<ApiError>;

export class OutboxError extends Error {
  override readonly name = 'OutboxError';
  readonly apiError: ApiError;

  /** `documentId` names the attachment that caused the error, if one did. */
  constructor(
    detail: ErrorDetail,
    readonly documentId?: string,
  ) {
    super(`Outbox operation failed with code=${detail.code}`);
    this.apiError = { status: null, ...detail };
  }
}
