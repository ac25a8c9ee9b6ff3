import { expect, test } from 'vitest';
import { CURRENCIES } from './currencies';
import { amountReader } from './typed-amount';

const read = (text: string, code = 'GBP') => Object.values(amountReader(CURRENCIES.get(code)!)(text))[0];

test.each(['1234.5', '1234,50', '£1,234.50', '1.234,50 GBP', '1\u00a0234,50', '1’234.50', '+1234.5000'])(
  '%s is 1234.50',
  (text) => {
    expect(read(text)).toBe('1234.50');
  },
);

test.each([
  ['(£12.00)', 'GBP', '-12.00'],
  ['-£12', 'GBP', '-12.00'],
  ['.5', 'GBP', '0.50'],
  ['£ -', 'GBP', '0.00'],
  ['1.234.567', 'EUR', '1234567.00'],
  ['12,34,567.00', 'INR', '1234567.00'],
  ['4 200,10 zł', 'PLN', '4200.10'],
  ['250,000', 'JPY', '250000'],
  ['350.125', 'KWD', '350.125'],
  ['1,250', 'KWD', 'ambiguous'],
  ['1,234', 'GBP', 'ambiguous'],
  ['1.200', 'EUR', 'ambiguous'],
  ['1234.567', 'GBP', 'too_many_decimals'],
  ['12.5', 'JPY', 'too_many_decimals'],
  ['€12.00', 'GBP', 'not_an_amount'],
  ['1,234,56', 'GBP', 'not_an_amount'],
  ['1.2E+3', 'GBP', 'not_an_amount'],
  ['', 'GBP', 'not_an_amount'],
])('“%s” in %s is %s', (text, code, result) => {
  expect(read(text, code)).toBe(result);
});

test.each([
  ['2,100', ['980.25'], { amount: '2100.00' }],
  ['2.100', ['1.284,50'], { amount: '2100.00' }],
  ['2.100', ['980.25'], { fault: 'ambiguous' }],
  ['2,100', ['980.25', '901,10'], { fault: 'ambiguous' }],
  ['2,100', ['1,750', '900'], { fault: 'ambiguous' }],
])('“%s” on a sheet with %j is %j', (text, neighbours, reading) => {
  expect(amountReader(CURRENCIES.get('GBP')!, neighbours)(text)).toEqual(reading);
});
