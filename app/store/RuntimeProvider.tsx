import { useState, type ReactElement, type ReactNode } from 'react';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Runtime } from '../runtime';
import { RuntimeContext, SessionContext } from './contexts';

const signedOutClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement {
  const current = useStore(runtime.auth.store, (auth) => (auth.status === 'signed_in' ? auth.session : null));
  // Screens stay mounted while they slide away after a sign-out, so they keep the ended session until then.
  const [session, setSession] = useState(current);
  if (current && current !== session) setSession(current);

  return (
    <RuntimeContext value={runtime}>
      <SessionContext value={session}>
        <QueryClientProvider client={session?.cache.client ?? signedOutClient}>
          {children}
        </QueryClientProvider>
      </SessionContext>
    </RuntimeContext>
  );
}
