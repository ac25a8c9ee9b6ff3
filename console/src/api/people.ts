import type { Person } from '@shiftlark/core/account/employer-types';
import type { PersonPatch } from '@shiftlark/core/account/schemas';
import { sumOf } from '@shiftlark/core/lists';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { inAlphabeticalOrder } from '../lists';
import { getAll, inChunks, send } from './client';

const PEOPLE_PER_INVITATION = 1000;
const meta = { changes: ['person'] } as const;

/** Everyone, leavers too. */
export function usePeople(): UseQueryResult<Person[]> {
  return useQuery({
    queryKey: ['people'],
    queryFn: async () =>
      inAlphabeticalOrder(await getAll<Person>('/employer/people'), (person) => person.displayName),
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

/** Gives the number of people invited. */
export function useInvite(): UseMutationResult<number, Error, string[]> {
  const invite = (userIds: string[]): Promise<{ invited: number }> =>
    send('post', '/employer/invitations', { userIds });
  return useMutation({
    mutationFn: async (everyone) =>
      sumOf(await inChunks(everyone, PEOPLE_PER_INVITATION, invite), (reply) => reply.invited),
    meta,
  });
}

export function useSignOutEverywhere(id: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => send('post', `/employer/people/${id}/sign-out`), meta });
}
