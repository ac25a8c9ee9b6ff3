import type { InfiniteData, InfiniteQueryObserverOptions, QueryObserverOptions } from '@tanstack/query-core';
import type { Page } from '@shiftlark/core/http';
import type { Resource } from '@shiftlark/core/live';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import type { Api, Params } from '../api/client';

const UNSAVED_LIFE_MS = 5 * MINUTE_MS;

/**
 * Something that can change on the server. A null `id` stands for any record of the resource. The server does
 * not announce `route` and `account`, which name what this phone's own writes change.
 */
export interface Subject {
  resource: Resource | 'route' | 'account';
  id: string | null;
}

export interface QueryTraits {
  changedBy: readonly Subject[];
  /** False keeps the data off the phone's storage, and fetches it only while a screen shows it. */
  persist?: boolean;
  /** Hears what has made the query stale, before it is fetched again. */
  onChange?: (changes: readonly Subject[]) => void;
  /** Gives less of data that is too large to save, or undefined when there is no less to give. */
  abridge?: (data: never) => unknown;
}

export interface ServerQuery<Data> extends QueryTraits {
  key: readonly unknown[];
  fetch(api: Api): Promise<Data>;
}

export interface PagedQuery extends QueryTraits {
  key: readonly unknown[];
  path: string;
  params?: Params;
}

export function defineQuery<Data>(query: ServerQuery<Data>): ServerQuery<Data> {
  return query;
}

export function touches(changes: readonly Subject[], subjects: readonly Subject[]): boolean {
  return subjects.some(({ resource, id }) =>
    changes.some(
      (change) => change.resource === resource && (id === null || change.id === null || change.id === id),
    ),
  );
}

function traitOptions({ changedBy, onChange, abridge, persist = true }: QueryTraits): {
  meta: Record<string, unknown>;
  gcTime: number;
} {
  return { meta: { changedBy, onChange, abridge, persist }, gcTime: persist ? Infinity : UNSAVED_LIFE_MS };
}

export function optionsOf<Data>(api: Api, query: ServerQuery<Data>): QueryObserverOptions<Data> {
  return { ...traitOptions(query), queryKey: query.key, queryFn: () => query.fetch(api) };
}

export function pagedOptionsOf<Body extends Page<unknown>>(
  api: Api,
  query: PagedQuery,
): InfiniteQueryObserverOptions<Body, Error, InfiniteData<Body>, readonly unknown[], string | null> {
  return {
    ...traitOptions(query),
    queryKey: query.key,
    queryFn: ({ pageParam }) =>
      api.get<Body>(query.path, { ...query.params, cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}
