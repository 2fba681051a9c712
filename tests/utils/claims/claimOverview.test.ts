import { mergeByRecency } from '~/utils/claims/claimOverview';

import { buildDraftOverview } from './overviewFixtures';
import { buildClaim } from '../../../dev/cannedApi/fixtures';

describe('mergeByRecency', () => {
  test('replaces a server claim with its device draft', () => {
    const draft = buildDraftOverview({ id: 'shared', status: 'returned' }, { state: 'queued' });

    expect(mergeByRecency([draft], [buildClaim({ id: 'shared' })])).toMatchObject([
      { status: 'waiting' },
    ]);
  });

  test('orders server claims by submission time', () => {
    const claims = [
      buildClaim({ id: 'earlier', submittedAt: '2027-01-05T01:00:00Z' }),
      buildClaim({ id: 'later', submittedAt: '2027-01-07T01:00:00Z' }),
    ];

    expect(mergeByRecency([], claims)).toMatchObject([{ id: 'later' }, { id: 'earlier' }]);
  });
});
