import { isDeepStrictEqual } from 'node:util';
import { shiftFlags } from '@shiftlark/core/attendance/flags';
import { effectiveMsOf, type LedgerEntry } from '@shiftlark/core/attendance/ledger-entry';
import { openQuestions, type Question } from '@shiftlark/core/attendance/questions';
import type { ClockEvent } from '@shiftlark/core/attendance/types';
import { countWorkedTime, timeOnShift, type WorkedTime } from '@shiftlark/core/attendance/worked-time';
import type { Instant } from '@shiftlark/core/time/types';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { toInstant } from '@shiftlark/core/time/zone';
import { derivedId } from './derived-id';
import type { LedgerView, StoredStanding } from './ledger-read';
import type { Worker } from './workers';

/** A phone sends its clock events first, and the route after them. */
const ROUTE_WAIT_MS = 5 * MINUTE_MS;

type TableRow = Record<string, unknown>;

/** All that follows from a change to a worker's events, ready to be written in one statement. */
export interface LedgerChange {
  view: LedgerView;
  before: WorkedTime;
  after: WorkedTime;
  /** The view's own shift as the change leaves it. */
  own: StoredStanding;
  /** That one, and the others whose time it alters. */
  touched: StoredStanding[];
  eventRows: TableRow[];
  attendanceRows: TableRow[];
  exceptionRows: TableRow[];
  /** The undecided exceptions whose cause is gone. */
  settledExceptionIds: string[];
}

export function exceptionIdOf(userId: string, shiftId: string, { mark, eventIds }: Question): string {
  return derivedId(userId, shiftId, mark, ...eventIds.toSorted());
}

const instantOrNull = (ms: number | null | undefined): Instant | null =>
  typeof ms === 'number' ? toInstant(ms) : null;

function eventRow(event: ClockEvent): TableRow {
  return {
    user_id: event.userId,
    id: event.id,
    shift_id: event.shiftId,
    type: event.type,
    at: event.at,
    device_at: event.deviceAt,
    effective_at: event.effectiveAt,
    offered_at: event.offeredAt,
    lat: event.lat,
    lng: event.lng,
    accuracy_m: event.accuracyM,
    distance_m: event.distanceM,
    verified: event.verified,
    mock_detected: event.mockDetected,
    override_reason: event.overrideReason,
    flags: event.flags,
    claim_cause: event.claimCause,
    correction_id: event.correctionId,
  };
}

function attendanceRow(userId: string, standing: StoredStanding, time: WorkedTime, nowMs: number): TableRow {
  const { shiftId, events } = standing;
  const { stints, workedMinutes } = timeOnShift(time, shiftId);
  const open = time.open?.shiftId === shiftId ? time.open : undefined;
  const latestClockIn = events.find((entry) => entry.id === (open ?? stints.at(-1))?.clockInId);
  return {
    shift_id: shiftId,
    user_id: userId,
    week_start: standing.weekStart,
    events,
    geofence: standing.geofence,
    declined_minutes: standing.declinedMinutes,
    reach_from: toInstant(Math.min(...events.map(effectiveMsOf))),
    reach_until: toInstant(
      Math.max(...events.map((entry) => Date.parse(entry.cutoffAt ?? entry.effectiveAt))),
    ),
    worked_minutes: workedMinutes,
    flags: shiftFlags(shiftId, events, time),
    first_in_at: instantOrNull((stints[0] ?? open)?.startMs),
    last_out_at: instantOrNull(stints.at(-1)?.endMs),
    verified: latestClockIn?.correctionId ? null : latestClockIn?.verified,
    open_since: instantOrNull(open?.startMs),
    open_until: instantOrNull(open?.cutoffMs),
    break_since: instantOrNull(open?.breakStartMs),
    presence_due_at: stints.length > 0 ? toInstant(nowMs + ROUTE_WAIT_MS) : null,
  };
}

function exceptionRows(
  worker: Worker,
  standing: StoredStanding,
  time: WorkedTime,
): (TableRow & { id: string })[] {
  return openQuestions(standing, time).map((question) => ({
    id: exceptionIdOf(worker.id, standing.shiftId, question),
    workspace_id: worker.workspaceId,
    user_id: worker.id,
    shift_id: standing.shiftId,
    week_start: standing.weekStart,
    kind: question.kind,
    occurred_at: toInstant(question.atMs),
    event_ids: question.eventIds,
    alerted: false,
  }));
}

interface NextState {
  ledger: LedgerEntry[];
  newEvents?: ClockEvent[];
  own?: Partial<StoredStanding>;
}

/** Works out what the view's ledger becoming `next` means for hours and exceptions. It writes nothing. */
export function planChange(view: LedgerView, next: NextState, nowMs: number): LedgerChange {
  const { worker } = view;
  const before = countWorkedTime(view.ledger, nowMs);
  const after = countWorkedTime(next.ledger, nowMs);
  const stateOf = (time: WorkedTime, { shiftId }: StoredStanding): unknown[] => [
    timeOnShift(time, shiftId),
    time.open?.shiftId === shiftId && time.open,
  ];

  const own = {
    ...view.own,
    ...next.own,
    events: next.ledger.filter((entry) => entry.shiftId === view.shift.id),
  };
  const altered = view.others.filter(
    (other) => !isDeepStrictEqual(stateOf(before, other), stateOf(after, other)),
  );
  const touched = [own, ...altered].filter((standing) => standing.events.length > 0);
  const exceptions = touched.flatMap((standing) => exceptionRows(worker, standing, after));
  const storedIds = touched.flatMap((standing) => standing.exceptionIds);

  return {
    view,
    before,
    after,
    own,
    touched,
    eventRows: next.newEvents?.map(eventRow) ?? [],
    attendanceRows: touched.map((standing) => attendanceRow(worker.id, standing, after, nowMs)),
    exceptionRows: exceptions.filter(({ id }) => !storedIds.includes(id)),
    settledExceptionIds: storedIds.filter((storedId) => !exceptions.some(({ id }) => id === storedId)),
  };
}
