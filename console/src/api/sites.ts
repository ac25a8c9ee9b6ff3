import type { EmployerSite } from '@shiftlark/core/account/employer-types';
import type { SitePatch } from '@shiftlark/core/account/schemas';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { inAlphabeticalOrder } from '../lists';
import { getAll, send } from './client';

export function useSites(): UseQueryResult<EmployerSite[]> {
  return useQuery({
    queryKey: ['sites'],
    queryFn: async () =>
      inAlphabeticalOrder(await getAll<EmployerSite>('/employer/sites'), (site) => site.name),
    meta: { shows: ['site'] },
  });
}

/** Without an id, it adds a site. */
export function useSaveSite(id?: string): UseMutationResult<void, Error, SitePatch> {
  return useMutation({
    mutationFn: (site) =>
      id ? send('patch', `/employer/sites/${id}`, site) : send('post', '/employer/sites', site),
    meta: { changes: ['site'] },
  });
}
