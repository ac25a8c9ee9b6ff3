import type { Person } from '@shiftlark/core/account/employer-types';
import type { Language } from '@shiftlark/core/account/types';
import { banOutline, ellipseOutline, mailOutline, phonePortraitOutline, logOutOutline } from 'ionicons/icons';
import type { ChipLook } from '../../kit/Chip';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pl: 'Polish',
  pt: 'Portuguese',
  ro: 'Romanian',
  es: 'Spanish',
};

export function appLook({ active, signedInPhones, lastSyncedAt, invitedAt }: Person): ChipLook {
  if (!active) return { tone: 'idle', icon: banOutline, label: 'Left' };
  if (signedInPhones > 0) return { tone: 'good', icon: phonePortraitOutline, label: 'Signed in' };
  if (lastSyncedAt) return { tone: 'warn', icon: logOutOutline, label: 'Signed out' };
  return invitedAt
    ? { tone: 'info', icon: mailOutline, label: 'Invited' }
    : { tone: 'idle', icon: ellipseOutline, label: 'Not invited' };
}
