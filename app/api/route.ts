import { useMemo } from 'react';
import type { Coordinates, RoutePoint } from '@shiftlark/core/attendance/types';
import { routePointsWrite } from '../outbox/route-batches';
import { defineQuery, type ServerQuery } from '../sync/queries';
import { useQueued, useSaved, withData, type Loaded } from './hooks';

const routeQuery = (shiftId: string): ServerQuery<RoutePoint[]> =>
  defineQuery({
    key: ['route', shiftId],
    changedBy: [{ resource: 'route', id: shiftId }],
    persist: false,
    fetch: (api) => api.getAll<RoutePoint>(`/shifts/${shiftId}/route-points`, { limit: 1000 }),
  });

/** What the server has of the worker's route, followed by what is still on the phone. */
export function useOwnRoute(shiftId: string): Loaded<Coordinates[]> {
  const stored = useSaved(routeQuery(shiftId));
  const queued = useQueued(routePointsWrite);

  const route = useMemo(() => {
    const known = new Set(stored.data?.map(({ id }) => id));
    const unsent = queued
      .flatMap(({ payload }) => (payload.shiftId === shiftId ? payload.points : []))
      .filter(({ id }) => !known.has(id));
    return stored.data || unsent.length > 0 ? [...(stored.data ?? []), ...unsent] : undefined;
  }, [stored.data, queued, shiftId]);
  return withData(stored, route);
}
