import { object, type InferType } from 'yup';
import { choice, instant, integer, list, text, uuid } from '../fields';
import { LIMITS } from '../limits';
import { ISSUE_CATEGORIES, ISSUE_STEPS, PHOTO_KINDS } from './types';

/** A place in a thread or a list, within PostgreSQL's `integer`. */
export const ordinal = integer({ min: 1, max: 2 ** 31 - 1 });

export const captionSchema = object({ caption: text(LIMITS.caption).default('') });

export const photoUploadSchema = object({
  id: uuid(),
  kind: choice(PHOTO_KINDS),
  shiftId: uuid()
    .optional()
    .when('kind', { is: 'chat', otherwise: () => uuid() }),
  threadId: uuid()
    .optional()
    .when('kind', { is: 'chat', then: () => uuid() }),
  recipientId: uuid().optional(),
  takenAt: instant(),
  caption: text(LIMITS.caption).optional(),
});
export type PhotoUpload = InferType<typeof photoUploadSchema>;

export const issueFormSchema = object({
  category: choice(ISSUE_CATEGORIES),
  description: text(LIMITS.issueDescription),
});
export type IssueForm = InferType<typeof issueFormSchema>;

export const issueReportSchema = issueFormSchema.shape({
  id: uuid(),
  shiftId: uuid(),
  photoIds: list(uuid(), { min: 0, max: LIMITS.photosPerIssue }).default([]),
  deviceAt: instant(),
});
export type IssueReport = InferType<typeof issueReportSchema>;

export const issueStatusSchema = object({ id: uuid(), status: choice(ISSUE_STEPS) });
export type IssueStatusChange = InferType<typeof issueStatusSchema>;

export const newMessageSchema = object({
  id: uuid(),
  threadId: uuid(),
  /** The other person of a direct thread, so that its first message can start it. */
  recipientId: uuid().optional(),
  photoId: uuid().nullable().optional(),
  text: text(LIMITS.message)
    .default('')
    .when('photoId', ([photoId], schema) => (photoId ? schema : text({ ...LIMITS.message, min: 1 }))),
  deviceAt: instant(),
});
export type NewMessage = InferType<typeof newMessageSchema>;

export const threadReadSchema = object({ id: uuid(), seq: ordinal });
export type ThreadRead = InferType<typeof threadReadSchema>;
