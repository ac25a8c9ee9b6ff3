import type { AlertDetails } from '@shiftlark/core/alerts/types';
import { MISSED_AFTER_END_MS, NO_SHOW_AFTER_START_MS } from '@shiftlark/core/attendance/status';
import { LONGEST_SHIFT_MS } from '@shiftlark/core/rota/plan';
import type { Instant } from '@shiftlark/core/time/types';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { createAlerts } from '../alerts/create-alerts';

type Details = AlertDetails['attendance'];

interface Incident extends Omit<Details, 'cause'> {
  workspaceId: string;
  shiftId: string;
  recipientIds: string[];
}

/** Describes each row of `found`. A worker without a supervisor is the administrators' concern. */
const DESCRIBE_INCIDENTS = `
  select u.workspace_id as "workspaceId", s.id as "shiftId", u.id as "workerId", u.display_name as "workerName",
    site.name as "siteName", s.starts_at as start,
    case when u.supervisor_id is null
      then array(select id from users where workspace_id = u.workspace_id and is_admin and active)
      else array[u.supervisor_id] end as "recipientIds"
  from found join users u on u.id = found.user_id join shifts s on s.id = found.shift_id
  join sites site on site.id = s.site_id`;

/** The shifts `s` that end after $1 and are not cancelled. The bound on their start is for the index. */
const STANDING_SHIFTS = `s.ends_at > $1 and s.cancelled_at is null
  and s.starts_at > $1::timestamptz - interval '${LONGEST_SHIFT_MS} milliseconds'`;

async function report(tx: Context, cause: Details['cause'], incidents: Incident[]): Promise<void> {
  await createAlerts(
    tx,
    incidents.flatMap(({ recipientIds, shiftId, workerId, workerName, siteName, start }) =>
      recipientIds.map((userId) => ({
        userId,
        type: 'attendance' as const,
        refId: shiftId,
        details: { cause, workerId, workerName, siteName, start },
      })),
    ),
  );
  for (const { recipientIds, workspaceId, workerId } of incidents) {
    tx.live.changed({ users: recipientIds, adminsOf: workspaceId }, 'attendance', workerId);
  }
}

export async function reportAutomaticClockOuts(ctx: Context): Promise<void> {
  await ctx.transaction(async (tx) => {
    const incidents = await tx.db.rows<Incident>(`
      with marked as (
        update exceptions set alerted = true where kind = 'automatic' and not alerted
        returning user_id, shift_id, decision_id
      ), found as (select * from marked where decision_id is null)
      ${DESCRIBE_INCIDENTS}`);
    await report(tx, 'automatic', incidents);
  });
}

async function reportNoShows(tx: Context, endingAfter: Instant, nowMs: number): Promise<void> {
  const incidents = await tx.db.rows<Incident>(
    `with found as (
       insert into no_shows (shift_id, user_id, starts_at)
       select s.id, mine.user_id, s.starts_at
       from shifts s join shift_assignments mine on mine.shift_id = s.id and mine.removed_at is null
       where ${STANDING_SHIFTS} and s.starts_at <= $2
         and not exists (select from attendance where shift_id = s.id and user_id = mine.user_id)
       on conflict do nothing returning user_id, shift_id)
     ${DESCRIBE_INCIDENTS}`,
    [endingAfter, toInstant(nowMs - NO_SHOW_AFTER_START_MS)],
  );
  await report(tx, 'no_show', incidents);
}

/** A shift's status is worked out on reading, so becoming missed needs only to be announced. */
async function announceMissedShifts(tx: Context, endingAfter: Instant, nowMs: number): Promise<void> {
  const missed = await tx.db.rows<{ id: string; workspaceId: string; userId: string | null }>(
    `select s.id, s.workspace_id as "workspaceId", mine.user_id as "userId"
     from shifts s left join shift_assignments mine on mine.shift_id = s.id and mine.removed_at is null
     where ${STANDING_SHIFTS} and s.ends_at <= $2
       and not exists (
         select from attendance where shift_id = s.id and user_id = mine.user_id and first_in_at is not null)`,
    [endingAfter, toInstant(nowMs - MISSED_AFTER_END_MS)],
  );
  for (const { id, workspaceId, userId } of missed)
    tx.live.changed({ users: [userId], adminsOf: workspaceId }, 'shift', id);
}

/** Looks at every shift that could still be attended at the last sweep, however long ago that was. */
export async function sweepAbsences(ctx: Context): Promise<void> {
  await ctx.transaction(async (tx) => {
    const last = await tx.db.one<{ at: Instant | null }>(
      'select swept_until as at from absence_sweep for update',
    );
    const nowMs = tx.now().getTime();
    const sinceMs = last.at === null ? nowMs : Math.min(Date.parse(last.at), nowMs);
    const endingAfter = toInstant(sinceMs - MISSED_AFTER_END_MS);
    await reportNoShows(tx, endingAfter, nowMs);
    await announceMissedShifts(tx, endingAfter, nowMs);
    await tx.db.run('update absence_sweep set swept_until = $1', [toInstant(nowMs)]);
  });
}
