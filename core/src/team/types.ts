import type { Role } from '../account/types';
import type { Page } from '../http';
import type { Shift } from '../rota/types';
import type { Instant } from '../time/types';

export const WORK_PHOTO_KINDS = ['before', 'after'] as const;
export type WorkPhotoKind = (typeof WORK_PHOTO_KINDS)[number];

export const PHOTO_KINDS = [...WORK_PHOTO_KINDS, 'issue', 'chat'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export type UploadState = 'queued' | 'uploading' | 'uploaded' | 'failed';

export interface Photo {
  id: string;
  /** A chat photo belongs to a thread, and any other to a shift. */
  shiftId: string | null;
  threadId: string | null;
  userId: string;
  authorName: string;
  kind: PhotoKind;
  caption: string | null;
  storageKey: string;
  width: number;
  height: number;
  takenAt: Instant;
  uploadState: UploadState;
}

/** The reply of `GET /shifts/:shiftId/photos`, oldest first. */
export interface ShiftPhotos extends Page<Photo> {
  /** True once a timesheet with this shift is approved, when no photo can be deleted. */
  locked: boolean;
}

export const ISSUE_CATEGORIES = ['damage', 'access', 'supplies', 'safety', 'other'] as const;
export type IssueCategory = (typeof ISSUE_CATEGORIES)[number];

/** In the order that an issue passes through them. */
export const ISSUE_STEPS = ['acknowledged', 'resolved'] as const;
export type IssueStep = (typeof ISSUE_STEPS)[number];
export const ISSUE_STATUSES = ['open', ...ISSUE_STEPS] as const;
export type IssueStatus = (typeof ISSUE_STATUSES)[number];

export interface Issue {
  id: string;
  shiftId: string;
  siteId: string;
  siteName: string;
  userId: string;
  reporterName: string;
  recipientId: string;
  threadId: string;
  category: IssueCategory;
  description: string;
  photoIds: string[];
  /** Those of `photoIds` that the reporter has uploaded so far. */
  photos: Photo[];
  status: IssueStatus;
  createdAt: Instant;
  deviceAt: Instant;
}

export interface Message {
  /** The message that carries an issue has the issue's id. */
  id: string;
  threadId: string;
  /** Its place in the thread, from 1. */
  seq: number;
  senderId: string;
  senderName: string;
  text: string;
  photoId: string | null;
  /** Null until the sender's photo has arrived, and again once it is deleted. */
  photo: Photo | null;
  issueId: string | null;
  issue: Issue | null;
  /** Set when the message is the note that `issue` reached this status. */
  issueStep: IssueStep | null;
  sentAt: Instant;
  deviceAt: Instant;
  /** The sender is told of every reader. Anyone else is told only of their own reading. */
  readBy: Record<string, Instant>;
}

export type MessageContent = 'text' | 'photo' | 'issue' | 'issue_status';

export interface MessagePreview extends Pick<Message, 'senderId' | 'senderName' | 'text' | 'issueStep'> {
  content: MessageContent;
}

export interface Thread {
  id: string;
  workspaceId: string;
  kind: 'direct' | 'team';
  memberIds: string[];
  /** The other person of a direct thread, or the supervisor of a team's. */
  person: Omit<Colleague, 'role'>;
  lastMessageAt: Instant | null;
  lastMessage: MessagePreview | null;
  lastSeq: number;
  /** Counting stops at `MAX_UNREAD_COUNT`. */
  unreadCount: number;
}

export interface Colleague {
  id: string;
  displayName: string;
  role: Role;
  active: boolean;
}

/** Why a supervisor should look at someone, the most pressing first. */
export const CONCERNS = ['late', 'missed', 'automatic', 'unverified', 'presence_gap'] as const;
export type Concern = (typeof CONCERNS)[number];

export interface TeamMemberStatus {
  userId: string;
  displayName: string;
  clockedIn: boolean;
  onBreak: boolean;
  /** Where they are clocked in. */
  site: { id: string; name: string } | null;
  /** When they clocked in, or when their break began. */
  since: Instant | null;
  /** The shift that they are late for, have missed or are due at next. */
  due: { siteName: string; start: Instant } | null;
  concerns: Concern[];
}

/** An item of `GET /team/members/:userId/shifts`. */
export interface ReviewedShift extends Shift {
  photos: Photo[];
}
