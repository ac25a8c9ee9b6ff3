import { clockInWindow } from '@shiftlark/core/attendance/clock-in';
import type { Shift } from '@shiftlark/core/rota/types';
import { HOUR_MS, MINUTE_MS } from '@shiftlark/core/time/units';
import { toInstant, toMs } from '@shiftlark/core/time/zone';
import { succeed } from '../testing/client';
import type { Person } from '../testing/company';
import type { Demo } from './demo';

const TIME_TO_TRY_MS = 30 * MINUTE_MS;
const ROUNDING_MS = 5 * MINUTE_MS;

/** Gives the person an extra shift, unless one of `shifts` is theirs to clock in to now and for a while yet. */
export async function ensureShiftNow(
  { admin, startedMs }: Demo,
  person: Person,
  shifts: Shift[],
): Promise<void> {
  const ahead = shifts.filter(
    ({ assigneeIds, status, end }) =>
      assigneeIds.includes(person.id) &&
      status !== 'cancelled' &&
      status !== 'completed' &&
      toMs(end) > startedMs + TIME_TO_TRY_MS,
  );
  const siteId = (ahead[0] ?? shifts[0])?.siteId;
  if (!siteId || ahead.some((shift) => clockInWindow(shift, startedMs) === 'open')) return;

  const startMs = Math.floor(startedMs / ROUNDING_MS + 2) * ROUNDING_MS;
  const endMs = Math.min(startMs + 3 * HOUR_MS, ...ahead.map(({ start }) => toMs(start)));
  await succeed(
    admin.post('/employer/shifts', {
      siteId,
      assigneeIds: [person.id],
      start: toInstant(startMs),
      end: toInstant(endMs),
      instructions: 'Extra clean before a visit. Please take before and after photos for the client.',
    }),
  );
}
