import type { SessionBase } from '../store/session';
import { payDocumentsQuery, prefetchPay } from './pay-files';
import type { Subject } from './queries';
import { prefetchPeople } from './team-queries';

export type PrefetchTools = Pick<SessionBase, 'api' | 'cache' | 'device' | 'folder'>;

/** What each sync fetches beyond the schedule and the alerts, so that it is there without signal. */
export const prefetches: ((tools: PrefetchTools) => Promise<void>)[] = [prefetchPeople, prefetchPay];

/** A change to one of these does not wait for the next sync. */
export const PREFETCHED: readonly Subject[] = payDocumentsQuery.changedBy;
