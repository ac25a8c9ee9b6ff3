import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import { createApi, type Api } from '../api/client';
import type { Device } from '../device';
import { notifyOfAlerts } from '../notifications/alerts';
import type { Push } from '../notifications/push';
import { createRefusals, type Refusals } from '../notifications/refusals';
import { keepReminders } from '../notifications/reminders';
import { choicesOf, preferencesWrite } from '../outbox/account-writes';
import { openOutbox, type Outbox } from '../outbox/outbox';
import { openCache, type Cache } from '../sync/cache';
import { ignore, onAbort } from '../sync/flow';
import { createSync, type Sync } from '../sync/sync';
import { createTracker, type Tracker } from '../tracking/tracker';
import { openAccount, type AccountStore, type SavedAccount } from './account';
import { languageOf, type PreferenceStore } from './preferences';
import { foldersOf, type AccountFolders } from './records';
import type { ServerClock } from './server-clock';
import { createWork, type Work } from './work';

/** What outlives a session. */
export interface Phone {
  device: Device;
  clock: ServerClock;
  connection: StoreApi<{ online: boolean }>;
  preferences: PreferenceStore;
  i18n: i18n;
  push: Push;
  /** Calls that carry no token. */
  publicApi: Api;
}

export interface SessionBase extends Phone {
  userId: string;
  folder: AccountFolders;
  api: Api;
  account: AccountStore;
  cache: Cache;
  outbox: Outbox;
  /** The threads that the worker is looking at. */
  threadsInView: Set<string>;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}

/** Everything that belongs to the signed-in account. */
export interface Session extends SessionBase {
  work: Work;
  tracker: Tracker;
  sync: Sync;
  refusals: Refusals;
  /** Starts the socket, the route and the notifications. */
  start(): void;
  /** Resolves once the session will send, show and save nothing more. */
  end(): Promise<void>;
  /** Stops timers and connections, and leaves the phone as a kill would. */
  halt(): void;
}

interface SessionOptions {
  readToken(): Promise<string>;
  onExpired(session: Session): void;
}

/** Reads the account's saved data. It never waits for the network. */
export async function openSession(
  phone: Phone,
  saved: SavedAccount,
  options: SessionOptions,
): Promise<Session> {
  const { device, connection, preferences, push } = phone;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const folder = foldersOf(saved.user.id);
  const api = createApi({ ...phone, signal, credentials: { token, onRefused: () => void expire() } });

  let knownToken: string | null = null;
  /** A locked phone may withhold the token at first, so it is asked for until it has been read. */
  async function token(): Promise<string> {
    if (knownToken) return knownToken;
    const read = await options.readToken();
    if (!knownToken && !signal.aborted) push.gateway.register(read).catch(ignore);
    return (knownToken = read);
  }

  const [account, cache, outbox] = await Promise.all([
    openAccount(saved, { ...phone, api, signal }),
    openCache(api, device.storage, folder.cache, signal),
    openOutbox({
      device,
      api,
      signal,
      folder: folder.outbox,
      isOnline: () => connection.getState().online,
      isRouteRecording: (): boolean => tracker.isOnDuty(),
      onReceived: (): void => sync.changed([]),
      onFailed(item): void {
        refusals.tell(item);
        sync.changed(item.changes);
      },
    }),
  ]);
  const base: SessionBase = {
    ...phone,
    userId: saved.user.id,
    folder,
    api,
    account,
    cache,
    outbox,
    threadsInView: new Set(),
    signal,
  };
  const work = createWork(base);
  const tracker = createTracker(base, work);
  const refusals = createRefusals(base);
  const sync = createSync(base, { token, onAlert: push.feed });

  let isExpiring = false;
  /** A leaver's token still delivers their last clock events, and no later sign-in could, so those go first. */
  async function expire(): Promise<void> {
    if (isExpiring) return;
    isExpiring = true;
    const setback = await outbox.flushClockEvents();
    if (!setback || setback.result === 'unauthorised') options.onExpired(session);
    else isExpiring = false;
  }

  /** The server words its e-mails in this. English that nobody chose does not overrule what the office set. */
  function shareLanguage(): void {
    const language = languageOf(preferences.getState(), device);
    const isChosen = preferences.getState().language !== null || language !== 'en';
    const known = choicesOf(account.getState().user, outbox.itemsOf(preferencesWrite)).language;
    if (isChosen && language !== known)
      outbox.add(preferencesWrite, { id: device.newId(), language }).catch(ignore);
  }

  const session: Session = {
    ...base,
    work,
    tracker,
    sync,
    refusals,

    start() {
      notifyOfAlerts(base);
      keepReminders(base, work, tracker);
      onAbort(signal, preferences.subscribe(shareLanguage));
      shareLanguage();
      void tracker.reconcile();
      void sync.resync();
    },

    async end() {
      lifetime.abort();
      await Promise.all([tracker.stop(), cache.close(), push.gateway.register(null).catch(ignore)]);
    },

    halt: () => lifetime.abort(),
  };
  return session;
}
