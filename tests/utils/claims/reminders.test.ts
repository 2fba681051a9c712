import { createEmptyDraft } from '~/outbox/draft';
import { createDraftOverview } from '~/utils/claims/claimOverview';
import { getReminders } from '~/utils/claims/reminders';

import { buildDraftOverview, buildOverview, TODAY } from './overviewFixtures';

describe('getReminders', () => {
  test.each([
    [
      'a claim returned 30 days ago',
      { status: 'returned', updatedAt: '2026-12-09T04:00:00Z' },
      ['returned'],
    ],
    ['a claim returned 31 days ago', { status: 'returned', updatedAt: '2026-12-08T04:00:00Z' }, []],
    ['a draft with 8 days left', { status: 'draft', treatmentDate: '2026-10-18' }, []],
    ['a draft with 7 days left', { status: 'draft', treatmentDate: '2026-10-17' }, ['expiring']],
    ['a draft on its last day', { status: 'draft', treatmentDate: '2026-10-10' }, ['expiring']],
    ['an expired draft', { status: 'draft', treatmentDate: '2026-10-09' }, []],
    ['a submitted claim', { status: 'submitted', treatmentDate: '2026-10-10' }, []],
  ])('classifies %s', (_description, overrides, expectedKinds) => {
    expect(getReminders([buildOverview(overrides)], TODAY).map(({ kind }) => kind)).toEqual(
      expectedKinds,
    );
  });

  test('lists a refused correction once', () => {
    const draft = buildDraftOverview({ status: 'returned' }, { refusal: { code: 'over_balance' } });

    expect(getReminders([draft], TODAY)).toEqual([{ kind: 'refused', claimIds: [draft.id] }]);
  });

  test('ignores a draft without a treatment date', () => {
    expect(getReminders([createDraftOverview(createEmptyDraft('empty'), [])], TODAY)).toEqual([]);
  });
});
