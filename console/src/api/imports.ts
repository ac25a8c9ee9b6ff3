import type {
  DateOrder,
  ImportKind,
  ImportResult,
  Mapping,
  TableLayout,
} from '@shiftlark/core/imports/types';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { send, toForm } from './client';

/** A chosen file, and all that the office has said about it. */
export interface ImportDraft {
  kind: ImportKind;
  file: File;
  /** Tells one choice of a file from the next, since a mended file has the same name. */
  chosenAt: number;
  sheet?: string;
  mapping?: Mapping;
  dateOrder?: DateOrder;
}

export function templateUrl(kind: ImportKind): string {
  return `/employer/imports/${kind}/template`;
}

function upload<Reply>(draft: ImportDraft, step: 'layout' | 'dry_run' | 'import'): Promise<Reply> {
  const { kind, file, sheet, mapping, dateOrder } = draft;
  const query = new URLSearchParams({
    ...(sheet && { sheet }),
    ...(dateOrder && { dateOrder }),
    ...(step === 'dry_run' && { dryRun: 'true' }),
  });
  const form = toForm({ mapping: mapping && JSON.stringify(mapping), file });
  return send(
    'post',
    `/employer/imports/${kind}${step === 'layout' ? '/layout' : ''}?${query.toString()}`,
    form,
  );
}

const ONCE = { staleTime: Infinity, gcTime: 0, refetchOnWindowFocus: false };

export function useTableLayout({ kind, file, chosenAt, sheet }: ImportDraft): UseQueryResult<TableLayout> {
  return useQuery({
    queryKey: ['import', 'layout', chosenAt, sheet],
    queryFn: () => upload<TableLayout>({ kind, file, chosenAt, sheet }, 'layout'),
    placeholderData: keepPreviousData,
    ...ONCE,
  });
}

export function useDryRun(draft: ImportDraft): UseQueryResult<ImportResult> {
  return useQuery({
    queryKey: ['import', 'dry-run', draft.chosenAt, draft.sheet, draft.mapping, draft.dateOrder],
    queryFn: () => upload<ImportResult>(draft, 'dry_run'),
    ...ONCE,
  });
}

export function useImport(): UseMutationResult<ImportResult, Error, ImportDraft> {
  return useMutation({
    mutationFn: (draft) => upload<ImportResult>(draft, 'import'),
    meta: { changes: ['person', 'site', 'shift'] },
  });
}
