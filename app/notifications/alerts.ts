import { InfiniteQueryObserver } from '@tanstack/query-core';
import type { Alert } from '@shiftlark/core/alerts/types';
import type { Page } from '@shiftlark/core/http';
import { storedRecord } from '../store/records';
import type { SessionBase } from '../store/session';
import { createTurns, ignore, onAbort } from '../sync/flow';
import { pagedOptionsOf, type PagedQuery } from '../sync/queries';
import { alertTarget, wordAlert } from './alert-words';
import { channelOf, isPushEnabled } from './channels';

const REMEMBERED_ALERTS = 300;
/** After a day without signal the newest few are enough. The list has the rest. */
const MAX_AT_ONCE = 5;

export type AlertPage = Page<Alert> & { unreadCount: number };

export const alertsQuery: PagedQuery = {
  key: ['alerts'],
  changedBy: [{ resource: 'alert', id: null }],
  path: '/alerts',
  params: { limit: 20 },
};

interface Told {
  /** Alerts from before the sign-in are left to the list. */
  sinceMs: number;
  ids: string[];
}

/** Shows each alert once, whether it is pushed, found by a catch-up, or both. */
export function notifyOfAlerts(session: SessionBase): void {
  const { device, clock, i18n, api, cache, account, push, folder, signal } = session;
  const record = storedRecord<Told>(device.storage, `${folder.cache}/told-alerts`);
  const inTurn = createTurns();
  const showing = new Set<string>();
  let told: Told = { sinceMs: clock.now(), ids: [] };

  inTurn(async () => {
    const saved = await record.read();
    if (saved) told = saved;
    else await record.write(told);
    for (const id of told.ids) showing.add(id);
  }).catch(ignore);

  async function tell(newestFirst: readonly Alert[]): Promise<void> {
    const untold = newestFirst.filter((alert) => !alert.read && !told.ids.includes(alert.id));
    if (untold.length === 0 || signal.aborted) return;
    told = { ...told, ids: [...untold.map(({ id }) => id), ...told.ids].slice(0, REMEMBERED_ALERTS) };

    const news = untold.filter(({ type, refId }) => type !== 'message' || !session.threadsInView.has(refId));
    const shown = isPushEnabled(session) ? news.slice(0, MAX_AT_ONCE).reverse() : [];
    await Promise.all([
      ...shown.map((alert) => {
        showing.add(alert.id);
        return device.notifications.show({
          id: alert.id,
          ...wordAlert(i18n, alert, account.getState().zone),
          channel: channelOf(i18n, 'alerts'),
          target: alertTarget(alert),
        });
      }),
      record.write(told),
    ]);
  }

  async function follow(listed: readonly Alert[]): Promise<void> {
    await tell(listed.filter((alert) => Date.parse(alert.createdAt) > told.sinceMs));
    for (const { id, read } of listed) {
      if (read && showing.delete(id)) await device.notifications.cancel(id);
    }
  }

  const list = new InfiniteQueryObserver(cache.client, {
    ...pagedOptionsOf<AlertPage>(api, alertsQuery),
    refetchOnMount: false,
  });
  onAbort(
    signal,
    push.gateway.onMessage((alert) => void inTurn(() => tell([alert])).catch(ignore)),
    list.subscribe(({ data }) => void inTurn(() => follow(data?.pages[0]?.items ?? [])).catch(ignore)),
  );
}
