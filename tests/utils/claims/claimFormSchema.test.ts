import { i18n } from '~/i18n';
import { createClaimFormSchema } from '~/utils/claims/claimFormSchema';
import { getMalaysiaDate } from '~/utils/dates';

import { buildAllocation, buildDependant } from '../../../dev/cannedApi/fixtures';

const VALID_VALUES = {
  receiptCount: 1,
  amount: '150',
  patientId: null,
  treatmentDate: '2027-01-05',
  category: 'outpatient',
  providerName: 'Klinik Seri Mawar',
  providerAddress: '12 Jalan Reko',
  notes: '',
};

const DEFAULT_CONTEXT = {
  today: '2027-01-08',
  firstSubmittedAt: null,
  allocations: [
    buildAllocation({ year: 2027, limitSen: 200_000 }),
    buildAllocation({ year: 2026, limitSen: 20_000 }),
  ],
  areAllocationsCurrent: true,
  dependants: [buildDependant({ id: 'adam', coverageEndDate: '2027-01-05' })],
};

function parseForm(values = {}, context = {}) {
  const schema = createClaimFormSchema({ ...DEFAULT_CONTEXT, ...context }, i18n.t);
  return schema.safeParse({ ...VALID_VALUES, ...values });
}

function getFieldErrors(values = {}, context = {}) {
  const issues = parseForm(values, context).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

test('converts valid values to trimmed claim fields', () => {
  expect(parseForm({ providerName: ' Klinik Ria ', notes: ' ' }).data).toEqual({
    patientId: null,
    treatmentDate: '2027-01-05',
    category: 'outpatient',
    providerName: 'Klinik Ria',
    providerAddress: '12 Jalan Reko',
    claimedSen: 15_000,
    notes: null,
  });
});

test('reports every missing field at once', () => {
  const emptyValues = {
    receiptCount: 0,
    amount: '',
    treatmentDate: '',
    category: null,
    providerName: ' ',
    providerAddress: '',
  };

  expect(getFieldErrors(emptyValues)).toEqual({
    receiptCount: 'Add at least one receipt',
    amount: 'Enter the amount you paid.',
    treatmentDate: 'Choose the treatment date.',
    category: 'Choose a category.',
    providerName: 'Enter the provider’s name.',
    providerAddress: 'Enter the provider’s address.',
  });
});

describe('amount', () => {
  test.each([
    ['12,50', 1250],
    ['1,007.50', 100_750],
    ['RM 43.7', 4370],
  ])('reads %s as %i sen', (amount, expectedSen) => {
    expect(parseForm({ amount }).data?.claimedSen).toBe(expectedSen);
  });

  test.each([
    ['12.345', 'Enter an amount like 150.00.'],
    ['-5', 'Enter an amount like 150.00.'],
    ['0.00', 'The amount must be more than RM0.00.'],
    ['2000.01', 'That is more than your RM2,000.00 available.'],
    ['10000000.01', 'The amount can be at most RM10,000,000.00.'],
  ])('refuses %s', (amount, expectedMessage) => {
    expect(getFieldErrors({ amount })).toEqual({ amount: expectedMessage });
  });

  test('accepts exactly the available balance', () => {
    const allocations = [buildAllocation({ year: 2027, limitSen: 3980 })];

    expect(parseForm({ amount: '39.80' }, { allocations }).data?.claimedSen).toBe(3980);
  });

  test('checks the balance of the treatment year', () => {
    expect(getFieldErrors({ amount: '300', treatmentDate: '2026-12-31' })).toEqual({
      amount: 'That is more than your RM200.00 available.',
    });
  });
});

describe('treatment date', () => {
  test.each([
    ['today', '2027-01-08', undefined],
    ['tomorrow', '2027-01-09', 'The treatment date can’t be in the future.'],
    ['day 90', '2026-10-10', undefined],
    ['day 91', '2026-10-09', 'The treatment was more than 90 days ago.'],
  ])('validates %s', (_description, treatmentDate, expectedMessage) => {
    expect(getFieldErrors({ treatmentDate }).treatmentDate).toBe(expectedMessage);
  });

  test.each([
    ['2026-09-02', undefined],
    ['2026-09-01', 'Choose a date on or after 2 Sep 2026.'],
  ])('counts %s from the first submission for a resubmission', (treatmentDate, expectedMessage) => {
    const context = { firstSubmittedAt: '2026-11-30T16:30:00Z' };

    expect(getFieldErrors({ treatmentDate }, context).treatmentDate).toBe(expectedMessage);
  });

  test('accepts 1 January against the new balance at 00:30 Malaysian time', () => {
    const today = getMalaysiaDate('2026-12-31T16:30:00Z');

    expect(getFieldErrors({ treatmentDate: '2027-01-01', amount: '300' }, { today })).toEqual({});
  });

  test('refuses a year without an allocation', () => {
    expect(getFieldErrors({}, { allocations: [] })).toEqual({
      treatmentDate: 'No allocation for this year',
    });
  });

  test('leaves a year that is not cached to the server', () => {
    expect(getFieldErrors({}, { allocations: [], areAllocationsCurrent: false })).toEqual({});
  });
});

describe('patient', () => {
  test.each([
    ['on the last day of coverage', { patientId: 'adam', treatmentDate: '2027-01-05' }, []],
    ['after coverage ends', { patientId: 'adam', treatmentDate: '2027-01-06' }, ['patientId']],
    ['who is no longer registered', { patientId: 'unknown' }, ['patientId']],
  ])('validates a dependant %s', (_description, values, expectedFieldNames) => {
    expect(Object.keys(getFieldErrors(values))).toEqual(expectedFieldNames);
  });

  test('leaves a dependant to the server while the profile is unavailable', () => {
    expect(getFieldErrors({ patientId: 'adam' }, { dependants: undefined })).toEqual({});
  });
});

describe.each([
  ['providerName', 200],
  ['providerAddress', 500],
  ['notes', 1000],
])('%s', (fieldName, maxLength) => {
  test(`accepts ${maxLength} characters`, () => {
    expect(getFieldErrors({ [fieldName]: 'a'.repeat(maxLength) })).toEqual({});
  });

  test(`refuses ${maxLength + 1} characters`, () => {
    expect(getFieldErrors({ [fieldName]: 'a'.repeat(maxLength + 1) })).toEqual({
      [fieldName]: `Use at most ${maxLength} characters.`,
    });
  });
});
