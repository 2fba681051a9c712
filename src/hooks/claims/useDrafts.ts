import { useAppSelector } from '~/hooks/store';
import type { Draft } from '~/outbox/draft';
import { selectDrafts } from '~/store/slices/draftsSlice';

/** The user's drafts and queued claims on this device, newest first. */
export function useDrafts(): Draft[] {
  return useAppSelector(selectDrafts);
}
