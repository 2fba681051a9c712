import type { DraftRefusal } from '~/outbox/draft';
import type { ApiErrorCode } from '~/store/api';

import type { ClaimFormValues } from './claimFormSchema';

const FIELD_NAMES_BY_CODE: Partial<Record<ApiErrorCode, keyof ClaimFormValues>> = {
  over_balance: 'amount',
  no_allocation: 'treatmentDate',
  treatment_date_in_future: 'treatmentDate',
  treatment_date_too_old: 'treatmentDate',
  invalid_patient: 'patientId',
  receipt_required: 'receiptCount',
};

/** `undefined` when the refusal concerns a file or the claim as a whole. */
export function getRefusedFieldName(
  refusal: DraftRefusal | null,
): keyof ClaimFormValues | undefined {
  return refusal ? FIELD_NAMES_BY_CODE[refusal.code] : undefined;
}
