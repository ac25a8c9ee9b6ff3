import type { i18n } from 'i18next';
import { notifications } from '../i18n/locales/en/notifications';
import type { Failure } from '../outbox/types';

function isKnown(code: string): code is keyof typeof notifications.failures {
  return Object.hasOwn(notifications.failures, code);
}

/** Why a write was refused, in the worker's language. A cause that the app does not know quotes the server. */
export function wordFailure(words: i18n, { code, message }: Failure): string {
  return isKnown(code)
    ? words.t(`notifications.failures.${code}`)
    : words.t('notifications.otherFailure', { message });
}
