import type {
  IssueReport,
  IssueStatusChange,
  NewMessage,
  PhotoUpload,
  ThreadRead,
} from '@shiftlark/core/team/schemas';
import type { Colleague, Issue, Photo } from '@shiftlark/core/team/types';
import type { Subject } from '../sync/queries';
import { defineWrite } from './writes';

// Beside its request, each payload holds what a screen needs to show the item before the server has it.

export type Recipient = Pick<Colleague, 'id' | 'displayName'>;

export type QueuedPhoto = PhotoUpload & { file: { name: string; width: number; height: number } };

export type QueuedMessage = NewMessage & {
  /** The other person of a direct thread. */
  recipient?: Recipient;
};

export type QueuedIssue = IssueReport &
  Pick<Issue, 'siteId' | 'siteName'> & {
    /** Missing if the phone has never learned who receives the worker's reports. */
    recipient?: Recipient;
  };

const ANY_THREAD: Subject = { resource: 'thread', id: null };
const ANY_ISSUE: Subject = { resource: 'issue', id: null };

function photoChanges({
  kind,
  shiftId = null,
  threadId = null,
}: Pick<Photo, 'kind'> & Partial<Photo>): Subject[] {
  if (kind === 'chat') return [{ resource: 'thread', id: threadId }];
  return [{ resource: 'photos', id: shiftId }, ...(kind === 'issue' ? [ANY_THREAD, ANY_ISSUE] : [])];
}

export const photoWrite = defineWrite<QueuedPhoto>({
  kind: 'photo',
  request: ({ file, ...upload }) => {
    const fields = Object.fromEntries(Object.entries(upload).filter(([, value]) => value));
    return { path: '/photos', file: { name: file.name, fields } };
  },
  changes: photoChanges,
  label: (photo) => photo.caption,
});

export const photoDeleteWrite = defineWrite<
  Pick<Photo, 'id' | 'kind' | 'shiftId' | 'threadId'> & { photoId: string }
>({
  kind: 'photo_delete',
  request: ({ photoId }) => ({ method: 'delete', path: `/photos/${photoId}` }),
  changes: photoChanges,
});

export const issueWrite = defineWrite<QueuedIssue>({
  kind: 'issue',
  request: ({ siteId, siteName, recipient, ...body }) => ({ path: '/issues', body }),
  changes: () => [ANY_THREAD, ANY_ISSUE],
  label: (issue) => issue.description,
});

export const issueStatusWrite = defineWrite<IssueStatusChange & { issueId: string; threadId: string }>({
  kind: 'issue_status',
  request: ({ id, status, issueId }) => ({ path: `/issues/${issueId}/status`, body: { id, status } }),
  changes: ({ threadId }) => [{ resource: 'thread', id: threadId }, ANY_ISSUE],
});

export const messageWrite = defineWrite<QueuedMessage>({
  kind: 'message',
  request: ({ recipient, ...message }) => ({
    path: '/messages',
    body: { ...message, recipientId: recipient?.id },
  }),
  changes: ({ threadId }) => [{ resource: 'thread', id: threadId }],
  label: (message) => message.text,
});

export const threadReadWrite = defineWrite<ThreadRead & { threadId: string }>({
  kind: 'thread_read',
  request: ({ threadId, ...body }) => ({ path: `/threads/${threadId}/read`, body }),
  changes: ({ threadId }) => [
    { resource: 'thread', id: threadId },
    { resource: 'alert', id: null },
  ],
});
