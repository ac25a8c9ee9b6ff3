import type { Resource } from '@shiftlark/core/live';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { MutationCache, QueryClient, type Query } from '@tanstack/react-query';
import { refusalOf } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `shows` lists the resources whose changes make the query stale. */
    queryMeta: { shows: readonly Resource[] };
    mutationMeta: { changes: readonly Resource[] };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: MINUTE_MS,
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && !refusalOf(error),
    },
    // Without a connection a save fails at once and says so. It must not wait unseen and go out later.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    // Awaited, so that the list behind a drawer already shows the change when the drawer closes.
    onSuccess: (_data, _variables, _context, { meta }): Promise<void> | undefined =>
      meta && refetchChanged(meta.changes),
  }),
});

export async function refetchChanged(changed: readonly (Resource | 'everything')[]): Promise<void> {
  const predicate = ({ meta }: Query): boolean =>
    meta?.shows.some((resource) => changed.includes(resource) || changed.includes('everything')) ?? false;
  // Invalidating joins a first load that is under way, whose reply may be older than the change.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}
