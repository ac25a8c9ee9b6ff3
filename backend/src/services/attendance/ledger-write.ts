import { timeOnShift, type WorkedTime } from '@shiftlark/core/attendance/worked-time';
import type { Context } from '../../context';
import { batched } from '../../db/batched';
import { prepared } from '../../db/database';
import type { LedgerChange } from './ledger-change';

// Ledgers are always taken in order of id, here and in `lockLedgers`, so that writers cannot deadlock.
// The subquery around $5 hides its length from the planner, which would otherwise plan every call afresh.
const WRITE_CHANGES = prepared(`
  with advanced as (
    insert into ledgers select * from json_populate_recordset(null::ledgers, $1) order by user_id
    on conflict (user_id) do update set version = excluded.version where ledgers.version = excluded.version - 1
    returning user_id
  ), events as (
    insert into clock_events
    select * from json_populate_recordset(null::clock_events, $2) where user_id in (table advanced)
  ), standings as (
    insert into attendance
    select * from json_populate_recordset(null::attendance, $3) where user_id in (table advanced)
    on conflict (shift_id, user_id) do update set
      events = excluded.events, geofence = excluded.geofence, declined_minutes = excluded.declined_minutes,
      reach_from = excluded.reach_from, reach_until = excluded.reach_until,
      worked_minutes = excluded.worked_minutes, flags = excluded.flags, verified = excluded.verified,
      first_in_at = excluded.first_in_at, last_out_at = excluded.last_out_at,
      open_since = excluded.open_since, open_until = excluded.open_until, break_since = excluded.break_since,
      presence_due_at = excluded.presence_due_at
  ), raised as (
    insert into exceptions
    select * from json_populate_recordset(null::exceptions, $4) where user_id in (table advanced)
    on conflict (id) do update set decision_id = null
  ), dropped as (
    delete from exceptions
    where id = any((select $5::uuid[])::uuid[]) and decision_id is null and user_id in (table advanced)
  )
  select user_id as "userId" from advanced`);

function crewStatusMayChange({ view, before, after }: LedgerChange, nowMs: number): boolean {
  if (view.colleaguesOpenUntil !== null && Date.parse(view.colleaguesOpenUntil) > nowMs) return false;
  const isOpen = (time: WorkedTime): boolean => time.open?.shiftId === view.shift.id;
  const hasWorked = (time: WorkedTime): boolean => timeOnShift(time, view.shift.id).stints.length > 0;
  return isOpen(before) !== isOpen(after) || hasWorked(before) !== hasWorked(after);
}

function announce(ctx: Context, change: LedgerChange): void {
  const { worker, shift, colleagueIds } = change.view;
  const adminsOf = worker.workspaceId;
  for (const { shiftId, weekStart } of change.touched) {
    ctx.live.changed({ users: [worker.id] }, 'shift', shiftId);
    ctx.live.changed({ users: [worker.id], adminsOf }, 'timesheet', weekStart);
  }
  ctx.live.changed({ users: [worker.supervisorId], adminsOf }, 'attendance', worker.id);
  if (crewStatusMayChange(change, ctx.now().getTime()))
    ctx.live.changed({ users: colleagueIds, adminsOf }, 'shift', shift.id);
  if (change.exceptionRows.length > 0 || change.touched.some(({ exceptionIds }) => exceptionIds.length > 0)) {
    ctx.live.changed({ adminsOf }, 'exception', null);
  }
}

/**
 * Writes a change and announces it, unless the worker's ledger has moved on since its view was read: then it
 * writes nothing and gives false. Calls that are made together share one statement and one commit.
 */
export const commitChange = batched<LedgerChange, boolean>(async (ctx, changes) => {
  const firstByWorker = new Map(changes.toReversed().map((change) => [change.view.worker.id, change]));
  const entrants = [...firstByWorker.values()];
  const advanced = await ctx.db.rows<{ userId: string }>(WRITE_CHANGES, [
    JSON.stringify(entrants.map(({ view }) => ({ user_id: view.worker.id, version: view.version + 1 }))),
    JSON.stringify(entrants.flatMap((change) => change.eventRows)),
    JSON.stringify(entrants.flatMap((change) => change.attendanceRows)),
    JSON.stringify(entrants.flatMap((change) => change.exceptionRows)),
    entrants.flatMap((change) => change.settledExceptionIds),
  ]);
  const written = new Set(advanced.flatMap(({ userId }) => firstByWorker.get(userId) ?? []));
  for (const change of written) announce(ctx, change);
  return changes.map((change) => written.has(change));
});

/**
 * Keeps these workers' hours still until the transaction ends. An event that was read before it and written
 * after it finds the version moved on, and is judged again.
 */
export async function lockLedgers(tx: Context, userIds: readonly string[]): Promise<void> {
  await tx.db.run(
    `insert into ledgers select distinct user_id, 1 from unnest($1::uuid[]) user_id order by user_id
     on conflict (user_id) do update set version = ledgers.version + 1`,
    [userIds],
  );
}
