import type {
  BulkDecision,
  ExceptionKind,
  ExceptionPage,
  Verdict,
} from '@shiftlark/core/attendance/exception-types';
import { EXCEPTIONS_PER_DECISION } from '@shiftlark/core/attendance/schemas';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { get, inChunks, send } from './client';

export function useExceptions(filter: {
  kind?: ExceptionKind;
  userId?: string;
}): UseInfiniteQueryResult<Omit<ExceptionPage, 'nextCursor'>> {
  return useInfiniteQuery({
    queryKey: ['exceptions', filter],
    queryFn: ({ pageParam }) =>
      get<ExceptionPage>('/employer/exceptions', {
        ...filter,
        cursor: pageParam,
        limit: EXCEPTIONS_PER_DECISION,
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({ items: pages.flatMap((page) => page.items), counts: pages[0]?.counts ?? {} }),
    placeholderData: keepPreviousData,
    meta: { shows: ['exception', 'timesheet', 'person'] },
  });
}

export function useDecide(
  verdict: Verdict,
): UseMutationResult<BulkDecision, Error, { ids: string[]; reason: string }> {
  return useMutation({
    async mutationFn({ ids: all, reason }) {
      const url = `/employer/exceptions/${verdict === 'accepted' ? 'accept' : 'decline'}`;
      const results = await inChunks(all, EXCEPTIONS_PER_DECISION, (ids) =>
        send<BulkDecision>('post', url, { ids, reason }),
      );
      return {
        decided: results.flatMap((result) => result.decided),
        failed: results.flatMap((result) => result.failed),
      };
    },
    meta: { changes: ['exception', 'timesheet'] },
  });
}
