import { EXCEPTION_KINDS } from '@shiftlark/core/attendance/exception-types';
import { blocksApproval, weekBlockers, type WeekFacts } from '@shiftlark/core/attendance/week';
import { sumOf } from '@shiftlark/core/lists';
import type { PayrollRequest } from '@shiftlark/core/payroll/schemas';
import type { LeftOutWeek, PayrollSummary } from '@shiftlark/core/payroll/types';
import { addDays, DAYS_PER_WEEK } from '@shiftlark/core/time/calendar';
import { mondaysIn } from '@shiftlark/core/time/period';
import type { LocalDate } from '@shiftlark/core/time/types';
import { toInstant, weekBounds } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { HAS_SHIFT, WEEK_FACTS } from '../attendance/week-queries';
import { LAYOUTS } from './layouts';
import type { PayrollRun } from './layouts/layout';
import { readPayrollRun } from './payroll-run';

const MOST_NAMED = 1000;
/** Two monthly paydays. */
const WEEKS_LOOKED_BACK = 9;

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
  where worked.minutes is not null or adjusted.minutes is not null or ${HAS_SHIFT}
  order by lower(unaccent(u.display_name)), u.id limit ${MOST_NAMED}`;

/** An adjustment can land in a week off whose payroll has been run already, where nobody would look for it. */
const READ_EARLIER_ADJUSTMENTS = `
  select l.user_id as "userId", (select display_name from users where id = l.user_id) as "displayName",
    l.paid_week as "weekStart", sum(l.minutes) as minutes
  from pay_lines l where l.workspace_id = $1 and l.paid_week < $2 and l.decision_id is not null
    and (select true from approvals where user_id = l.user_id and week_start = l.paid_week) is null
  group by l.user_id, l.paid_week order by "weekStart", "displayName"`;

/** Someone who was blocked on one payday is easily forgotten by the next. */
const READ_EARLIER_HOURS = `
  with unapproved as materialized (
    select u.id, u.display_name, week from users u, unnest($2::date[]) week
    where u.workspace_id = $1 and (select true from approvals where user_id = u.id and week_start = week) is null)
  select u.id as "userId", u.display_name as "displayName", u.week as "weekStart", worked.minutes
  from unapproved u cross join lateral (
    select sum(worked_minutes) as minutes from attendance where week_start = u.week and user_id = u.id) worked
  where worked.minutes > 0 order by "weekStart", "displayName"`;

/** These block a person's next approval, but a leaver has none. */
const READ_CHANGES_SINCE_APPROVAL = `
  select x.user_id as "userId", (select display_name from users where id = x.user_id) as "displayName",
    x.week_start as "weekStart", array_agg(distinct x.kind) as blockers
  from exceptions x where x.workspace_id = $1 and x.decision_id is null and x.week_start <= $2 and x.kind = any($3)
    and (select true from approvals where user_id = x.user_id and week_start = x.week_start)
  group by x.user_id, x.week_start order by "weekStart", "displayName"`;

type EarlierRow = Omit<LeftOutWeek, 'reason' | 'blockers'>;

/** Time that no file has paid, and that the period's own unapproved weeks do not account for. */
async function findStrays(ctx: Context, { workspace, from, to }: PayrollRun): Promise<LeftOutWeek[]> {
  const earlierWeeks = mondaysIn({
    from: addDays(from, -WEEKS_LOOKED_BACK * DAYS_PER_WEEK),
    to: addDays(from, -1),
  });
  const hours = await ctx.db.rows<EarlierRow>(READ_EARLIER_HOURS, [workspace.id, earlierWeeks]);
  const adjustments = await ctx.db.rows<EarlierRow>(READ_EARLIER_ADJUSTMENTS, [workspace.id, from]);
  const changes = await ctx.db.rows<Omit<LeftOutWeek, 'reason' | 'minutes'>>(READ_CHANGES_SINCE_APPROVAL, [
    workspace.id,
    to,
    EXCEPTION_KINDS.filter(blocksApproval),
  ]);

  const earlier = new Map<string, LeftOutWeek>();
  function note(row: EarlierRow, reason: LeftOutWeek['reason']): void {
    const key = row.weekStart + row.userId;
    earlier.set(key, {
      ...row,
      minutes: row.minutes + (earlier.get(key)?.minutes ?? 0),
      reason,
      blockers: [],
    });
  }
  for (const row of adjustments) note(row, 'earlier_adjustment');
  for (const row of hours) note(row, 'earlier_hours');
  return [
    ...earlier.values(),
    ...changes.map((row): LeftOutWeek => ({ ...row, minutes: 0, reason: 'changed_since_approval' })),
  ];
}

function explain(row: UnapprovedRow, weekStart: LocalDate, nowMs: number): LeftOutWeek {
  const { userId, displayName, minutes } = row;
  const blockers = weekBlockers(row, nowMs);
  const reason = blockers.length > 0 ? 'blocked' : minutes === 0 ? 'no_hours' : 'not_approved';
  return { userId, displayName, weekStart, minutes, reason, blockers };
}

async function findLeftOut(
  ctx: Context,
  run: PayrollRun,
): Promise<Pick<PayrollSummary, 'leftOut' | 'leftOutCount'>> {
  const nowMs = ctx.now().getTime();
  const { workspace, weeks } = run;
  const leftOut: LeftOutWeek[] = [];
  let leftOutCount = 0;
  for (const week of weeks) {
    const { startMs, endMs } = weekBounds(week, workspace.timezone);
    const begun = [startMs, Math.min(endMs, nowMs)].map(toInstant);
    const rows = await ctx.db.rows<UnapprovedRow>(READ_UNAPPROVED, [workspace.id, week, ...begun]);
    leftOut.push(...rows.slice(0, MOST_NAMED - leftOut.length).map((row) => explain(row, week, nowMs)));
    leftOutCount += rows[0]?.total ?? 0;
  }
  const strays = await findStrays(ctx, run);
  return {
    leftOut: [...leftOut, ...strays].slice(0, MOST_NAMED),
    leftOutCount: leftOutCount + strays.length,
  };
}

/** What the file would hold, who is left out of it and why. */
export async function summarisePayroll(
  ctx: Context,
  workspaceId: string,
  request: PayrollRequest,
): Promise<PayrollSummary> {
  const run = await readPayrollRun(ctx, workspaceId, request);
  return {
    weeks: run.weeks,
    people: run.people.length,
    minutes: sumOf(run.people, (person) => person.minutes),
    ...(await findLeftOut(ctx, run)),
    refusal: LAYOUTS[request.layout].refusal?.(run) ?? null,
  };
}
