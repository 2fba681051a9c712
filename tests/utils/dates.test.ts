import { addDays, getAgeInYears, getDaysBetween, getMalaysiaDate } from '~/utils/dates';

test.each([
  ['2026-12-31T15:59:59Z', '2026-12-31'],
  ['2026-12-31T16:30:00Z', '2027-01-01'],
  ['2026-12-31T08:30:00-08:00', '2027-01-01'],
])('getMalaysiaDate(%p) is %p', (instant, expectedDate) => {
  expect(getMalaysiaDate(instant)).toBe(expectedDate);
});

describe.each([
  ['2027-01-08', -90, '2026-10-10'],
  ['2028-02-28', 2, '2028-03-01'],
])('%p plus %p days is %p', (fromDate, dayCount, toDate) => {
  test('by addDays', () => {
    expect(addDays(fromDate, dayCount)).toBe(toDate);
  });

  test('by getDaysBetween', () => {
    expect(getDaysBetween(fromDate, toDate)).toBe(dayCount);
  });
});

test.each([
  ['2027-04-02', 11],
  ['2027-04-03', 12],
])('getAgeInYears on %p for a birth date of 2015-04-03 is %p', (onDate, expectedAge) => {
  expect(getAgeInYears('2015-04-03', onDate)).toBe(expectedAge);
});
