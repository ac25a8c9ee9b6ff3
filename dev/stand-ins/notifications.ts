import type { LocalNotification, Notifications, NotificationTarget } from '../../app/device';
import { prompt } from './permissions';
import type { AppProcess } from './process';
import type { PhoneState, PhoneStore } from './state';

const MAX_REMINDERS = { android: 50, ios: 64 };

export interface ShownNotification {
  id: string;
  title: string;
  body: string;
  /** Null for the location library's own, which only brings the app forward. */
  target: NotificationTarget | null;
  /** Held in place by an Android foreground service. */
  pinned: boolean;
}

/** What the worker sees on pulling down the notification shade. */
export function shadeOf({
  permissions,
  route,
  routeRunning,
  service,
  notifications,
}: PhoneState): ShownNotification[] {
  if (permissions.notifications !== 'granted') return [];
  const shade: ShownNotification[] = notifications.map((shown) => ({ ...shown, pinned: false }));
  if (service) shade.unshift({ ...service, pinned: true });
  if (route?.ownService && routeRunning) {
    shade.unshift({ ...route.ownService, id: 'location-service', target: null, pinned: true });
  }
  return shade;
}

function without<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

function post(store: PhoneStore, notification: LocalNotification): void {
  const { permissions, notifications, service } = store.getState();
  if (permissions.notifications !== 'granted') return;
  if (service?.id === notification.id) store.setState({ service: notification });
  else store.setState({ notifications: [notification, ...without(notifications, notification.id)] });
}

export function postDueReminders(store: PhoneStore, nowMs: number): void {
  const { reminders } = store.getState();
  const due = reminders.filter(({ atMs }) => atMs <= nowMs);
  if (due.length === 0) return;
  store.setState({ reminders: reminders.filter(({ atMs }) => atMs > nowMs) });
  for (const reminder of due) post(store, reminder);
}

export function fakeNotifications(store: PhoneStore, app: AppProcess, now: () => number): Notifications {
  return {
    onOpen(open) {
      const { unheardTap } = store.getState();
      if (unheardTap) {
        store.setState({ unheardTap: null });
        queueMicrotask(() => open(unheardTap));
      }
      return app.taps.add(open);
    },
    ...app.calls<Omit<Notifications, 'onOpen'>>('notifications', {
      permission: async () => store.getState().permissions.notifications,
      ask: () => prompt(store, 'notifications'),
      show: async (notification) => post(store, notification),
      // Neither cancel removes a service's notification: only stopping the service does.
      async cancel(id) {
        const { notifications, reminders } = store.getState();
        store.setState({ notifications: without(notifications, id), reminders: without(reminders, id) });
      },
      cancelAll: async () => store.setState({ notifications: [], reminders: [] }),
      async startService(service) {
        const { platform, onScreen, permissions, notifications } = store.getState();
        if (platform !== 'android') throw new Error('iOS has no foreground services');
        if (!onScreen) throw new Error('A foreground service cannot start from the background');
        if (permissions.location !== 'granted') throw new Error('A location service needs location access');
        store.setState({ service, notifications: without(notifications, service.id) });
      },
      stopService: async () => store.setState({ service: null }),
      async setReminders(reminders) {
        const limit = MAX_REMINDERS[store.getState().platform];
        if (reminders.length > limit) throw new Error(`The system keeps at most ${limit} reminders`);
        store.setState({ reminders: reminders.filter(({ atMs }) => atMs > now()) });
      },
    }),
  };
}
