import { useCallback, useMemo } from 'react';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Alert } from '@shiftlark/core/alerts/types';
import type { Instant } from '@shiftlark/core/time/types';
import { alertsQuery, type AlertPage } from '../notifications/alerts';
import { defineWrite } from '../outbox/writes';
import { useSession } from '../store/hooks';
import { pagedOptionsOf, touches } from '../sync/queries';
import { usePages, useQueued, useWrite, type LoadedPages } from './hooks';

const alertsReadWrite = defineWrite<{ id: string; alertIds?: string[]; before?: Instant }>({
  kind: 'alerts_read',
  request: () => ({ path: '/alerts/read' }),
  changes: () => [{ resource: 'alert', id: null }],
});

/** Whether an alert is read, counting what is still queued. Reading a thread reads its alerts too. */
function useIsRead(): (alert: Alert) => boolean {
  const { outbox } = useSession();
  const marks = useQueued(alertsReadWrite);
  const threadReads = useStore(outbox.store, () => outbox.ofKind('thread_read'));

  return useCallback(
    ({ id, type, refId, createdAt, read }) =>
      read ||
      marks.some(
        ({ payload: { alertIds, before } }) =>
          alertIds?.includes(id) || (before && Date.parse(createdAt) <= Date.parse(before)),
      ) ||
      (type === 'message' &&
        threadReads.some(
          ({ failure, changes }) => !failure && touches(changes, [{ resource: 'thread', id: refId }]),
        )),
    [marks, threadReads],
  );
}

export function useAlerts(): LoadedPages<Alert> {
  const alerts = usePages<Alert>(alertsQuery);
  const isRead = useIsRead();
  const data = useMemo(
    () => alerts.data?.map((alert) => ({ ...alert, read: isRead(alert) })),
    [alerts.data, isRead],
  );
  return { ...alerts, data };
}

export function useUnreadAlertCount(): number {
  const pages = useInfiniteQuery(pagedOptionsOf<AlertPage>(useSession().api, alertsQuery)).data?.pages ?? [];
  const isRead = useIsRead();
  const hasReadAll = useQueued(alertsReadWrite).some(({ payload }) => payload.before);

  const unreadOnServer = pages.flatMap((page) => page.items).filter((alert) => !alert.read);
  const notLoaded = hasReadAll ? 0 : Math.max(0, (pages[0]?.unreadCount ?? 0) - unreadOnServer.length);
  return notLoaded + unreadOnServer.filter((alert) => !isRead(alert)).length;
}

/** `all` stops at the newest alert that the worker has seen, so one that arrives meanwhile stays unread. */
export function useMarkAlertsRead(): (alerts: Alert[] | 'all') => Promise<void> {
  const { device } = useSession();
  const write = useWrite(alertsReadWrite);
  const newestAt = usePages<Alert>(alertsQuery).data?.[0]?.createdAt;

  return useCallback(
    async (alerts) => {
      const id = device.newId();
      if (alerts === 'all') return newestAt ? write({ id, before: newestAt }) : undefined;
      const alertIds = alerts.filter((alert) => !alert.read).map((alert) => alert.id);
      return alertIds.length > 0 ? write({ id, alertIds }) : undefined;
    },
    [device, write, newestAt],
  );
}
