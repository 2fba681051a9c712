import type { ClaimStatus, ClaimSummary } from '~/store/api';
import { getYear } from '~/utils/dates';

import { type ClaimOverview, createClaimOverviews } from './claimOverview';

interface ClaimListFilters {
  status?: ClaimStatus;
  year?: number;
}

export const DEVICE_GROUP = 'device';

/** Groups are flattened into rows so that the list virtualizes single claims. */
export interface ClaimListRow {
  claim: ClaimOverview;
  /** `DEVICE_GROUP`, or the treatment month as `YYYY-MM`. */
  group: string;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

function matchesFilters(draft: ClaimOverview, { status, year }: ClaimListFilters): boolean {
  // A claim that is waiting to send keeps its workflow status until the server accepts it.
  const workflowStatus = draft.submittedAt === null ? 'draft' : 'returned';
  return (
    (status === undefined || status === workflowStatus) &&
    (year === undefined || year === getYear(draft.treatmentDate))
  );
}

/** The server has already filtered `claims` and ordered them by treatment date. */
export function buildClaimListRows(
  drafts: ClaimOverview[],
  claims: ClaimSummary[],
  filters: ClaimListFilters,
): ClaimListRow[] {
  const deviceRows = drafts
    .filter((draft) => matchesFilters(draft, filters))
    .map((claim) => ({ claim, group: DEVICE_GROUP }));
  const serverRows = createClaimOverviews(claims, drafts).map((claim) => ({
    claim,
    group: claim.treatmentDate.slice(0, 7),
  }));

  return [...deviceRows, ...serverRows].map((row, index, rows) => ({
    ...row,
    isFirstInGroup: rows[index - 1]?.group !== row.group,
    isLastInGroup: rows[index + 1]?.group !== row.group,
  }));
}
