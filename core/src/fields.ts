import { array, boolean, number, string } from 'yup';
import type { AnyObject, ArraySchema, BooleanSchema, ISchema, NumberSchema, StringSchema } from 'yup';
import { isLocalDate, weekdayOf } from './time/calendar';

// The fields that every schema is made of. Each is required until `.optional()`, `.nullable()` or
// `.default()` says otherwise, and refuses a value of another type where yup would convert it.

interface Range {
  min: number;
  max: number;
}

const REQUIRED = 'This is required.';
const MAX_EMAIL_LENGTH = 254;
/** Wide enough for a phone whose clock has been reset to 1970, in any zone. */
const YEARS: Range = { min: 1969, max: 2199 };

const UUID = /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/i;
const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;
const INSTANT =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[a-z\d][a-z\d-]*(\.[a-z\d][a-z\d-]*)+$/;
/** With the `u` flag a pair is one code point, so only a lone half matches. */
const LONE_SURROGATE = /[\ud800-\udfff]/u;

/** An emoji is one character here, where `length` says two. */
export function countCharacters(value: string): number {
  return Array.from(value).length;
}

/** PostgreSQL can hold neither a NUL nor half of a surrogate pair. */
function isStorable(value: string): boolean {
  return !value.includes('\0') && !LONE_SURROGATE.test(value);
}

function isLikelyDay(date: string): boolean {
  const year = Number(date.slice(0, 4));
  return year >= YEARS.min && year <= YEARS.max && isLocalDate(date);
}

const asSent = (_converted: unknown, sent: unknown): unknown => sent;

function tidied(tidy: (sent: string) => string): StringSchema<string> {
  return string()
    .transform((_converted: unknown, sent: unknown) => (typeof sent === 'string' ? tidy(sent) : sent))
    .typeError('This must be text.')
    .nonNullable(REQUIRED)
    .defined(REQUIRED);
}

const trimmed = tidied((sent) => sent.trim());
const lowerCased = tidied((sent) => sent.trim().toLowerCase());

/** Trimmed text. An error's `type` is `min`, `max` or `characters`. */
export function text({ min, max }: Range): StringSchema<string> {
  return trimmed.test({
    name: 'text',
    params: { min, max },
    skipAbsent: true,
    test(value, { createError }) {
      const count = value.length > 2 * max ? Infinity : countCharacters(value);
      if (count > max) return createError({ type: 'max', message: `Use at most ${max} characters.` });
      if (count < min) {
        return createError({
          type: 'min',
          message: min === 1 ? REQUIRED : `Use at least ${min} characters.`,
        });
      }
      return (
        isStorable(value) ||
        createError({ type: 'characters', message: 'This holds a character that cannot be saved.' })
      );
    },
  });
}

/** Text that is kept in capitals, however it was typed. */
export function capitals(range: Range): StringSchema<string> {
  return text(range).transform((sent: unknown) => (typeof sent === 'string' ? sent.toUpperCase() : sent));
}

export function isUuid(value: string): boolean {
  return UUID.test(value);
}

export function uuid(): StringSchema<string> {
  return lowerCased.test({
    name: 'uuid',
    message: 'This must be a UUID.',
    skipAbsent: true,
    test: isUuid,
  });
}

/** Trimmed and in lower case. */
export function email(): StringSchema<string> {
  return lowerCased.test({
    name: 'email',
    message: 'Enter an e-mail address, such as name@example.com.',
    skipAbsent: true,
    test: (value) => value.length <= MAX_EMAIL_LENGTH && EMAIL.test(value),
  });
}

/** Keeps the offset that it was sent with, so compare two of them as dates and not as text. */
export function instant(): StringSchema<string> {
  return trimmed.test({
    name: 'date-time',
    message: 'This must be a real date and time with an offset, such as 2027-03-01T09:00:00Z.',
    skipAbsent: true,
    test: isInstant,
  });
}

export function isInstant(value: string): boolean {
  return INSTANT.test(value) && isLikelyDay(value.slice(0, 10));
}

export function localDate(): StringSchema<string> {
  return trimmed.test({
    name: 'date',
    message: 'This must be a real date, such as 2027-03-01.',
    skipAbsent: true,
    test: isLikelyDay,
  });
}

export function monday(): StringSchema<string> {
  return localDate().test({
    name: 'monday',
    message: 'A week starts on a Monday.',
    skipAbsent: true,
    test: (date) => weekdayOf(date) === 1,
  });
}

export function localTime(): StringSchema<string> {
  return trimmed.matches(TIME, 'This must be a time, such as 06:30.');
}

export function choice<Option extends string>(options: readonly Option[]): StringSchema<Option> {
  return trimmed.oneOf(options, `This must be one of: ${options.join(', ')}.`);
}

export function decimal({ min, max }: Range): NumberSchema<number> {
  return number()
    .transform(asSent)
    .typeError('This must be a number.')
    .nonNullable(REQUIRED)
    .defined(REQUIRED)
    .test({
      name: 'range',
      params: { min, max },
      message: `This must be between ${min} and ${max}.`,
      skipAbsent: true,
      test: (value) => value >= min && value <= max,
    });
}

export function integer(range: Range): NumberSchema<number> {
  return decimal(range).integer('This must be a whole number.');
}

export function latitude(): NumberSchema<number> {
  return decimal({ min: -90, max: 90 });
}

export function longitude(): NumberSchema<number> {
  return decimal({ min: -180, max: 180 });
}

export function flag(): BooleanSchema<boolean> {
  return boolean()
    .transform(asSent)
    .typeError('This must be true or false.')
    .nonNullable(REQUIRED)
    .defined(REQUIRED);
}

/** A flag in a query string or a multipart form, where it arrives as text. */
export function textFlag(): BooleanSchema<boolean | undefined> {
  return boolean().typeError('This must be true or false.');
}

export function list<Item>(item: ISchema<Item>, { min, max }: Range): ArraySchema<Item[], AnyObject> {
  return (
    array(item)
      // yup checks every item even of a list that is too long. One past the limit is enough to refuse it.
      .transform((sent: unknown) =>
        Array.isArray(sent) && sent.length > max ? sent.slice(0, max + 1) : sent,
      )
      .typeError('This must be a list.')
      .nonNullable(REQUIRED)
      .defined(REQUIRED)
      .min(min, `Give at least ${min}.`)
      .max(max, `Give at most ${max}.`)
  );
}
