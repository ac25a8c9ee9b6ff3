import type { Page } from '@shiftlark/core/http';
import {
  AWAITED_FOR_MS,
  STATUS_HORIZON_MS,
  teamStatus,
  type Attended,
  type MemberDay,
} from '@shiftlark/core/team/status';
import type { TeamMemberStatus } from '@shiftlark/core/team/types';
import type { Instant } from '@shiftlark/core/time/types';
import { batched } from '../../db/batched';
import { prepared } from '../../db/database';
import { isoText } from '../../db/sql';

type Row = { supervisorId: string; userId: string; displayName: string } & (
  | { attended: null }
  | ({ attended: true; siteId: string; siteName: string } & Omit<Attended, 'site'>)
  | { attended: false; siteName: string; start: Instant; end: Instant }
);

// Each half is one short range of an index on the person, so years of past shifts cost nothing. The sub-select
// around $1 hides the batch's size, for which PostgreSQL would plan anew each time.
const SHIFTS_IN_HORIZON = prepared(`
  select u.supervisor_id as "supervisorId", u.id as "userId", u.display_name as "displayName", near.*,
    (select name from sites where id = near."siteId") as "siteName"
  from unnest((select $1::uuid[])) supervisor(id)
  cross join lateral (
    select id, supervisor_id, display_name from users where supervisor_id = supervisor.id and active offset 0) u
  left join lateral (
    select true as attended, (select site_id from shifts where id = t.shift_id) as "siteId", t.verified,
      to_json(t.flags) as flags, ${isoText('t.open_since')} as "openSince", ${isoText('t.open_until')} as "openUntil",
      t.break_since as "breakSince", null::timestamptz as start, null::timestamptz as end
    from attendance t
    where t.user_id = u.id and t.reach_until > $2 and (t.open_until is not null or t.flags <> '{}')
    union all
    select false, s.site_id, null, null, null, null, null, a.starts_at, a.ends_at
    from shift_assignments a, lateral (select * from shifts where id = a.shift_id limit 1) s
    where a.user_id = u.id and a.starts_at < $3 and a.ends_at > $2
      and a.starts_at > $2 - interval '${AWAITED_FOR_MS - STATUS_HORIZON_MS} milliseconds'
      and a.removed_at is null and s.cancelled_at is null
      and (select first_in_at from attendance where shift_id = a.shift_id and user_id = a.user_id) is null
  ) near on true
  order by lower(u.display_name), u.id`);

function addRow(team: MemberDay[], row: Row): void {
  let member = team.at(-1);
  if (member?.userId !== row.userId) {
    member = { userId: row.userId, displayName: row.displayName, attended: [], awaited: [] };
    team.push(member);
  }
  if (row.attended === false) member.awaited.push(row);
  if (row.attended) {
    const { siteId: id, siteName: name, verified, flags, openSince, openUntil, breakSince } = row;
    member.attended.push({ site: { id, name }, verified, flags, openSince, openUntil, breakSince });
  }
}

/** Takes a supervisor's id and gives the reply as JSON, made once for all who ask for it together. */
export const teamStatusJson = batched(async (ctx, supervisorIds: readonly string[]) => {
  const nowMs = ctx.now().getTime();
  const teams = new Map(supervisorIds.map((id): [string, MemberDay[]] => [id, []]));
  const horizon = [new Date(nowMs - STATUS_HORIZON_MS), new Date(nowMs + STATUS_HORIZON_MS)];
  for (const row of await ctx.db.rows<Row>(SHIFTS_IN_HORIZON, [[...teams.keys()], ...horizon])) {
    addRow(teams.get(row.supervisorId) ?? [], row);
  }
  const replies = new Map<string, string>();
  for (const [supervisorId, team] of teams) {
    const page: Page<TeamMemberStatus> = { items: teamStatus(team, nowMs), nextCursor: null };
    replies.set(supervisorId, JSON.stringify(page));
  }
  return supervisorIds.map((id) => replies.get(id));
});
