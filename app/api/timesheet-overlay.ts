import type { CorrectionRequest } from '@shiftlark/core/attendance/exception-types';
import { automaticOuts, shiftFlags, untappedEvent } from '@shiftlark/core/attendance/flags';
import { effectiveMsOf } from '@shiftlark/core/attendance/ledger-entry';
import type { CorrectionRequestInput } from '@shiftlark/core/attendance/schemas';
import type { Timesheet, TimesheetShift, TimesheetStatus } from '@shiftlark/core/attendance/timesheet-types';
import type { ClockEvent } from '@shiftlark/core/attendance/types';
import { dayInWeek } from '@shiftlark/core/attendance/week';
import {
  countWorkedTime,
  runningMs,
  timeOnShift,
  type WorkedTime,
} from '@shiftlark/core/attendance/worked-time';
import { sumOf } from '@shiftlark/core/lists';
import type { WorkerShift } from '@shiftlark/core/rota/types';
import { daysOfWeek } from '@shiftlark/core/time/calendar';
import { byStart } from '@shiftlark/core/time/order';
import type { LocalDate } from '@shiftlark/core/time/types';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { toInstant, weekStartOf } from '@shiftlark/core/time/zone';
import { isWaiting } from '../outbox/delivery';
import type { Failure, Identified, Queued } from '../outbox/types';
import type { WorkState } from '../store/work';

export interface EventView extends ClockEvent {
  queued: boolean;
}

export interface RequestView extends Omit<CorrectionRequest, 'status'> {
  status: CorrectionRequest['status'] | 'queued' | 'failed';
  failure?: Failure | null;
}

export interface ShiftHours extends Omit<TimesheetShift, 'requests'> {
  events: EventView[];
  requests: RequestView[];
  /** The open stint so far. Null unless the worker is clocked in here. */
  runningMinutes: number | null;
}

export interface WeekView extends Pick<Timesheet, 'weekStart' | 'adjustments' | 'approval'> {
  /** `queued` is a submission that is still on the phone. Null while the server's timesheet is not there. */
  status: TimesheetStatus | 'queued' | null;
  shifts: ShiftHours[];
  minutes: Record<'finished' | 'running' | 'adjustments' | 'total', number>;
  /** Monday to Sunday, with the running stint. Adjustments belong to no day. */
  days: { date: LocalDate; minutes: number }[];
}

export interface WeekSubmission extends Identified {
  weekStart: LocalDate;
}

interface WeekSources {
  weekStart: LocalDate;
  timesheet: Timesheet | undefined;
  work: WorkState;
  requests: readonly Queued<CorrectionRequestInput>[];
  submissions: readonly Queued<WeekSubmission>[];
  zone: string;
  nowMs: number;
}

/** A shift's events in order, with a clock-out for each stint that ended by itself. */
export function eventsOnShift(shift: WorkerShift, userId: string, time: WorkedTime): ClockEvent[] {
  return [
    ...shift.clockEvents.map((event) => untappedEvent({ ...event, userId })),
    ...automaticOuts(userId, shift.id, time),
  ].sort((a, b) => effectiveMsOf(a) - effectiveMsOf(b));
}

function asStored(stored: TimesheetShift, { clockEvents }: Timesheet): ShiftHours {
  const events = clockEvents.filter(({ shiftId }) => shiftId === stored.shiftId);
  return { ...stored, events: events.map((event) => ({ ...event, queued: false })), runningMinutes: null };
}

/** The times and minutes are the phone's, which knows of unsent taps. The server adds its evidence and paperwork. */
function asCounted(shift: WorkerShift, time: WorkedTime, sources: WeekSources): ShiftHours {
  const { weekStart, timesheet, work, zone, nowMs } = sources;
  const stored = timesheet?.shifts.find(({ shiftId }) => shiftId === shift.id);
  const storedEvents = timesheet?.clockEvents ?? [];
  const { workedMinutes, breakMinutes } = timeOnShift(time, shift.id);
  const events = eventsOnShift(shift, work.taps.userId, time).map((event): EventView => {
    const tap = work.taps.clock.find(({ id }) => id === event.id);
    const { overrideReason = null } = storedEvents.find(({ id }) => id === event.id) ?? tap?.payload ?? {};
    return { ...event, overrideReason, queued: tap !== undefined && isWaiting(tap) };
  });
  const flags = shiftFlags(shift.id, shift.clockEvents, time);

  const hours: ShiftHours = {
    shiftId: shift.id,
    site: shift.site,
    date: dayInWeek({ start: shift.start, firstInAt: events[0]?.effectiveAt ?? null }, weekStart, zone),
    start: shift.start,
    end: shift.end,
    cancelled: shift.status === 'cancelled',
    pendingMinutes: 0,
    stints: [],
    exceptions: [],
    corrections: [],
    requests: [],
    ...stored,
    events,
    workedMinutes,
    breakMinutes,
    flags: stored?.flags.includes('presence_gap') ? [...flags, 'presence_gap'] : flags,
    runningMinutes:
      time.open?.shiftId === shift.id ? Math.floor(runningMs(time.open, nowMs) / MINUTE_MS) : null,
  };
  if (timesheet?.status !== 'approved') return hours;

  // An approved week never changes, so what the server has not seen yet can only be a difference that waits.
  const unseenMinutes =
    workedMinutes - timeOnShift(countWorkedTime(storedEvents, nowMs), shift.id).workedMinutes;
  return {
    ...hours,
    workedMinutes: stored?.workedMinutes ?? 0,
    pendingMinutes: hours.pendingMinutes + unseenMinutes,
  };
}

function withQueuedRequests(shift: ShiftHours, { requests, work }: WeekSources): ShiftHours {
  const queued = requests
    .filter(
      ({ id, payload }) => payload.shiftId === shift.shiftId && !shift.requests.some((own) => own.id === id),
    )
    .map((item): RequestView => ({
      ...item.payload,
      userId: work.taps.userId,
      createdAt: toInstant(item.createdAtMs),
      status: isWaiting(item) ? 'queued' : item.state === 'failed' ? 'failed' : 'pending',
      failure: item.failure,
      decision: null,
    }));
  return { ...shift, requests: [...shift.requests, ...queued] };
}

function statusOf({ weekStart, timesheet, submissions }: WeekSources): WeekView['status'] {
  const submission = submissions.find(
    ({ payload, state }) => payload.weekStart === weekStart && state !== 'failed',
  );
  if (!submission || (timesheet && timesheet.status !== 'open')) return timesheet?.status ?? null;
  return isWaiting(submission) ? 'queued' : 'submitted';
}

/** A week as the worker should see it: the server's timesheet, with all that only this phone knows laid over it. */
export function layOutWeek(sources: WeekSources): WeekView {
  const { weekStart, timesheet, work, zone, nowMs } = sources;
  const time = countWorkedTime(work.events, nowMs);
  const isListed = ({ id, start, status, clockEvents }: WorkerShift): boolean =>
    clockEvents.length > 0 ||
    (status !== 'cancelled' && Date.parse(start) <= nowMs) ||
    sources.requests.some(({ payload }) => payload.shiftId === id);
  const counted = work.shifts
    .filter((shift) => (shift.weekStart ?? weekStartOf(shift.start, zone)) === weekStart && isListed(shift))
    .map((shift) => asCounted(shift, time, sources));
  const others = timesheet?.shifts
    .filter((stored) => !counted.some(({ shiftId }) => shiftId === stored.shiftId))
    .map((stored) => asStored(stored, timesheet));
  const { adjustments = [], approval = null } = timesheet ?? {};
  const shifts = [...counted, ...(others ?? [])]
    .map((shift) => withQueuedRequests(shift, sources))
    .sort(byStart);

  const runningOf = ({ runningMinutes }: ShiftHours): number => (approval ? 0 : (runningMinutes ?? 0));
  const parts = {
    finished: sumOf(shifts, ({ workedMinutes }) => workedMinutes),
    running: sumOf(shifts, runningOf),
    adjustments: sumOf(adjustments, ({ minutes }) => minutes),
  };
  const minutes = { ...parts, total: parts.finished + parts.running + parts.adjustments };
  const days = daysOfWeek(weekStart).map((date) => ({
    date,
    minutes: sumOf(shifts, (shift) => (shift.date === date ? shift.workedMinutes + runningOf(shift) : 0)),
  }));
  return { weekStart, status: statusOf(sources), shifts, adjustments, approval, minutes, days };
}
