import type { Person } from '@shiftlark/core/account/employer-types';
import type { PersonPatch } from '@shiftlark/core/account/schemas';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { getAll, send } from './client';

const meta = { changes: ['person'] } as const;

/** Everyone, leavers too. */
export function usePeople(): UseQueryResult<Person[]> {
  return useQuery({
    queryKey: ['people'],
    queryFn: () => getAll<Person>('/employer/people'),
    meta: { shows: ['person'] },
  });
}

/** Without an id, it adds someone. */
export function useSavePerson(id?: string): UseMutationResult<Person, Error, PersonPatch> {
  return useMutation({
    mutationFn: (person) =>
      id
        ? send<Person>('patch', `/employer/people/${id}`, person)
        : send<Person>('post', '/employer/people', person),
    meta,
  });
}

export function useInvite(): UseMutationResult<{ invited: number }, Error, string[]> {
  return useMutation({
    mutationFn: (userIds) => send<{ invited: number }>('post', '/employer/invitations', { userIds }),
    meta,
  });
}

export function useSignOutEverywhere(id: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => send('post', `/employer/people/${id}/sign-out`), meta });
}
