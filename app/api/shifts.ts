import { detailsOf } from '@shiftlark/core/rota/details';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useNow } from '../hooks/use-now';
import { clockInWindow } from '@shiftlark/core/attendance/clock-in';
import { ownStatus } from '@shiftlark/core/attendance/status';
import { countWorkedTime, timeOnShift, type Stint } from '@shiftlark/core/attendance/worked-time';
import type { Shift, ShiftStatus, WorkerShift } from '@shiftlark/core/rota/types';
import { sundayOf } from '@shiftlark/core/time/calendar';
import { byStart } from '@shiftlark/core/time/order';
import type { LocalDate } from '@shiftlark/core/time/types';
import { DAY_MS, SECOND_MS } from '@shiftlark/core/time/units';
import { localDateOf, weekStartOf } from '@shiftlark/core/time/zone';
import { useSession, useZone } from '../store/hooks';
import { useScreenStore } from '../store/screen-store';
import { timeOnDuty, type Work } from '../store/work';
import { layTapsOver } from '../store/work-overlay';
import { defineQuery, type ServerQuery } from '../sync/queries';
import { SHIFT_SUBJECTS, type Schedule } from '../sync/schedule';
import { errorCode } from './errors';
import { useSaved, withData, type Loaded } from './hooks';

/** Statuses turn with the time alone, as when a shift becomes missed. */
const RESTATE_MS = 20 * SECOND_MS;
/** Long enough to be seen after a weekend. */
const FORGOTTEN_NEWS_MS = 3 * DAY_MS;

/** A shift with the worker's queued ticks and clock events laid over it. */
export interface ShiftView extends WorkerShift {
  /** The worker's own attendance, whatever the rest of the crew did. */
  ownStatus: ShiftStatus;
  workedMinutes: number;
  /** The ended ones, those that are only claimed included. */
  stints: Stint[];
}

const weekQuery = (from: LocalDate): ServerQuery<WorkerShift[]> =>
  defineQuery({
    key: ['shifts', 'week', from],
    changedBy: SHIFT_SUBJECTS,
    fetch: async (api) =>
      (await api.getAll<WorkerShift>('/shifts', { from, to: sundayOf(from) })).sort(byStart),
  });

const shiftQuery = (id: string): ServerQuery<WorkerShift[]> =>
  defineQuery({
    key: ['shifts', 'one', id],
    changedBy: [
      { resource: 'shift', id },
      { resource: 'site', id: null },
    ],
    fetch: async (api) => [await api.get<WorkerShift>(`/shifts/${id}`)],
  });

function useSchedule(): Loaded<Schedule> {
  return useSaved(useSession().work.scheduleQuery);
}

/** The schedule's shifts, and any others that a screen has fetched from outside its weeks. */
function useShiftViews(others?: WorkerShift[]): ShiftView[] {
  const work = useScreenStore(useSession().work.store);
  const nowMs = useNow(RESTATE_MS);

  return useMemo(() => {
    const outside = (others ?? []).filter(({ id }) => !work.shifts.some((shift) => shift.id === id));
    const shifts = [...work.shifts, ...outside.map((shift) => layTapsOver(shift, work.taps))].sort(byStart);
    const events = shifts.flatMap((shift) => shift.clockEvents);
    const counted = countWorkedTime(events, nowMs);
    const onDuty = timeOnDuty(events, nowMs);
    return shifts.map((shift) => ({
      ...shift,
      ownStatus: ownStatus(shift, { ...counted, open: onDuty.open }, nowMs),
      workedMinutes: timeOnShift(counted, shift.id).workedMinutes,
      stints: timeOnShift(onDuty, shift.id).stints,
    }));
  }, [work, others, nowMs]);
}

/** A week that was never loaded has no data, so that it does not pass for an empty one. */
export function useWeekShifts(weekStart: LocalDate): Loaded<ShiftView[]> {
  const zone = useZone();
  const schedule = useSchedule();
  const isOutside = !!schedule.data && (weekStart < schedule.data.from || weekStart > schedule.data.to);
  const week = useSaved(weekQuery(weekStart), { enabled: isOutside });
  const views = useShiftViews(isOutside ? week.data : undefined);
  const shifts = useMemo(
    () => views.filter((shift) => weekStartOf(shift.start, zone) === weekStart),
    [views, zone, weekStart],
  );
  const source = isOutside ? week : schedule;
  return withData(source, source.data && shifts);
}

/** From today on, with a night shift that began yesterday and is still running. */
export function useUpcomingShifts(): Loaded<ShiftView[]> {
  const zone = useZone();
  const nowMs = useNow(RESTATE_MS);
  const schedule = useSchedule();
  const views = useShiftViews();
  const shifts = useMemo(
    () =>
      views.filter(
        (shift) =>
          localDateOf(shift.start, zone) >= localDateOf(nowMs, zone) ||
          Date.parse(shift.end) > nowMs ||
          shift.ownStatus === 'in_progress',
      ),
    [views, zone, nowMs],
  );
  return withData(schedule, schedule.data || shifts.length > 0 ? shifts : undefined);
}

/** The shift being worked or, failing that, the next one that can still be. One that was left early comes last. */
export function useNextShift(): Loaded<ShiftView | null> {
  const nowMs = useNow(RESTATE_MS);
  const upcoming = useUpcomingShifts();
  const shifts = upcoming.data;
  const open = shifts?.filter((shift) => clockInWindow(shift, nowMs) !== 'closed');
  const next =
    shifts?.find((shift) => shift.ownStatus === 'in_progress') ??
    open?.find((shift) => shift.ownStatus === 'scheduled') ??
    open?.find((shift) => shift.ownStatus === 'completed');
  return withData(upcoming, shifts && (next ?? null));
}

/** The shift that the worker was last at, if it has lately ended without their clocking out. */
export function useForgottenShift(): ShiftView | null {
  const nowMs = useNow(RESTATE_MS);
  const last = useShiftViews().findLast(({ clockEvents }) => clockEvents.length > 0);
  const stint = last?.stints.at(-1);
  return last && stint?.endedBy === 'automatic' && nowMs - stint.endMs < FORGOTTEN_NEWS_MS ? last : null;
}

export function useShift(id: string): Loaded<ShiftView> {
  const schedule = useSchedule();
  const isKept = useScreenStore(useSession().work.store, ({ shifts }) =>
    shifts.some((shift) => shift.id === id),
  );
  const single = useSaved(shiftQuery(id), { enabled: !isKept });
  const isTakenAway = errorCode(single.error) === 'not_found';
  const views = useShiftViews(isKept || isTakenAway ? undefined : single.data);
  return withData(
    isKept ? schedule : single,
    views.find((shift) => shift.id === id),
  );
}

/** What the employer decides about a shift. Ticks and clock events are no news to the worker who made them. */
function termsOf(shift: WorkerShift): string {
  const { start, end, site, tasks, status } = shift;
  return JSON.stringify([
    start,
    end,
    detailsOf(shift),
    site,
    tasks.map(({ title }) => title),
    status === 'cancelled',
  ]);
}

export function useShiftUpdated(id: string, onUpdated: () => void): void {
  const shift = useShift(id).data;
  const terms = shift && termsOf(shift);
  const seen = useRef({ id, terms });
  const announce = useEffectEvent(onUpdated);

  useEffect(() => {
    if (!terms) return;
    const before = seen.current;
    seen.current = { id, terms };
    if (before.id === id && before.terms && before.terms !== terms) announce();
  }, [id, terms]);
}

export function useTickTask(): Work['tick'] {
  return useSession().work.tick;
}

/** Cancelled, or taken from this worker, which comes to the same for them. */
export function useIsWithdrawn(shift: Shift | undefined): boolean {
  const { userId } = useSession();
  return shift !== undefined && (shift.status === 'cancelled' || !shift.assigneeIds.includes(userId));
}
