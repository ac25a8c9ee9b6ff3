import { overlaps } from '@shiftlark/core/rota/double-booking';
import { LONGEST_SHIFT_MS, type ShiftPlan } from '@shiftlark/core/rota/plan';
import type { DoubleBooking } from '@shiftlark/core/rota/types';
import { toMs } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';

const MOST_WARNINGS = 100;

/** The other shifts that these shifts' people have at the same time, the earliest first. */
export async function findDoubleBookings(ctx: Context, plans: ShiftPlan[]): Promise<DoubleBooking[]> {
  const saved = plans.filter(({ cancelled, assigneeIds }) => !cancelled && assigneeIds.length > 0);
  if (saved.length === 0) return [];
  const nearby = await ctx.db.rows<DoubleBooking>(
    `select 'double_booking' as code, a.user_id as "userId", s.id as "shiftId", site.name as "siteName",
       s.starts_at as start, s.ends_at as end
     from shift_assignments a join shifts s on s.id = a.shift_id join sites site on site.id = s.site_id
     where a.user_id = any($1) and a.starts_at > $2 and a.starts_at < $3
       and a.removed_at is null and s.cancelled_at is null and s.id <> all($4)
     order by s.starts_at, s.id`,
    [
      [...new Set(saved.flatMap(({ assigneeIds }) => assigneeIds))],
      new Date(Math.min(...saved.map(({ startMs }) => startMs)) - LONGEST_SHIFT_MS),
      new Date(Math.max(...saved.map(({ endMs }) => endMs))),
      saved.map(({ id }) => id),
    ],
  );
  const clashes = nearby.filter(({ userId, start, end }) => {
    const other = { startMs: toMs(start), endMs: toMs(end) };
    return saved.some((plan) => overlaps(plan, other) && plan.assigneeIds.includes(userId));
  });
  return clashes.slice(0, MOST_WARNINGS);
}
