import { useAppSelector } from '~/hooks/store';
import type { Draft } from '~/outbox/draft';
import { selectDrafts } from '~/store/slices/draftsSlice';

export function useDraft(claimId: string): Draft | undefined {
  return useAppSelector((state) => selectDrafts(state).find(({ id }) => id === claimId));
}
