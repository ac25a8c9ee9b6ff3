import { useMemo } from 'react';
import { useNow } from '../hooks/use-now';
import { untappedEvent } from '@shiftlark/core/attendance/flags';
import type { CorrectionRequestInput } from '@shiftlark/core/attendance/schemas';
import type { Timesheet } from '@shiftlark/core/attendance/timesheet-types';
import type { ClockEvent, ShiftTimes } from '@shiftlark/core/attendance/types';
import { countWorkedTime } from '@shiftlark/core/attendance/worked-time';
import { daysBetween, DAYS_PER_WEEK } from '@shiftlark/core/time/calendar';
import type { LocalDate } from '@shiftlark/core/time/types';
import { MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import { weekStartOf } from '@shiftlark/core/time/zone';
import { defineWrite } from '../outbox/writes';
import { useSession, useZone } from '../store/hooks';
import { useScreenStore } from '../store/screen-store';
import type { ServerQuery } from '../sync/queries';
import { useQueued, useSaved, useStamp, useWrite, withData, type Loaded } from './hooks';
import { useShift } from './shifts';
import { eventsOnShift, layOutWeek, type WeekSubmission, type WeekView } from './timesheet-overlay';

/** Each clock event refetches every saved week, so only the latest few are saved. */
const SAVED_WEEKS_BACK = 3;
const RECOUNT_MS = 5 * SECOND_MS;

function timesheetQuery(weekStart: LocalDate, thisWeek: LocalDate): ServerQuery<Timesheet> {
  const weeksBack = daysBetween(weekStart, thisWeek) / DAYS_PER_WEEK;
  return {
    key: ['timesheet', weekStart],
    changedBy: [{ resource: 'timesheet', id: weekStart }],
    persist: weeksBack >= 0 && weeksBack <= SAVED_WEEKS_BACK,
    fetch: (api) => api.get<Timesheet>(`/timesheets/${weekStart}`),
  };
}

const correctionWrite = defineWrite<CorrectionRequestInput>({
  kind: 'correction_request',
  request: () => ({ path: '/correction-requests' }),
  changes: () => [{ resource: 'timesheet', id: null }],
  label: ({ reason }) => reason,
});

const submissionWrite = defineWrite<WeekSubmission>({
  kind: 'timesheet_submit',
  request: ({ id, weekStart }) => ({ path: `/timesheets/${weekStart}/submit`, body: { id } }),
  changes: ({ weekStart }) => [{ resource: 'timesheet', id: weekStart }],
});

export function useThisWeek(): LocalDate {
  return weekStartOf(useNow(MINUTE_MS), useZone());
}

/** A week that the saved schedule covers can be counted without the server. Any other has no data until it loads. */
export function useTimesheet(weekStart: LocalDate): Loaded<WeekView> {
  const { store, scheduleQuery } = useSession().work;
  const work = useScreenStore(store);
  const schedule = useSaved(scheduleQuery).data;
  const stored = useSaved(timesheetQuery(weekStart, useThisWeek()));
  const requests = useQueued(correctionWrite);
  const submissions = useQueued(submissionWrite);
  const zone = useZone();
  const nowMs = useNow(RECOUNT_MS);

  const timesheet = stored.data;
  const week = useMemo(
    () => layOutWeek({ weekStart, timesheet, work, requests, submissions, zone, nowMs }),
    [weekStart, timesheet, work, requests, submissions, zone, nowMs],
  );
  const isCovered = schedule && weekStart >= schedule.from && weekStart <= schedule.to;
  return withData(stored, timesheet || isCovered ? week : undefined);
}

/** This week's total as its timesheet shows it, with the running stint. */
export function useWeekMinutes(): number {
  return useTimesheet(useThisWeek()).data?.minutes.total ?? 0;
}

export function useSubmitWeek(): (weekStart: LocalDate) => Promise<void> {
  const write = useWrite(submissionWrite);
  const stamp = useStamp();
  return (weekStart) => write({ id: stamp().id, weekStart });
}

export interface ShiftToCorrect extends ShiftTimes {
  id: string;
  siteName: string;
  events: ClockEvent[];
  /** The worker's events on other shifts, which the new times must not overlap. */
  otherEvents: ClockEvent[];
  hasOpenRequest: boolean;
}

/** From the week's timesheet or, for a shift that it does not list, such as a cancelled one, from the schedule. */
export function useShiftToCorrect(id: string, weekStart?: LocalDate): Loaded<ShiftToCorrect> {
  const { userId, work, clock } = useSession();
  const keptEvents = useScreenStore(work.store, ({ events }) => events);
  const zone = useZone();
  const scheduled = useShift(id);
  const shift = scheduled.data;
  const ownWeek = weekStart ?? shift?.weekStart ?? weekStartOf(shift?.start ?? clock.now(), zone);
  const listed = useTimesheet(ownWeek).data?.shifts ?? [];
  const hours = listed.find(({ shiftId }) => shiftId === id);

  const subject =
    hours ??
    (shift && {
      ...shift,
      events: eventsOnShift(shift, userId, countWorkedTime(shift.clockEvents, clock.now())),
    });
  const known = [
    ...listed.flatMap(({ events }) => events),
    ...keptEvents.map((event) => untappedEvent({ ...event, userId })),
  ];
  const others = new Map(known.filter(({ shiftId }) => shiftId !== id).map((event) => [event.id, event]));
  return withData(
    scheduled,
    subject && {
      id,
      start: subject.start,
      end: subject.end,
      siteName: subject.site.name,
      events: subject.events,
      otherEvents: [...others.values()],
      hasOpenRequest:
        hours?.requests.some(({ status }) => status === 'queued' || status === 'pending') ?? false,
    },
  );
}

export function useRequestCorrection(): (request: Omit<CorrectionRequestInput, 'id'>) => Promise<void> {
  const write = useWrite(correctionWrite);
  const stamp = useStamp();
  return (request) => write({ ...request, id: stamp().id });
}
