import { expect, test } from 'vitest';
import { nextOpenWeek } from './week';

test('an adjustment goes to the first later week that will still be approved', () => {
  expect(nextOpenWeek('2027-03-01', [], [])).toBe('2027-03-08');
  expect(nextOpenWeek('2027-03-01', ['2027-03-08'], ['2027-03-08'])).toBe('2027-03-15');
  expect(nextOpenWeek('2027-03-01', ['2027-03-15'], ['2027-03-08', '2027-03-15'])).toBe('2027-03-08');
});

test('an adjustment skips a holiday week that payroll has passed over', () => {
  expect(nextOpenWeek('2027-03-01', ['2027-03-15'], ['2027-03-15'])).toBe('2027-03-22');
});
