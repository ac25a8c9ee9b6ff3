import type { Api } from '../api/client';
import type { Device } from '../device';
import type { AccountFolders } from '../store/records';
import type { Cache } from './cache';
import { prefetchPeople } from './team-queries';

export interface PrefetchTools {
  api: Api;
  cache: Cache;
  device: Device;
  folder: AccountFolders;
}

/** What each sync fetches beyond the schedule and the alerts, so that it is there without signal. */
export const prefetches: ((tools: PrefetchTools) => Promise<void>)[] = [prefetchPeople];
