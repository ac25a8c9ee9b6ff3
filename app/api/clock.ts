import { useEffect } from 'react';
import { useAtNow } from '../hooks/use-now';
import { runningMs } from '@shiftlark/core/attendance/worked-time';
import type { WorkerShift } from '@shiftlark/core/rota/types';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { isWaiting } from '../outbox/delivery';
import type { Failure } from '../outbox/types';
import { useSession } from '../store/hooks';
import { useScreenStore } from '../store/screen-store';
import { dutyAt } from '../store/work';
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
  const session = useSession();
  const work = useScreenStore(session.work.store);
  const workedMs = useAtNow((nowMs) => {
    const open = dutyAt(work, nowMs)?.stint;
    return open ? Math.floor(runningMs(open, nowMs) / everyMs) * everyMs : null;
  });
  const stint = session.work.duty()?.stint;
  const shift = useUpcomingShifts().data?.find(({ id }) => id === stint?.shiftId);
  if (!stint || !shift || workedMs === null) return null;
  return {
    shift,
    sinceMs: stint.startMs,
    breakSinceMs: stint.breakStartMs,
    workedMs,
    queued: work.taps.clock.some((item) => item.id === stint.clockInId && isWaiting(item)),
  };
}

/** The shift that the worker is clocked in to, for those who need no running time. */
export function useWorkingShift(): WorkerShift | undefined {
  const work = useScreenStore(useSession().work.store);
  const workingId = useAtNow((nowMs) => dutyAt(work, nowMs)?.shift.id ?? null);
  return work.shifts.find(({ id }) => id === workingId);
}

interface ClockDelivery {
  state: 'queued' | 'received' | 'failed';
  failure: Failure | null;
}

/** What has become of a clock event. While a screen shows this, a refusal is not also notified. */
export function useClockDelivery(id: string): ClockDelivery {
  const { outbox, refusals } = useSession();
  const item = useScreenStore(outbox.store, () => outbox.get(id));
  useEffect(() => refusals.showOnScreen(id), [refusals, id]);
  const state = item?.state ?? 'received';
  return { state: state === 'sending' ? 'queued' : state, failure: item?.failure ?? null };
}
