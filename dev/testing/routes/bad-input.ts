import fc, { type Arbitrary } from 'fast-check';
import type { JsonSchema } from '../../../backend/src/http/json-schema';

const WRONG_TYPES: unknown[] = [
  undefined,
  null,
  true,
  7,
  'text',
  [],
  [null],
  [[]],
  {},
  { toString: 1 },
  { length: 1e9 },
];
const NUMBERS = [0, 1, -1, 0.5, 5e-324, 1e-7, 2 ** 31, 2 ** 53, 1e21, -1e308];
const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\\u0000', '%', '\\', '"', "'", '{a,b}', 'a\r\nb', '=1+1', 'ŁȘ漢😀'],
  ...[
    '__proto__',
    'constructor',
    'NaN',
    '1e999',
    '-0',
    '9'.repeat(29),
    'x'.repeat(3000),
    'x'.repeat(100_000),
  ],
];
/** Days that never were, the first and last that are taken, and the Mondays nearest to those. */
const DATES = [
  ...['2027-02-29', '2027-06-31', '2027-13-01', '2027-00-00', '0000-01-01', '9999-12-31', '+275760-09-13'],
  ...['1969-01-01', '1969-01-06', '2199-12-30', '2199-12-31', '2027-03-28', '2027-06-09'],
];
const TIMES = [
  '00:00+14:59',
  '01:30:00Z',
  '23:59:59.999999999-14:59',
  '24:00:00Z',
  '23:59:60Z',
  '09:00+99:00',
];
const IDS = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-1234-0000-1234-FFFFFFFFFFFF'];

const badDate = fc.constantFrom(...DATES);

export const badInstant = fc.tuple(badDate, fc.constantFrom(...TIMES)).map((parts) => parts.join('T'));

export const badText = fc.oneof(fc.constantFrom(...TEXTS), badDate, fc.string({ unit: 'binary' }));

const anyBadValue = fc.oneof(fc.constantFrom<unknown[]>(...WRONG_TYPES, ...NUMBERS), badText);

/** Decodes, and holds every key that some list looks for, each with a value of about the right type. */
const badCursor = fc.tuple(badInstant, fc.constantFrom(...NUMBERS), badText).map(([at, position, name]) => {
  const times = { at, start: at, createdAt: at, occurredAt: at, periodEnd: at.slice(0, 10) };
  const keys = { ...times, id: IDS[0], userId: IDS[0], name, position, done: true, unresolved: true };
  return Buffer.from(JSON.stringify(keys)).toString('base64url');
});

/** The values at and around a field's bounds, which are those most likely to get past its check. */
function edgesOf(name: string | undefined, field: JsonSchema): Arbitrary<unknown> {
  if (name === 'cursor') return badCursor;
  if (field.format === 'date') return badDate;
  if (field.format === 'date-time' || name === 'at') return badInstant;
  if (field.format === 'uuid') return fc.constantFrom(...IDS);
  if (Array.isArray(field.enum)) return fc.constantFrom<unknown[]>(...field.enum);
  if ('maximum' in field) return fc.constantFrom(field.minimum, field.maximum, ...NUMBERS);
  if (typeof field.maxLength !== 'number') return anyBadValue;
  return fc.string({ unit: 'binary', minLength: field.maxLength, maxLength: field.maxLength });
}

export function badValueFor(name: string | undefined, field: JsonSchema = {}): Arbitrary<unknown> {
  return fc.oneof(edgesOf(name, field), anyBadValue);
}

/** The file cut short, or with a stretch of it overwritten, taken out or put in. */
export function damaged(file: Buffer): Arbitrary<Buffer> {
  const bytes = fc.uint8Array({ minLength: 1, maxLength: 8 });
  return fc.tuple(fc.nat(file.length), bytes).chain(([at, noise]) => {
    const [head, tail, rest] = [file.subarray(0, at), file.subarray(at), file.subarray(at + noise.length)];
    const ways = [[head], [head, noise, rest], [head, rest], [head, noise, tail]];
    return fc.constantFrom(...ways.map((parts) => Buffer.concat(parts)));
  });
}
