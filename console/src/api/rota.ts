import type { Page } from '@shiftlark/core/http';
import type { CopyWeekRequest, ShiftPatch, ShiftRequest } from '@shiftlark/core/rota/schemas';
import type { CopiedWeek, RotaCard, RotaShift, SavedShift } from '@shiftlark/core/rota/types';
import type { LocalDate } from '@shiftlark/core/time/types';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { get, send } from './client';

const SHOWS_SHIFTS = { shows: ['shift'] } as const;
const CHANGES_SHIFTS = { changes: ['shift'] } as const;

export function useRotaWeek(weekStart: LocalDate): UseQueryResult<RotaCard[]> {
  return useQuery({
    queryKey: ['rota', 'week', weekStart],
    queryFn: async () => (await get<Page<RotaCard>>(`/employer/rota/${weekStart}`)).items,
    meta: SHOWS_SHIFTS,
  });
}

export function useRotaShift(id: string): UseQueryResult<RotaShift> {
  return useQuery({
    queryKey: ['rota', 'shift', id],
    queryFn: () => get<RotaShift>(`/employer/shifts/${encodeURIComponent(id)}`),
    meta: SHOWS_SHIFTS,
    // A form starts from this, so it must never be a copy from an earlier visit.
    gcTime: 0,
  });
}

export function useCreateShift(): UseMutationResult<SavedShift, Error, ShiftRequest> {
  return useMutation({
    mutationFn: (shift) => send<SavedShift>('post', '/employer/shifts', shift),
    meta: CHANGES_SHIFTS,
  });
}

export function useUpdateShift(id: string): UseMutationResult<SavedShift, Error, ShiftPatch> {
  return useMutation({
    mutationFn: (patch) => send<SavedShift>('patch', `/employer/shifts/${id}`, patch),
    meta: CHANGES_SHIFTS,
  });
}

export function useCopyWeek(): UseMutationResult<CopiedWeek, Error, CopyWeekRequest> {
  return useMutation({
    mutationFn: (weeks) => send<CopiedWeek>('post', '/employer/shifts/copy-week', weeks),
    meta: CHANGES_SHIFTS,
  });
}
