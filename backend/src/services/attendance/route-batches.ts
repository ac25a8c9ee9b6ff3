import type { TrackPoint } from '@shiftlark/core/attendance/route';
import type { Instant } from '@shiftlark/core/time/types';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';

type PackedPoint = [id: string, atMs: number, lat: number, lng: number, accuracyM: number | null];

export interface RouteBatch {
  id: string;
  points: TrackPoint[];
}

/** The columns of `route_batches` that follow from its points. */
export function packPoints(points: readonly TrackPoint[]): { last_at: Instant; points: PackedPoint[] } {
  return {
    last_at: toInstant(Math.max(...points.map((point) => point.atMs))),
    points: points.map(({ id, atMs, lat, lng, accuracyM }) => [id, atMs, lat, lng, accuracyM]),
  };
}

export async function readBatches(ctx: Context, userId: string, shiftId: string): Promise<RouteBatch[]> {
  const rows = await ctx.db.rows<{ id: string; points: PackedPoint[] }>(
    'select id, points from route_batches where user_id = $1 and shift_id = $2 order by id',
    [userId, shiftId],
  );
  return rows.map((row) => ({
    id: row.id,
    points: row.points.map(([id, atMs, lat, lng, accuracyM]) => ({ id, atMs, lat, lng, accuracyM })),
  }));
}

export const byTimeAndId = (a: Pick<TrackPoint, 'atMs' | 'id'>, b: Pick<TrackPoint, 'atMs' | 'id'>): number =>
  a.atMs - b.atMs || a.id.localeCompare(b.id);

/** A worker's route on a shift, oldest first, with each point once however often it was sent. */
export async function readRoute(ctx: Context, userId: string, shiftId: string): Promise<TrackPoint[]> {
  const batches = await readBatches(ctx, userId, shiftId);
  const points = batches
    .flatMap((batch) => batch.points)
    .map((point) => ({ ...point, id: point.id.toLowerCase() }));
  return [...new Map(points.map((point) => [point.id, point])).values()].sort(byTimeAndId);
}
