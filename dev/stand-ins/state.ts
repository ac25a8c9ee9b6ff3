import type { StoreApi } from 'zustand/vanilla';
import type { Coordinates } from '@shiftlark/core/attendance/types';
import type {
  Device,
  LocalNotification,
  NotificationTarget,
  Permission,
  RouteUpdates,
} from '../../app/device';

export const PERMISSION_NAMES = ['location', 'background', 'camera', 'notifications'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** What the worker, the weather and the Settings app decide. */
interface Conditions {
  platform: Device['platform'];
  /** `on_site` is wherever `site` is. */
  position: Coordinates | 'on_site';
  site: Coordinates;
  hasFix: boolean;
  accuracyM: number | null;
  mocked: boolean;
  locationOn: boolean;
  precise: boolean;
  permissions: Record<PermissionName, Permission>;
  /** How the worker answers each system prompt. */
  answers: Record<PermissionName, 'allow' | 'deny'>;
  signal: boolean;
  onScreen: boolean;
  batterySaver: boolean;
  batteryOptimised: boolean;
  storageFull: boolean;
  /** As on a phone that has not been unlocked since it was switched on. */
  secretsLocked: boolean;
  /** How far the phone's clock is ahead of the true time. */
  clockErrorMs: number;
  textScale: number;
  languageTags: string[];
}

/** What the app has left with the system. */
interface Traces {
  route: RouteUpdates | null;
  /** A registered route yields nothing if location was off at its start, or once a kill has cut it off. */
  routeRunning: boolean;
  service: LocalNotification | null;
  notifications: LocalNotification[];
  reminders: (LocalNotification & { atMs: number })[];
  /** A tap that no running app has heard yet. */
  unheardTap: NotificationTarget | null;
  prompts: PermissionName[];
  opened: ('settings' | 'location_settings' | 'battery_settings')[];
  navigatedTo: (Coordinates & { name: string })[];
  shared: { fileName: string; bytes: number }[];
  pulses: ('success' | 'warning' | 'error')[];
  crashes: string[];
}

export type PhoneState = Conditions & Traces;
export type PhoneStore = StoreApi<PhoneState>;

export type Change = Partial<Omit<Conditions, 'permissions' | 'answers'>> & {
  permissions?: Partial<Conditions['permissions']>;
  answers?: Partial<Conditions['answers']>;
};

export const NEW_PHONE: PhoneState = {
  platform: 'android',
  position: 'on_site',
  site: { lat: 53.4794, lng: -2.2453 },
  hasFix: true,
  accuracyM: 12,
  mocked: false,
  locationOn: true,
  precise: true,
  permissions: { location: 'askable', background: 'askable', camera: 'askable', notifications: 'askable' },
  answers: { location: 'allow', background: 'allow', camera: 'allow', notifications: 'allow' },
  signal: true,
  onScreen: true,
  batterySaver: false,
  batteryOptimised: false,
  storageFull: false,
  secretsLocked: false,
  clockErrorMs: 0,
  textScale: 1,
  languageTags: ['en-GB'],
  route: null,
  routeRunning: false,
  service: null,
  notifications: [],
  reminders: [],
  unheardTap: null,
  prompts: [],
  opened: [],
  navigatedTo: [],
  shared: [],
  pulses: [],
  crashes: [],
};

export function withChange(state: PhoneState, change: Change): PhoneState {
  return {
    ...state,
    ...change,
    permissions: { ...state.permissions, ...change.permissions },
    answers: { ...state.answers, ...change.answers },
  };
}

export function whereIs({ position, site }: PhoneState): Coordinates {
  const { lat, lng } = position === 'on_site' ? site : position;
  return { lat, lng };
}

type Log = 'prompts' | 'opened' | 'navigatedTo' | 'shared' | 'pulses' | 'crashes';
const LOG_LENGTH = 100;

export function record<Name extends Log>(store: PhoneStore, log: Name, entry: Traces[Name][number]): void {
  store.setState((state) => ({ [log]: [...state[log], entry].slice(-LOG_LENGTH) }));
}
