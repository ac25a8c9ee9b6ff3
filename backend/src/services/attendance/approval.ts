import type { ApprovalInput } from '@shiftlark/core/attendance/schemas';
import type { ApprovalResult, Submission } from '@shiftlark/core/attendance/timesheet-types';
import { weekBlockers, weekStatus, type WeekFacts } from '@shiftlark/core/attendance/week';
import type { LocalDate } from '@shiftlark/core/time/types';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import type { Caller } from '../../http/route';
import type { Written } from '../../http/written';
import { createAlerts } from '../alerts/create-alerts';
import { inChunks } from '../chunks';
import { lockLedgers } from './ledger-write';
import { WEEK_FACTS } from './week-queries';
import type { Worker } from './workers';

/** These people's clock events wait while their transaction lasts, so each is kept short. */
const PEOPLE_PER_TRANSACTION = 500;

const READ_WEEKS = `select u.id as "userId", ${WEEK_FACTS} from users u where u.workspace_id = $1 and u.id = any($3)`;

export function readWeekFacts(ctx: Context, worker: Worker, weekStart: LocalDate): Promise<WeekFacts> {
  return ctx.db.one<WeekFacts>(READ_WEEKS, [worker.workspaceId, weekStart, [worker.id]]);
}

export async function submitWeek(
  ctx: Context,
  worker: Worker,
  weekStart: LocalDate,
  id: string,
): Promise<Written<Submission>> {
  const inserted = await ctx.db.run(
    'insert into submissions (user_id, week_start, submitted_at) values ($1, $2, $3) on conflict do nothing',
    [worker.id, weekStart, ctx.now()],
  );
  ctx.live.changed({ users: [worker.id], adminsOf: worker.workspaceId }, 'timesheet', weekStart);
  const status = weekStatus(await readWeekFacts(ctx, worker, weekStart));
  return { result: { id, weekStart, status }, isNew: inserted > 0 };
}

async function recordApprovals(
  tx: Context,
  by: Caller,
  weekStart: LocalDate,
  userIds: string[],
): Promise<void> {
  const crews = await tx.db.rows<{ id: string }>(
    `with signed as (
       insert into approvals (user_id, week_start, approved_by, approved_at) select unnest($3::uuid[]), $2, $4, $5
     ), lines as (
       insert into pay_lines (workspace_id, user_id, paid_week, worked_week, shift_id, shift_starts_at, shift_ends_at,
         site_id, site_name, minutes)
       select $1, a.user_id, $2, $2, s.id, s.starts_at, s.ends_at, site.id, site.name, a.worked_minutes
       from unnest($3::uuid[]) person(id),
         lateral (select * from attendance where week_start = $2 and user_id = person.id offset 0) a,
         lateral (select * from shifts where id = a.shift_id limit 1) s,
         lateral (select id, name from sites where id = s.site_id limit 1) site
       returning shift_id)
     select distinct unnest(array(select user_id from shift_assignments where shift_id = lines.shift_id)) as id from lines`,
    [by.workspaceId, weekStart, userIds, by.id, tx.now()],
  );
  await createAlerts(
    tx,
    userIds.map((userId) => ({
      userId,
      type: 'timesheet',
      refId: weekStart,
      details: { outcome: 'approved' },
    })),
  );
  tx.live.changed({ users: userIds, adminsOf: by.workspaceId }, 'timesheet', weekStart);
  tx.live.changed({ users: crews.map(({ id }) => id) }, 'photos', null);
}

async function approveTogether(
  tx: Context,
  by: Caller,
  weekStart: LocalDate,
  userIds: string[],
): Promise<ApprovalResult> {
  await lockLedgers(tx, userIds);
  const nowMs = tx.now().getTime();
  const rows = await tx.db.rows<WeekFacts & { userId: string }>(READ_WEEKS, [
    by.workspaceId,
    weekStart,
    userIds,
  ]);
  const weeks = rows.map((week) => ({ ...week, reasons: weekBlockers(week, nowMs) }));
  const clear = weeks.filter(({ reasons }) => reasons.length === 0);

  await recordApprovals(
    tx,
    by,
    weekStart,
    clear.filter((week) => !week.approved).map(({ userId }) => userId),
  );
  return {
    approved: clear.map(({ userId }) => userId),
    blocked: weeks
      .filter(({ reasons }) => reasons.length > 0)
      .map(({ userId, reasons }) => ({ userId, reasons })),
  };
}

/** Someone whose week is approved already counts as approved, so the call is safe to repeat. */
export async function approveWeek(ctx: Context, by: Caller, input: ApprovalInput): Promise<ApprovalResult> {
  const userIds = [...new Set(input.userIds)];
  const known = await ctx.db.one<{ count: number }>(
    'select count(*) from users where workspace_id = $1 and id = any($2)',
    [by.workspaceId, userIds],
  );
  if (known.count < userIds.length) throw notFound('person');

  const results: ApprovalResult[] = [];
  for await (const some of inChunks(userIds, PEOPLE_PER_TRANSACTION)) {
    results.push(await ctx.transaction((tx) => approveTogether(tx, by, input.weekStart, some)));
  }
  return {
    approved: results.flatMap((result) => result.approved),
    blocked: results.flatMap((result) => result.blocked),
  };
}
