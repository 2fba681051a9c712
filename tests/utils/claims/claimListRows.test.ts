import { buildClaimListRows } from '~/utils/claims/claimListRows';

import { buildDraftOverview } from './overviewFixtures';
import { buildClaim } from '../../../dev/cannedApi/fixtures';

describe('buildClaimListRows', () => {
  test('groups device drafts first, then claims by treatment month', () => {
    const claims = ['2027-01-05', '2027-01-02', '2026-01-18'].map((treatmentDate) =>
      buildClaim({ treatmentDate }),
    );

    expect(buildClaimListRows([buildDraftOverview()], claims, {})).toMatchObject([
      { group: 'device', isFirstInGroup: true, isLastInGroup: true },
      { group: '2027-01', isFirstInGroup: true, isLastInGroup: false },
      { group: '2027-01', isFirstInGroup: false, isLastInGroup: true },
      { group: '2026-01', isFirstInGroup: true, isLastInGroup: true },
    ]);
  });

  test.each([
    [{ status: 'draft' }, ['queued']],
    [{ status: 'returned' }, ['correction']],
    [{ status: 'submitted' }, []],
    [{ year: 2026 }, ['correction']],
  ] as const)('applies the filter %j to device drafts', (filters, expectedIds) => {
    const drafts = [
      buildDraftOverview({ id: 'queued' }, { state: 'queued' }),
      buildDraftOverview({ id: 'correction', status: 'returned', treatmentDate: '2026-12-20' }),
    ];

    expect(buildClaimListRows(drafts, [], filters).map(({ claim }) => claim.id)).toEqual(
      expectedIds,
    );
  });
});
