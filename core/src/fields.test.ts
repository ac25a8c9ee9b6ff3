import { expect, test } from 'vitest';
import { choice, email, flag, instant, integer, latitude, list, localDate, text, uuid } from './fields';

test('text is trimmed before it is counted, and an emoji is one character', () => {
  const reason = text({ min: 5, max: 6 });
  expect(reason.validateSync('  🧹🧹🧹🧹🧹🧹 ')).toBe('🧹🧹🧹🧹🧹🧹');
  expect(() => reason.validateSync('  lift   ')).toThrow('Use at least 5 characters.');
  expect(() => reason.validateSync('no signal')).toThrow('Use at most 6 characters.');
});

test.each(['a\0b', 'half \ud83e', '\udd79 half'])(
  'text that PostgreSQL cannot hold is refused: %j',
  (sent) => {
    expect(() => text({ min: 0, max: 20 }).validateSync(sent)).toThrow('cannot be saved');
  },
);

test('a value of the wrong type is refused and not converted', () => {
  expect(text({ min: 0, max: 9 }).isValidSync(12)).toBe(false);
  expect(latitude().isValidSync('53.4')).toBe(false);
  expect(flag().isValidSync('true')).toBe(false);
  expect(flag().isValidSync(1)).toBe(false);
  expect(choice(['in', 'out']).isValidSync(['in'])).toBe(false);
  expect(list(uuid(), { min: 0, max: 2 }).isValidSync('[]')).toBe(false);
});

test('a field is required until it is said not to be', () => {
  expect(uuid().isValidSync(undefined)).toBe(false);
  expect(uuid().optional().isValidSync(null)).toBe(false);
  expect(instant().nullable().validateSync(null)).toBeNull();
  expect(text({ min: 0, max: 9 }).default('').validateSync(undefined)).toBe('');
});

test('numbers and lists keep to their bounds', () => {
  expect([90, 90.1, Infinity, NaN].map((lat) => latitude().isValidSync(lat))).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect(integer({ min: 0, max: 9 }).isValidSync(1.5)).toBe(false);
  expect(() => list(flag(), { min: 0, max: 2 }).validateSync(Array(9).fill(true))).toThrow('Give at most 2.');
});

test.each([
  ['2027-03-28T01:30:00+01:00', true],
  ['2028-02-29T09:00:00.123456Z', true],
  ['1970-01-01T00:00:05Z', true],
  ['2027-02-29T09:00:00Z', false],
  ['2027-03-01T24:00:00Z', false],
  ['2027-03-01T09:00:00', false],
  ['2027-03-01T09:00:00+25:00', false],
  ['0000-01-01T00:00:00Z', false],
  ['9999-12-31T00:00:00Z', false],
])('%s is an instant: %s', (sent, isValid) => {
  expect(instant().isValidSync(sent)).toBe(isValid);
});

test('a date must be on the calendar', () => {
  const dates = ['2027-04-30', '2027-04-31', '2027-13-01', '2027-4-3'];
  expect(dates.filter((date) => localDate().isValidSync(date))).toEqual(['2027-04-30']);
});

test('an e-mail ignores case and spaces, and names exactly one mailbox', () => {
  expect(email().validateSync(" Sean.O'Neil+work@Example.co.uk ")).toBe("sean.o'neil+work@example.co.uk");
  for (const sent of ['', 'amara', 'a@b.example, c@d.example', 'a@b.example\nBcc: c@d.example']) {
    expect(email().isValidSync(sent)).toBe(false);
  }
});
