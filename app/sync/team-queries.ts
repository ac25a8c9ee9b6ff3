import type { Page } from '@shiftlark/core/http';
import type { Colleague } from '@shiftlark/core/team/types';
import type { PrefetchTools } from './prefetches';
import { defineQuery, type ServerQuery } from './queries';

const ANY_PERSON = [{ resource: 'person', id: null }] as const;

/** The first page only. With no search it starts with the worker's own team, and is kept for use offline. */
export function colleaguesQuery(search: string): ServerQuery<Colleague[]> {
  return {
    key: ['colleagues', search],
    changedBy: ANY_PERSON,
    persist: search === '',
    fetch: async (api) => (await api.get<Page<Colleague>>('/colleagues', { search })).items,
  };
}

export const issueRecipientQuery = defineQuery({
  key: ['issue-recipient'],
  changedBy: ANY_PERSON,
  fetch: (api) => api.get<Colleague>('/issues/recipient'),
});

/** Lets a worker address a report or a first message where there is no signal. */
export async function prefetchPeople({ cache }: PrefetchTools): Promise<void> {
  await Promise.all([cache.fetch(issueRecipientQuery), cache.fetch(colleaguesQuery(''))]);
}
