/**
 * Everything that the app asks of the phone. `native/` implements it with the real libraries, and the entry
 * point hands it in.
 */
import type { ComponentType } from 'react';
import type { Alert } from '@shiftlark/core/alerts/types';
import type { Coordinates, Fix } from '@shiftlark/core/attendance/types';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  /** Rejects when the phone cannot save the value. */
  set(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

export interface SecretStore {
  /** Can reject, which says nothing of whether the secret is there. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** `askable`: the system would show its prompt. `denied`: only Settings can change it. */
export type Permission = 'granted' | 'askable' | 'denied';

export interface LocationAccess {
  servicesOn: boolean;
  whileUsing: Permission;
  background: Permission;
  precise: boolean;
}

export interface PinnedNotice {
  title: string;
  body: string;
  color: string;
}

export interface RouteUpdates {
  intervalMs: number;
  /** Has the location library run its own Android foreground service, with this notification. */
  ownService?: PinnedNotice;
}

export interface LocationService {
  access(): Promise<LocationAccess>;
  askWhileUsing(): Promise<void>;
  askBackground(): Promise<void>;
  /** Fixes while the app is on screen. */
  watch(onFix: (fix: Fix) => void): Promise<Unsubscribe>;
  /** Call as the entry file loads: the system can start the app with no screen just to deliver fixes. */
  onRouteFixes(handle: (fixes: Fix[]) => Promise<void>): void;
  /** Calling it again changes the options in place. */
  startRoute(updates: RouteUpdates): Promise<void>;
  isRouteRegistered(): Promise<boolean>;
  /** Rejects on Android when the route is not registered. */
  stopRoute(): Promise<void>;
}

/** The screen that a notification opens. */
export interface NotificationTarget {
  screen: 'shift' | 'thread' | 'pay_document' | 'timesheet' | 'team' | 'alerts' | 'unsent';
  id: string;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The Android channel, with its name in the worker's language. */
  channel: { id: 'clock' | 'alerts' | 'reminders'; name: string };
  /** With null, a tap only brings the app forward. */
  target: NotificationTarget | null;
}

export interface Notifications {
  permission(): Promise<Permission>;
  ask(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Android only: an ongoing notification with a location service. Needs the app on screen and location granted. */
  startService(notification: LocalNotification & PinnedNotice): Promise<void>;
  stopService(): Promise<void>;
  /** Replaces every reminder that is still to come. `atMs` is on the phone's clock. */
  setReminders(reminders: (LocalNotification & { atMs: number })[]): Promise<void>;
  /** Also reports the notification that started the app. */
  onOpen(open: (target: NotificationTarget) => void): Unsubscribe;
}

export interface PushGateway {
  /** Starts delivery for the session with this token. Null ends it. */
  register(token: string | null): Promise<void>;
  onMessage(receive: (alert: Alert) => void): Unsubscribe;
}

/** A picture in the cache folder, which the system may empty. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface Camera {
  permission(): Promise<Permission>;
  ask(): Promise<void>;
  /** Null when the worker backs out. */
  capture(): Promise<Picture | null>;
  /** The picture taken while Android had destroyed the app. */
  pendingCapture(): Promise<Picture | null>;
  /** Saves as an upright JPEG. With `resize`, the named side gets that length and the other follows. */
  toJpeg(
    picture: Picture,
    options: { resize?: { width: number } | { height: number }; quality: number },
  ): Promise<Picture>;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  /** A name under the app's documents folder, such as `account/photos/id.jpg`. */
  name: string;
  signal: AbortSignal;
}

/** Files in the app's documents folder, which outlives the cache. They are known by relative names. */
export interface Files {
  keep(cacheUri: string, name: string): Promise<void>;
  /** An address that an image or PDF view can show, or null when there is no such file. */
  uriOf(name: string): Promise<string | null>;
  /** The files directly inside a folder, without the folder's name. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(name: string): Promise<void>;
  /**
   * Posts a JPEG as the multipart field `file`. Resolves on any status, with the headers' names in lower case,
   * and rejects when there is no reply.
   */
  upload(
    transfer: Transfer & { fields: Record<string, string> },
  ): Promise<{ status: number; headers: Record<string, string>; body: string }>;
  /** Rejects, and leaves no file, unless the whole file arrives with a 2xx status. */
  download(transfer: Transfer & { onProgress?: (fraction: number) => void }): Promise<void>;
  /** Opens the share sheet for a PDF, offered under `fileName`. */
  sharePdf(name: string, fileName: string): Promise<void>;
}

export interface Lifecycle {
  isOnScreen(): boolean;
  onScreenChange(listen: (onScreen: boolean) => void): Unsubscribe;
  /** A cue to try again, and no proof that our server answers. */
  onNetworkChange(listen: (connected: boolean) => void): Unsubscribe;
  /** Call as the entry file loads. The system runs it every 15 minutes at best, with or without a screen. */
  onCatchUp(handle: () => Promise<void>): void;
}

export interface System {
  /** The phone's languages as BCP 47 tags, the preferred one first. */
  languageTags(): string[];
  openSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
  openBatterySettings(): Promise<void>;
  battery(): Promise<{ saverOn: boolean; optimised: boolean }>;
  navigateTo(place: Coordinates & { name: string }): Promise<void>;
  pulse(kind: 'success' | 'warning' | 'error'): void;
  hideSplash(): void;
}

export interface Device {
  platform: 'android' | 'ios';
  appVersion: string;
  serverUrl: string;
  /** The phone's own clock, which may be wrong. */
  now(): number;
  newId(): string;
  storage: KeyValueStore;
  secrets: SecretStore;
  location: LocationService;
  notifications: Notifications;
  camera: Camera;
  files: Files;
  lifecycle: Lifecycle;
  system: System;
  /** Gives the gateway that alerts arrive through, from the one that the app's own socket feeds. */
  push(socketFed: PushGateway): PushGateway;
  /** Never throws: a report that cannot be sent is dropped. */
  reportCrash(error: unknown): void;
}

export interface MapProps {
  site: Coordinates & { name: string; radiusM: number };
  position?: (Coordinates & { accuracyM: number | null }) | null;
  route?: Coordinates[];
  color: string;
  dark: boolean;
  interactive: boolean;
  /** The map frames everything again whenever this changes. */
  frameKey?: number;
}

export interface PdfProps {
  uri: string;
  password?: string;
  /** 1 fits the page to the width. */
  zoom: number;
  onLoad(pageCount: number): void;
  onPage(page: number): void;
  onError(cause: 'password' | 'unreadable'): void;
}

export interface PickerProps {
  /** A date is `yyyy-MM-dd` and a time is `HH:mm`. */
  mode: 'date' | 'time';
  value: string;
  label: string;
  /** The words on its two buttons. */
  words: { confirm: string; cancel: string };
  dark: boolean;
  onPick(value: string): void;
  /** Follows `onPick`, or comes alone when the worker backs out. */
  onClose(): void;
}

/** The views that only the platform can draw. */
export interface DeviceViews {
  /** Fills its parent. Null where no map can be drawn, as on Android without a Google Maps key. */
  Map: ComponentType<MapProps> | null;
  Pdf: ComponentType<PdfProps>;
  /** Mounted while the worker is choosing. */
  Picker: ComponentType<PickerProps>;
  /** A hook that gives the phone's text size setting, where 1 is 100%. */
  useTextScale(): number;
}
