import { findDuplicateClaim } from '~/utils/claims/findDuplicateClaim';

import { buildDraftOverview, buildOverview, TODAY } from './overviewFixtures';
import { buildClaim } from '../../../dev/cannedApi/fixtures';

describe('findDuplicateClaim', () => {
  const fields = buildClaim({ treatmentDate: TODAY });

  test.each(['submitted', 'returned', 'verified', 'approved'])('finds a %s claim', (status) => {
    const claim = buildOverview({ status, providerName: 'Another spelling' });

    expect(findDuplicateClaim([claim], 'current', fields)).toBe(claim);
  });

  test('finds a claim that is waiting to send', () => {
    const draft = buildDraftOverview({}, { state: 'queued' });

    expect(findDuplicateClaim([draft], 'current', fields)).toBe(draft);
  });

  test.each([
    { id: 'current' },
    { status: 'draft' },
    { status: 'cancelled' },
    { status: 'rejected' },
    { patientId: 'adam' },
    { treatmentDate: '2027-01-07' },
    { claimedSen: 15_001 },
  ])('ignores a claim with %j', (overrides) => {
    expect(findDuplicateClaim([buildOverview(overrides)], 'current', fields)).toBeUndefined();
  });
});
