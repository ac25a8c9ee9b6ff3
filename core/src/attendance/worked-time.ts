import { sumOf } from '../lists';
import type { Bounds } from '../time/types';
import { MINUTE_MS } from '../time/units';
import type { Flag, LedgerEvent } from './types';

interface StintStart {
  shiftId: string;
  clockInId: string;
  /** Whether the clock-in was verified on site. */
  verified: boolean;
  startMs: number;
  /** The breaks that have ended. */
  breaks: Bounds[];
}

export interface OpenStint extends StintStart {
  cutoffMs: number;
  /** Set while the worker is on a break. */
  breakStartMs: number | null;
}

export interface Stint extends StintStart, Bounds {
  endedBy: 'out' | 'overlap' | 'automatic';
  /** The last break was never ended, so it ran to the end of the stint. */
  openBreak: boolean;
  breakMs: number;
  workedMs: number;
}

/** A flag that follows from the order of events. `eventId` is the stint's clock-in, or the lone clock-out. */
export interface Finding {
  flag: Extract<Flag, 'overlap' | 'automatic' | 'open_break' | 'no_clock_in'>;
  eventId: string;
  atMs: number;
}

interface ShiftTime {
  /** The ended stints, oldest first. Only these count in `workedMinutes`. */
  stints: Stint[];
  findings: Finding[];
  workedMinutes: number;
  breakMinutes: number;
}

export interface WorkedTime {
  shifts: Map<string, ShiftTime>;
  open: OpenStint | null;
  /** The events that had nothing to act on, such as a second clock-in. */
  ignoredIds: Set<string>;
}

/** Rounds half up. */
export const toMinutes = (ms: number): number => Math.round(ms / MINUTE_MS);

export const counts = (event: LedgerEvent): boolean => !event.voided && !event.claim;

export const asIfAccepted = (events: readonly LedgerEvent[]): LedgerEvent[] =>
  events.map((event) => ({ ...event, claim: false }));

const lengthMs = (spans: Bounds[]): number => sumOf(spans, (span) => span.endMs - span.startMs);

/** A shift's part of the result, which is empty if nothing has ended on it. */
export function timeOnShift(time: WorkedTime, shiftId: string): ShiftTime {
  return time.shifts.get(shiftId) ?? { stints: [], findings: [], workedMinutes: 0, breakMinutes: 0 };
}

/** The time worked so far in the open stint, less its breaks. */
export function runningMs(open: OpenStint, nowMs: number): number {
  return Math.max(0, (open.breakStartMs ?? nowMs) - open.startMs - lengthMs(open.breaks));
}

function tallyOf(time: WorkedTime, shiftId: string): ShiftTime {
  const tally = timeOnShift(time, shiftId);
  time.shifts.set(shiftId, tally);
  return tally;
}

function endStint(time: WorkedTime, open: OpenStint, endMs: number, endedBy: Stint['endedBy']): void {
  const { shiftId, clockInId, verified, startMs, breakStartMs } = open;
  const openBreak = breakStartMs !== null;
  const breaks = openBreak ? [...open.breaks, { startMs: breakStartMs, endMs }] : open.breaks;
  const breakMs = lengthMs(breaks);
  const workedMs = endMs - startMs - breakMs;

  const { stints, findings } = tallyOf(time, shiftId);
  stints.push({
    shiftId,
    clockInId,
    verified,
    startMs,
    endMs,
    endedBy,
    breaks,
    openBreak,
    breakMs,
    workedMs,
  });
  if (endedBy !== 'out') findings.push({ flag: endedBy, eventId: clockInId, atMs: endMs });
  if (openBreak) findings.push({ flag: 'open_break', eventId: clockInId, atMs: endMs });
  time.open = null;
}

function startStint(
  time: WorkedTime,
  { id, shiftId, verified, cutoffAt }: LedgerEvent,
  startMs: number,
): void {
  if (time.open) endStint(time, time.open, startMs, 'overlap');
  const cutoffMs = cutoffAt === null ? Infinity : Date.parse(cutoffAt);
  time.open = { shiftId, clockInId: id, verified, startMs, cutoffMs, breaks: [], breakStartMs: null };
}

function ignore(time: WorkedTime, { id, shiftId, type }: LedgerEvent, atMs: number): void {
  time.ignoredIds.add(id);
  const { stints, findings } = tallyOf(time, shiftId);
  if (type === 'out' && stints.length === 0) findings.push({ flag: 'no_clock_in', eventId: id, atMs });
}

function applyEvent(time: WorkedTime, event: LedgerEvent, atMs: number): void {
  const here = time.open?.shiftId === event.shiftId ? time.open : null;
  if (!here && event.type === 'in') {
    startStint(time, event, atMs);
  } else if (here && event.type === 'out') {
    endStint(time, here, atMs, 'out');
  } else if (here && event.type === 'break_start' && here.breakStartMs === null) {
    here.breakStartMs = atMs;
  } else if (here && event.type === 'break_end' && here.breakStartMs !== null) {
    here.breaks.push({ startMs: here.breakStartMs, endMs: atMs });
    here.breakStartMs = null;
  } else {
    ignore(time, event, atMs);
  }
}

/** Of the events at one instant, whichever closes something goes first, and then whichever opens something. */
function nextAtInstant(events: LedgerEvent[], open: OpenStint | null): LedgerEvent | undefined {
  const here = events.filter((event) => event.shiftId === open?.shiftId);
  return (
    here.find((event) => event.type === 'break_end' && open?.breakStartMs !== null) ??
    here.find((event) => event.type === 'out') ??
    events.find((event) => event.type === 'in') ??
    here.find((event) => event.type === 'break_start') ??
    events[0]
  );
}

/** Sorting by id as well leaves nothing to the order in which the events were given. */
function groupByInstant(events: LedgerEvent[]): [number, LedgerEvent[]][] {
  const groups = new Map<number, LedgerEvent[]>();
  for (const event of [...events].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const atMs = Date.parse(event.effectiveAt);
    const group = groups.get(atMs) ?? [];
    group.push(event);
    groups.set(atMs, group);
  }
  return [...groups].sort(([a], [b]) => a - b);
}

/** Turns one worker's events, given in any order, into stints and minutes. Every figure of hours comes from here. */
export function countWorkedTime(events: readonly LedgerEvent[], nowMs: number): WorkedTime {
  const time: WorkedTime = { shifts: new Map(), open: null, ignoredIds: new Set() };

  for (const [atMs, waiting] of groupByInstant(events.filter(counts))) {
    if (time.open && time.open.cutoffMs < atMs) endStint(time, time.open, time.open.cutoffMs, 'automatic');
    for (let next = nextAtInstant(waiting, time.open); next; next = nextAtInstant(waiting, time.open)) {
      waiting.splice(waiting.indexOf(next), 1);
      if (next.type === 'in' && time.open?.cutoffMs === atMs) endStint(time, time.open, atMs, 'automatic');
      applyEvent(time, next, atMs);
    }
  }
  if (time.open && time.open.cutoffMs <= nowMs) endStint(time, time.open, time.open.cutoffMs, 'automatic');

  for (const tally of time.shifts.values()) {
    tally.workedMinutes = toMinutes(sumOf(tally.stints, (stint) => stint.workedMs));
    tally.breakMinutes = toMinutes(sumOf(tally.stints, (stint) => stint.breakMs));
  }
  return time;
}
