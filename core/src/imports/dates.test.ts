import { expect, test } from 'vitest';
import { provenOrder, readDate } from './dates';

test('a date with its year first or its month in words has one meaning', () => {
  const spellings = [
    '2027-03-04',
    '2027/3/4',
    '20270304',
    '2027-03-04T00:00:00',
    '4 March 2027',
    '04-Mar-27',
    'Thursday, 4th March 2027',
    'Mar 4, 2027',
    '46450',
  ];
  for (const text of spellings)
    expect(readDate(text), text).toEqual({ dmy: '2027-03-04', mdy: '2027-03-04' });
});

test('a date in figures proves its order only when one of them is over 12', () => {
  expect(readDate('04/03/2027')).toEqual({ dmy: '2027-03-04', mdy: '2027-04-03' });
  expect(['04/03/2027', '13.03.27', '3-13-2027', '3/3/2027'].map(readDate).map(provenOrder)).toEqual([
    null,
    'dmy',
    'mdy',
    null,
  ]);
});

test('a day that does not exist, or has no year, is no date', () => {
  for (const text of ['', '30/02/2027', '13/13/2027', '4 March', 'Monday', '2027-03-04 23:00']) {
    expect(readDate(text), text).toEqual({ dmy: null, mdy: null });
  }
});
