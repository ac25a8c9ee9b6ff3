import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';
import { ro } from 'date-fns/locale/ro';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '../account/types';
import type { LocalDate, Moment } from './types';
import { localDateOf, localTimeOf } from './zone';

const LOCALES = { en: enGB, pl, pt, ro, es };

const PATTERNS = {
  weekday: 'EEE',
  weekdayLong: 'EEEE',
  dayOfMonth: 'd',
  dayMonth: 'd MMM',
  day: 'EEE d MMM',
  dayLong: 'EEEE d MMMM',
  date: 'd MMM yyyy',
  month: 'LLLL yyyy',
};
export type DateStyle = keyof typeof PATTERNS;

const IBERIAN_PATTERNS = { dayLong: "EEEE, d 'de' MMMM", month: "LLLL 'de' yyyy" };
const OWN_PATTERNS: Record<Language, Partial<typeof PATTERNS>> = {
  en: {},
  pl: { dayLong: 'EEEE, d MMMM' },
  ro: { dayLong: 'EEEE, d MMMM' },
  pt: IBERIAN_PATTERNS,
  es: IBERIAN_PATTERNS,
};

/** These stand alone as headings, so they take a capital even where days and months have none. */
const HEADINGS: readonly DateStyle[] = ['dayLong', 'month'];

export function formatDate(date: LocalDate, style: DateStyle, language: Language = 'en'): string {
  // Noon exists on every day in the process's own zone, which midnight does not.
  const noon = parseISO(`${date}T12:00`);
  const text = format(noon, OWN_PATTERNS[language][style] ?? PATTERNS[style], { locale: LOCALES[language] });
  return HEADINGS.includes(style) ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

/** "4 – 10 Jan 2027", naming the month and the year twice only where they differ. */
export function formatDateRange(from: LocalDate, to: LocalDate, language: Language = 'en'): string {
  const last = formatDate(to, 'date', language);
  if (from === to) return last;
  const share = (length: number): boolean => from.slice(0, length) === to.slice(0, length);
  const style = share('yyyy-MM'.length) ? 'dayOfMonth' : share('yyyy'.length) ? 'dayMonth' : 'date';
  return `${formatDate(from, style, language)} – ${last}`;
}

/** "Thu 7 Jan, 09:00" */
export function formatDateTime(moment: Moment, zone: string, language: Language = 'en'): string {
  return `${formatDate(localDateOf(moment, zone), 'day', language)}, ${localTimeOf(moment, zone)}`;
}

/** A time within a shift, with its day when that is not the day the shift starts. */
export function timeInShift(
  moment: Moment,
  shiftStart: Moment,
  zone: string,
  language: Language = 'en',
): string {
  const date = localDateOf(moment, zone);
  const time = localTimeOf(moment, zone);
  return date === localDateOf(shiftStart, zone) ? time : `${time} (${formatDate(date, 'weekday', language)})`;
}

/** "09:00–17:00". An end on another day is named: "22:00–06:00 (Fri)". */
export function formatTimeRange(start: Moment, end: Moment, zone: string, language: Language = 'en'): string {
  return `${localTimeOf(start, zone)}–${timeInShift(end, start, zone, language)}`;
}

/** "Thu 7 Jan, 09:00–17:00" */
export function formatDateTimeRange(
  start: Moment,
  end: Moment,
  zone: string,
  language: Language = 'en',
): string {
  return `${formatDate(localDateOf(start, zone), 'day', language)}, ${formatTimeRange(start, end, zone, language)}`;
}

/** Whole minutes as h:mm. It passes 24:00, and an adjustment may be negative. */
export function formatMinutes(minutes: number): string {
  const size = Math.abs(minutes);
  return `${minutes < 0 ? '-' : ''}${Math.floor(size / 60)}:${String(size % 60).padStart(2, '0')}`;
}

/** Whole minutes as hours with two decimals: 7:20 is "7.33". */
export function formatDecimalHours(minutes: number): string {
  return (minutes / 60).toFixed(2);
}

/** "+0:30" or "-1:15" */
export function formatDifference(minutes: number): string {
  return `${minutes > 0 ? '+' : ''}${formatMinutes(minutes)}`;
}
