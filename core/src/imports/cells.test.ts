import { expect, test } from 'vitest';
import { parseDegrees, parseMetres, parseTime } from './cells';

test('times are read as people and spreadsheets write them', () => {
  for (const text of [
    '18:00',
    '18:00:00',
    '18.00',
    '1800',
    '18h00',
    '6:00 PM',
    '6pm',
    '06:00:00 p.m.',
    '6:00\u202fPM',
  ]) {
    expect(parseTime(text), text).toBe('18:00');
  }
  expect(['12:15 AM', '12:15 PM', '24:00', '630'].map(parseTime)).toEqual([
    '00:15',
    '12:15',
    '00:00',
    '06:30',
  ]);
});

test('what is not surely a time is refused', () => {
  for (const text of ['', '25:00', '24:30', '9:60', '13pm', '9.5', '0.25', 'late'])
    expect(parseTime(text), text).toBeNull();
});

test('numbers may have a decimal comma, a compass letter or a unit', () => {
  expect(
    ['-2,25', '−2.25', '2.25° W', '-2.25 W', '2.25 N', '0x10'].map((text) => parseDegrees(text, 'EW')),
  ).toEqual([-2.25, -2.25, -2.25, null, null, null]);
  expect(['150', '150 m', '150,00', '1,500', '1.500', 'wide'].map(parseMetres)).toEqual([
    150,
    150,
    150,
    1500,
    1500,
    null,
  ]);
});
