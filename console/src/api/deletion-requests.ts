import type { DeletionCase } from '@shiftlark/core/deletion/types';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { getAll, send } from './client';

export function useDeletionRequests(): UseQueryResult<DeletionCase[]> {
  return useQuery({
    queryKey: ['deletion-requests'],
    queryFn: () => getAll<DeletionCase>('/employer/deletion-requests'),
    meta: { shows: ['deletion_request', 'person', 'timesheet', 'exception'] },
  });
}

export function useCompleteDeletion(id: string): UseMutationResult<DeletionCase, Error, void> {
  return useMutation({
    mutationFn: () => send<DeletionCase>('post', `/employer/deletion-requests/${id}/complete`),
    meta: { changes: ['deletion_request', 'person'] },
  });
}
