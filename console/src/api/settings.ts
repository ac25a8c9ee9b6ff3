import type { ApiKey, NewApiKey, WorkspaceSettings } from '@shiftlark/core/account/employer-types';
import type { SettingsPatch } from '@shiftlark/core/account/schemas';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { get, getAll, send, toForm } from './client';
import { queryClient } from './query-client';

const API_KEYS = ['api-keys'];
const refetchApiKeys = (): Promise<void> => queryClient.invalidateQueries({ queryKey: API_KEYS });

export function useSettings(): UseQueryResult<WorkspaceSettings> {
  return useQuery({
    queryKey: ['settings'],
    queryFn: () => get<WorkspaceSettings>('/employer/settings'),
    meta: { shows: ['workspace'] },
  });
}

/** A `logo` of null removes the present one. */
export function useSaveSettings(): UseMutationResult<void, Error, SettingsPatch & { logo?: File | null }> {
  return useMutation({
    async mutationFn({ logo, ...patch }) {
      // The logo goes first: it is the part that the server may still refuse.
      if (logo === null) await send('delete', '/employer/settings/logo');
      if (logo) await send('post', '/employer/settings/logo', toForm({ file: logo }));
      await send('patch', '/employer/settings', patch);
    },
    meta: { changes: ['workspace'] },
  });
}

export function useApiKeys(): UseQueryResult<ApiKey[]> {
  // A key is revoked when its maker stops being an administrator.
  return useQuery({
    queryKey: API_KEYS,
    queryFn: () => getAll<ApiKey>('/employer/api-keys'),
    meta: { shows: ['person'] },
  });
}

export function useCreateApiKey(): UseMutationResult<NewApiKey, Error, { name: string }> {
  return useMutation({
    mutationFn: (key) => send<NewApiKey>('post', '/employer/api-keys', key),
    onSuccess: refetchApiKeys,
    gcTime: 0,
  });
}

export function useRevokeApiKey(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id) => send('delete', `/employer/api-keys/${id}`),
    onSuccess: refetchApiKeys,
  });
}
