import { expect, test } from 'vitest';
import { splitHours } from './hours';

const FORTY_HOURS = 2400;
const shift = (minutes: number, workedWeek = '2027-03-08') => ({
  workedWeek,
  minutes,
  weekMinutesBefore: null,
});
const adjustment = (minutes: number, weekMinutesBefore: number) => ({
  workedWeek: '2027-03-01',
  minutes,
  weekMinutesBefore,
});

test('with no threshold, every hour is regular', () => {
  expect(splitHours([shift(3000), shift(440)], null)).toEqual({ regular: 57.33, overtime: 0 });
});

test.each([
  ['a week of exactly the threshold has none', [shift(1200), shift(1200)], 40, 0],
  ['a short week does not cancel a long one', [shift(2700, '2027-03-01'), shift(2100)], 75, 5],
  ['two hours added to a week of 39 are one of each', [shift(600), adjustment(120, 2340)], 11, 1],
  ['an adjustment does not push the week that pays it over', [shift(2400), adjustment(120, 600)], 42, 0],
  ['two hours taken from a week of 41 take one of each', [shift(600), adjustment(-120, 2460)], 9, -1],
  ['the parts add up to the total, rounded once', [shift(2420, '2027-03-01'), shift(20)], 40.34, 0.33],
])('overtime: %s', (_story, lines, regular, overtime) => {
  expect(splitHours(lines, FORTY_HOURS)).toEqual({ regular, overtime });
});
