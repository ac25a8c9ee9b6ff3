import { stintCutoffMs } from '@shiftlark/core/attendance/clock-in';
import type { LedgerEvent } from '@shiftlark/core/attendance/types';
import { verifyLocation } from '@shiftlark/core/attendance/verification';
import type { Task, WorkerShift } from '@shiftlark/core/rota/types';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Queued } from '../outbox/types';
import type { ClockTap, TaskTap } from '../outbox/work-writes';
import { expectedServerMs } from './server-clock';

/** The event as the server stored it or, until it has, as the phone expects it to. */
function toLedgerEvent({ payload, state, reply }: Queued<ClockTap>): LedgerEvent {
  if (state === 'received') return reply as LedgerEvent;
  const { id, shiftId, type, shift, stint } = payload;
  const byClockMs = expectedServerMs(Date.parse(payload.deviceAt), payload.clockOffsetMs);
  const atMs = Math.max(byClockMs, stint?.lastEventMs ?? 0);
  return {
    id,
    shiftId,
    type,
    effectiveAt: toInstant(atMs),
    verified: verifyLocation(payload, shift.site).verified,
    claim: false,
    voided: false,
    cutoffAt: type === 'in' ? toInstant(stintCutoffMs(shift, atMs)) : null,
  };
}

/** What the worker has done that the saved shifts may not show yet. Refused items have no part in it. */
export interface Taps {
  userId: string;
  clock: readonly Queued<ClockTap>[];
  tasks: readonly Queued<TaskTap>[];
}

/** Remembers each result for as long as its object lives. The objects must never change. */
function oncePerObject<Source extends object, Result>(
  derive: (source: Source) => Result,
): (source: Source) => Result {
  const results = new WeakMap<Source, Result>();
  return (source) => {
    const result = results.get(source) ?? derive(source);
    results.set(source, result);
    return result;
  };
}

/** After days without signal there are hundreds of taps, and one more must not mean judging them all again. */
const ledgerEventOf = oncePerObject(toLedgerEvent);

const tapsByShift = oncePerObject((taps: Taps) => {
  const shifts = new Map<string, { events: LedgerEvent[]; ticks: TaskTap[] }>();
  for (const { payload } of [...taps.clock, ...taps.tasks]) {
    if (!shifts.has(payload.shiftId)) shifts.set(payload.shiftId, { events: [], ticks: [] });
  }
  for (const tap of taps.clock) shifts.get(tap.payload.shiftId)?.events.push(ledgerEventOf(tap));
  for (const { payload } of taps.tasks) shifts.get(payload.shiftId)?.ticks.push(payload);
  return shifts;
});

export function layTapsOver(shift: WorkerShift, taps: Taps): WorkerShift {
  const own = tapsByShift(taps).get(shift.id);
  if (!own) return shift;
  const { ticks } = own;
  const events = own.events.filter(({ id }) => !shift.clockEvents.some((stored) => stored.id === id));

  function withTick(task: Task): Task {
    const tick = ticks.findLast(({ taskId }) => taskId === task.id);
    if (!tick || tick.done === (task.doneAt !== null)) return task;
    return { ...task, doneBy: tick.done ? taps.userId : null, doneAt: tick.done ? tick.deviceAt : null };
  }
  return { ...shift, tasks: shift.tasks.map(withTick), clockEvents: [...shift.clockEvents, ...events] };
}
