import type { User } from '@shiftlark/core/account/types';
import { movesForward } from '@shiftlark/core/team/issues';
import { directThreadId, previewOf } from '@shiftlark/core/team/threads';
import type { Issue, IssueStatus, Message, Thread } from '@shiftlark/core/team/types';
import type { QueuedIssue, QueuedMessage, Recipient } from '../outbox/team-writes';
import type { Failure, Queued } from '../outbox/types';
import { overlayPhotos, type PendingPhotos, type PhotoView } from './photo-overlay';

export interface IssueView extends Omit<Issue, 'photos'> {
  photos: PhotoView[];
}

export type Delivery = 'queued' | 'sent' | 'read' | 'failed';

export interface MessageView extends Omit<Message, 'seq' | 'photo' | 'issue' | 'readBy'> {
  photo: PhotoView | null;
  issue: IssueView | null;
  delivery: Delivery;
  failure?: Failure | null;
}

export type UnsentMessage = MessageView & { recipient?: Recipient };

/** All that the outbox changes about issues and their photos. */
export interface PendingEdits {
  photos: PendingPhotos;
  steps: { issueId: string; status: IssueStatus }[];
}

function unsent(
  { id, state, failure, payload }: Queued<QueuedMessage | QueuedIssue>,
  sender: User,
  content: Pick<MessageView, 'threadId' | 'text' | 'photoId' | 'issue'>,
): UnsentMessage {
  const waiting = state === 'failed' ? 'failed' : 'queued';
  return {
    ...content,
    id,
    senderId: sender.id,
    senderName: sender.displayName,
    recipient: payload.recipient,
    photo: null,
    issueId: content.issue?.id ?? null,
    issueStep: null,
    sentAt: payload.deviceAt,
    deviceAt: payload.deviceAt,
    delivery: state === 'received' ? 'sent' : waiting,
    failure,
  };
}

/** The messages and reports in the outbox, in the order that they were written. */
export function unsentMessages(items: Queued<QueuedMessage | QueuedIssue>[], sender: User): UnsentMessage[] {
  return [...items]
    .sort((a, b) => a.seq - b.seq)
    .flatMap((item) => {
      if ('threadId' in item.payload) {
        const { threadId, text, photoId = null } = item.payload;
        return unsent(item, sender, { threadId, text, photoId, issue: null });
      }
      const { recipient, ...report } = item.payload;
      if (!recipient) return [];
      const threadId = directThreadId(sender.id, recipient.id);
      const issue: IssueView = {
        ...report,
        threadId,
        userId: sender.id,
        reporterName: sender.displayName,
        recipientId: recipient.id,
        photos: [],
        status: 'open',
        createdAt: report.deviceAt,
      };
      return unsent(item, sender, { threadId, text: report.description, photoId: null, issue });
    });
}

export function overlayIssue(issue: IssueView, { photos, steps }: PendingEdits): IssueView {
  return {
    ...issue,
    photos: overlayPhotos(issue.photos, photos, ({ id }) => issue.photoIds.includes(id)),
    status: steps.reduce(
      (status, step) =>
        step.issueId === issue.id && movesForward(status, step.status) ? step.status : status,
      issue.status,
    ),
  };
}

/** Takes the server's messages newest first, and gives them oldest first with the unsent ones after them. */
export function overlayMessages(
  stored: Message[],
  waiting: MessageView[],
  edits: PendingEdits,
): MessageView[] {
  const byId = new Map<string, MessageView>();
  for (const message of [...stored].reverse()) {
    byId.set(message.id, { ...message, delivery: Object.keys(message.readBy).length > 0 ? 'read' : 'sent' });
  }
  for (const message of waiting) if (!byId.has(message.id)) byId.set(message.id, message);

  return Array.from(byId.values(), ({ photo, issue, ...message }) => ({
    ...message,
    photo: overlayPhotos(photo ? [photo] : [], edits.photos, ({ id }) => id === message.photoId)[0] ?? null,
    issue: issue && overlayIssue(issue, edits),
  }));
}

function unstartedThread(id: string, user: User, person: Recipient): Thread {
  return {
    id,
    workspaceId: user.workspaceId,
    kind: 'direct',
    memberIds: [user.id, person.id],
    person: { ...person, active: true },
    lastMessageAt: null,
    lastMessage: null,
    lastSeq: 0,
    unreadCount: 0,
  };
}

/** A thread with an unsent message moves to the top, and one that has been read here loses its count. */
export function overlayThreads(
  stored: Thread[],
  waiting: UnsentMessage[],
  reads: { threadId: string; seq: number }[],
  user: User,
): Thread[] {
  let threads = stored.map((thread) =>
    reads.some(({ threadId, seq }) => threadId === thread.id && seq >= thread.lastSeq)
      ? { ...thread, unreadCount: 0 }
      : thread,
  );
  for (const message of waiting) {
    const { threadId, recipient } = message;
    const thread =
      threads.find(({ id }) => id === threadId) ?? (recipient && unstartedThread(threadId, user, recipient));
    if (!thread) continue;
    const latest = { ...thread, lastMessage: previewOf(message), lastMessageAt: message.sentAt };
    threads = [latest, ...threads.filter((other) => other !== thread)];
  }
  return threads;
}
