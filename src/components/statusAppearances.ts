import type { ClaimStatus } from '~/store/api';
import type { Tone } from '~/theme';

import type { IconName } from './Icon';

/** `waiting` is a claim in the outbox; `paid` is an approved claim with a payment date. */
export type DisplayStatus = ClaimStatus | 'waiting' | 'paid';

export const STATUS_APPEARANCES: Record<DisplayStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'create', tone: 'neutral' },
  waiting: { icon: 'cloud-upload', tone: 'warning' },
  submitted: { icon: 'paper-plane', tone: 'info' },
  returned: { icon: 'arrow-undo', tone: 'warning' },
  verified: { icon: 'shield-checkmark', tone: 'verified' },
  approved: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'close-circle', tone: 'error' },
  cancelled: { icon: 'ban', tone: 'neutral' },
  paid: { icon: 'wallet', tone: 'success' },
};
