import type { Adjustment } from '@shiftlark/core/attendance/timesheet-types';
import { nextOpenWeek } from '@shiftlark/core/attendance/week';
import type { LocalDate } from '@shiftlark/core/time/types';
import type { Context } from '../../context';
import type { LedgerView } from './ledger-read';

/** Puts minutes from an approved week into the worker's next open one. Their ledger must be locked. */
export async function addAdjustment(
  tx: Context,
  { worker, own }: LedgerView,
  minutes: number,
  decisionId: string,
): Promise<void> {
  const later = await tx.db.one<{ approved: LocalDate[]; worked: LocalDate[] }>(
    `select
       to_json(array(select week_start from approvals where user_id = $1 and week_start > $2)) as approved,
       to_json(array(select distinct week_start from attendance where user_id = $1 and week_start > $2)) as worked`,
    [worker.id, own.weekStart],
  );
  const paidWeek = nextOpenWeek(own.weekStart, later.approved, later.worked);
  await tx.db.run(
    `insert into pay_lines (workspace_id, user_id, paid_week, worked_week, shift_id, shift_starts_at, shift_ends_at,
       site_id, site_name, minutes, decision_id)
     select s.workspace_id, $1, $3, $4, s.id, coalesce(was.shift_starts_at, s.starts_at),
       coalesce(was.shift_ends_at, s.ends_at), coalesce(was.site_id, site.id), coalesce(was.site_name, site.name), $5, $6
     from shifts s join sites site on site.id = s.site_id
     left join pay_lines was on was.shift_id = s.id and was.user_id = $1 and was.decision_id is null
     where s.id = $2`,
    [worker.id, own.shiftId, paidWeek, own.weekStart, minutes, decisionId],
  );
  tx.live.changed({ users: [worker.id], adminsOf: worker.workspaceId }, 'timesheet', paidWeek);
}

export function listAdjustments(
  ctx: Context,
  workspaceId: string,
  userId: string,
  paidWeek: LocalDate,
): Promise<Adjustment[]> {
  return ctx.db.rows<Adjustment>(
    `select d.id, l.shift_id as "shiftId", l.site_name as "siteName", l.shift_starts_at as "shiftStart",
       l.worked_week as "workedWeekStart", l.minutes, d.reason,
       d.decided_by as "byId", author.display_name as "byName", d.decided_at as at
     from pay_lines l join decisions d on d.id = l.decision_id join users author on author.id = d.decided_by
     where l.workspace_id = $1 and l.user_id = $2 and l.paid_week = $3 order by d.position`,
    [workspaceId, userId, paidWeek],
  );
}
