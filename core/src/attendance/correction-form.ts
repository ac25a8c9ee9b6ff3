import { amend } from './amendments';
import { correctionFault, type CorrectionFault } from './correction-faults';
import { overdueOut } from './flags';
import { effectiveMsOf } from './ledger-entry';
import { correctionSchema } from './schemas';
import {
  CLOCK_EVENT_TYPES,
  type ClockEvent,
  type ClockEventType,
  type EventDraft,
  type PlannedShift,
  type ShiftTimes,
} from './types';
import { counts, countWorkedTime, timeOnShift } from './worked-time';
import { choice, localDate, localTime, uuid } from '../fields';
import { addDays } from '../time/calendar';
import type { LocalDate, LocalTime, Moment } from '../time/types';
import { localDateOf, localTimeOf, localToInstant, localToMs } from '../time/zone';
import { array, object, type InferType } from 'yup';

/** A line of the correction form: an event as it stands, or a new one. */
export const timeLineSchema = object({
  eventId: uuid().nullable(),
  type: choice(CLOCK_EVENT_TYPES),
  date: localDate(),
  time: localTime(),
});
export type TimeLine = InferType<typeof timeLineSchema>;

export const correctionFormSchema = correctionSchema
  .pick(['reason'])
  .shape({ lines: array(timeLineSchema).required() });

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

/** A new break goes before the last clock-out. */
export function placeForBreak(lines: readonly TimeLine[]): number {
  return lines.at(-1)?.type === 'out' ? lines.length - 1 : lines.length;
}

/** What the form offers to add, and where: the first clock-in or clock-out that a stint lacks, or else a new stint. */
export function nextToAdd(lines: readonly Pick<TimeLine, 'type'>[]): {
  what: 'in' | 'out' | 'stint';
  types: ClockEventType[];
  place: number;
} {
  let isOpen = false;
  let stintPlace = 0;
  for (const [place, { type }] of lines.entries()) {
    if (type === 'in') {
      if (isOpen) return { what: 'out', types: ['out'], place };
      isOpen = true;
    } else if (type === 'out') {
      if (!isOpen) return { what: 'in', types: ['in'], place: stintPlace };
      isOpen = false;
      stintPlace = place + 1;
    }
  }
  const place = lines.length;
  return isOpen ? { what: 'out', types: ['out'], place } : { what: 'stint', types: ['in', 'out'], place };
}

export const changesNothing = ({ voids, events }: ChangeOfTimes): boolean =>
  voids.length + events.length === 0;

/** Only what was altered is replaced, so the other events keep their seconds and their evidence. */
export function changeOfTimes(
  events: readonly ClockEvent[],
  lines: readonly TimeLine[],
  zone: string,
): ChangeOfTimes {
  // Removing an automatic clock-out vouches for the overdue one after it, which takes entering that one again.
  const vouched = events
    .filter((event) => isAutomatic(event) && !lines.some((line) => line.eventId === event.id))
    .map((automatic) => overdueOut(events, effectiveMsOf(automatic)));
  const isSame = (line: TimeLine, event: ClockEvent): boolean => {
    const { date, time } = lineAt(event.type, event.effectiveAt, zone);
    return line.eventId === event.id && line.date === date && line.time === time && !vouched.includes(event);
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

/** The day that puts a time nearest to where such an event belongs: on a night shift, 06:00 is the next morning. */
export function likeliestDate(
  type: ClockEventType,
  time: LocalTime,
  shift: ShiftTimes,
  zone: string,
): LocalDate {
  const [startMs, endMs] = [Date.parse(shift.start), Date.parse(shift.end)];
  const expectedMs = type === 'in' ? startMs : type === 'out' ? endMs : (startMs + endMs) / 2;
  const distanceMs = (date: LocalDate): number => Math.abs(localToMs(date, time, zone) - expectedMs);
  return [0, 1, -1]
    .map((days) => addDays(localDateOf(expectedMs, zone), days))
    .reduce((nearest, date) => (distanceMs(date) < distanceMs(nearest) ? date : nearest));
}

/** What the shift would come to, by the same rules as on the server. No minutes if the worker would still be clocked in. */
export function outcomeOf(
  change: ChangeOfTimes,
  week: { userId: string; clockEvents: readonly ClockEvent[] },
  shift: PlannedShift,
  nowMs: number,
): { minutes: number | null; fault: CorrectionFault | null } {
  let drafted = 0;
  const newId = (): string => `draft-${++drafted}`;
  const stored = week.clockEvents.filter((event) => !isAutomatic(event));
  const amended = amend(
    stored,
    { voids: change.voids, adds: change.events },
    { decisionId: newId(), userId: week.userId, shift, weekApproved: false, nowMs, newId },
  );
  const time = countWorkedTime(amended.ledger, nowMs);
  const { workedMinutes, findings } = timeOnShift(time, shift.id);
  const endsBeforeItStarts = findings.some(({ flag }) => flag === 'no_clock_in');
  return {
    minutes: time.open?.shiftId === shift.id ? null : workedMinutes,
    fault: correctionFault(stored, amended, shift, nowMs) ?? (endsBeforeItStarts ? 'unpaired_event' : null),
  };
}
