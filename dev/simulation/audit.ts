import type { RouteBatchRequest } from '@shiftlark/core/attendance/schemas';
import type { Timesheet } from '@shiftlark/core/attendance/timesheet-types';
import type { RoutePoint } from '@shiftlark/core/attendance/types';
import type { Page } from '@shiftlark/core/http';
import type { LocalDate } from '@shiftlark/core/time/types';
import { succeed, type Client } from '../testing/client';
import { isInStint, tally } from './plan';
import type { Worker } from './worker';

export interface Totals {
  shifts: number;
  taps: number;
  minutes: number;
  points: number;
}

/** What went wrong. A sound run has none of any. */
export interface Losses {
  minutesLost: number;
  minutesAdded: number;
  eventsLost: number;
  eventsAdded: number;
  pointsLost: number;
  pointsDoubled: number;
  /** Stored by the server, or so much as sent by the phone. */
  pointsOutsideStints: number;
  itemsLeftUnsent: number;
}

export const NO_LOSSES: Readonly<Losses> = {
  minutesLost: 0,
  minutesAdded: 0,
  eventsLost: 0,
  eventsAdded: 0,
  pointsLost: 0,
  pointsDoubled: 0,
  pointsOutsideStints: 0,
  itemsLeftUnsent: 0,
};

/** Compares the week that the employer sees with what the worker tapped, and adds the result to the books. */
export async function auditWeek(
  { person, handset, workdays }: Worker,
  { employer, weekStart }: { employer: Client; weekStart: LocalDate },
  { totals, losses }: { totals: Totals; losses: Losses },
): Promise<void> {
  const timesheet = await succeed(employer.get<Timesheet>(`/employer/timesheets/${weekStart}/${person.id}`));
  const batches = handset.network.delivered
    .filter(({ path }) => path === '/route-points')
    .map(({ body }) => JSON.parse(body.toString()) as RouteBatchRequest);
  losses.itemsLeftUnsent += handset.session.outbox.all().filter(({ state }) => state !== 'received').length;

  for (const { day, shift, taps, fixesMs } of workdays) {
    const route = await succeed(
      employer.get<Page<RoutePoint>>(`/employer/shifts/${shift.id}/route-points?userId=${person.id}`),
    );
    const expected = tally(taps, day);
    const minutes = timesheet.shifts.find(({ shiftId }) => shiftId === shift.id)?.workedMinutes ?? 0;
    const events = timesheet.clockEvents.filter(
      (event) => event.shiftId === shift.id && !event.flags.includes('automatic'),
    );
    const storedMs = route.items.map(({ at }) => Date.parse(at));
    const sentMs = batches
      .flatMap(({ shiftId, points }) => (shiftId === shift.id ? points : []))
      .map(({ at }) => Date.parse(at) - handset.phone.state().clockErrorMs);

    totals.shifts += 1;
    totals.taps += taps.length;
    totals.minutes += expected.minutes;
    totals.points += storedMs.length;
    losses.minutesLost += Math.max(0, expected.minutes - minutes);
    losses.minutesAdded += Math.max(0, minutes - expected.minutes);
    losses.eventsLost += Math.max(0, taps.length - events.length);
    losses.eventsAdded += Math.max(0, events.length - taps.length);
    losses.pointsLost += fixesMs.filter(
      (atMs) => isInStint(expected, atMs) && !storedMs.includes(atMs),
    ).length;
    losses.pointsDoubled += storedMs.length - new Set(storedMs).size;
    losses.pointsOutsideStints += [...new Set([...storedMs, ...sentMs])].filter(
      (atMs) => !isInStint(expected, atMs),
    ).length;
  }
}
