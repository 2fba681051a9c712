import { useAppSelector } from '~/hooks/store';
import { IDLE_PROGRESS, type SendProgress } from '~/outbox/SendQueue';

export function useSendProgress(claimId: string): SendProgress {
  return useAppSelector((state) => state.drafts.progressByClaimId[claimId] ?? IDLE_PROGRESS);
}
