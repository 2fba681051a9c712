import type { ClaimFields } from '~/outbox/draft';

import type { ClaimOverview } from './claimOverview';

const IGNORED_STATUSES: ClaimOverview['status'][] = ['draft', 'cancelled', 'rejected'];

/** Finds another of the member's claims with the same patient, treatment date and amount. */
export function findDuplicateClaim(
  claims: ClaimOverview[],
  claimId: string,
  fields: ClaimFields,
): ClaimOverview | undefined {
  return claims.find(
    (claim) =>
      claim.id !== claimId &&
      !IGNORED_STATUSES.includes(claim.status) &&
      claim.patientId === fields.patientId &&
      claim.treatmentDate === fields.treatmentDate &&
      claim.claimedSen === fields.claimedSen,
  );
}
