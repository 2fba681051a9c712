import { useMemo } from 'react';

import { useDrafts } from '~/hooks/useDrafts';
import { useProfile } from '~/hooks/useProfile';
import { type ClaimOverview, createDraftOverview } from '~/utils/claims/claimOverview';

export function useDraftOverviews(): ClaimOverview[] {
  const drafts = useDrafts();
  const dependants = useProfile().data?.dependants;
  return useMemo(
    () => drafts.map((draft) => createDraftOverview(draft, dependants ?? [])),
    [drafts, dependants],
  );
}
