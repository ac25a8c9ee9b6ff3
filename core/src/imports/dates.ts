import { addDays, isLocalDate } from '../time/calendar';
import type { LocalDate } from '../time/types';
import type { DateOrder } from './types';

/** What a text means if the day comes first, and if the month does. Most spellings mean the same in both. */
export type DateReadings = Record<DateOrder, LocalDate | null>;

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const LONGEST_DATE = 60;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/;
const MIDNIGHT = /[t\s,]+(0?0:00(:00(\.0+)?)?z?|12:00(:00)?\s?am)$/;
const ORDINAL = /(\d)(st|nd|rd|th)( of)?\b/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

function dateOf(year: string, month: string | number, day: string): LocalDate | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return date.startsWith('20') && isLocalDate(date) ? date : null;
}

function monthNumber(word: string): number {
  return word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;
}

function certain(date: LocalDate | null): DateReadings {
  return { dmy: date, mdy: date };
}

/** Reads "2027-03-15", "15/03/27", "3/15/2027", "Mon 15th March 2027", "Mar 15, 2027", "20270315" and "46461". */
export function readDate(text: string): DateReadings {
  if (text.length > LONGEST_DATE) return certain(null);
  const bare = text.toLowerCase().replace(WEEKDAY, '').replace(MIDNIGHT, '').replace(ORDINAL, '$1');
  // A date cell that has lost its format shows the spreadsheet's own count of days.
  if (/^[4-6]\d{4}$/.test(bare)) return certain(addDays(SPREADSHEET_DAY_ZERO, Number(bare)));
  if (/^\d{8}$/.test(bare)) return certain(dateOf(bare.slice(0, 4), bare.slice(4, 6), bare.slice(6)));

  const [first, second, third, ...rest] = bare.split(/[\s,./\p{Pd}]+/u).filter(Boolean);
  if (!first || !second || !third || rest.length > 0) return certain(null);
  if (/^\d{4}$/.test(first)) return certain(dateOf(first, monthNumber(second) || second, third));
  if (monthNumber(first)) return certain(dateOf(third, monthNumber(first), second));
  if (monthNumber(second)) return certain(dateOf(third, monthNumber(second), first));
  return { dmy: dateOf(third, second, first), mdy: dateOf(third, first, second) };
}

/** The order that a date proves, if only one makes it a date: 15/03/2027 has its day first. */
export function provenOrder({ dmy, mdy }: DateReadings): DateOrder | null {
  if (dmy && !mdy) return 'dmy';
  return mdy && !dmy ? 'mdy' : null;
}
