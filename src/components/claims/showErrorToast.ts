import type { TFunction } from 'i18next';

import { showToast } from '~/components/toast';
import { toApiError } from '~/store/api';
import { getErrorMessage } from '~/utils/claims/refusal';

/** `error` is a rejection from the outbox or from a mutation. */
export function showErrorToast(error: unknown, t: TFunction): void {
  showToast('error', getErrorMessage(toApiError(error), t));
}
