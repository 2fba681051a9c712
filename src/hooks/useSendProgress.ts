import { IDLE_PROGRESS, type SendProgress } from '~/outbox/SendQueue';

import { useAppSelector } from './store';

export function useSendProgress(claimId: string): SendProgress {
  return useAppSelector((state) => state.drafts.progressByClaimId[claimId] ?? IDLE_PROGRESS);
}
