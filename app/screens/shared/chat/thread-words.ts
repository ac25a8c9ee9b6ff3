import type { TFunction } from 'i18next';
import { splitName } from '@shiftlark/core/account/full-name';
import type { MessagePreview, Thread } from '@shiftlark/core/team/types';

export function threadName(t: TFunction, { kind, person }: Thread, userId: string): string {
  if (kind === 'direct') return person.displayName;
  return person.id === userId ? t('chat.yourTeam') : t('chat.teamOf', { name: person.displayName });
}

function gist(t: TFunction, { content, issueStep, text }: MessagePreview): string {
  if (issueStep) return t(`chat.previews.${issueStep}`);
  if (content === 'issue') return t('chat.previews.issue', { text });
  return text || t('chat.previews.photo');
}

export function lastLine(t: TFunction, { kind, lastMessage }: Thread, userId: string): string {
  if (!lastMessage) return t(kind === 'team' ? 'chat.writeToTeam' : 'chat.empty');
  const text = gist(t, lastMessage);
  if (lastMessage.senderId === userId && lastMessage.content !== 'issue') {
    return t('chat.saidByYou', { text });
  }
  // A whole name could leave no room for what they said.
  const name = splitName(lastMessage.senderName).firstName;
  return kind === 'team' ? t('chat.saidBy', { name, text }) : text;
}
