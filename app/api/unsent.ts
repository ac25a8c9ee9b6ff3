import { useShallow } from 'zustand/react/shallow';
import { countUnsent, listUnsent, type UnsentCounts, type UnsentItem } from '../outbox/unsent';
import { useSession } from '../store/hooks';
import { useScreenStore } from '../store/screen-store';

export function useUnsentCounts(): UnsentCounts {
  const session = useSession();
  return useScreenStore(
    session.outbox.store,
    useShallow(() => countUnsent(session.outbox)),
  );
}

export function useUnsentItems(): UnsentItem[] {
  const session = useSession();
  useScreenStore(session.outbox.store);
  return listUnsent(session);
}
