import type { DeliveryTimes } from '@shiftlark/core/attendance/effective-time';
import { admitPoints, recordableSpans } from '@shiftlark/core/attendance/route';
import type { RouteBatchRequest } from '@shiftlark/core/attendance/schemas';
import type { RoutePoint, RouteReceipt } from '@shiftlark/core/attendance/types';
import { instant, uuid } from '@shiftlark/core/fields';
import type { Page } from '@shiftlark/core/http';
import { toInstant } from '@shiftlark/core/time/zone';
import { object } from 'yup';
import type { Context } from '../../context';
import { batched } from '../../db/batched';
import { prepared } from '../../db/database';
import { notFound } from '../../http/errors';
import { readCursor, toPage, type PageQuery } from '../../http/paging';
import { readLedger, type LedgerView } from './ledger-read';
import { reconsiderPresence } from './presence-checks';
import { byTimeAndId, packPoints, readRoute, type RouteBatch } from './route-batches';
import type { Worker } from './workers';

// The shared lock makes a clock-out wait for this commit, so the trimming that follows it sees these points.
const STORE_BATCHES = prepared(`
  with unchanged as (
    select k.index
    from (select * from json_to_recordset($1) as k(index integer, user_id uuid, version integer) order by user_id) k
    cross join lateral (select from ledgers where user_id = k.user_id and version = k.version for share) locked
  ), stored as (
    insert into route_batches (user_id, shift_id, id, last_at, points)
    select user_id, shift_id, id, last_at, points
    from json_to_recordset($2)
      as b(index integer, user_id uuid, shift_id uuid, id uuid, last_at timestamptz, points json)
    where index in (table unchanged)
    on conflict do nothing
  )
  table unchanged`);

/** Gives false, and stores nothing, if the worker's stints may have changed since the view was read. */
const storeBatch = batched<RouteBatch & { view: LedgerView }, boolean>(async (ctx, batches) => {
  const versions = batches.map(({ view }, index) => ({
    index,
    user_id: view.worker.id,
    version: view.version,
  }));
  const rows = batches.map(({ view, id, points }, index) => ({
    index,
    user_id: view.worker.id,
    shift_id: view.shift.id,
    id,
    ...packPoints(points),
  }));
  const stored = await ctx.db.rows<{ index: number }>(STORE_BATCHES, [
    JSON.stringify(versions),
    JSON.stringify(rows),
  ]);
  const storedIndexes = new Set(stored.map((row) => row.index));
  return batches.map((_, index) => storedIndexes.has(index));
});

export async function recordRoutePoints(
  ctx: Context,
  worker: Worker,
  { id, shiftId, points: sent }: RouteBatchRequest,
  delivery: DeliveryTimes,
): Promise<RouteReceipt> {
  for (;;) {
    const view = await readLedger(ctx, { worker, shiftId });
    const points = admitPoints(sent, recordableSpans(view.ledger, shiftId, delivery.arrivedMs), delivery);
    if (points.length === 0 || (await storeBatch(ctx, { view, id, points }))) {
      await reconsiderPresence(ctx, view);
      return { id, stored: points.length, discarded: sent.length - points.length };
    }
  }
}

const pointCursor = object({ userId: uuid(), at: instant(), id: uuid() });

/** The routes on a shift, worker by worker and oldest first: one worker's if `userId` is given. */
export async function listRoutePoints(
  ctx: Context,
  { workspaceId, shiftId, userId }: { workspaceId: string; shiftId: string; userId?: string },
  { cursor, limit }: PageQuery,
): Promise<Page<RoutePoint>> {
  const after = readCursor(cursor, pointCursor);
  const shift = await ctx.db.first<{ crewIds: string[] }>(
    `select array(select user_id from shift_assignments where shift_id = s.id order by user_id) as "crewIds"
     from shifts s where s.id = $1 and s.workspace_id = $2`,
    [shiftId, workspaceId],
  );
  if (!shift || (userId !== undefined && !shift.crewIds.includes(userId))) throw notFound('shift');

  const found: RoutePoint[] = [];
  for (const workerId of userId === undefined ? shift.crewIds : [userId]) {
    if (found.length > limit) break;
    if (after && workerId < after.userId) continue;
    const last = after?.userId === workerId ? { id: after.id, atMs: Date.parse(after.at) } : null;
    for (const point of await readRoute(ctx, workerId, shiftId)) {
      const { atMs, ...position } = point;
      if (!last || byTimeAndId(point, last) > 0)
        found.push({ ...position, shiftId, userId: workerId, at: toInstant(atMs) });
    }
  }
  return toPage(found, limit, (point) => ({ userId: point.userId, at: point.at, id: point.id }));
}
