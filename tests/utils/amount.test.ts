import fc from 'fast-check';

import { formatAmount, MAX_AMOUNT_SEN, parseAmountSen } from '~/utils/amount';

describe('parseAmountSen', () => {
  test.each([
    ['39.80', 3980],
    ['12,50', 1250],
    ['1,007.50', 100750],
    ['1,200', 120000],
    ['RM 150', 15000],
    [' rm150 ', 15000],
    ['43.7', 4370],
    ['150.', 15000],
    ['.5', 50],
    ['0', 0],
  ])('parses %p as %p sen', (text, expectedSen) => {
    expect(parseAmountSen(text)).toBe(expectedSen);
  });

  test.each([
    '',
    'RM',
    '.',
    '12.345',
    '1.200',
    '0,500',
    '1,20,000',
    '1.200,50',
    '-5',
    '+5',
    '1e3',
    '1 50',
    '9'.repeat(20),
  ])('rejects %p', (text) => {
    expect(parseAmountSen(text)).toBeNull();
  });

  test('is the inverse of formatAmount', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_SEN }), (amountSen) => {
        expect(parseAmountSen(formatAmount(amountSen))).toBe(amountSen);
      }),
      { seed: 1 },
    );
  });
});

describe('formatAmount', () => {
  test.each([
    [0, 'RM0.00'],
    [3, 'RM0.03'],
    [100000, 'RM1,000.00'],
    [MAX_AMOUNT_SEN, 'RM10,000,000.00'],
    [-2050, '-RM20.50'],
  ])('formats %p sen as %p', (amountSen, expectedText) => {
    expect(formatAmount(amountSen)).toBe(expectedText);
  });
});
