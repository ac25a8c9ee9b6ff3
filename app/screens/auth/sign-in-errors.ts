import type { TFunction } from 'i18next';
import { ApiError, errorCode } from '../../api/errors';

const EXPLAINED = [
  'unknown_company_code',
  'no_account',
  'code_expired',
  'wrong_code',
  'unreachable',
  'mail_unavailable',
] as const;

export function wordSignInError(error: unknown, t: TFunction): string {
  if (error instanceof ApiError && error.status === 429) {
    const seconds = error.retryAfterS ?? 60;
    return seconds <= 60
      ? t('signIn.waitSeconds', { seconds })
      : t('signIn.waitMinutes', { minutes: Math.ceil(seconds / 60) });
  }
  return t(`signIn.errors.${EXPLAINED.find((code) => code === errorCode(error)) ?? 'unexpected'}`);
}
