import { DOCUMENTS_PER_WITHDRAWAL, type PayDocumentInput, type PayRun } from '@shiftlark/core/pay/schemas';
import type { BatchResult, IssuedPage, PayDocument, PayKind, PayPeriod } from '@shiftlark/core/pay/types';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { get, inChunks, send, toForm } from './client';

const meta = { changes: ['pay_document'] } as const;

export interface Batch extends PayRun {
  sheet: File;
  files: File[];
}

export const pdfUrl = ({ id }: PayDocument): string => `/pay-documents/${id}/file`;

export function usePayDocuments(
  filter: Partial<PayPeriod> & { kind?: PayKind; search?: string },
): UseInfiniteQueryResult<Omit<IssuedPage, 'nextCursor'>> {
  return useInfiniteQuery({
    queryKey: ['pay-documents', filter],
    queryFn: ({ pageParam }) =>
      get<IssuedPage>('/employer/pay-documents', { ...filter, cursor: pageParam, limit: 500 }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({ items: pages.flatMap((page) => page.items), periods: pages[0]?.periods ?? [] }),
    placeholderData: keepPreviousData,
    meta: { shows: ['pay_document', 'person'] },
  });
}

export function useIssueDocument(): UseMutationResult<PayDocument, Error, PayDocumentInput & { file: File }> {
  return useMutation({
    mutationFn: (input) => send<PayDocument>('post', '/employer/pay-documents', toForm(input)),
    meta,
  });
}

export function previewBatch(batch: Batch): Promise<BatchResult> {
  return send('post', '/employer/pay-documents/batch?dryRun=true', toForm({ ...batch }));
}

/** For after the preview, which has shown what is left out. */
export function useIssueBatch(): UseMutationResult<BatchResult, Error, Batch> {
  return useMutation({
    mutationFn: (batch) =>
      send<BatchResult>('post', '/employer/pay-documents/batch?skipUnmatched=true', toForm({ ...batch })),
    meta,
  });
}

export function useWithdraw(): UseMutationResult<void, Error, string[]> {
  return useMutation({
    async mutationFn(all) {
      await inChunks(all, DOCUMENTS_PER_WITHDRAWAL, (ids) =>
        send('post', '/employer/pay-documents/withdraw', { ids }),
      );
    },
    meta,
  });
}
