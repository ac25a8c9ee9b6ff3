import type {
  BulkDecision,
  ExceptionKind,
  ExceptionPage,
  Verdict,
} from '@shiftlark/core/attendance/exception-types';
import { EXCEPTIONS_PER_DECISION } from '@shiftlark/core/attendance/schemas';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { get, send } from './client';

/** The oldest ones, as many as can be decided in one go. The next move up as these are decided. */
export function useExceptions(filter: {
  kind?: ExceptionKind;
  userId?: string;
}): UseQueryResult<ExceptionPage> {
  return useQuery({
    queryKey: ['exceptions', filter],
    queryFn: () => get<ExceptionPage>('/employer/exceptions', { ...filter, limit: EXCEPTIONS_PER_DECISION }),
    placeholderData: keepPreviousData,
    meta: { shows: ['exception', 'timesheet', 'person'] },
  });
}

export function useDecide(
  verdict: Verdict,
): UseMutationResult<BulkDecision, Error, { ids: string[]; reason: string }> {
  return useMutation({
    mutationFn: (decision) =>
      send<BulkDecision>(
        'post',
        `/employer/exceptions/${verdict === 'accepted' ? 'accept' : 'decline'}`,
        decision,
      ),
    meta: { changes: ['exception', 'timesheet'] },
  });
}
