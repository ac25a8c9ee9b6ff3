import type { ClockEventRequest } from '@shiftlark/core/attendance/schemas';
import type { TaskTick, WorkerShift } from '@shiftlark/core/rota/types';
import type { Instant } from '@shiftlark/core/time/types';
import { defineWrite } from './writes';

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

export interface TaskTap extends TaskTick {
  deviceAt: Instant;
  title: string;
}

export const taskTickWrite = defineWrite<TaskTap>({
  kind: 'task_tick',
  request: ({ title, ...body }) => ({ path: '/task-ticks', body }),
  changes: ({ shiftId }) => [{ resource: 'shift', id: shiftId }],
  label: ({ title }) => title,
});
