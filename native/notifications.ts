/** The only file that imports notifee. It is unmaintained, and react-native-notify-kit is a drop-in fork. */
import notifee, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { SECOND_MS } from '@shiftlark/core/time/units';
import type { LocalNotification, Notifications, NotificationTarget } from '../app/device';
import { reportCrash } from './crashes';
import { lifecycle } from './lifecycle';
import { location } from './location';
import { platform } from './settings';
import { storage } from './storage';

/** The drawable that expo-location's config plugin makes from assets/notification-icon.png. */
const SMALL_ICON = 'location_foreground_service_icon';
const ASKED_KEY = 'native/notifications-asked';
const FIRST_ANDROID_API_THAT_ASKS = 33;

const openers = new Set<(target: NotificationTarget) => void>();
let unheardTap: NotificationTarget | undefined;
let serviceWanted = false;
let endService: (() => void) | undefined;

function openTargetOf(notification: Notification | undefined): void {
  const { screen, id } = (notification?.data ?? {}) as Partial<NotificationTarget>;
  if (!screen || id === undefined) return;
  if (openers.size === 0) unheardTap = { screen, id };
  for (const open of openers) open({ screen, id });
}

function hear({ type, detail }: Event): void {
  if (type === EventType.PRESS) openTargetOf(detail.notification);
}

notifee.onForegroundEvent(hear);
notifee.onBackgroundEvent(async (event) => hear(event));
if (platform === 'android') {
  // The service lasts until this promise settles.
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        if (serviceWanted) endService = resolve;
        else resolve();
      }),
  );
  // iOS reports the tap that started the app as an ordinary event.
  notifee.getInitialNotification().then((initial) => openTargetOf(initial?.notification), reportCrash);
}

/** Android reads a notification's words as HTML, and they hold names that people typed. */
const asText = (words: string): string => (platform === 'android' ? escapeHtml(words) : words);

async function prepare({ id, title, body, channel, target }: LocalNotification): Promise<Notification> {
  const quiet = channel.id === 'clock';
  const importance = quiet ? AndroidImportance.LOW : AndroidImportance.HIGH;
  // Creating it again renames it, when the worker has changed language.
  await notifee.createChannel({ ...channel, importance, ...(!quiet && { sound: 'default' }) });
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: { ...target },
    android: {
      channelId: channel.id,
      smallIcon: SMALL_ICON,
      onlyAlertOnce: quiet,
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: asText(body) } }),
    },
    ios: quiet
      ? {
          interruptionLevel: 'passive',
          foregroundPresentationOptions: { banner: false, list: true, sound: false },
        }
      : { sound: 'default' },
  };
}

export const notifications: Notifications = {
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'askable';
    // Android says "denied" before it has ever asked.
    const asks = Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_API_THAT_ASKS;
    return asks && !(await storage.get(ASKED_KEY)) ? 'askable' : 'denied';
  },
  async ask() {
    await notifee.requestPermission();
    await storage.set(ASKED_KEY, 'yes').catch(reportCrash);
  },
  async show(notification) {
    await notifee.displayNotification(await prepare(notification));
  },
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  async startService(pinned) {
    const [notification, access] = await Promise.all([prepare(pinned), location.access()]);
    // notifee does not catch Android's refusal, which would end the app.
    if (platform !== 'android' || access.whileUsing !== 'granted' || !lifecycle.isOnScreen()) {
      throw new Error('A location service starts only on Android, on screen and with location granted');
    }
    serviceWanted = true;
    await notifee.displayNotification({
      ...notification,
      android: {
        ...notification.android,
        color: pinned.color,
        ongoing: true,
        autoCancel: false,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      },
    });
  },
  async stopService() {
    serviceWanted = false;
    endService?.();
    await notifee.stopForegroundService();
  },
  async setReminders(reminders) {
    await notifee.cancelTriggerNotifications();
    for (const reminder of reminders) {
      const notification = await prepare(reminder);
      // notifee throws on a time that has passed.
      if (reminder.atMs < Date.now() + SECOND_MS) continue;
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.atMs,
        // Inexact, so it needs no alarm permission, but it does reach a dozing phone.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    }
  },
  onOpen(open) {
    openers.add(open);
    const tap = unheardTap;
    unheardTap = undefined;
    if (tap) queueMicrotask(() => open(tap));
    return () => void openers.delete(open);
  },
};
