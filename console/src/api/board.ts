import type { RoutePoint } from '@shiftlark/core/attendance/types';
import type { BoardEntry, BoardShift, Overview } from '@shiftlark/core/board/types';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { get, getAll } from './client';

/** The socket does not announce a phone's every sync, or its route points. */
const POLL_MS = 30 * SECOND_MS;

export function useOverview(): UseQueryResult<Overview> {
  return useQuery({
    queryKey: ['overview'],
    queryFn: () => get<Overview>('/employer/overview'),
    meta: { shows: ['person', 'site', 'shift', 'issue', 'exception', 'deletion_request'] },
  });
}

export function useBoard(): UseQueryResult<BoardEntry[]> {
  return useQuery({
    queryKey: ['board'],
    queryFn: () => getAll<BoardEntry>('/employer/board'),
    refetchInterval: POLL_MS,
    meta: { shows: ['shift', 'attendance', 'exception', 'person', 'site'] },
  });
}

export function useBoardShift(shiftId: string): UseQueryResult<BoardShift> {
  return useQuery({
    queryKey: ['board', shiftId],
    queryFn: () => get<BoardShift>(`/employer/board/shifts/${encodeURIComponent(shiftId)}`),
    refetchInterval: POLL_MS,
    meta: { shows: ['shift', 'attendance', 'exception', 'person', 'site'] },
  });
}

export function useRoute(shiftId: string, userId: string): UseQueryResult<RoutePoint[]> {
  return useQuery({
    queryKey: ['route', shiftId, userId],
    queryFn: () => getAll<RoutePoint>(`/employer/shifts/${shiftId}/route-points`, { userId }),
    refetchInterval: POLL_MS,
  });
}
