import { createDraftFromClaim } from '~/outbox/draft';
import { createClaimOverview, createDraftOverview } from '~/utils/claims/claimOverview';

import { buildClaim } from '../../../dev/cannedApi/fixtures';

export const TODAY = '2027-01-08';

export function buildOverview(overrides = {}) {
  return createClaimOverview(buildClaim({ treatmentDate: TODAY, ...overrides }));
}

export function buildDraftOverview(claimOverrides = {}, draftOverrides = {}) {
  const claim = buildClaim({ status: 'draft', treatmentDate: TODAY, ...claimOverrides });
  return createDraftOverview({ ...createDraftFromClaim(claim), ...draftOverrides }, []);
}
