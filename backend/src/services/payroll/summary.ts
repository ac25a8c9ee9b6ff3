import { weekBlockers, type WeekFacts } from '@shiftlark/core/attendance/week';
import type { PayrollRequest } from '@shiftlark/core/payroll/schemas';
import type { LeftOutWeek, PayrollSummary } from '@shiftlark/core/payroll/types';
import type { LocalDate } from '@shiftlark/core/time/types';
import { toInstant, weekBounds } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { WEEK_FACTS } from '../attendance/week-queries';
import { LAYOUTS } from './layouts';
import type { PayRun } from './layouts/layout';
import { readPayRun } from './pay-run';

const MOST_NAMED = 1000;

interface UnapprovedRow extends WeekFacts, Pick<LeftOutWeek, 'userId' | 'displayName' | 'minutes'> {
  total: number;
}

const READ_UNAPPROVED = `
  with unapproved as materialized (
    select u.id, u.display_name from users u
    where u.workspace_id = $1 and (select true from approvals where user_id = u.id and week_start = $2) is null)
  select u.id as "userId", u.display_name as "displayName", ${WEEK_FACTS},
    coalesce(worked.minutes, 0) + coalesce(adjusted.minutes, 0) as minutes, count(*) over () as total
  from unapproved u
  cross join lateral (
    select sum(worked_minutes) as minutes from attendance where week_start = $2 and user_id = u.id) worked
  cross join lateral (
    select sum(minutes) as minutes from pay_lines where workspace_id = $1 and paid_week = $2 and user_id = u.id) adjusted
  where worked.minutes is not null or adjusted.minutes is not null or (
    select true from shift_assignments mine join shifts s on s.id = mine.shift_id
    where mine.user_id = u.id and mine.starts_at >= $3 and mine.starts_at < $4
      and mine.removed_at is null and s.cancelled_at is null limit 1)
  order by lower(unaccent(u.display_name)), u.id limit ${MOST_NAMED}`;

/** An adjustment can land in a week off whose payroll has been run already, where nobody would look for it. */
const READ_EARLIER_ADJUSTMENTS = `
  select l.user_id as "userId", (select display_name from users where id = l.user_id) as "displayName",
    l.paid_week as "weekStart", sum(l.minutes) as minutes
  from pay_lines l where l.workspace_id = $1 and l.paid_week < $2 and l.decision_id is not null
    and (select true from approvals where user_id = l.user_id and week_start = l.paid_week) is null
  group by l.user_id, l.paid_week order by "weekStart", "displayName"`;

async function findEarlierAdjustments(ctx: Context, { workspace, from }: PayRun): Promise<LeftOutWeek[]> {
  const rows = await ctx.db.rows<Omit<LeftOutWeek, 'reason' | 'blockers'>>(READ_EARLIER_ADJUSTMENTS, [
    workspace.id,
    from,
  ]);
  return rows.map((row) => ({ ...row, reason: 'earlier_adjustment', blockers: [] }));
}

function explain(row: UnapprovedRow, weekStart: LocalDate, nowMs: number): LeftOutWeek {
  const { userId, displayName, minutes } = row;
  const blockers = weekBlockers(row, nowMs);
  const reason = blockers.length > 0 ? 'blocked' : minutes === 0 ? 'no_hours' : 'not_approved';
  return { userId, displayName, weekStart, minutes, reason, blockers };
}

async function findLeftOut(
  ctx: Context,
  run: PayRun,
): Promise<Pick<PayrollSummary, 'leftOut' | 'leftOutCount'>> {
  const nowMs = ctx.now().getTime();
  const { workspace, weeks } = run;
  const earlier = await findEarlierAdjustments(ctx, run);
  const leftOut = earlier.slice(0, MOST_NAMED);
  let leftOutCount = earlier.length;
  for (const week of weeks) {
    const { startMs, endMs } = weekBounds(week, workspace.timezone);
    const begun = [startMs, Math.min(endMs, nowMs)].map(toInstant);
    const rows = await ctx.db.rows<UnapprovedRow>(READ_UNAPPROVED, [workspace.id, week, ...begun]);
    leftOut.push(...rows.slice(0, MOST_NAMED - leftOut.length).map((row) => explain(row, week, nowMs)));
    leftOutCount += rows[0]?.total ?? 0;
  }
  return { leftOut, leftOutCount };
}

/** What the file would hold, who is left out of it and why. */
export async function summarisePayroll(
  ctx: Context,
  workspaceId: string,
  request: PayrollRequest,
): Promise<PayrollSummary> {
  const run = await readPayRun(ctx, workspaceId, request);
  return {
    weeks: run.weeks,
    people: run.payees.length,
    minutes: run.payees.reduce((sum, payee) => sum + payee.minutes, 0),
    ...(await findLeftOut(ctx, run)),
    refusal: LAYOUTS[request.layout].refusal?.(run) ?? null,
  };
}
