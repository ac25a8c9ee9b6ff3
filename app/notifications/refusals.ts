import type { Unsubscribe } from '../device';
import type { Queued } from '../outbox/types';
import { clockEventWrite } from '../outbox/work-writes';
import type { SessionBase } from '../store/session';
import { ignore } from '../sync/flow';
import { channelOf } from './channels';
import { wordFailure } from './failure-words';

/** Makes sure that nobody works on in the belief that a refused clock event counted. */
export interface Refusals {
  tell(item: Queued): void;
  /** For as long as a screen shows what became of the event, no notification is needed. */
  showOnScreen(id: string): Unsubscribe;
}

export function createRefusals({ device, i18n, outbox }: SessionBase): Refusals {
  const onScreen = new Set<string>();

  return {
    // This is about pay, so it is shown even with alerts switched off.
    tell({ id, failure }) {
      const tap = outbox.itemsOf(clockEventWrite).find((item) => item.id === id)?.payload;
      if (!tap || !failure || (onScreen.has(id) && device.lifecycle.isOnScreen())) return;
      const title = tap.type === 'in' ? 'notifications.refused.clockIn' : 'notifications.refused.otherEvent';
      device.notifications
        .show({
          id,
          title: i18n.t(title, { site: tap.shift.site.name }),
          body: i18n.t('notifications.refused.body', { reason: wordFailure(i18n, failure) }),
          channel: channelOf(i18n, 'alerts'),
          target: { screen: 'unsent', id },
        })
        .catch(device.reportCrash);
    },

    showOnScreen(id) {
      onScreen.add(id);
      const isToldTwice = outbox.get(id)?.state === 'failed' && device.lifecycle.isOnScreen();
      if (isToldTwice) device.notifications.cancel(id).catch(ignore);
      return () => onScreen.delete(id);
    },
  };
}
