import type { ClaimSummary } from './api';

function getSortKey({ treatmentDate, createdAt }: ClaimSummary): string {
  return `${treatmentDate} ${createdAt}`;
}

/** Returns `claims` with `claim` inserted or replaced, in the server's list order. */
export function upsertClaimSummary(claims: ClaimSummary[], claim: ClaimSummary): ClaimSummary[] {
  const otherClaims = claims.filter(({ id }) => id !== claim.id);
  const isNewer = (other: ClaimSummary): boolean => getSortKey(other) > getSortKey(claim);
  return [...otherClaims.filter(isNewer), claim, ...otherClaims.filter((other) => !isNewer(other))];
}
