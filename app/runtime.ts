import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApi } from './api/client';
import type { Device, NotificationTarget } from './device';
import { createI18n } from './i18n';
import { createPush } from './notifications/push';
import { createAuth, type Auth } from './store/auth';
import { createPreferences, languageOf } from './store/preferences';
import { createServerClock } from './store/server-clock';
import type { Phone, Session } from './store/session';
import { onAbort } from './sync/flow';
import { stopRouteServices } from './tracking/services';

/** The whole app but its screens. It runs the same when the system starts the app with none. */
export interface Runtime extends Phone {
  auth: Auth;
  /** The screen that a tapped notification asks for, until the navigator has opened it. */
  opened: StoreApi<{ target: NotificationTarget | null }>;
  /** Resolves once the saved session, if there is one, has been read. */
  ready: Promise<void>;
  /** Stops timers and connections, and leaves the phone as a kill would. */
  stop(): void;
}

/** Call it as the entry file loads: the system looks for the route and catch-up handlers straight away. */
export function createRuntime(device: Device): Runtime {
  const lifetime = new AbortController();
  const clock = createServerClock(device);
  const connection = createStore(() => ({ online: true }));
  const preferences = createPreferences(device.storage);
  const i18n = createI18n(languageOf(preferences.getState(), device));
  const publicApi = createApi({ device, clock, connection, signal: lifetime.signal });
  const phone: Phone = { device, clock, connection, preferences, i18n, publicApi, push: createPush(device) };
  const auth = createAuth(phone);
  const opened = createStore<{ target: NotificationTarget | null }>(() => ({ target: null }));
  const phoneRestored = Promise.all([clock.restore(), preferences.restore()]);

  /** The route's registration outlives the app, so whatever wakes it with nobody signed in stops the route. */
  async function inSession(act?: (session: Session) => unknown): Promise<void> {
    try {
      await phoneRestored;
      if (!auth.session()) await auth.restore();
      const session = auth.session();
      await (session ? act?.(session) : stopRouteServices(device));
    } catch (error) {
      device.reportCrash(error);
    }
  }

  function followLanguage(): void {
    const language = languageOf(preferences.getState(), device);
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  const catchUp = (): Promise<void> =>
    inSession(({ tracker, sync }) => Promise.all([tracker.reconcile(), sync.catchUp()]));

  device.lifecycle.onCatchUp(catchUp);
  device.location.onRouteFixes((fixes) =>
    inSession(async ({ tracker, sync }) => {
      await tracker.record(fixes);
      await sync.nudge();
    }),
  );

  onAbort(
    lifetime.signal,
    preferences.subscribe(followLanguage),
    device.notifications.onOpen((target) => opened.setState({ target })),
    device.lifecycle.onScreenChange((onScreen) => {
      if (!onScreen) return;
      followLanguage();
      void catchUp();
    }),
    device.lifecycle.onNetworkChange((connected) => {
      const sync = auth.session()?.sync;
      if (!sync) connection.setState({ online: connected });
      else if (connected) void sync.resync();
      else sync.probe();
    }),
    () => auth.session()?.halt(),
  );

  return { ...phone, auth, opened, ready: inSession(), stop: () => lifetime.abort() };
}
