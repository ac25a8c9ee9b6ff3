import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { countUnsent, listUnsent, type UnsentCounts, type UnsentItem } from '../outbox/unsent';
import { useSession } from '../store/hooks';

export function useUnsentCounts(): UnsentCounts {
  const session = useSession();
  return useStore(
    session.outbox.store,
    useShallow(() => countUnsent(session.outbox)),
  );
}

export function useUnsentItems(): UnsentItem[] {
  const session = useSession();
  useStore(session.outbox.store);
  return listUnsent(session);
}
