import { stintCutoffMs } from '@shiftlark/core/attendance/clock-in';
import type { ClockEventRequest } from '@shiftlark/core/attendance/schemas';
import type { LedgerEvent } from '@shiftlark/core/attendance/types';
import { verifyLocation } from '@shiftlark/core/attendance/verification';
import type { Task, TaskTick, WorkerShift } from '@shiftlark/core/rota/types';
import type { Instant } from '@shiftlark/core/time/types';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Queued } from '../outbox/types';
import { defineWrite } from '../outbox/writes';
import { expectedServerMs } from '../store/server-clock';

export interface ClockTap extends ClockEventRequest {
  /** The shift as the worker saw it, so that they can finish it even if it leaves their schedule. */
  shift: WorkerShift;
  /** The stint that was open at the tap, and its last event's time. The tap follows that, whatever the clock says. */
  stint?: { clockInId: string; lastEventMs: number };
}

export const clockEventWrite = defineWrite<ClockTap>({
  kind: 'clock_event',
  request: ({ shift, stint, ...body }) => ({ path: '/clock-events', body }),
  changes: ({ shiftId }) => [
    { resource: 'shift', id: shiftId },
    { resource: 'timesheet', id: null },
  ],
  label: ({ shift }) => shift.site.name,
});

interface TaskTap extends TaskTick {
  deviceAt: Instant;
  title: string;
}

export const taskTickWrite = defineWrite<TaskTap>({
  kind: 'task_tick',
  request: ({ title, ...body }) => ({ path: '/task-ticks', body }),
  changes: ({ shiftId }) => [{ resource: 'shift', id: shiftId }],
  label: ({ title }) => title,
});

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

export function layTapsOver(shift: WorkerShift, taps: Taps): WorkerShift {
  const ticks = new Map(
    taps.tasks
      .filter(({ payload }) => payload.shiftId === shift.id)
      .map(({ payload }) => [payload.taskId, payload]),
  );
  const events = taps.clock
    .filter(
      ({ id, payload }) => payload.shiftId === shift.id && !shift.clockEvents.some((own) => own.id === id),
    )
    .map(toLedgerEvent);
  if (ticks.size === 0 && events.length === 0) return shift;

  function withTick(task: Task): Task {
    const tick = ticks.get(task.id);
    if (!tick || tick.done === (task.doneAt !== null)) return task;
    return { ...task, doneBy: tick.done ? taps.userId : null, doneAt: tick.done ? tick.deviceAt : null };
  }
  return { ...shift, tasks: shift.tasks.map(withTick), clockEvents: [...shift.clockEvents, ...events] };
}
