import { v5 as uuidFromName } from 'uuid';
import type { Message, MessageContent, MessagePreview } from './types';

const DIRECT_THREADS = '6f1c0a52-3d0e-4b57-9a44-5c8e2b7d91f3';

const PREVIEW_CHARACTERS = 120;
export const MAX_UNREAD_COUNT = 100;

/** Both people derive the same id, so two phones that start a thread offline start the same one. */
export function directThreadId(oneUserId: string, otherUserId: string): string {
  return uuidFromName([oneUserId, otherUserId].sort().join(), DIRECT_THREADS);
}

export function contentOf(message: Pick<Message, 'photoId' | 'issueId' | 'issueStep'>): MessageContent {
  if (message.issueStep) return 'issue_status';
  if (message.issueId) return 'issue';
  return message.photoId ? 'photo' : 'text';
}

/** A message as the last line of its thread's row. */
export function previewOf(
  message: Pick<Message, 'senderId' | 'senderName' | 'text' | 'photoId' | 'issueId' | 'issueStep'>,
): MessagePreview {
  const { senderId, senderName, issueStep } = message;
  const text = Array.from(message.text).slice(0, PREVIEW_CHARACTERS).join('');
  return { senderId, senderName, content: contentOf(message), issueStep, text };
}
