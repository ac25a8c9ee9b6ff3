import { sumOf } from '../lists';
import { formatDecimalHours } from '../time/format';
import type { LocalDate } from '../time/types';
import type { PayLine } from './types';

type Lines = readonly Pick<PayLine, 'workedWeek' | 'minutes' | 'weekMinutesBefore'>[];

export const decimalHours = (minutes: number): number => Number(formatDecimalHours(minutes));

export const totalMinutes = (lines: Lines): number => sumOf(lines, (line) => line.minutes);

/**
 * An adjustment carries the difference that it made to the overtime of the week in which it was worked. So a line's
 * share never changes, and files for neighbouring periods add up to the file for both.
 */
function overtimeMinutes(lines: Lines, thresholdMinutes: number): number {
  const excess = (weekMinutes: number): number => Math.max(0, weekMinutes - thresholdMinutes);
  const shiftMinutes = new Map<LocalDate, number>();
  let overtime = 0;
  for (const { workedWeek, minutes, weekMinutesBefore } of lines) {
    const before = weekMinutesBefore ?? shiftMinutes.get(workedWeek) ?? 0;
    if (weekMinutesBefore === null) shiftMinutes.set(workedWeek, before + minutes);
    overtime += excess(before + minutes) - excess(before);
  }
  return overtime;
}

/** One person's decimal hours. Their total is rounded once, and the two parts add up to it. */
export function splitHours(
  lines: Lines,
  thresholdMinutes: number | null,
): { regular: number; overtime: number } {
  const overtime = thresholdMinutes === null ? 0 : decimalHours(overtimeMinutes(lines, thresholdMinutes));
  return { regular: Number((decimalHours(totalMinutes(lines)) - overtime).toFixed(2)), overtime };
}
