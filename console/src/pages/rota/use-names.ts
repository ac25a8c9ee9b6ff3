import { formatList } from '@shiftlark/core/words';
import { useMemo } from 'react';
import { usePeople } from '../../api/people';
import { useSites } from '../../api/sites';

export interface Names {
  site: (id: string) => string;
  /** "Amara Okafor and Tomasz Nowak" */
  people: (ids: readonly string[]) => string;
}

export function useNames(): Names {
  const people = usePeople().data;
  const sites = useSites().data;
  return useMemo(() => {
    const siteNames = new Map(sites?.map(({ id, name }) => [id, name]));
    const personNames = new Map(people?.map(({ id, displayName }) => [id, displayName]));
    return {
      site: (id) => siteNames.get(id) ?? '',
      people: (ids) => formatList(ids.map((id) => personNames.get(id) ?? '').sort()),
    };
  }, [people, sites]);
}
