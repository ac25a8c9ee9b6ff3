import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, fromMinorUnits, sumAmounts, withDecimals } from './money';

test.each([
  ['1234.50', 'GBP', 'en', '£1,234.50'],
  ['0.07', 'GBP', 'en', '£0.07'],
  ['-12.00', 'GBP', 'en', '-£12.00'],
  ['12345.60', 'PLN', 'pl', '12 345,60 zł'],
  ['12345.60', 'EUR', 'pt', '12 345,60 €'],
  ['1234.50', 'RON', 'ro', '1.234,50 RON'],
  ['1234.50', 'EUR', 'es', '1234,50 €'],
  ['250000', 'JPY', 'en', '¥250,000'],
  ['999999999999.9999', 'CLF', 'en', 'CLF 999,999,999,999.9999'],
] as const)('%s %s reads in %s as %s', (amount, currency, language, shown) => {
  expect(formatMoney(amount, currency, language).replace(/\s/g, ' ')).toBe(shown);
});

test('an amount is padded to its currency and otherwise left alone', () => {
  expect([
    withDecimals('0412.5', 2),
    withDecimals('7', 3),
    withDecimals('7', 0),
    withDecimals('-0', 2),
  ]).toEqual(['412.50', '7.000', '7', '0.00']);
});

test('a total is exact to the penny', () => {
  expect(sumAmounts(['0.10', '0.20', '-0.35'])).toBe('-0.05');
  const pence = fc.array(fc.bigInt(-(10n ** 14n), 10n ** 14n), { minLength: 1 });
  fc.assert(
    fc.property(pence, (all) => {
      const total = sumAmounts(all.map((units) => fromMinorUnits(units, 2)));
      expect(BigInt(total.replace('.', ''))).toBe(all.reduce((sum, units) => sum + units));
    }),
    { seed: 5 },
  );
});
