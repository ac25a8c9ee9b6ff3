import { QueryCache, QueryClient, type Query } from '@tanstack/query-core';
import type { Api } from '../api/client';
import { ApiError, isFinalRefusal } from '../api/errors';
import type { KeyValueStore } from '../device';
import { ignore } from './flow';
import { optionsOf, touches, type QueryTraits, type ServerQuery, type Subject } from './queries';
import { createSavedQueries } from './saved-queries';

/** One account's copy of what the server holds. */
export interface Cache {
  client: QueryClient;
  /** Gives the query's data, fetching and saving it unless it is known to be current. */
  fetch<Data>(query: ServerQuery<Data>): Promise<Data>;
  /**
   * Refetches the queries in use that the changes touch, and leaves the others until they are next shown. Every
   * saved query that `written` touches is fetched and saved anew. Gives the subjects of those that failed.
   */
  refresh(changes: readonly Subject[] | 'everything', written?: readonly Subject[]): Promise<Subject[]>;
  /** Resolves once nothing more will be written. Call it after the signal has aborted. */
  close(): Promise<void>;
}

type AnyQuery = Pick<Query<unknown, unknown>, 'queryKey' | 'meta' | 'state'>;

/** A query that was read from storage has no traits until something asks for it. */
const traitsOf = (query: AnyQuery): Partial<QueryTraits> => query.meta ?? {};

export async function openCache(
  api: Api,
  storage: KeyValueStore,
  folder: string,
  signal: AbortSignal,
): Promise<Cache> {
  const saved = createSavedQueries(storage, `${folder}/queries`, signal);
  const queries: QueryCache = new QueryCache({ onSuccess: (_data, query) => void save(query).catch(ignore) });
  const client = new QueryClient({
    queryCache: queries,
    // Data goes stale only when the socket, a write or a resync says so, and the resync is also the retry.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });

  async function save(query: AnyQuery): Promise<void> {
    const { data, dataUpdatedAt } = query.state;
    if (!traitsOf(query).persist || data === undefined) return;
    const isInUse = (hash: string): boolean => queries.get(hash)?.isActive() ?? false;
    const dropped = await saved.save(
      { key: query.queryKey, data, updatedAt: dataUpdatedAt },
      isInUse,
      traitsOf(query).abridge,
    );
    if (dropped.length === 0) return;
    client.removeQueries({ type: 'inactive', predicate: ({ queryHash }) => dropped.includes(queryHash) });
  }

  async function refetch(query: Query): Promise<void> {
    const run = (): Promise<void> =>
      client.refetchQueries(
        { predicate: (other) => other === query },
        { cancelRefetch: false, throwOnError: true },
      );
    // A fetch that is under way may have been answered before the change, so it is let finish and then repeated.
    if (query.state.fetchStatus === 'fetching') await run().catch(ignore);
    await run().catch((error: unknown) => {
      if (!(error instanceof ApiError && isFinalRefusal(error.status))) throw error;
    });
  }

  function markStale(changes: readonly Subject[] | 'everything'): Query[] {
    const stale = queries.findAll({
      predicate: (query) => changes === 'everything' || touches(changes, traitsOf(query).changedBy ?? []),
    });
    for (const query of stale) {
      const { onChange, changedBy = [] } = traitsOf(query);
      onChange?.(changes === 'everything' ? changedBy : changes);
      query.invalidate();
    }
    return stale;
  }

  const isWanted = (query: Query): boolean => query.isActive() || query.state.fetchStatus === 'fetching';

  for (const { key, data, updatedAt } of await saved.load()) client.setQueryData(key, data, { updatedAt });
  markStale('everything');

  return {
    client,
    fetch: (query) => client.fetchQuery(optionsOf(api, query)),

    async refresh(changes, written = []) {
      const stale = markStale(changes === 'everything' ? changes : [...changes, ...written]);
      const failed = await Promise.all(
        stale.map(async (query) => {
          const { persist, changedBy = [] } = traitsOf(query);
          const mustSave = persist && touches(written, changedBy);
          try {
            if (mustSave || isWanted(query)) await refetch(query);
            if (mustSave) await save(query);
            return [];
          } catch {
            return changedBy;
          }
        }),
      );
      return failed.flat();
    },

    async close() {
      await saved.idle();
      client.clear();
    },
  };
}
