import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, isLocalDate } from './calendar';
import { HOUR_MS } from './units';
import {
  localDateOf,
  localTimeOf,
  localToInstant,
  localToMs,
  usableZone,
  weekBounds,
  weekStartOf,
} from './zone';

const ZONES = [
  'Europe/London',
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
];

test.each(ZONES)('the local time in %s agrees with Intl, there and back', (zone) => {
  const intl = new Intl.DateTimeFormat('sv-SE', { timeZone: zone, dateStyle: 'short', timeStyle: 'short' });
  const moments = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
  const property = fc.property(fc.noBias(moments), (ms) => {
    const [date, time] = [localDateOf(ms, zone), localTimeOf(ms, zone)];
    expect(`${date} ${time}`).toBe(intl.format(ms));
    expect(intl.format(localToMs(date, time, zone))).toBe(intl.format(ms));
  });
  fc.assert(property, { seed: 27, numRuns: 200 });
});

test('a time that the process’s own zone skips is shown as it is', () => {
  expect(localTimeOf('2027-03-28T05:30:00Z', 'America/New_York')).toBe('01:30');
  expect(localTimeOf('2027-03-14T02:30:00Z', 'Europe/London')).toBe('02:30');
});

test('a skipped time moves forward, and a repeated one is the first of the two', () => {
  expect(localToInstant('2027-03-28', '01:30', 'Europe/London')).toBe('2027-03-28T01:30:00.000Z');
  expect(localToInstant('2027-10-31', '01:30', 'Europe/London')).toBe('2027-10-31T00:30:00.000Z');
});

test('a week runs from Monday’s local midnight, so it can be an hour short or long', () => {
  expect(weekStartOf('2027-06-06T22:59:59Z', 'Europe/London')).toBe('2027-05-31');
  expect(weekStartOf('2027-06-06T23:00:00Z', 'Europe/London')).toBe('2027-06-07');
  const weeks = ['2027-03-22', '2027-10-25'].map((monday) => weekBounds(monday, 'Europe/London'));
  expect(weeks.map(({ startMs, endMs }) => (endMs - startMs) / HOUR_MS)).toEqual([167, 169]);
});

test('a phone that does not know the zone uses its offset', () => {
  expect(usableZone({ timezone: 'Asia/Kolkata', utcOffsetMinutes: 330 })).toBe('Asia/Kolkata');
  const zone = usableZone({ timezone: 'Atlantis/Harbour', utcOffsetMinutes: -210 });
  expect(zone).toBe('-03:30');
  expect(localTimeOf('2027-01-07T12:00:00Z', zone)).toBe('08:30');
  expect(localToInstant('2027-01-07', '09:00', '+05:30')).toBe('2027-01-07T03:30:00.000Z');
});

test('the calendar knows leap years', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '7 Jan'].map(isLocalDate)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
