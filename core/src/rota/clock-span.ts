import { addDays, daysBetween } from '../time/calendar';
import type { Bounds, LocalDate, LocalTime } from '../time/types';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { localDateOf, localTimeOf, localToMs } from '../time/zone';
import type { ClockSpan } from './types';

/** An end that is not after the start is on the next day. */
export function spanBetween(startTime: LocalTime, endTime: LocalTime): ClockSpan {
  return { startTime, endTime, endDay: endTime > startTime ? 0 : 1 };
}

export function spanOf({ startMs, endMs }: Bounds, zone: string): ClockSpan {
  return {
    startTime: localTimeOf(startMs, zone),
    endTime: localTimeOf(endMs, zone),
    endDay: daysBetween(localDateOf(startMs, zone), localDateOf(endMs, zone)),
  };
}

export function spanOn({ startTime, endTime, endDay }: ClockSpan, date: LocalDate, zone: string): Bounds {
  const startMs = localToMs(date, startTime, zone);
  const endMs = localToMs(addDays(date, endDay), endTime, zone);
  // A short shift that starts in the hour which the clocks skip moves forward whole.
  return { startMs, endMs: endMs > startMs ? endMs : Math.max(endMs + HOUR_MS, startMs + MINUTE_MS) };
}
