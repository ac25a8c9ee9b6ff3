import { use, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStore } from 'zustand/vanilla';
import type { Account, Branding } from '@shiftlark/core/account/types';
import type { NotificationTarget } from '../device';
import type { Runtime } from '../runtime';
import type { AccountState } from './account';
import type { AuthActions, AuthState } from './auth';
import { RuntimeContext, SessionContext } from './contexts';
import type { Preferences } from './preferences';
import type { Session } from './session';

const noAccount = createStore<AccountState | null>(() => null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeProvider above it.');
  return runtime;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession is for screens behind the sign-in.');
  return session;
}

export function useAuth(): AuthState {
  return useStore(useRuntime().auth.store);
}

export function useAuthActions(): AuthActions {
  return useRuntime().auth;
}

export function useAccount(): Account {
  return useStore(
    useSession().account,
    useShallow(({ user, workspace }) => ({ user, workspace })),
  );
}

export function useZone(): string {
  return useStore(useSession().account, (account) => account.zone);
}

function useAccountIfAny(): AccountState | null {
  const auth = useAuth();
  return useStore(auth.status === 'signed_in' ? auth.session.account : noAccount);
}

export function useBranding(): Branding | null {
  const auth = useAuth();
  const account = useAccountIfAny();
  return auth.status === 'branding' ? auth.branding : (account?.workspace ?? null);
}

/** The saved file where there is one, so that the logo shows without signal. */
export function useWorkspaceLogo(): string | null {
  const branding = useBranding();
  return useAccountIfAny()?.logoUri ?? branding?.logoUrl ?? null;
}

export function usePreferences(): Preferences {
  return useStore(useRuntime().preferences);
}

/** `online` says whether our own server answers. `syncedAtMs` is the age of the saved data. */
export function useConnection(): { online: boolean; syncedAtMs: number | null } {
  const online = useStore(useRuntime().connection, (connection) => connection.online);
  return { online, syncedAtMs: useAccountIfAny()?.syncedAtMs ?? null };
}

export function useRefresh(): { refreshing: boolean; refresh: () => void } {
  const { resync } = useSession().sync;
  const [refreshing, setRefreshing] = useState(false);
  const refresh = useCallback(() => {
    setRefreshing(true);
    void resync().then(() => setRefreshing(false));
  }, [resync]);
  return { refreshing, refresh };
}

/** A tap that started the app is held until this is mounted. */
export function useOpenedNotification(open: (target: NotificationTarget) => void): void {
  const { opened } = useRuntime();
  const target = useStore(opened, (state) => state.target);
  const onOpen = useEffectEvent(open);
  useEffect(() => {
    if (!target) return;
    opened.setState({ target: null });
    onOpen(target);
  }, [opened, target]);
}
