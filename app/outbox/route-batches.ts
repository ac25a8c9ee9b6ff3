import type { RoutePointInput } from '@shiftlark/core/attendance/types';
import { LIMITS } from '@shiftlark/core/limits';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { isWaiting, type Parcel } from './delivery';
import type { ItemTable } from './item-table';
import type { Queued } from './types';
import { defineWrite } from './writes';

/** Points are saved every minute, but waking the radio that often would cost battery and data. */
const GATHER_FOR_MS = 20 * MINUTE_MS;

export interface SavedPoints {
  id: string;
  shiftId: string;
  clockInId: string;
  points: RoutePointInput[];
}

export const routePointsWrite = defineWrite<SavedPoints>({
  kind: 'route_points',
  request: () => ({ path: '/route-points' }),
  changes: ({ shiftId }) => [{ resource: 'route', id: shiftId }],
});

/**
 * Joins saved points into one request. The server would discard points whose clock-in it does not have, so
 * those wait. It knows a point by its own id, so a resend is free to group them differently.
 */
export function nextRouteBatch(
  table: ItemTable,
  { nowMs, moreToCome, newId }: { nowMs: number; moreToCome: boolean; newId: () => string },
): Parcel | null {
  const items: Queued<SavedPoints>[] = [];
  const points: RoutePointInput[] = [];

  for (const item of table.inLane('route') as Iterable<Queued<SavedPoints>>) {
    if (!isWaiting(item)) continue;
    const clockIn = table.get(item.payload.clockInId);
    if (clockIn?.state === 'failed') continue;
    if (clockIn && isWaiting(clockIn)) break;

    const [first] = items;
    if (!first && moreToCome && Math.abs(nowMs - item.createdAtMs) < GATHER_FOR_MS) break;
    if (first && first.payload.shiftId !== item.payload.shiftId) break;
    if (points.length + item.payload.points.length > LIMITS.routePointsPerBatch) break;
    items.push(item);
    points.push(...item.payload.points);
  }

  const [first] = items;
  if (!first) return null;
  const id = newId();
  return { id, items, request: { ...first.request, body: { id, shiftId: first.payload.shiftId, points } } };
}
