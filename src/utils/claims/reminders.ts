import { getDaysBetween, getMalaysiaDate } from '~/utils/dates';

import type { ClaimOverview } from './claimOverview';
import { getSubmissionDeadline } from './claimWindow';

const RETURN_REMINDER_DAYS = 30;
const DEADLINE_REMINDER_DAYS = 7;

export type ReminderKind = 'refused' | 'returned' | 'expiring';

export interface Reminder {
  kind: ReminderKind;
  claimIds: string[];
}

const KINDS_BY_PRIORITY: ReminderKind[] = ['refused', 'returned', 'expiring'];

export function isDeadlineNear(deadline: string, today: string): boolean {
  const remainingDays = getDaysBetween(today, deadline);
  return remainingDays >= 0 && remainingDays <= DEADLINE_REMINDER_DAYS;
}

function getReminderKind(claim: ClaimOverview, today: string): ReminderKind | null {
  if (claim.isRefused) return 'refused';

  if (claim.status === 'returned') {
    const ageInDays = getDaysBetween(getMalaysiaDate(claim.updatedAt), today);
    return ageInDays <= RETURN_REMINDER_DAYS ? 'returned' : null;
  }

  const deadline = getSubmissionDeadline(claim);
  return claim.status === 'draft' && deadline && isDeadlineNear(deadline, today)
    ? 'expiring'
    : null;
}

/** Each claim appears in at most one reminder. */
export function getReminders(claims: ClaimOverview[], today: string): Reminder[] {
  return KINDS_BY_PRIORITY.map((kind) => ({
    kind,
    claimIds: claims.filter((claim) => getReminderKind(claim, today) === kind).map(({ id }) => id),
  })).filter(({ claimIds }) => claimIds.length > 0);
}
