import type { BoardEntry, BoardShift } from '@shiftlark/core/board/types';
import { LONGEST_SHIFT_MS } from '@shiftlark/core/rota/plan';
import { dayBounds, localDateOf } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { isoText } from '../../db/sql';
import type { Caller } from '../../http/route';
import { getRotaShift } from '../rota/read';

/** The crew includes anyone who was taken off the shift and has clocked on it all the same. */
const ENTRIES = `
  select s.id as "shiftId", s.starts_at as start, s.ends_at as "end", site.name as "siteName",
    s.cancelled_at is not null as cancelled,
    (select count(task ->> 'doneAt') from json_array_elements(s.tasks) task) as "tasksDone",
    json_array_length(s.tasks) as "tasksTotal",
    case when u.id is not null then json_build_object(
      'id', u.id, 'name', u.display_name, 'lastSyncedAt', ${isoText('u.last_synced_at')}) end as person,
    case when a.user_id is not null then json_build_object(
      'weekStart', a.week_start, 'firstInAt', ${isoText('a.first_in_at')}, 'lastOutAt', ${isoText('a.last_out_at')},
      'openUntil', ${isoText('a.open_until')}, 'breakSince', ${isoText('a.break_since')},
      'verified', a.verified, 'flags', a.flags,
      'claimed', a.events::jsonb @> '[{"claim": true, "voided": false}]') end as attendance
  from shifts s
  join sites site on site.id = s.site_id
  left join lateral (
    select user_id from shift_assignments where shift_id = s.id and removed_at is null
    union select user_id from attendance where shift_id = s.id) crew on true
  left join users u on u.id = crew.user_id
  left join attendance a on a.shift_id = s.id and a.user_id = crew.user_id
  where s.workspace_id = $1`;

/** Every shift that touches today, and any earlier one that somebody is still clocked in to. */
export function listBoard(ctx: Context, { workspaceId, timezone }: Caller): Promise<BoardEntry[]> {
  const today = localDateOf(ctx.now(), timezone);
  const { startMs, endMs } = dayBounds(today, today, timezone);
  return ctx.db.rows<BoardEntry>(
    `${ENTRIES} and (s.cancelled_at is null or a.user_id is not null) and s.id = any(array(
       select id from shifts where workspace_id = $1 and starts_at >= $2 and ends_at > $3 and starts_at < $4
       union
       select working.shift_id from attendance working join users worker on worker.id = working.user_id
       where worker.workspace_id = $1 and working.open_until > $5))
     order by s.starts_at, site.name, s.id, u.display_name`,
    [workspaceId, new Date(startMs - LONGEST_SHIFT_MS), new Date(startMs), new Date(endMs), ctx.now()],
  );
}

export async function getBoardShift(ctx: Context, workspaceId: string, shiftId: string): Promise<BoardShift> {
  const [shift, crew] = await Promise.all([
    getRotaShift(ctx, workspaceId, shiftId),
    ctx.db.rows<BoardEntry>(`${ENTRIES} and s.id = $2 order by u.display_name`, [workspaceId, shiftId]),
  ]);
  return { shift, crew };
}
