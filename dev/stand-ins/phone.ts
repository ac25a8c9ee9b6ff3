/** A phone with no hardware, for Node and the browser. It refuses what the real libraries refuse. */
import { createStore } from 'zustand/vanilla';
import type { Coordinates, Fix } from '@shiftlark/core/attendance/types';
import { moveBy } from '@shiftlark/core/geo/projection';
import type { Device, KeyValueStore, Unsubscribe } from '../../app/device';
import { fakeCameraApp, greyLens, type Lens } from './camera';
import { fakeFiles, memoryDisk, type CacheFolder, type Disk } from './files';
import { currentFix, fakeLocation, isRouteLive } from './location';
import { fakeNotifications, postDueReminders, shadeOf, type ShownNotification } from './notifications';
import { AppProcess, Listeners } from './process';
import { scriptedPush, type ScriptedAlert } from './push';
import { NEW_PHONE, record, whereIs, withChange, type Change, type PhoneState } from './state';
import { fakeSecrets, fakeStorage, memoryStore } from './storage';
import { fakeLifecycle, fakeSystem } from './system';

const STRIDE_M = 20;

export interface FakePhoneOptions {
  serverUrl: string;
  state?: Change;
  /** The true time. The phone's own clock adds `clockErrorMs`. */
  clock?: () => number;
  newId?: () => string;
  /** Carries uploads and downloads. */
  fetch?: typeof fetch;
  storage?: KeyValueStore;
  secrets?: KeyValueStore;
  disk?: Disk;
  lens?: Lens;
}

export interface FakePhone {
  /** Starts the app, after killing it if it was running. What it has saved is still there. */
  launch: () => Device;
  kill: () => void;
  /** Hears `before storage.set`, `after storage.set` and so on. A listener may kill the app there. */
  onStep: (listen: (step: string) => void) => Unsubscribe;

  state: () => PhoneState;
  subscribe: (listen: (state: PhoneState) => void) => Unsubscribe;
  set: (change: Change) => void;
  grantAll: () => void;
  emptyCache: () => void;

  /** Gives a fix there to the watchers and the route task, and waits for the task. */
  moveTo: (position: Coordinates) => Promise<void>;
  /** Goes north, with a fix every 20 m. */
  walk: (metres: number) => Promise<void>;
  /** Hands the route task a batch, if the route is running. */
  deliverFixes: (fixes: Fix[]) => Promise<void>;
  /** Does what is due by the clock: reminders, a fix for the watchers, and one for the route. */
  tick: () => Promise<void>;
  runCatchUp: () => Promise<void>;

  notifications: () => ShownNotification[];
  tapNotification: (id: string) => void;
  push: (alert: ScriptedAlert) => boolean;
  pushToken: () => string | null;
}

export function createFakePhone(options: FakePhoneOptions): FakePhone {
  const {
    storage = memoryStore(),
    secrets = memoryStore(),
    disk = memoryDisk(),
    lens = greyLens(),
  } = options;
  const { clock = () => Date.now(), newId = () => crypto.randomUUID() } = options;
  const store = createStore(() => withChange(NEW_PHONE, options.state ?? {}));
  const now = (): number => clock() + store.getState().clockErrorMs;
  const cache: CacheFolder = new Map();
  const cameraFor = fakeCameraApp(store, lens, cache);
  const steps = new Listeners<string>();
  let running: AppProcess | null = null;
  let push = scriptedPush({ now, newId });
  let lastRouteFixMs = -Infinity;

  function kill(): void {
    if (running) running.alive = false;
    running = null;
    push = scriptedPush({ now, newId });
    // The route's registration outlives the app, but only background access keeps fixes coming.
    store.setState(({ routeRunning, permissions }) => ({
      service: null,
      routeRunning: routeRunning && permissions.background === 'granted',
    }));
  }

  function launch(): Device {
    kill();
    const app = new AppProcess(steps);
    running = app;
    return {
      platform: store.getState().platform,
      appVersion: '1.0.0',
      serverUrl: options.serverUrl,
      now,
      newId,
      storage: app.calls('storage', fakeStorage(store, storage)),
      secrets: app.calls('secrets', fakeSecrets(store, secrets)),
      files: app.calls('files', fakeFiles(store, disk, cache, options.fetch ?? fetch)),
      location: fakeLocation(store, app, now),
      notifications: fakeNotifications(store, app, now),
      camera: cameraFor(app),
      lifecycle: fakeLifecycle(store, app),
      system: fakeSystem(store),
      push: push.gateway,
      reportCrash: (error) => record(store, 'crashes', String(error)),
    };
  }

  function set(change: Change): void {
    const before = store.getState();
    const after = withChange(before, change);
    store.setState(after);
    if (after.onScreen !== before.onScreen) running?.screen.emit(after.onScreen);
    if (after.signal !== before.signal) running?.network.emit(after.signal);
    tellWatchers();
  }

  function tellWatchers(): void {
    const state = store.getState();
    const fix = currentFix(state, now());
    if (fix && state.onScreen) running?.watchers.emit(fix);
  }

  async function deliverFixes(fixes: Fix[]): Promise<void> {
    if (!isRouteLive(store.getState())) return;
    lastRouteFixMs = clock();
    await running?.routeTask?.(fixes);
  }

  async function tellRoute(): Promise<void> {
    const fix = currentFix(store.getState(), now());
    if (fix) await deliverFixes([fix]);
  }

  function moveTo({ lat, lng }: Coordinates): Promise<void> {
    set({ position: { lat, lng } });
    return tellRoute();
  }

  return {
    launch,
    kill,
    onStep: (listen) => steps.add(listen),
    state: store.getState,
    subscribe: store.subscribe,
    set,
    grantAll: () =>
      set({
        permissions: {
          location: 'granted',
          background: 'granted',
          camera: 'granted',
          notifications: 'granted',
        },
      }),
    emptyCache: () => cache.clear(),
    moveTo,
    async walk(metres) {
      for (let left = metres; left > 0; left -= STRIDE_M) {
        await moveTo(moveBy(whereIs(store.getState()), { northM: Math.min(left, STRIDE_M) }));
      }
    },
    deliverFixes,
    async tick() {
      postDueReminders(store, now());
      tellWatchers();
      const { route } = store.getState();
      if (route && clock() - lastRouteFixMs >= route.intervalMs) await tellRoute();
    },
    runCatchUp: async () => running?.catchUpTask?.(),
    notifications: () => shadeOf(store.getState()),
    tapNotification(id) {
      const tapped = shadeOf(store.getState()).find((shown) => shown.id === id);
      if (!tapped) throw new Error(`No notification "${id}" is showing`);
      store.setState(({ notifications }) => ({
        notifications: notifications.filter((shown) => shown.id !== id),
      }));
      set({ onScreen: true });
      if (!running || running.taps.isEmpty) store.setState({ unheardTap: tapped.target });
      else if (tapped.target) running.taps.emit(tapped.target);
    },
    push: (alert) => push.emit(alert),
    pushToken: () => push.token(),
  };
}
