import type { DisplayStatus } from '~/components/statusAppearances';

export type UpcomingStep = 'correction' | 'verification' | 'approval' | 'payment';

/** The steps between each status and the member's reimbursement. */
export const UPCOMING_STEPS: Record<DisplayStatus, UpcomingStep[]> = {
  draft: ['verification', 'approval', 'payment'],
  waiting: ['verification', 'approval', 'payment'],
  submitted: ['verification', 'approval', 'payment'],
  returned: ['correction', 'verification', 'approval', 'payment'],
  verified: ['approval', 'payment'],
  approved: ['payment'],
  paid: [],
  rejected: [],
  cancelled: [],
};
