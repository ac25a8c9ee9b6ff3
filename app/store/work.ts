import { QueryObserver } from '@tanstack/query-core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ClockEventType, Fix, LedgerEvent } from '@shiftlark/core/attendance/types';
import { positionOf } from '@shiftlark/core/attendance/verification';
import {
  asIfAccepted,
  countWorkedTime,
  type OpenStint,
  type WorkedTime,
} from '@shiftlark/core/attendance/worked-time';
import type { Task, WorkerShift } from '@shiftlark/core/rota/types';
import { byStart } from '@shiftlark/core/time/order';
import { toInstant, weekStartOf } from '@shiftlark/core/time/zone';
import type { Queued } from '../outbox/types';
import { clockEventWrite, taskTickWrite } from '../outbox/work-writes';
import { onAbort } from '../sync/flow';
import { optionsOf, type ServerQuery } from '../sync/queries';
import { createScheduleQuery, SCHEDULE_KEY, type Schedule } from '../sync/schedule';
import type { SessionBase } from './session';
import { layTapsOver, type Taps } from './work-overlay';

export interface WorkState {
  /** The saved schedule with the outbox laid over it. */
  shifts: WorkerShift[];
  events: LedgerEvent[];
  taps: Taps;
}

export interface Duty {
  stint: OpenStint;
  shift: WorkerShift;
}

interface Clocking {
  shift: WorkerShift;
  type: ClockEventType;
  fix: Fix | null;
  overrideReason?: string | null;
  /** On the phone's clock. The search for a fix and the giving of a reason come after it. */
  tappedAtMs: number;
}

/** The worker's shifts and clock as this phone knows them, with or without signal or a screen. */
export interface Work {
  store: StoreApi<WorkState>;
  scheduleQuery: ServerQuery<Schedule>;
  duty(): Duty | null;
  /** Gives the event's id once it is saved. A clock-in first ends a stint that is open on another shift. */
  clock: (clocking: Clocking) => Promise<string>;
  tick: (task: Task, done: boolean) => Promise<void>;
}

/** Every fix and every second on screen asks, and the same events give the same answer until a stint is cut off. */
const lastCounts = new WeakMap<readonly LedgerEvent[], { time: WorkedTime; atMs: number }>();

/** A claim adds no hours until it is accepted, but whoever made it is at work and has to be able to clock out. */
export function timeOnDuty(events: readonly LedgerEvent[], nowMs: number): WorkedTime {
  const last = lastCounts.get(events);
  if (last && last.atMs <= nowMs && nowMs < (last.time.open?.cutoffMs ?? Infinity)) return last.time;
  const time = countWorkedTime(asIfAccepted(events), nowMs);
  lastCounts.set(events, { time, atMs: nowMs });
  return time;
}

export function dutyAt({ shifts, events }: WorkState, nowMs: number): Duty | null {
  const stint = timeOnDuty(events, nowMs).open;
  const shift = shifts.find(({ id }) => id === stint?.shiftId);
  return stint && shift ? { stint, shift } : null;
}

const lastEventMsOf = ({ startMs, breaks, breakStartMs }: OpenStint): number =>
  breakStartMs ?? breaks.at(-1)?.endMs ?? startMs;

const areSame = (a: unknown[], b: unknown[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

const stands = (item: Queued): boolean => item.state !== 'failed';

function workState(schedule: Schedule | undefined, taps: Taps): WorkState {
  const known = [...taps.clock.map(({ payload }) => payload.shift), ...(schedule?.shifts ?? [])];
  const shifts = [...new Map(known.map((shift) => [shift.id, shift])).values()]
    .sort(byStart)
    .map((shift) => layTapsOver(shift, taps));
  return { shifts, taps, events: shifts.flatMap((shift) => shift.clockEvents) };
}

export function createWork({
  userId,
  device,
  clock,
  api,
  cache,
  outbox,
  account,
  signal,
}: SessionBase): Work {
  const current = (): Schedule | undefined => cache.client.getQueryData(SCHEDULE_KEY);
  const scheduleQuery = createScheduleQuery({
    current,
    thisWeek: () => weekStartOf(clock.now(), account.getState().zone),
  });
  const schedule = new QueryObserver(cache.client, {
    ...optionsOf(api, scheduleQuery),
    refetchOnMount: false,
  });

  const readSources = (): unknown[] => [
    schedule.getCurrentResult().data,
    outbox.itemsOf(clockEventWrite),
    outbox.itemsOf(taskTickWrite),
  ];
  const derive = (): WorkState =>
    workState(current(), {
      userId,
      clock: outbox.itemsOf(clockEventWrite).filter(stands),
      tasks: outbox.itemsOf(taskTickWrite).filter(stands),
    });
  const store = createStore(derive);
  let sources = readSources();

  function update(): void {
    const before = sources;
    sources = readSources();
    if (areSame(sources, before)) return;
    const next = derive();
    store.setState(({ events }) => (areSame(events, next.events) ? { ...next, events } : next));
  }
  onAbort(signal, schedule.subscribe(update), outbox.store.subscribe(update));

  const duty = (): Duty | null => dutyAt(store.getState(), clock.now());

  async function record({ shift, type, fix, overrideReason, tappedAtMs }: Clocking): Promise<string> {
    const id = device.newId();
    const stint = duty()?.stint;
    const stored = shift.clockEvents.filter((event) => !outbox.get(event.id));
    await outbox.add(clockEventWrite, {
      id,
      shiftId: shift.id,
      type,
      deviceAt: toInstant(tappedAtMs),
      ...((fix && positionOf(fix)) ?? { lat: null, lng: null, accuracyM: null }),
      mockDetected: fix?.mockDetected ?? false,
      overrideReason: overrideReason?.trim() || undefined,
      clockOffsetMs: clock.offsetMs() ?? undefined,
      shift: { ...shift, tasks: [], clockEvents: stored },
      stint:
        stint?.shiftId === shift.id
          ? { clockInId: stint.clockInId, lastEventMs: lastEventMsOf(stint) }
          : undefined,
    });
    return id;
  }

  return {
    store,
    scheduleQuery,
    duty,

    async clock(clocking) {
      const elsewhere = duty()?.shift;
      if (clocking.type === 'in' && elsewhere && elsewhere.id !== clocking.shift.id) {
        await record({ ...clocking, shift: elsewhere, type: 'out' });
      }
      return record(clocking);
    },

    tick: ({ id: taskId, shiftId, title }, done) =>
      outbox.add(taskTickWrite, {
        id: device.newId(),
        shiftId,
        taskId,
        title,
        done,
        deviceAt: toInstant(device.now()),
      }),
  };
}
