import type { DisplayStatus } from '~/components/statusAppearances';
import type { Draft } from '~/outbox/draft';
import type { ClaimCategory, ClaimSummary, Dependant } from '~/store/api';
import { parseAmountSen } from '~/utils/amount';

/** What a server claim and a device draft have in common, so that one component displays both. */
export interface ClaimOverview {
  id: string;
  status: DisplayStatus;
  /** The server refused the draft's last submission. */
  isRefused: boolean;
  patientId: string | null;
  patientName: string | null;
  /** Empty in a draft that has no date. */
  treatmentDate: string;
  providerName: string;
  providerAddress: string;
  category: ClaimCategory | null;
  claimedSen: number | null;
  approvedSen: number | null;
  submittedAt: string | null;
  updatedAt: string;
}

export function createClaimOverview(claim: ClaimSummary): ClaimOverview {
  return { ...claim, status: claim.paidOn ? 'paid' : claim.status, isRefused: false };
}

function getDraftStatus(draft: Draft): DisplayStatus {
  if (draft.state !== 'editing') return 'waiting';
  return draft.referenceNo === null ? 'draft' : 'returned';
}

export function createDraftOverview(draft: Draft, dependants: Dependant[]): ClaimOverview {
  const { amount, notes, ...values } = draft.values;
  return {
    ...values,
    id: draft.id,
    status: getDraftStatus(draft),
    isRefused: draft.refusal !== null,
    patientName: dependants.find(({ id }) => id === values.patientId)?.name ?? null,
    claimedSen: parseAmountSen(amount),
    approvedSen: null,
    submittedAt: draft.submittedAt,
    updatedAt: draft.updatedAt,
  };
}

/** Omits each claim that a device draft supersedes. */
export function createClaimOverviews(
  claims: ClaimSummary[],
  drafts: ClaimOverview[],
): ClaimOverview[] {
  const draftIds = new Set(drafts.map(({ id }) => id));
  return claims.filter(({ id }) => !draftIds.has(id)).map(createClaimOverview);
}

/** Device drafts, then server claims by submission time, so that a late claim is still on top. */
export function mergeByRecency(drafts: ClaimOverview[], claims: ClaimSummary[]): ClaimOverview[] {
  const getTimestamp = (claim: ClaimOverview) => Date.parse(claim.submittedAt ?? claim.updatedAt);
  const serverClaims = createClaimOverviews(claims, drafts);
  return [
    ...drafts,
    ...serverClaims.sort((left, right) => getTimestamp(right) - getTimestamp(left)),
  ];
}
