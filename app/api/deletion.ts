import type { DeletionRequest } from '@shiftlark/core/deletion/types';
import type { Moment } from '@shiftlark/core/time/types';
import { isWaiting } from '../outbox/delivery';
import type { Identified } from '../outbox/types';
import { defineWrite } from '../outbox/writes';
import { defineQuery, type Subject } from '../sync/queries';
import { useQueued, useSaved, useStamp, useWrite } from './hooks';

const OWN_REQUEST: Subject[] = [{ resource: 'deletion_request', id: null }];

const requestsQuery = defineQuery({
  key: ['deletion-requests'],
  changedBy: OWN_REQUEST,
  fetch: (api) => api.getAll<DeletionRequest>('/deletion-requests'),
});

const requestWrite = defineWrite<Identified>({
  kind: 'deletion_request',
  request: () => ({ path: '/deletion-requests' }),
  changes: () => OWN_REQUEST,
});

/** The worker's own request. Nobody sees theirs done, since that signs them out. */
export function useDeletionRequest(): { status: 'queued' | 'pending'; at: Moment } | null {
  const stored = useSaved(requestsQuery).data?.[0];
  const queued = useQueued(requestWrite).find(({ state }) => state !== 'failed');
  if (stored) return { status: 'pending', at: stored.createdAt };
  return queued ? { status: isWaiting(queued) ? 'queued' : 'pending', at: queued.createdAtMs } : null;
}

export function useRequestDeletion(): () => Promise<void> {
  const write = useWrite(requestWrite);
  const stamp = useStamp();
  return () => write({ id: stamp().id });
}
