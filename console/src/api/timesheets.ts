import type { Decision } from '@shiftlark/core/attendance/exception-types';
import { PEOPLE_PER_APPROVAL, type CorrectionInput } from '@shiftlark/core/attendance/schemas';
import type { ApprovalResult, Timesheet, TimesheetRow } from '@shiftlark/core/attendance/timesheet-types';
import type { LocalDate } from '@shiftlark/core/time/types';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { inAlphabeticalOrder } from '../lists';
import { get, getAll, inChunks, send } from './client';

export function useTimesheetRows(weekStart: LocalDate): UseQueryResult<TimesheetRow[]> {
  return useQuery({
    queryKey: ['timesheets', weekStart],
    queryFn: async () =>
      inAlphabeticalOrder(
        await getAll<TimesheetRow>('/employer/timesheets', { weekStart }),
        (row) => row.displayName,
      ),
    meta: { shows: ['timesheet', 'attendance', 'exception', 'person'] },
  });
}

export function useTimesheet(weekStart: LocalDate, userId: string): UseQueryResult<Timesheet> {
  return useQuery({
    queryKey: ['timesheets', weekStart, userId],
    queryFn: () => get<Timesheet>(`/employer/timesheets/${weekStart}/${userId}`),
    // Presence grows with the route, which the socket does not announce.
    staleTime: 0,
    meta: { shows: ['timesheet', 'attendance', 'exception', 'shift'] },
  });
}

export function useApprove(weekStart: LocalDate): UseMutationResult<ApprovalResult, Error, string[]> {
  return useMutation({
    async mutationFn(everyone) {
      const results = await inChunks(everyone, PEOPLE_PER_APPROVAL, (userIds) =>
        send<ApprovalResult>('post', '/employer/timesheets/approve', { weekStart, userIds }),
      );
      return {
        approved: results.flatMap((result) => result.approved),
        blocked: results.flatMap((result) => result.blocked),
      };
    },
    meta: { changes: ['timesheet'] },
  });
}

export function useCorrect(): UseMutationResult<Decision, Error, CorrectionInput> {
  return useMutation({
    mutationFn: (correction) => send<Decision>('post', '/employer/corrections', correction),
    meta: { changes: ['timesheet', 'attendance', 'exception'] },
  });
}
