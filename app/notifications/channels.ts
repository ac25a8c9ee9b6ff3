import type { i18n } from 'i18next';
import type { LocalNotification } from '../device';
import { choicesOf, preferencesWrite } from '../outbox/account-writes';
import type { SessionBase } from '../store/session';

type Channel = LocalNotification['channel'];

export function channelOf(words: i18n, id: Channel['id']): Channel {
  return { id, name: words.t(`notifications.channels.${id}`) };
}

/** The switch in Profile takes effect at once, before the server has heard of it. */
export function isPushEnabled({ account, outbox }: SessionBase): boolean {
  return choicesOf(account.getState().user, outbox.itemsOf(preferencesWrite)).pushEnabled;
}
