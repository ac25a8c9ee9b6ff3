import { sundayOf } from '@shiftlark/core/time/calendar';
import { formatDate, formatDateRange } from '@shiftlark/core/time/format';
import type { LocalDate, Moment } from '@shiftlark/core/time/types';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { localDateOf, toMs } from '@shiftlark/core/time/zone';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const numbers = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 1 });

export const formatNumber = (value: number): string => numbers.format(value);

export const formatMegabytes = (bytes: number): string => `${formatNumber(bytes / 2 ** 20)} MB`;

/** A sheet's column as a heading: "First name", "Payroll ID" */
export const columnTitle = (name: string): string => name.replace(/^.|\bid$/g, (part) => part.toUpperCase());

/** "1 site", "1,200 sites" */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${numbers.format(count)} ${count === 1 ? one : many}`;
}

export function countOfPeople(count: number): string {
  return countOf(count, 'person', 'people');
}

export function formatWeek(weekStart: LocalDate): string {
  return formatDateRange(weekStart, sundayOf(weekStart));
}

/** "9 Jun 2027" */
export function formatDayOf(moment: Moment, zone: string): string {
  return formatDate(localDateOf(moment, zone), 'date');
}

/** "just now", "5 minutes ago" */
export function formatAgo(moment: Moment, nowMs: number): string {
  if (nowMs - toMs(moment) < MINUTE_MS) return 'just now';
  return formatDistanceStrict(moment, nowMs, { addSuffix: true, roundingMethod: 'floor' });
}

export function formatMetres(metres: number): string {
  return metres < 1000 ? `${Math.round(metres)} m` : `${numbers.format(metres / 1000)} km`;
}
