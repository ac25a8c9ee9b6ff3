import { isWithin, recordableSpans, ROUTE_RETENTION_MS } from '@shiftlark/core/attendance/route';
import type { LedgerEvent } from '@shiftlark/core/attendance/types';
import type { WorkedTime } from '@shiftlark/core/attendance/worked-time';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { batched } from '../../db/batched';
import { prepared } from '../../db/database';
import { readLedger } from './ledger-read';
import { lockLedgers } from './ledger-write';
import { packPoints, readBatches } from './route-batches';
import type { Worker } from './workers';

const BATCHES_PER_ERASURE = 5000;

const FIND_LATER_POINTS = prepared(`
  select (
    select true from route_batches where user_id = k."userId" and shift_id = k."shiftId" and last_at > k.after limit 1
  ) is not null as found
  from json_to_recordset($1) as k(index integer, "userId" uuid, "shiftId" uuid, after timestamptz) order by k.index`);

const hasPointsAfter = batched<{ userId: string; shiftId: string; after: string }, boolean>(
  async (ctx, keys) => {
    const wanted = JSON.stringify(keys.map((key, index) => ({ ...key, index })));
    return (await ctx.db.rows<{ found: boolean }>(FIND_LATER_POINTS, [wanted])).map((row) => row.found);
  },
);

/** Removes the points that lie outside the worker's stints and claims. Their ledger must be locked. */
export async function trimRoute(
  tx: Context,
  userId: string,
  shiftId: string,
  ledger: readonly LedgerEvent[],
): Promise<void> {
  const spans = recordableSpans(ledger, shiftId, tx.now().getTime());
  for (const batch of await readBatches(tx, userId, shiftId)) {
    const kept = batch.points.filter((point) => isWithin(spans, point.atMs));
    const key = [userId, shiftId, batch.id];
    if (kept.length === 0) {
      await tx.db.run('delete from route_batches where (user_id, shift_id, id) = ($1, $2, $3)', key);
    } else if (kept.length < batch.points.length) {
      const packed = packPoints(kept);
      await tx.db.run(
        'update route_batches set last_at = $4, points = $5 where (user_id, shift_id, id) = ($1, $2, $3)',
        [...key, packed.last_at, JSON.stringify(packed.points)],
      );
    }
  }
}

/** After an event at `atMs`, trims the route of any stint that it ended. There is seldom anything to remove. */
export async function trimRoutesEndedAt(
  ctx: Context,
  worker: Worker,
  time: WorkedTime,
  atMs: number,
): Promise<void> {
  for (const [shiftId, { stints }] of time.shifts) {
    if (!stints.some((stint) => stint.endMs === atMs)) continue;
    if (!(await hasPointsAfter(ctx, { userId: worker.id, shiftId, after: toInstant(atMs) }))) continue;
    await ctx.transaction(async (tx) => {
      await lockLedgers(tx, [worker.id]);
      const { ledger } = await readLedger(tx, { worker, shiftId, fromMs: atMs });
      await trimRoute(tx, worker.id, shiftId, ledger);
    });
  }
}

export async function eraseExpiredRoutes(ctx: Context): Promise<void> {
  const expiredBefore = toInstant(ctx.now().getTime() - ROUTE_RETENTION_MS);
  let erased: number;
  do {
    erased = await ctx.db.run(
      `delete from route_batches where (user_id, shift_id, id) in (
         select user_id, shift_id, id from route_batches where last_at < $1 limit $2)`,
      [expiredBefore, BATCHES_PER_ERASURE],
    );
  } while (erased === BATCHES_PER_ERASURE);
}
