import type { PayLine } from '@shiftlark/core/payroll/types';
import { mondaysIn, type Period } from '@shiftlark/core/time/period';
import type { Context } from '../../context';
import { getSettings } from '../account/settings';
import type { PayrollRun } from './layouts/layout';

// Both statements look lines up person by person. A file is asked for just after its lines were written, when the
// planner still takes their week to be empty, and a join of its choosing could grow with the square of the staff.

const READ_PEOPLE = `
  select u.id, u.payroll_id as "payrollId", u.first_name as "firstName", u.last_name as "lastName",
    u.display_name as "displayName", u.email, paid.minutes
  from users u cross join lateral (
    select sum(minutes) as minutes from approved_lines
    where workspace_id = $1 and paid_week = any($2) and user_id = u.id) paid
  where u.workspace_id = $1 and paid.minutes is not null
  order by lower(unaccent(u.last_name)), lower(unaccent(u.first_name)), u.id`;

const WEEK_MINUTES_BEFORE = `
  select coalesce(sum((
    select sum(earlier.minutes) from pay_lines earlier
    where earlier.shift_id = worked.shift_id and earlier.user_id = l.user_id and (
      earlier.decision_id is null or
      (select position from decisions where id = earlier.decision_id)
        < (select position from decisions where id = l.decision_id)))), 0)::integer
  from attendance worked where worked.week_start = l.worked_week and worked.user_id = l.user_id`;

const READ_LINES = `
  select person.id as "userId", line.* from unnest($3::uuid[]) person(id) cross join lateral (
    select l.paid_week as "paidWeek", l.worked_week as "workedWeek", l.shift_id as "shiftId",
      l.shift_starts_at as start, l.shift_ends_at as "end", l.site_id as "siteId", l.site_name as "siteName", l.minutes,
      case when l.decision_id is not null then (${WEEK_MINUTES_BEFORE}) end as "weekMinutesBefore"
    from approved_lines l where l.workspace_id = $1 and l.paid_week = any($2) and l.user_id = person.id
    offset 0) line
  order by line.start, line."shiftId", line."paidWeek", line.minutes`;

export async function readPayrollRun(
  ctx: Context,
  workspaceId: string,
  { from, to }: Period,
): Promise<PayrollRun> {
  const weeks = mondaysIn({ from, to });
  return {
    from,
    to,
    weeks,
    workspace: await getSettings(ctx, workspaceId),
    people: await ctx.db.rows(READ_PEOPLE, [workspaceId, weeks]),
  };
}

/** Each person's approved lines, the earliest shift first. */
export async function readPayLines(
  ctx: Context,
  run: PayrollRun,
  userIds: string[],
): Promise<Map<string, PayLine[]>> {
  const byPerson = new Map<string, PayLine[]>(userIds.map((id) => [id, []]));
  const lines = await ctx.db.rows<PayLine & { userId: string }>(READ_LINES, [
    run.workspace.id,
    run.weeks,
    userIds,
  ]);
  for (const line of lines) byPerson.get(line.userId)?.push(line);
  return byPerson;
}
