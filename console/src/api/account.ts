import type { Lookup, EnteredCode } from '@shiftlark/core/account/schemas';
import type { Account, SignInChallenge } from '@shiftlark/core/account/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { get, http, send } from './client';
import { isSignedOut } from './errors';
import { socketHeadStart } from './live';
import { queryClient } from './query-client';
import { hasUnsavedWork } from './unsaved-work';

const SESSION_KEY = 'session';

/** True while a page with unsaved work waits behind the sign-in, because its session has ended. */
export const useIsInterrupted = create<boolean>(() => false);

/** Nothing that one person loaded is left for the next person at this computer. */
function setSession(account: Account | null): void {
  queryClient.setQueryData([SESSION_KEY], account);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY });
}

http.interceptors.response.use(undefined, (error: unknown) => {
  if (isSignedOut(error)) {
    useIsInterrupted.setState(hasUnsavedWork());
    if (!hasUnsavedWork()) setSession(null);
  }
  throw error;
});

/** Its data is null while nobody is signed in. */
export function useSession(): UseQueryResult<Account | null> {
  return useQuery({
    queryKey: [SESSION_KEY],
    queryFn: () =>
      get<Account>('/me')
        .catch((error: unknown) => {
          if (isSignedOut(error) && !hasUnsavedWork()) return null;
          throw error;
        })
        .finally(() => socketHeadStart),
    meta: { shows: ['workspace', 'person'] },
  });
}

export function requestSignInCode(lookup: Lookup): Promise<SignInChallenge> {
  return send('post', '/auth/lookup', lookup);
}

export async function signIn(proof: EnteredCode): Promise<void> {
  const account = await send<Account>('post', '/auth/console', proof);
  const isBack = queryClient.getQueryData<Account | null>([SESSION_KEY])?.user.id === account.user.id;
  if (isBack) void queryClient.invalidateQueries();
  else setSession(account);
  useIsInterrupted.setState(false);
}

export async function signOut(): Promise<void> {
  await send('post', '/auth/sign-out');
  setSession(null);
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount is only for pages behind the sign-in.');
  return account;
}

/** Every time in the console is shown in the workspace's zone. */
export function useZone(): string {
  return useAccount().workspace.timezone;
}
