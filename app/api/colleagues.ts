import type { Colleague } from '@shiftlark/core/team/types';
import { colleaguesQuery } from '../sync/team-queries';
import { useSaved, withData, type Loaded } from './hooks';

/** Searches the saved colleagues at once, and takes the server's fuller answer when there is one. */
export function useColleagues(typed: string): Loaded<Colleague[]> {
  const search = typed.trim().toLowerCase();
  const saved = useSaved(colleaguesQuery(''));
  const found = useSaved(colleaguesQuery(search));
  const matches = saved.data?.filter(({ displayName }) => displayName.toLowerCase().includes(search));
  return withData(found, found.data ?? (matches?.length ? matches : undefined));
}
