import type { Alert } from '@shiftlark/core/alerts/types';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import type { SessionBase } from '../store/session';
import { createBackoff } from './backoff';
import { coalesced, ignore, onAbort, waitAtMost } from './flow';
import { PREFETCHED, prefetches } from './prefetches';
import { touches, type Subject } from './queries';
import { createSocket } from './socket';

/** How long a socket that never dropped is trusted to have told of every change. */
const TRUST_SOCKET_MS = 6 * HOUR_MS;
/** Trouble that returns sooner than this is the same trouble, and the waits keep growing. */
const CALM_MS = 2 * MINUTE_MS;
/** A receipt waits this long for the write's announcement, so that one refetch serves both. */
const GATHER_MS = 150;
/** While a backlog goes out, a refetch after each of its writes would double the requests. */
const BACKLOG_GATHER_MS = SECOND_MS;
const SOCKET_HEAD_START_MS = SECOND_MS;

const ALERTS: Subject = { resource: 'alert', id: null };
/** All that a phone in a pocket has a use for. */
const IN_POCKET: Subject[] = [{ resource: 'shift', id: null }, ALERTS];

/** Keeps the phone and the server in step. Nothing here rejects: what fails is tried again by itself. */
export interface Sync {
  /** Sends what is queued and fetches everything again: at launch, on reconnecting, and on a pull to refresh. */
  resync: () => Promise<void>;
  /** Sends what is queued, and resyncs unless the phone is in step. */
  catchUp(): Promise<void>;
  /** Whether the socket has been listening since a resync that is still good. */
  isInStep(): boolean;
  /** Takes the place of the retry timers, which Android pauses in the background. */
  nudge(): Promise<void>;
  /** Asks whether the server still answers, and still knows the session. */
  probe(): void;
  /** Refetches what the changes touch, and what received writes have changed. */
  changed(changes: readonly Subject[]): void;
}

export function createSync(
  session: SessionBase,
  { token, onAlert }: { token(): Promise<string>; onAlert(alert: Alert): void },
): Sync {
  const { userId, device, clock, connection, cache, outbox, account, signal } = session;
  const ownAccount: Subject[] = [
    { resource: 'account', id: null },
    { resource: 'workspace', id: null },
    { resource: 'person', id: userId },
  ];
  const retry = createBackoff(() => resync(), signal);
  let troubleAtMs = -Infinity;
  /** The last resync that the socket has been listening since. */
  let inStep: { atMs: number; whole: boolean } | null = null;
  let isAllWanted = false;
  let isAwaitingSocket = false;
  let announced: Subject[] = [];
  let gathering: ReturnType<typeof setTimeout> | undefined;

  /** The saved data was current for as long as the socket was heard, and its age counts from then. */
  function fallOutOfStep(): void {
    const currentAtMs = clock.now() - socket.silentMs();
    if (inStep && currentAtMs > (account.getState().syncedAtMs ?? 0)) account.markSynced(currentAtMs);
    inStep = null;
  }

  function retryLater(): void {
    if (Math.abs(device.now() - troubleAtMs) > CALM_MS) retry.reset();
    troubleAtMs = device.now();
    fallOutOfStep();
    retry.schedule();
  }

  const refreshAccount = (): Promise<boolean> =>
    account.refresh().then(
      () => true,
      () => false,
    );
  const probe = (): void => void refreshAccount();

  const absorbChanges = coalesced(async () => {
    const received = outbox.all().filter((item) => item.state === 'received');
    const written = received.flatMap((item) => item.changes);
    const heard = announced;
    announced = [];
    const [failed, isAccountCurrent] = await Promise.all([
      cache.refresh(heard, written),
      !touches([...heard, ...written], ownAccount) || refreshAccount(),
    ]);
    if (!isAccountCurrent) failed.push(...ownAccount);
    if (failed.length > 0) retryLater();
    if (touches(heard, PREFETCHED)) void prefetch();

    const absorbed = received.filter((item) => !touches(item.changes, failed));
    if (absorbed.length > 0 && !signal.aborted) await outbox.forget(absorbed).catch(ignore);
  });

  function changed(changes: readonly Subject[]): void {
    announced.push(...changes);
    const absorb = (): void => {
      clearTimeout(gathering);
      gathering = undefined;
      void absorbChanges();
    };
    const isCatchingUp = outbox.count('clock_event', 'queued') + outbox.count('task_tick', 'queued') > 1;
    if (isCatchingUp) gathering ??= setTimeout(absorb, BACKLOG_GATHER_MS);
    else if (changes.length === 0 && device.lifecycle.isOnScreen())
      gathering ??= setTimeout(absorb, GATHER_MS);
    else absorb();
  }

  const prefetch = coalesced(() => Promise.allSettled(prefetches.map((run) => run(session))));

  const isRecent = (atMs: number): boolean => Math.abs(device.now() - atMs) < TRUST_SOCKET_MS;

  const getInStep = coalesced(async () => {
    const mayKeep = !isAllWanted;
    isAllWanted = false;
    retry.cancel();
    void outbox.flush();
    // Whatever is fetched before the socket listens has to be fetched again after, so it gets a head start.
    isAwaitingSocket = true;
    await waitAtMost(SOCKET_HEAD_START_MS, socket.connect());
    isAwaitingSocket = false;

    const wasListening = socket.isConnected();
    const whole = device.lifecycle.isOnScreen();
    const isAnswered = !whole || (await refreshAccount());
    if (!isAnswered) return retryLater();
    // What was fetched in the pocket is still good, if the socket has been heard ever since.
    const kept = mayKeep && inStep && socket.isConnected() && isRecent(inStep.atMs) ? inStep : null;
    const failed = await (whole ? cache.refreshAllBut(kept ? IN_POCKET : []) : cache.refresh(IN_POCKET));
    if (failed.length > 0) return retryLater();

    account.markSynced(clock.now());
    inStep = wasListening && socket.isConnected() ? { atMs: kept?.atMs ?? device.now(), whole } : null;
    if (whole) void prefetch();
    await absorbChanges();
  });

  function resync(): Promise<void> {
    isAllWanted = true;
    return getInStep();
  }

  function isInStep(): boolean {
    if (!inStep || !socket.isConnected()) return false;
    return !device.lifecycle.isOnScreen() || (inStep.whole && isRecent(inStep.atMs));
  }

  const socket = createSocket({
    url: device.serverUrl,
    token,
    signal,
    connected() {
      if (!isAwaitingSocket) void resync();
    },
    resync: () => void resync(),
    changed: (change) => changed([change]),
    alert(alert) {
      onAlert(alert);
      changed([ALERTS]);
    },
    lost() {
      fallOutOfStep();
      probe();
    },
  });

  onAbort(
    signal,
    () => clearTimeout(gathering),
    connection.subscribe(({ online }) => {
      if (!online) retryLater();
    }),
  );

  return {
    resync,
    probe,
    changed,
    isInStep,

    async catchUp() {
      await Promise.all([outbox.flush(), !isInStep() && getInStep()]);
    },

    nudge() {
      void socket.connect();
      return outbox.flush();
    },
  };
}
