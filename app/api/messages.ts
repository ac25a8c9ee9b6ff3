import { useCallback, useEffect, useMemo } from 'react';
import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@shiftlark/core/http';
import { directThreadId } from '@shiftlark/core/team/threads';
import type { Message, Thread } from '@shiftlark/core/team/types';
import { issueWrite, messageWrite, type Recipient } from '../outbox/team-writes';
import type { Shot } from '../photos/capture';
import { useAccount, useSession } from '../store/hooks';
import { pagedOptionsOf, type PagedQuery } from '../sync/queries';
import { overlayMessages, unsentMessages, type MessageView, type UnsentMessage } from './chat-overlay';
import { usePages, useQueued, useStamp, useWrite, withData, type LoadedPages } from './hooks';
import { usePendingEdits } from './issues';
import { useQueuePhoto } from './photos';

const MESSAGES_PER_PAGE = 40;
const THREADS_FETCHED_AHEAD = 5;

type History = InfiniteData<Page<Message>>;

/** Where a message goes. A direct thread names its other person, so that it can be started. */
export interface Destination {
  threadId: string;
  recipient?: Recipient;
}

export function directTo(userId: string, { id, displayName }: Recipient): Destination {
  return { threadId: directThreadId(userId, id), recipient: { id, displayName } };
}

const historyKey = (threadId: string): unknown[] => ['messages', threadId];

function historyQuery({ threadId, recipient }: Destination): PagedQuery {
  return {
    key: historyKey(threadId),
    changedBy: [{ resource: 'thread', id: threadId }],
    path: `/threads/${threadId}/messages`,
    params: { limit: MESSAGES_PER_PAGE, recipientId: recipient?.id },
  };
}

export function useUnsentMessages(): UnsentMessage[] {
  const { user } = useAccount();
  const messages = useQueued(messageWrite);
  const issues = useQueued(issueWrite);
  return useMemo(() => unsentMessages([...messages, ...issues], user), [messages, issues, user]);
}

/** Every loaded page is fetched again on each change, so the older ones are let go when the thread closes. */
function useForgetOlderPages(threadId: string): void {
  const { client } = useSession().cache;
  useEffect(
    () => () => {
      const queryKey = historyKey(threadId);
      const { pages = [], pageParams = [] } = client.getQueryData<History>(queryKey) ?? {};
      if (pages.length < 2) return;
      client.setQueryData<History>(queryKey, {
        pages: pages.slice(0, 1),
        pageParams: pageParams.slice(0, 1),
      });
      void client.invalidateQueries({ queryKey, refetchType: 'none' });
    },
    [client, threadId],
  );
}

/** Oldest first. `newestSeq` is the place of the last one that the server has given. */
export function useMessages(destination: Destination): LoadedPages<MessageView> & { newestSeq: number } {
  const { threadId } = destination;
  const pages = usePages<Message>(historyQuery(destination));
  const unsent = useUnsentMessages();
  const edits = usePendingEdits();
  useForgetOlderPages(threadId);
  const messages = useMemo(() => {
    const waiting = unsent.filter((message) => message.threadId === threadId);
    return pages.data || waiting.length > 0 ? overlayMessages(pages.data ?? [], waiting, edits) : undefined;
  }, [pages.data, unsent, edits, threadId]);
  return { ...pages, ...withData(pages, messages), newestSeq: pages.data?.[0]?.seq ?? 0 };
}

/** Fetches unread messages as they are announced, so that they can be read after the signal has gone. */
export function useFetchUnreadAhead(threads: Thread[] | undefined): void {
  const { api, cache } = useSession();
  useEffect(() => {
    const unread = threads?.filter(({ unreadCount }) => unreadCount > 0) ?? [];
    for (const { id, lastSeq } of unread.slice(0, THREADS_FETCHED_AHEAD)) {
      const savedSeq = cache.client.getQueryData<History>(historyKey(id))?.pages[0]?.items[0]?.seq ?? 0;
      if (savedSeq >= lastSeq) continue;
      void cache.client.prefetchInfiniteQuery({
        ...pagedOptionsOf(api, historyQuery({ threadId: id })),
        staleTime: 0,
      });
    }
  }, [api, cache, threads]);
}

export function useSendMessage({
  threadId,
  recipient,
}: Destination): (text: string, shot?: Shot) => Promise<void> {
  const queuePhoto = useQueuePhoto();
  const queue = useWrite(messageWrite);
  const stamp = useStamp();
  return useCallback(
    async (text, shot) => {
      if (shot) await queuePhoto(shot, { kind: 'chat', threadId, recipientId: recipient?.id });
      await queue({ ...stamp(), threadId, recipient, text, photoId: shot?.id });
    },
    [queue, queuePhoto, stamp, threadId, recipient],
  );
}
