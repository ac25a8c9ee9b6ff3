import { search } from '@shiftlark/core/search';
import type { Colleague } from '@shiftlark/core/team/types';
import { colleaguesQuery } from '../sync/team-queries';
import { useSaved, withData, type Loaded } from './hooks';

/** Searches the saved colleagues at once, and takes the server's fuller answer when there is one. */
export function useColleagues(typed: string): Loaded<readonly Colleague[]> {
  const saved = useSaved(colleaguesQuery(''));
  const found = useSaved(colleaguesQuery(typed.trim().toLowerCase()));
  const matches = search(saved.data ?? [], typed, ({ displayName }) => displayName);
  return withData(found, matches.length > (found.data?.length ?? 0) ? matches : found.data);
}
