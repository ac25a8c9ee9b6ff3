import type { Issue, IssueStep } from '@shiftlark/core/team/types';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import { getAll, send } from './client';

export function useIssues(filter: { unresolved: true } | { shiftId: string }): UseQueryResult<Issue[]> {
  return useQuery({
    queryKey: ['issues', filter],
    queryFn: () => getAll<Issue>('/issues', filter),
    meta: { shows: ['issue', 'photos'] },
  });
}

export function useAdvanceIssue(issueId: string): UseMutationResult<void, Error, IssueStep> {
  return useMutation({
    mutationFn: (status) => send('post', `/issues/${issueId}/status`, { id: uuid(), status }),
    meta: { changes: ['issue'] },
  });
}
