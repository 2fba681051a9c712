import { isPreviousYearClaimable } from '~/utils/claims/claimWindow';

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
