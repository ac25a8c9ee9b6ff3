import type { Page } from '@shiftlark/core/http';
import { AWAITED_FOR_MS, STATUS_HORIZON_MS, teamStatus, type MemberDay } from '@shiftlark/core/team/status';
import type { TeamMemberStatus } from '@shiftlark/core/team/types';
import type { Context } from '../../context';
import { batched, LONG_REPLIES } from '../../db/batched';
import { prepared } from '../../db/database';
import { isoText } from '../../db/sql';

// Each of these two is one short range of an index on the person, so years of past shifts cost nothing.
const ATTENDED = `
  select (select site from (select id, name from sites) site
      where id = (select site_id from shifts where id = t.shift_id)),
    t.verified, t.flags, ${isoText('t.open_since')} as "openSince", t.open_until as "openUntil",
    ${isoText('t.break_since')} as "breakSince"
  from attendance t
  where t.user_id = u.id and t.reach_until > $2 and (t.open_until is not null or t.flags <> '{}')`;

const AWAITED = `
  select (select name from sites where id = s.site_id) as "siteName",
    ${isoText('a.starts_at')} as start, a.ends_at as end
  from shift_assignments a, lateral (select * from shifts where id = a.shift_id limit 1) s
  where a.user_id = u.id and a.starts_at < $3 and a.ends_at > $2
    and a.starts_at > $2 - interval '${AWAITED_FOR_MS - STATUS_HORIZON_MS} milliseconds'
    and a.removed_at is null and s.cancelled_at is null
    and (select first_in_at from attendance where shift_id = a.shift_id and user_id = a.user_id) is null`;

// The sub-select around $1 hides the batch's size, for which PostgreSQL would plan anew each time.
const TEAMS = prepared(`
  select to_json(array(
    select member from (
      select u.id as "userId", u.display_name as "displayName",
        array(select shift from (${ATTENDED}) shift) as attended,
        array(select shift from (${AWAITED}) shift) as awaited
      from users u where u.supervisor_id = supervisor.id and u.active order by lower(u.display_name), u.id
    ) member)) as members
  from unnest((select $1::uuid[])) with ordinality supervisor(id, place) order by place`);

const loadTeam = batched((ctx, supervisorIds: readonly string[]) => {
  const nowMs = ctx.now().getTime();
  const horizon = [new Date(nowMs - STATUS_HORIZON_MS), new Date(nowMs + STATUS_HORIZON_MS)];
  return ctx.db.rows<{ members: MemberDay[] }>(TEAMS, [supervisorIds, ...horizon]);
}, LONG_REPLIES);

export async function readTeamStatus(ctx: Context, supervisorId: string): Promise<Page<TeamMemberStatus>> {
  const { members } = await loadTeam(ctx, supervisorId);
  return { items: teamStatus(members, ctx.now().getTime()), nextCursor: null };
}
