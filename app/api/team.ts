import { useEffect } from 'react';
import type { ReviewedShift, TeamMemberStatus } from '@shiftlark/core/team/types';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { useSession } from '../store/hooks';
import { defineQuery } from '../sync/queries';
import { usePages, useSaved, type Loaded, type LoadedPages } from './hooks';

const SHIFTS_PER_PAGE = 10;

const teamStatusQuery = defineQuery({
  key: ['team-status'],
  changedBy: [
    { resource: 'attendance', id: null },
    { resource: 'shift', id: null },
    { resource: 'person', id: null },
  ],
  fetch: (api) => api.getAll<TeamMemberStatus>('/team/status'),
});

export function useTeamStatus(): Loaded<TeamMemberStatus[]> {
  const { lifecycle } = useSession().device;
  const status = useSaved(teamStatusQuery);
  const { refetch } = status;
  // Someone becomes late by time passing alone, which the socket does not announce.
  useEffect(() => {
    void refetch();
    const timer = setInterval(() => lifecycle.isOnScreen() && void refetch(), MINUTE_MS);
    return () => clearInterval(timer);
  }, [lifecycle, refetch]);
  return status;
}

export function useMemberShifts(userId: string): LoadedPages<ReviewedShift> {
  return usePages({
    key: ['member-shifts', userId],
    changedBy: [
      { resource: 'attendance', id: userId },
      { resource: 'shift', id: null },
      { resource: 'photos', id: null },
    ],
    path: `/team/members/${userId}/shifts`,
    params: { limit: SHIFTS_PER_PAGE },
  });
}
