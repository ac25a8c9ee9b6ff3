import type { ClockEventType } from '@shiftlark/core/attendance/types';
import { moveBy } from '@shiftlark/core/geo/projection';
import { LIMITS } from '@shiftlark/core/limits';
import type { Shift } from '@shiftlark/core/rota/types';
import { HOUR_MS, MINUTE_MS } from '@shiftlark/core/time/units';
import { toInstant, toMs } from '@shiftlark/core/time/zone';
import { succeed } from '../testing/client';
import type { Person } from '../testing/company';
import { steadyId, type Demo } from './demo';

const BREAK_AFTER_MS = 4.5 * HOUR_MS;

export interface Tap {
  type: ClockEventType;
  atMs: number;
  /** Fields of the clock event, for a tap that was not made on site. */
  differs?: Record<string, unknown>;
}

/** A few minutes either way, the same on every start. */
function jitterMs(...parts: string[]): number {
  return (parseInt(steadyId(...parts).slice(0, 8), 16) % (8 * MINUTE_MS)) - 5 * MINUTE_MS;
}

export function usualTaps(person: Person, shift: Shift): Tap[] {
  const [startMs, endMs] = [toMs(shift.start), toMs(shift.end)];
  const tap = (type: ClockEventType, aroundMs: number): Tap => ({
    type,
    atMs: aroundMs + jitterMs(shift.id, person.id, type),
  });
  const middleMs = (startMs + endMs) / 2;
  const rest =
    endMs - startMs > BREAK_AFTER_MS
      ? [tap('break_start', middleMs), tap('break_end', middleMs + 20 * MINUTE_MS)]
      : [];
  return [tap('in', startMs), ...rest, tap('out', endMs + 4 * MINUTE_MS)];
}

async function walkAbout(person: Person, shift: Shift, fromMs: number, untilMs: number): Promise<void> {
  const length = Math.min(Math.ceil((untilMs - fromMs) / MINUTE_MS), LIMITS.routePointsPerBatch);
  const points = Array.from({ length }, (_, minute) => ({
    id: steadyId(shift.id, person.id, String(minute)),
    at: toInstant(fromMs + minute * MINUTE_MS),
    ...moveBy(shift.site, { northM: 38 * Math.sin(minute / 23), eastM: 55 * Math.sin(minute / 41) }),
    accuracyM: 12,
  }));
  const id = steadyId(shift.id, person.id, 'route', String(length));
  await succeed(person.post('/route-points', { id, shiftId: shift.id, points }));
}

/** Makes each of the taps that lies in the past at its own time, with a route and the tasks ticked. */
export async function work(demo: Demo, person: Person, shift: Shift, taps: Tap[]): Promise<void> {
  const past = taps.filter(({ atMs }) => atMs < demo.startedMs);
  if (!past[0]) return;
  for (const { type, atMs, differs } of past) {
    demo.clock.set(atMs);
    const id = steadyId(shift.id, person.id, type);
    const reply = await person.clock(shift, type, { id, ...moveBy(shift.site, { northM: 24 }), ...differs });
    // Whoever tries the demo may have clocked this person in elsewhere.
    if (reply.status === 409) return;
    await succeed(reply);
  }
  const outMs = past.find(({ type }) => type === 'out')?.atMs;
  const untilMs = outMs ?? Math.min(demo.startedMs, toMs(shift.end));
  demo.clock.set(untilMs);
  await walkAbout(person, shift, past[0].atMs, untilMs);
  for (const { id: taskId } of outMs ? shift.tasks : []) {
    const tick = { id: steadyId(shift.id, person.id, taskId), shiftId: shift.id, taskId, done: true };
    await succeed(person.post('/task-ticks', { ...tick, deviceAt: demo.clock.inMinutes(-10) }));
  }
}

/**
 * Has everyone work their shifts up to now. The test logins' running shifts, and any that they have touched, are left
 * to whoever tries the demo.
 */
export async function workShifts(demo: Demo, shifts: Shift[], unusual: Map<string, Tap[]>): Promise<void> {
  for (const shift of shifts.filter(({ status }) => status !== 'cancelled')) {
    for (const person of demo.people.filter(({ id }) => shift.assigneeIds.includes(id))) {
      const isLogin = person === demo.worker || person === demo.supervisor;
      if (isLogin && shift.status !== 'missed') continue;
      await work(demo, person, shift, unusual.get(shift.id + person.id) ?? usualTaps(person, shift));
    }
  }
}
