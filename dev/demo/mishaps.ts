import { moveBy } from '@shiftlark/core/geo/projection';
import type { Shift } from '@shiftlark/core/rota/types';
import { addDays, DAYS_PER_WEEK } from '@shiftlark/core/time/calendar';
import { HOUR_MS, MINUTE_MS } from '@shiftlark/core/time/units';
import { localToInstant, toInstant, toMs, weekStartOf } from '@shiftlark/core/time/zone';
import { succeed } from '../testing/client';
import type { Person } from '../testing/company';
import { usualTaps, type Tap } from './attendance';
import { named, steadyId, type Demo } from './demo';
import { FIRM, PAST_WEEKS } from './firm';

function midLastWeek(demo: Demo, shifts: Shift[], person: Person): Shift {
  const lastWeek = addDays(demo.thisWeek, -DAYS_PER_WEEK);
  const shift = shifts.filter(
    ({ start, assigneeIds }) =>
      assigneeIds.includes(person.id) && weekStartOf(start, FIRM.timezone) === lastWeek,
  )[2];
  if (!shift) throw new Error(`${person.user.displayName} has too few shifts last week.`);
  return shift;
}

/** Last week's slips, by shift and person, which give the office its exceptions. */
export function mishaps(demo: Demo, shifts: Shift[]): Map<string, Tap[]> {
  const slip = (firstName: string, change: (taps: Tap[], shift: Shift) => Tap[]): [string, Tap[]] => {
    const person = named(demo, firstName);
    const shift = midLastWeek(demo, shifts, person);
    return [shift.id + person.id, change(usualTaps(person, shift), shift)];
  };
  return new Map([
    slip('Ioana', (taps) => taps.filter(({ type }) => type !== 'out')),
    slip('João', (taps) => taps.filter(({ type }) => type !== 'break_end')),
    slip('Marisol', (taps, { site }) => {
      const differs = {
        ...moveBy(site, { eastM: 640 }),
        overrideReason: 'Collecting keys from the caretaker',
      };
      return taps.map((tap) => (tap.type === 'in' ? { ...tap, differs } : tap));
    }),
  ]);
}

export async function askForCorrection(demo: Demo, shifts: Shift[]): Promise<void> {
  const person = named(demo, 'Łukasz');
  const shift = midLastWeek(demo, shifts, person);
  demo.clock.set(toMs(shift.end) + 2 * HOUR_MS);
  await succeed(
    person.post('/correction-requests', {
      id: steadyId(shift.id, 'request'),
      shiftId: shift.id,
      voids: [steadyId(shift.id, person.id, 'out')],
      events: [{ type: 'out', effectiveAt: toInstant(toMs(shift.end) + 45 * MINUTE_MS) }],
      reason: 'Reception asked me to clean a spill after I had clocked out.',
    }),
  );
}

/** Approves every week before the last on its following Monday, and gives those weeks, oldest first. */
export async function approveEarlierWeeks(demo: Demo): Promise<string[]> {
  const weeks = Array.from({ length: PAST_WEEKS - 1 }, (_, index) =>
    addDays(demo.thisWeek, (index - PAST_WEEKS) * DAYS_PER_WEEK),
  );
  const userIds = demo.people.filter((person) => person !== demo.admin).map(({ id }) => id);
  for (const weekStart of weeks) {
    demo.clock.set(localToInstant(addDays(weekStart, DAYS_PER_WEEK), '11:00', FIRM.timezone));
    await succeed(demo.admin.post('/employer/timesheets/approve', { weekStart, userIds }));
  }
  return weeks;
}
