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
  refresh(changes: readonly Subject[], written?: readonly Subject[]): Promise<Subject[]>;
  /** The same for every query but those that the subjects touch. */
  refreshAllBut(current: readonly Subject[]): Promise<Subject[]>;
  /** Resolves once nothing more will be written. Call it after the signal has aborted. */
  close(): Promise<void>;
}

type AnyQuery = Pick<Query<unknown, unknown>, 'queryKey' | 'meta' | 'state'>;

/** A query that was read from storage has no traits until something asks for it. */
const traitsOf = (query: AnyQuery): Partial<QueryTraits> => query.meta ?? {};

const isTouched = (query: AnyQuery, changes: readonly Subject[]): boolean =>
  touches(changes, traitsOf(query).changedBy ?? []);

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

  /** Without `changes`, anything about those queries may have changed. */
  function markStale(stale: Query[], changes?: readonly Subject[]): Query[] {
    for (const query of stale) {
      const { onChange, changedBy = [] } = traitsOf(query);
      onChange?.(changes ?? changedBy);
      query.invalidate();
    }
    return stale;
  }

  const isWanted = (query: Query): boolean => query.isActive() || query.state.fetchStatus === 'fetching';

  async function renew(stale: Query[], written: readonly Subject[]): Promise<Subject[]> {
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
  }

  for (const { key, data, updatedAt } of await saved.load()) client.setQueryData(key, data, { updatedAt });
  markStale(queries.getAll());

  return {
    client,
    fetch: (query) => client.fetchQuery(optionsOf(api, query)),

    refresh(heard, written = []) {
      const changes = [...heard, ...written];
      const touched = queries.getAll().filter((query) => isTouched(query, changes));
      return renew(markStale(touched, changes), written);
    },

    refreshAllBut: (current) =>
      renew(markStale(queries.getAll().filter((query) => !isTouched(query, current))), []),

    async close() {
      await saved.idle();
      client.clear();
    },
  };
}
