import type { TFunction } from 'i18next';

import { getErrorMessage } from '~/i18n/getErrorMessage';
import { toApiError } from '~/store/api';

import { showToast } from './toast';

/** `error` is a rejection from the outbox or from a mutation. */
export function showErrorToast(error: unknown, t: TFunction): void {
  showToast('error', getErrorMessage(toApiError(error), t));
}
