import { useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import type { Thread } from '@shiftlark/core/team/types';
import { threadReadWrite } from '../outbox/team-writes';
import { useAccount, useSession } from '../store/hooks';
import { ignore } from '../sync/flow';
import { defineQuery } from '../sync/queries';
import { overlayThreads } from './chat-overlay';
import { useQueued, useSaved, useWrite, withData, type Loaded } from './hooks';
import { useFetchUnreadAhead, useUnsentMessages } from './messages';

const threadsQuery = defineQuery({
  key: ['threads'],
  changedBy: [{ resource: 'thread', id: null }],
  fetch: (api) => api.getAll<Thread>('/threads'),
});

export function useThreads(): Loaded<Thread[]> {
  const { user } = useAccount();
  const stored = useSaved(threadsQuery);
  const unsent = useUnsentMessages();
  const reads = useQueued(threadReadWrite);
  const threads = useMemo(() => {
    if (!stored.data && unsent.length === 0) return undefined;
    return overlayThreads(
      stored.data ?? [],
      unsent,
      reads.map(({ payload }) => payload),
      user,
    );
  }, [stored.data, unsent, reads, user]);
  return withData(stored, threads);
}

/** For the Chat tab's badge. While it is mounted, what it counts is also fetched for reading offline. */
export function useUnreadMessageCount(): number {
  const { data: threads } = useThreads();
  useFetchUnreadAhead(threads);
  return threads?.reduce((count, thread) => count + thread.unreadCount, 0) ?? 0;
}

/** While someone can be looking at the thread, marks it as read up to `shownSeq` and keeps its alerts quiet. */
export function useMarkRead(thread: Thread | undefined, shownSeq: number, isShowing: boolean): void {
  const { device, threadsInView } = useSession();
  const isOnScreen = useSyncExternalStore(device.lifecycle.onScreenChange, device.lifecycle.isOnScreen);
  const queue = useWrite(threadReadWrite);
  const markedSeq = useRef(0);
  const viewedId = isShowing && isOnScreen ? thread?.id : undefined;
  const unreadThreadId = thread?.unreadCount ? viewedId : undefined;
  useEffect(() => {
    if (!viewedId) return undefined;
    threadsInView.add(viewedId);
    return () => void threadsInView.delete(viewedId);
  }, [threadsInView, viewedId]);
  useEffect(() => {
    if (!unreadThreadId || shownSeq <= markedSeq.current) return;
    markedSeq.current = shownSeq;
    // If the phone cannot save the mark, the thread just stays unread.
    queue({ id: device.newId(), threadId: unreadThreadId, seq: shownSeq }).catch(ignore);
  }, [device, queue, unreadThreadId, shownSeq]);
}
