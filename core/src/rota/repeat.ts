import { addDays, DAYS_PER_WEEK, daysBetween, mondayOf, weekdayOf } from '../time/calendar';
import type { LocalDate } from '../time/types';
import type { Repeat } from './types';

/** Repeating shifts exist this far ahead: twice what a phone keeps, so a server may be down for weeks. */
export const REPEAT_AHEAD_DAYS = 8 * DAYS_PER_WEEK;

/** How far from today, either way, a repeating shift can be started or looked at. */
export const REPEAT_REACH_DAYS = 53 * DAYS_PER_WEEK;

/** Weeks are counted from the one that holds `firstDate`. */
export type Pattern = Repeat & { firstDate: LocalDate };

export function repeatsOn({ firstDate, until, weekdays, everyWeeks }: Pattern, date: LocalDate): boolean {
  if (date < firstDate || (until !== null && date > until)) return false;
  const week = daysBetween(mondayOf(firstDate), mondayOf(date)) / DAYS_PER_WEEK;
  return week % everyWeeks === 0 && weekdays.includes(weekdayOf(date));
}

/** The pattern's dates from `from` to `to`, both included. */
export function repeatDates(pattern: Pattern, from: LocalDate, to: LocalDate): LocalDate[] {
  const days = Math.max(0, daysBetween(from, to) + 1);
  return Array.from({ length: days }, (_, day) => addDays(from, day)).filter((date) =>
    repeatsOn(pattern, date),
  );
}
