import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { LedgerEvent } from '@shiftlark/core/attendance/types';
import { countWorkedTime, runningMs, timeOnShift } from '@shiftlark/core/attendance/worked-time';
import { MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import { weekStartOf } from '@shiftlark/core/time/zone';
import { isWaiting } from '../outbox/delivery';
import type { Failure, ItemState } from '../outbox/types';
import { useNow, useSession, useZone } from '../store/hooks';
import { dutyAt, type Work } from '../store/work';
import { clockEventWrite, toLedgerEvent } from '../sync/work-writes';
import { useQueued } from './hooks';
import { useUpcomingShifts, type ShiftView } from './shifts';

export interface ClockStatus {
  shift: ShiftView;
  sinceMs: number;
  breakSinceMs: number | null;
  /** The open stint so far, less its breaks. */
  workedMs: number;
  /** The server does not have the clock-in yet. */
  queued: boolean;
}

/** Null while the worker is not clocked in. It changes every `everyMs`, so call it close to what shows it. */
export function useClockStatus(everyMs: number = SECOND_MS): ClockStatus | null {
  const work = useStore(useSession().work.store);
  const nowMs = useNow(everyMs);
  const stint = dutyAt(work, nowMs)?.stint;
  const shift = useUpcomingShifts().data?.find(({ id }) => id === stint?.shiftId);
  if (!stint || !shift) return null;
  return {
    shift,
    sinceMs: stint.startMs,
    breakSinceMs: stint.breakStartMs,
    workedMs: runningMs(stint, nowMs),
    queued: work.taps.clock.some((item) => item.id === stint.clockInId && isWaiting(item)),
  };
}

/** This week's minutes with the running stint, counted on the phone so that they are right without signal. */
export function useWeekMinutes(): number {
  const { shifts, events } = useStore(useSession().work.store);
  const zone = useZone();
  const nowMs = useNow(5 * SECOND_MS);
  const time = countWorkedTime(events, nowMs);

  return shifts
    .filter((shift) => (shift.weekStart ?? weekStartOf(shift.start, zone)) === weekStartOf(nowMs, zone))
    .reduce((sum, { id }) => {
      const running = time.open?.shiftId === id ? Math.floor(runningMs(time.open, nowMs) / MINUTE_MS) : 0;
      return sum + timeOnShift(time, id).workedMinutes + running;
    }, 0);
}

export function useClock(): Work['clock'] {
  return useSession().work.clock;
}

export interface ClockDelivery {
  state: 'queued' | 'received' | 'failed';
  failure: Failure | null;
}

/** What has become of a clock event. While a screen shows this, a refusal is not also notified. */
export function useClockDelivery(id: string): ClockDelivery {
  const { outbox, refusals } = useSession();
  const item = useStore(outbox.store, () => outbox.get(id));
  useEffect(() => refusals.showOnScreen(id), [refusals, id]);
  const state = item?.state ?? 'received';
  return { state: state === 'sending' ? 'queued' : state, failure: item?.failure ?? null };
}

export function useQueuedClockEvents(): (LedgerEvent & { state: ItemState })[] {
  const items = useQueued(clockEventWrite);
  return useMemo(() => items.map((item) => ({ ...toLedgerEvent(item), state: item.state })), [items]);
}
