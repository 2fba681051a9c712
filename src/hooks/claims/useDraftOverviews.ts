import { useMemo } from 'react';

import { useProfile } from '~/hooks/useProfile';
import { type ClaimOverview, createDraftOverview } from '~/utils/claims/claimOverview';

import { useDrafts } from './useDrafts';

export function useDraftOverviews(): ClaimOverview[] {
  const drafts = useDrafts();
  const dependants = useProfile().data?.dependants;
  return useMemo(
    () => drafts.map((draft) => createDraftOverview(draft, dependants ?? [])),
    [drafts, dependants],
  );
}
