import type { ExceptionKind } from '@shiftlark/core/attendance/exception-types';
import { blocksApproval } from '@shiftlark/core/attendance/week';
import type { LocalDate } from '@shiftlark/core/time/types';
import type { Context } from '../../context';
import { lockLedgers } from './ledger-write';

/** A person's weeks that wait for approval, oldest first, and how many exceptions block their pay. */
export async function readUnapprovedHours(
  ctx: Context,
  userId: string,
): Promise<{ weeks: LocalDate[]; undecided: number }> {
  const { weeks, undecidedKinds } = await ctx.db.one<{ weeks: LocalDate[]; undecidedKinds: ExceptionKind[] }>(
    `select
       to_json(array(
         select week_start from attendance where user_id = $1
         union select paid_week from pay_lines
           where user_id = $1 and shift_id in (select shift_id from attendance where user_id = $1)
         except select week_start from approvals where user_id = $1
         order by 1)) as weeks,
       array(select kind from exceptions where user_id = $1 and decision_id is null) as "undecidedKinds"`,
    [userId],
  );
  return { weeks, undecided: undecidedKinds.filter(blocksApproval).length };
}

/**
 * Erases a person's routes and coordinates, and the reasons written by or about them, which may name them or a
 * place. Their times and minutes stay. This is the only change ever made to a stored event or decision.
 */
export async function eraseWhereabouts(tx: Context, userId: string): Promise<void> {
  await lockLedgers(tx, [userId]);
  await tx.db.run(
    `with routes as (delete from route_batches where user_id = $1),
       requests as (update correction_requests set reason = '' where user_id = $1),
       rulings as (update decisions set reason = '' where user_id = $1)
     update clock_events set lat = null, lng = null, accuracy_m = null, distance_m = null, override_reason = null
     where user_id = $1`,
    [userId],
  );
}
