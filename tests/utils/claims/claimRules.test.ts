import { createDraftFromClaim, createEmptyDraft } from '~/outbox/draft';
import { buildClaimListRows } from '~/utils/claims/claimListRows';
import {
  createClaimOverview,
  createDraftOverview,
  mergeByRecency,
} from '~/utils/claims/claimOverview';
import { isPreviousYearClaimable } from '~/utils/claims/claimWindow';
import { findDuplicateClaim } from '~/utils/claims/findDuplicateClaim';
import { getReminders } from '~/utils/claims/reminders';
import { suggestProviders } from '~/utils/claims/suggestProviders';

import { buildClaim } from '../../../dev/cannedApi/fixtures';

const TODAY = '2027-01-08';

function buildOverview(overrides = {}) {
  return createClaimOverview(buildClaim({ treatmentDate: TODAY, ...overrides }));
}

function buildDraftOverview(claimOverrides = {}, draftOverrides = {}) {
  const claim = buildClaim({ status: 'draft', treatmentDate: TODAY, ...claimOverrides });
  return createDraftOverview({ ...createDraftFromClaim(claim), ...draftOverrides }, []);
}

describe('isPreviousYearClaimable', () => {
  test.each([
    ['2027-03-31', true],
    ['2027-04-01', false],
    ['2028-03-30', true],
    ['2028-03-31', false],
  ])('on %s returns %s', (today, expected) => {
    expect(isPreviousYearClaimable(today)).toBe(expected);
  });
});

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

describe('suggestProviders', () => {
  const recentClaims = [
    buildClaim({
      providerName: 'Klinik Seri Mawar',
      providerAddress: 'New address',
      category: 'dental',
    }),
    buildClaim({ providerName: 'Farmasi Cahaya' }),
    buildClaim({ providerName: 'KLINIK  SERI MAWAR', providerAddress: 'Old address' }),
  ];

  test.each([
    ['', '', ['Klinik Seri Mawar', 'Farmasi Cahaya']],
    ['mawar kli', '', ['Klinik Seri Mawar']],
    ['hospital', '', []],
    ['Farmasi Cahaya', '', ['Farmasi Cahaya']],
    ['Farmasi Cahaya', '3 Jalan Besar', []],
  ])(
    'matches the name "%s" with the address "%s"',
    (providerName, providerAddress, expectedNames) => {
      const suggestions = suggestProviders(recentClaims, { providerName, providerAddress });

      expect(suggestions.map((suggestion) => suggestion.providerName)).toEqual(expectedNames);
    },
  );

  test('takes the address and category from the newest claim', () => {
    expect(
      suggestProviders(recentClaims, { providerName: 'seri', providerAddress: '' }),
    ).toMatchObject([{ providerAddress: 'New address', category: 'dental' }]);
  });
});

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
