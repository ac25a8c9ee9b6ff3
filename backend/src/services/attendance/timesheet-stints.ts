import { presenceDuring, type Presence } from '@shiftlark/core/attendance/presence';
import { isWithin, ROUTE_RETENTION_MS } from '@shiftlark/core/attendance/route';
import type { TimesheetStint } from '@shiftlark/core/attendance/timesheet-types';
import { timeOnShift, type Stint, type WorkedTime } from '@shiftlark/core/attendance/worked-time';
import type { Bounds, Instant } from '@shiftlark/core/time/types';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import type { StoredStanding } from './ledger-read';
import { readRoute } from './route-batches';

const toTimes = ({ startMs, endMs }: Bounds): { start: Instant; end: Instant } => ({
  start: toInstant(startMs),
  end: toInstant(endMs),
});

/** A worker's stints on a shift, the open one last, each with where its minutes were spent. */
export async function readStints(
  ctx: Context,
  userId: string,
  standing: StoredStanding,
  time: WorkedTime,
): Promise<TimesheetStint[]> {
  const nowMs = ctx.now().getTime();
  const route = await readRoute(ctx, userId, standing.shiftId);

  function presenceIn(stint: Pick<Stint, 'clockInId' | 'startMs' | 'endMs' | 'breaks'>): Presence | null {
    const wasEntered = standing.events.some((entry) => entry.id === stint.clockInId && entry.correctionId);
    const hadNoPhone = wasEntered && !route.some((point) => isWithin([stint], point.atMs));
    return hadNoPhone || stint.startMs < nowMs - ROUTE_RETENTION_MS
      ? null
      : presenceDuring(stint, route, standing.geofence);
  }

  const stints = timeOnShift(time, standing.shiftId).stints.map((stint): TimesheetStint => ({
    ...toTimes(stint),
    endedBy: stint.endedBy,
    breaks: stint.breaks.map(toTimes),
    presence: presenceIn(stint),
  }));
  if (time.open?.shiftId !== standing.shiftId) return stints;

  const { startMs, breaks, breakStartMs } = time.open;
  // The phone sends its route in batches, so the time since the last point is not yet unknown.
  const seenUntilMs = Math.max(startMs, route.at(-1)?.atMs ?? 0, breaks.at(-1)?.endMs ?? 0);
  return [
    ...stints,
    {
      start: toInstant(startMs),
      end: null,
      endedBy: null,
      breaks: [
        ...breaks.map(toTimes),
        ...(breakStartMs === null ? [] : [{ start: toInstant(breakStartMs), end: null }]),
      ],
      presence: presenceIn({ ...time.open, endMs: breakStartMs ?? seenUntilMs }),
    },
  ];
}
