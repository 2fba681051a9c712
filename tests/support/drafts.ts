import type { ClaimFields, DraftValues } from '~/outbox/draft';
import type { Outbox } from '~/outbox/Outbox';
import { formatAmountInput } from '~/utils/amount';
import { getMalaysiaDate } from '~/utils/dates';

import type { FakeServices } from './createFakeServices';

const TREATMENT = {
  patientId: null,
  treatmentDate: getMalaysiaDate(),
  providerName: 'Klinik Seri Mawar',
  providerAddress: '12 Jalan Reko, 43000 Kajang',
  category: 'outpatient',
} as const;

export function buildDraftValues(claimedSen = 15_000): DraftValues {
  return { ...TREATMENT, amount: formatAmountInput(claimedSen), notes: '' };
}

export function buildClaimFields(claimedSen = 15_000): ClaimFields {
  return { ...TREATMENT, claimedSen, notes: null };
}

/** Queues a claim with one photo, whose stored content is `JPEG of receipt <claimId>`. */
export async function queueClaim(
  outbox: Outbox,
  { fileStorage }: FakeServices,
  claimId: string,
  claimedSen = 15_000,
) {
  const photoUri = fileStorage.createTemporaryFile(`receipt ${claimId}`);
  await outbox.attachImage(claimId, 'receipt', photoUri);
  await outbox.submitDraft(claimId, buildDraftValues(claimedSen), buildClaimFields(claimedSen));
}
