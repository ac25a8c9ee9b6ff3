import type { Lookup, Verification } from '@shiftlark/core/account/schemas';
import type { Account, SignInChallenge } from '@shiftlark/core/account/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { get, http, send } from './client';
import { isSignedOut } from './errors';
import { queryClient } from './query-client';

const SESSION_KEY = 'session';

/** Nothing that one person loaded is left for the next person at this computer. */
function setSession(account: Account | null): void {
  queryClient.setQueryData([SESSION_KEY], account);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY });
}

http.interceptors.response.use(undefined, (error: unknown) => {
  if (isSignedOut(error)) setSession(null);
  throw error;
});

/** Its data is null while nobody is signed in. */
export function useSession(): UseQueryResult<Account | null> {
  return useQuery({
    queryKey: [SESSION_KEY],
    queryFn: () =>
      get<Account>('/me').catch((error: unknown) => {
        if (isSignedOut(error)) return null;
        throw error;
      }),
    meta: { shows: ['workspace', 'person'] },
  });
}

export function requestSignInCode(lookup: Lookup): Promise<SignInChallenge> {
  return send('post', '/auth/lookup', lookup);
}

export async function signIn(proof: Verification): Promise<void> {
  setSession(await send<Account>('post', '/auth/console', proof));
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
