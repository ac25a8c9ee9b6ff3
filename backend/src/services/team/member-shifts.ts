import { crewStatus } from '@shiftlark/core/attendance/status';
import type { Page } from '@shiftlark/core/http';
import type { ReviewedShift } from '@shiftlark/core/team/types';
import type { Instant } from '@shiftlark/core/time/types';
import { dayBounds, localDateOf, toMs } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { readCursor, toPage, type PageQuery } from '../../http/paging';
import type { Caller } from '../../http/route';
import { shiftCursor } from '../rota/page-range';
import { getShiftsById } from '../rota/read';
import { checkOversees, HOLDS_SHIFT } from '../rota/shift-access';
import { photosOfShifts } from './photos';

interface Held {
  id: string;
  start: Instant;
  started: boolean;
  openUntil: Instant | null;
}

/** Today's and earlier, the latest first. Each shift's status is this person's own attendance. */
export async function listMemberShifts(
  ctx: Context,
  user: Caller,
  memberId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ReviewedShift>> {
  await checkOversees(ctx, user, memberId);

  const nowMs = ctx.now().getTime();
  const today = localDateOf(nowMs, user.timezone);
  const after = readCursor(cursor, shiftCursor);
  const rows = await ctx.db.rows<Held>(
    `select a.shift_id as id, a.starts_at as start, own.first_in_at is not null as started,
       own.open_until as "openUntil"
     from shift_assignments a left join attendance own using (shift_id, user_id)
     where a.user_id = $1 and a.starts_at < $2 and ${HOLDS_SHIFT}
       and ($4::uuid is null or (a.starts_at, a.shift_id) < ($3, $4))
     order by a.starts_at desc, a.shift_id desc limit $5`,
    [memberId, new Date(dayBounds(today, today, user.timezone).endMs), after?.start, after?.id, limit + 1],
  );
  const page = toPage(rows, limit, ({ start, id }) => ({ start, id }));
  const ids = page.items.map(({ id }) => id);
  const [shifts, photos] = await Promise.all([
    getShiftsById(ctx, user.workspaceId, ids),
    photosOfShifts(ctx, ids),
  ]);
  const shiftsById = new Map(shifts.map(({ repeat, deliveries, ...shift }) => [shift.id, shift]));

  const items = page.items.flatMap(({ id, started, openUntil }) => {
    const shift = shiftsById.get(id);
    if (!shift) return [];
    const own = {
      cancelled: shift.status === 'cancelled' && !started,
      endMs: toMs(shift.end),
      started,
      openUntilMs: openUntil === null ? null : toMs(openUntil),
    };
    return {
      ...shift,
      status: crewStatus(own, nowMs),
      photos: photos.filter(({ shiftId }) => shiftId === id),
    };
  });
  return { ...page, items };
}
