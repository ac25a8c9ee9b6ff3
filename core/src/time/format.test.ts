import { expect, test } from 'vitest';
import {
  formatDate,
  formatDateRange,
  formatDateTimeRange,
  formatDecimalHours,
  formatMinutes,
} from './format';

test('hours pass 24:00, and decimal hours have two places', () => {
  expect([0, 453, 2405, -75].map(formatMinutes)).toEqual(['0:00', '7:33', '40:05', '-1:15']);
  expect([440, 460, 480].map(formatDecimalHours)).toEqual(['7.33', '7.67', '8.00']);
});

test('a date is written in the reader’s language', () => {
  expect(formatDate('2027-01-07', 'dayLong')).toBe('Thursday 7 January');
  expect(formatDate('2027-01-07', 'dayLong', 'pl')).toBe('Czwartek, 7 stycznia');
  expect(formatDate('2027-01-07', 'dayLong', 'es')).toBe('Jueves, 7 de enero');
  expect(formatDate('2027-01-07', 'dayLong', 'pt')).toBe('Quinta-feira, 7 de janeiro');
  expect(formatDate('2027-01-07', 'day', 'ro')).toBe('joi 7 ian');
  expect(formatDate('2027-01-07', 'month', 'pl')).toBe('Styczeń 2027');
});

test('a range repeats only what differs, and a night shift names its end day', () => {
  expect(formatDateRange('2027-01-04', '2027-01-10')).toBe('4 – 10 Jan 2027');
  expect(formatDateRange('2027-03-29', '2027-04-04')).toBe('29 Mar – 4 Apr 2027');
  expect(formatDateRange('2026-12-28', '2027-01-03')).toBe('28 Dec 2026 – 3 Jan 2027');
  expect(formatDateTimeRange('2027-03-27T22:00Z', '2027-03-28T05:00Z', 'Europe/London')).toBe(
    'Sat 27 Mar, 22:00–06:00 (Sun)',
  );
});
