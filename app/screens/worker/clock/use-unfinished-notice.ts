import { useEffect } from 'react';
import { channelOf } from '../../../notifications/channels';
import { useSession } from '../../../store/hooks';
import { ignore } from '../../../sync/flow';

const NOTIFICATION_ID = 'clock-unfinished';

/** Whoever taps and pockets the phone before anything is saved must not work on in the belief that it counted. */
export function useUnfinishedNotice(isUnfinished: boolean): void {
  const { device, i18n } = useSession();

  useEffect(() => {
    if (!isUnfinished) return undefined;
    let shown: Promise<void> | undefined;
    const withdraw = (): void =>
      void shown?.then(() => device.notifications.cancel(NOTIFICATION_ID)).catch(ignore);

    const stopListening = device.lifecycle.onScreenChange((onScreen) => {
      if (onScreen) return withdraw();
      shown = device.notifications
        .show({
          id: NOTIFICATION_ID,
          title: i18n.t('notifications.unfinished.title'),
          body: i18n.t('notifications.unfinished.body'),
          channel: channelOf(i18n, 'alerts'),
          target: null,
        })
        .catch(device.reportCrash);
    });
    return () => {
      stopListening();
      withdraw();
    };
  }, [device, i18n, isUnfinished]);
}
