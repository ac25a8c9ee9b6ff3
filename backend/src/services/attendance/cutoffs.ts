import { stintCutoffMs } from '@shiftlark/core/attendance/clock-in';
import { countWorkedTime } from '@shiftlark/core/attendance/worked-time';
import { HOUR_MS } from '@shiftlark/core/time/units';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { planChange } from './ledger-change';
import { readLedger } from './ledger-read';
import { commitChange, lockLedgers } from './ledger-write';
import { ATTENDEES, type Attendee } from './workers';

const STINTS_PER_ROUND = 200;

async function moveCutoff(tx: Context, { worker, shiftId }: Attendee, nowMs: number): Promise<void> {
  const view = await readLedger(tx, { worker, shiftId, fromMs: nowMs });
  const { open } = countWorkedTime(view.ledger, nowMs);
  if (open?.shiftId !== shiftId) return;
  const cutoffAt = toInstant(Math.max(stintCutoffMs(view.shift, open.startMs), nowMs));
  const ledger = view.ledger.map((entry) => (entry.id === open.clockInId ? { ...entry, cutoffAt } : entry));
  await commitChange(tx, planChange(view, { ledger }, nowMs));
}

/** Call it in the transaction that changed these shifts' times. Ended stints stay as they are. */
export async function moveOpenCutoffs(tx: Context, shiftIds: readonly string[]): Promise<void> {
  if (shiftIds.length === 0) return;
  const now = tx.now();
  // Anyone who may be clocking in at this moment is locked too, so that their event is judged by the new times.
  const affected = await tx.db.rows<{ id: string }>(
    `select user_id as id from attendance where shift_id = any($1) and open_until > $2
     union
     select mine.user_id from shifts s join shift_assignments mine on mine.shift_id = s.id
     where s.id = any($1) and s.ends_at >= $2 and s.starts_at <= $3`,
    [shiftIds, now, toInstant(now.getTime() + HOUR_MS)],
  );
  if (affected.length === 0) return;
  const userIds = affected.map(({ id }) => id);
  await lockLedgers(tx, userIds);
  const rows = await tx.db.rows<Attendee>(
    `${ATTENDEES} where a.shift_id = any($1) and a.user_id = any($2) and a.open_until > $3`,
    [shiftIds, userIds, now],
  );
  await Promise.all(rows.map((row) => moveCutoff(tx, row, now.getTime())));
}

/** Brings the stored hours and exceptions up to date for each stint that has run into its cutoff. */
export async function settleLapsedStints(ctx: Context): Promise<void> {
  const now = ctx.now();
  let rows: Attendee[];
  do {
    rows = await ctx.db.rows<Attendee>(`${ATTENDEES} where a.open_until <= $1 limit $2`, [
      now,
      STINTS_PER_ROUND,
    ]);
    await Promise.all(
      rows.map(async (row) => {
        const view = await readLedger(ctx, { ...row, fromMs: now.getTime() });
        await commitChange(ctx, planChange(view, { ledger: view.ledger }, now.getTime()));
        ctx.live.changed(
          { users: view.colleagueIds, adminsOf: row.worker.workspaceId },
          'shift',
          row.shiftId,
        );
      }),
    );
  } while (rows.length === STINTS_PER_ROUND);
}
