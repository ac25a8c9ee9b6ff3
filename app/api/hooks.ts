import { useCallback, useMemo } from 'react';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Page } from '@shiftlark/core/http';
import type { Instant } from '@shiftlark/core/time/types';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Identified, Queued } from '../outbox/types';
import type { Write } from '../outbox/writes';
import { useSession } from '../store/hooks';
import { useScreenStore } from '../store/screen-store';
import { optionsOf, pagedOptionsOf, type PagedQuery, type ServerQuery } from '../sync/queries';
import { addNextPage } from './next-page';

/** `data` can be there beside an `error`: it is then the saved copy. */
export interface Loaded<Data> {
  data: Data | undefined;
  error: Error | null;
  isError: boolean;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

export interface LoadedPages<Item> extends Loaded<Item[]> {
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

/** The state of `source` around data that was derived from it. */
export function withData<Data>(source: Loaded<unknown>, data: Data | undefined): Loaded<Data> {
  const { error, isError, isFetching, dataUpdatedAt, refetch } = source;
  return { data, error, isError, isFetching, dataUpdatedAt, refetch };
}

export function useSaved<Data>(query: ServerQuery<Data>, { enabled = true } = {}): Loaded<Data> {
  return useQuery({ ...optionsOf(useSession().api, query), enabled });
}

export function usePages<Item>(query: PagedQuery): LoadedPages<Item> {
  const result = useInfiniteQuery(pagedOptionsOf<Page<Item>>(useSession().api, query));
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = result;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const pageCount = data?.pages.length ?? 0;
  const loadMore = useCallback(() => {
    if (hasNextPage) void addNextPage(fetchNextPage, pageCount);
  }, [hasNextPage, fetchNextPage, pageCount]);
  return { ...withData(result, items), hasMore: hasNextPage, loadingMore: isFetchingNextPage, loadMore };
}

/** The function resolves once the write is saved on the phone, and rejects with `NotSavedError` otherwise. */
export function useWrite<Payload extends Identified>(
  write: Write<Payload>,
): (payload: Payload) => Promise<void> {
  const { outbox } = useSession();
  return useCallback((payload) => outbox.add(write, payload), [outbox, write]);
}

/** The write's items, oldest first, to lay over the server's data by id. */
export function useQueued<Payload extends Identified>(write: Write<Payload>): Queued<Payload>[] {
  const { outbox } = useSession();
  return useScreenStore(outbox.store, () => outbox.itemsOf(write));
}

/** Gives a new write its id and the phone's own time. */
export function useStamp(): () => { id: string; deviceAt: Instant } {
  const { device } = useSession();
  return useCallback(() => ({ id: device.newId(), deviceAt: toInstant(device.now()) }), [device]);
}
