import type { Language } from '@shiftlark/core/account/types';
import type { Queued } from './types';
import { defineWrite } from './writes';

interface Choices {
  pushEnabled: boolean;
  language: Language;
}

type ChangedChoices = Partial<Choices> & { id: string };

export const preferencesWrite = defineWrite<ChangedChoices>({
  kind: 'preferences',
  request: () => ({ path: '/me/preferences' }),
  changes: () => [{ resource: 'account', id: null }],
});

export function choicesOf(user: Choices, queued: readonly Queued<ChangedChoices>[]): Choices {
  return queued
    .filter((item) => item.state !== 'failed')
    .reduce<Choices>((choices, { payload }) => ({ ...choices, ...payload }), user);
}
