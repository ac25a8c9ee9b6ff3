import { amend } from '@shiftlark/core/attendance/amendments';
import {
  CLOCK_EVENT_TYPES,
  type ClockEvent,
  type ClockEventType,
  type EventDraft,
  type ShiftTimes,
} from '@shiftlark/core/attendance/types';
import { counts, countWorkedTime, timeOnShift } from '@shiftlark/core/attendance/worked-time';
import { choice, localDate, localTime, uuid } from '@shiftlark/core/fields';
import type { Moment } from '@shiftlark/core/time/types';
import { localDateOf, localTimeOf, localToInstant } from '@shiftlark/core/time/zone';
import { v4 as newId } from 'uuid';
import { object, type InferType } from 'yup';

/** A line of the correction form: an event as it stands, or a new one. */
export const timeLineSchema = object({
  eventId: uuid().nullable(),
  type: choice(CLOCK_EVENT_TYPES),
  date: localDate(),
  time: localTime(),
});
export type TimeLine = InferType<typeof timeLineSchema>;

export interface ChangeOfTimes {
  voids: string[];
  events: EventDraft[];
}

/** An automatic clock-out is only shown and never stored, so it cannot be voided: an entered one takes its place. */
export const isAutomatic = (event: ClockEvent): boolean => event.flags.includes('automatic');

function lineAt(type: ClockEventType, moment: Moment, zone: string): TimeLine {
  return { eventId: null, type, date: localDateOf(moment, zone), time: localTimeOf(moment, zone) };
}

export function blankLine(type: ClockEventType, shift: ShiftTimes, zone: string): TimeLine {
  return { ...lineAt(type, type === 'out' ? shift.end : shift.start, zone), time: '' };
}

/** The events that count, with an empty line for each that is plainly missing. With no events, the planned times. */
export function startingLines(
  events: readonly ClockEvent[],
  shift: ShiftTimes,
  zone: string,
  nowMs: number,
): TimeLine[] {
  const lines = events
    .filter(counts)
    .map((event): TimeLine => ({ ...lineAt(event.type, event.effectiveAt, zone), eventId: event.id }));
  const isOver = Date.parse(shift.end) <= nowMs;
  if (lines.length === 0)
    return [lineAt('in', shift.start, zone), ...(isOver ? [lineAt('out', shift.end, zone)] : [])];

  const last = (type: ClockEventType): number => lines.findLastIndex((line) => line.type === type);
  if (last('in') < 0) lines.unshift(blankLine('in', shift, zone));
  if (isOver && last('out') < last('in')) lines.push(blankLine('out', shift, zone));
  if (last('break_end') < last('break_start') && last('break_start') < last('out')) {
    lines.splice(last('break_start') + 1, 0, blankLine('break_end', shift, zone));
  }
  return lines;
}

/** Only what was altered is replaced, so the other events keep their seconds and their evidence. */
export function changeOfTimes(
  events: readonly ClockEvent[],
  lines: readonly TimeLine[],
  zone: string,
): ChangeOfTimes {
  const isSame = (line: TimeLine, event: ClockEvent): boolean => {
    const { date, time } = lineAt(event.type, event.effectiveAt, zone);
    return line.eventId === event.id && line.date === date && line.time === time;
  };
  return {
    voids: events
      .filter((event) => counts(event) && !isAutomatic(event) && !lines.some((line) => isSame(line, event)))
      .map((event) => event.id),
    events: lines
      .filter((line) => !events.some((event) => isSame(line, event)))
      .map(({ type, date, time }) => ({ type, effectiveAt: localToInstant(date, time, zone) })),
  };
}

/** What the shift would come to, by the same rules as on the server. Null if the worker would still be clocked in. */
export function minutesAfter(
  change: ChangeOfTimes,
  week: { userId: string; clockEvents: readonly ClockEvent[] },
  shift: ShiftTimes & { id: string },
  nowMs: number,
): number | null {
  const { ledger } = amend(
    week.clockEvents.filter((event) => !isAutomatic(event)),
    { voids: change.voids, adds: change.events },
    { decisionId: newId(), userId: week.userId, shift, weekApproved: false, nowMs, newId },
  );
  const time = countWorkedTime(ledger, nowMs);
  return time.open?.shiftId === shift.id ? null : timeOnShift(time, shift.id).workedMinutes;
}
