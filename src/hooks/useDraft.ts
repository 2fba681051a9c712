import type { Draft } from '~/outbox/draft';
import { selectDrafts } from '~/store/slices/draftsSlice';

import { useAppSelector } from './store';

export function useDraft(claimId: string): Draft | undefined {
  return useAppSelector((state) => selectDrafts(state).find(({ id }) => id === claimId));
}
