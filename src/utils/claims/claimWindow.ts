import { addDays, getMalaysiaDate, getYear } from '~/utils/dates';

const CLAIM_WINDOW_DAYS = 90;

/** A resubmission's window counts back from `firstSubmittedAt`, so a slow review costs no days. */
export function getEarliestTreatmentDate(today: string, firstSubmittedAt: string | null): string {
  const submissionDate = firstSubmittedAt ? getMalaysiaDate(firstSubmittedAt) : today;
  return addDays(submissionDate, -CLAIM_WINDOW_DAYS);
}

/** The last date for a first submission. `null` for a resubmission or a draft without a date. */
export function getSubmissionDeadline(claim: {
  treatmentDate: string;
  submittedAt: string | null;
}): string | null {
  if (claim.submittedAt !== null || claim.treatmentDate === '') return null;
  return addDays(claim.treatmentDate, CLAIM_WINDOW_DAYS);
}

/** The last date on which a treatment from `year` can be submitted. */
export function getYearDeadline(year: number): string {
  return addDays(`${year}-12-31`, CLAIM_WINDOW_DAYS);
}

export function isPreviousYearClaimable(today: string): boolean {
  return today <= getYearDeadline(getYear(today) - 1);
}
