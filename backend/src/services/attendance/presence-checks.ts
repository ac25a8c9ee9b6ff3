import { countWorkedTime } from '@shiftlark/core/attendance/worked-time';
import type { Context } from '../../context';
import { readLedger, type LedgerView } from './ledger-read';
import { readStints } from './timesheet-stints';
import { ATTENDEES, type Attendee } from './workers';

const SHIFTS_PER_ROUND = 200;

async function checkPresence(ctx: Context, { worker, shiftId }: Attendee, now: Date): Promise<void> {
  const { own, ledger } = await readLedger(ctx, { worker, shiftId });
  const stints = await readStints(ctx, worker.id, own, countWorkedTime(ledger, now.getTime()));
  const hasGap = stints.some((stint) => stint.presence?.hasGap);
  // An event since the read has put the check off, and then this changes nothing.
  await ctx.db.run(
    `update attendance set presence_due_at = null, flags = array_remove(flags, 'presence_gap') || $4::text[]
     where shift_id = $1 and user_id = $2 and presence_due_at <= $3`,
    [shiftId, worker.id, now, hasGap ? ['presence_gap'] : []],
  );
  if (hasGap === own.hasPresenceGap) return;
  ctx.live.changed({ adminsOf: worker.workspaceId }, 'timesheet', own.weekStart);
  ctx.live.changed({ users: [worker.supervisorId], adminsOf: worker.workspaceId }, 'attendance', worker.id);
}

/** Stores `presence_gap` for the stints that have ended, so that lists can show it without reading every route. */
export async function checkDuePresence(ctx: Context): Promise<void> {
  const now = ctx.now();
  let due: Attendee[];
  do {
    due = await ctx.db.rows<Attendee>(`${ATTENDEES} where a.presence_due_at <= $1 limit $2`, [
      now,
      SHIFTS_PER_ROUND,
    ]);
    for (const attendee of due) await checkPresence(ctx, attendee, now);
  } while (due.length === SHIFTS_PER_ROUND);
}

/** Points that arrive after a gap was found may fill it. */
export async function reconsiderPresence(ctx: Context, { worker, own }: LedgerView): Promise<void> {
  if (!own.hasPresenceGap) return;
  await ctx.db.run('update attendance set presence_due_at = $3 where shift_id = $1 and user_id = $2', [
    own.shiftId,
    worker.id,
    ctx.now(),
  ]);
}
