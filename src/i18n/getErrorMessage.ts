import type { TFunction } from 'i18next';

import type { ApiError } from '~/store/api';

export function getErrorMessage(
  { code, reason }: Pick<ApiError, 'code' | 'reason'>,
  t: TFunction,
): string {
  // A newer server may send a code or reason that has no translation here.
  const fallbackKeys = [`errors.${code}`, 'errors.validation_failed'] as const;
  return t(reason ? [`claims.invalidDocument.${reason}`, ...fallbackKeys] : [...fallbackKeys]);
}
