import type { WorkerShift } from '@shiftlark/core/rota/types';
import type { Context } from '../../context';
import { batched, LONG_REPLIES } from '../../db/batched';
import { prepared } from '../../db/database';
import { notFound } from '../../http/errors';
import { toPage } from '../../http/paging';
import type { Caller } from '../../http/route';
import { CREW_STATE_COLUMNS, CREW_STATE_JOIN } from '../attendance/crew-state';
import { pageRange, type RangeQuery } from './page-range';
import { checkOversees, HOLDS_SHIFT, seesShift, viewer } from './shift-access';
import { shiftPieces, shiftTexts, type ShiftRow } from './shift-sql';

interface ScheduleRow extends ShiftRow {
  visible: boolean;
  /** Names the latest change to the assignment, while no phone has fetched it. */
  unfetched: { shiftId: string; changedAt: string } | null;
}

/** From `shifts s`, the assignment `a` and the caller's attendance `own`. */
const SCHEDULE_COLUMNS = `
  ${shiftTexts(`own.week_start as "weekStart", coalesce(own.events, '[]') as "clockEvents"`)},
  ${CREW_STATE_COLUMNS},
  case when a.shift_id is not null and a.fetched_at is null
    then json_build_object('shiftId', s.id, 'changedAt', a.changed_at) end as unfetched`;

// A shift that was taken away is selected until the phone has fetched a schedule without it.
const SELECT_SCHEDULES = prepared(`
  select wanted.slot, a.visible, ${SCHEDULE_COLUMNS}
  from json_to_recordset($1) as wanted(
    slot int, "userId" uuid, "callerId" uuid, start timestamptz, id uuid, "end" timestamptz, "limit" int)
  cross join lateral (
    select a.shift_id, a.starts_at, a.changed_at, a.fetched_at, ${HOLDS_SHIFT} as visible
    from shift_assignments a
    where a.user_id = wanted."userId" and a.starts_at >= wanted.start and a.starts_at < wanted."end"
      and (a.starts_at > wanted.start or a.shift_id > wanted.id) and (a.fetched_at is null or ${HOLDS_SHIFT})
    order by a.starts_at, a.shift_id limit wanted."limit" + 1
  ) a
  cross join lateral (select * from shifts where id = a.shift_id limit 1) s
  left join lateral (
    select week_start, events from attendance where shift_id = s.id and user_id = wanted."callerId" limit 1
  ) own on true
  ${CREW_STATE_JOIN}
  order by a.starts_at, a.shift_id`);

type Wanted = ReturnType<typeof pageRange> & { userId: string; callerId: string; limit: number };

const loadSchedule = batched(async (ctx, wanted: readonly Wanted[]) => {
  const slotted = JSON.stringify(wanted.map((each, slot) => ({ ...each, slot })));
  const schedules = wanted.map((): ScheduleRow[] => []);
  for (const row of await ctx.db.rows<ScheduleRow & { slot: number }>(SELECT_SCHEDULES, [slotted])) {
    schedules[row.slot]?.push(row);
  }
  return schedules;
}, LONG_REPLIES);

/** An assignment that has changed again since it was read, or is being changed now, stays unfetched. */
async function markFetched(ctx: Context, user: Caller, rows: ScheduleRow[]): Promise<void> {
  if (!rows.some(({ unfetched }) => unfetched)) return;
  const marked = await ctx.db.rows<{ id: string }>(
    `update shift_assignments set fetched_at = $3
     where user_id = $1 and shift_id = any(array(
       select a.shift_id from json_to_recordset($2) as seen("shiftId" uuid, "changedAt" timestamptz)
       join shift_assignments a on (a.shift_id, a.user_id, a.changed_at) = (seen."shiftId", $1, seen."changedAt")
       for no key update of a skip locked))
     returning shift_id as id`,
    [user.id, JSON.stringify(rows.flatMap(({ unfetched }) => unfetched ?? [])), ctx.now()],
  );
  for (const { id } of marked) ctx.live.changed({ adminsOf: user.workspaceId }, 'shift', id);
}

/** A `Page<WorkerShift>` in pieces of JSON: the caller's shifts or, with `userId`, those of someone on their team. */
export async function readSchedule(
  ctx: Context,
  user: Caller,
  query: RangeQuery & { userId?: string },
): Promise<string[]> {
  const { userId = user.id, limit } = query;
  if (userId !== user.id) await checkOversees(ctx, user, userId);
  const rows = await loadSchedule(ctx, {
    ...pageRange(query, user.timezone),
    userId,
    callerId: user.id,
    limit,
  });
  const { items, nextCursor } = toPage(rows, limit, ({ facts }) => {
    const { start, id } = JSON.parse(facts) as WorkerShift;
    return { start, id };
  });
  if (userId === user.id) await markFetched(ctx, user, items);

  const nowMs = ctx.now().getTime();
  const shifts = items.filter(({ visible }) => visible).flatMap((row) => [',', ...shiftPieces(row, nowMs)]);
  return ['{"items":[', ...shifts.slice(1), `],"nextCursor":${JSON.stringify(nextCursor)}}`];
}

const SELECT_SHIFT = prepared(`
  select ${SCHEDULE_COLUMNS}, ${seesShift('s.id')} as visible
  from shifts s
  left join shift_assignments a on a.shift_id = s.id and a.user_id = $1
  left join attendance own on own.shift_id = s.id and own.user_id = $1
  ${CREW_STATE_JOIN}
  where s.id = $4 and s.workspace_id = $2`);

/** A `WorkerShift` as JSON text. */
export async function readWorkerShift(ctx: Context, user: Caller, id: string): Promise<string> {
  const row = await ctx.db.first<ScheduleRow>(SELECT_SHIFT, [...viewer(user), id]);
  if (row) await markFetched(ctx, user, [row]);
  if (!row?.visible) throw notFound('shift');
  return shiftPieces(row, ctx.now().getTime()).join('');
}
