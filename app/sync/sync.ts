import type { Alert } from '@shiftlark/core/alerts/types';
import { HOUR_MS, MINUTE_MS } from '@shiftlark/core/time/units';
import type { SessionBase } from '../store/session';
import { coalesced, createBackoff, ignore, onAbort } from './flow';
import { prefetches } from './prefetches';
import { touches, type Subject } from './queries';
import { createSocket } from './socket';

/** How long a socket that never dropped is trusted to have told of every change. */
const TRUST_SOCKET_MS = 6 * HOUR_MS;
/** Trouble that returns sooner than this is the same trouble, and the waits keep growing. */
const CALM_MS = 2 * MINUTE_MS;
/** A write's receipt and its announcement come a moment apart, and one refetch serves both. */
const GATHER_MS = 150;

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
  let announced: Subject[] = [];
  let gathering: ReturnType<typeof setTimeout> | undefined;

  function retryLater(): void {
    if (Math.abs(device.now() - troubleAtMs) > CALM_MS) retry.reset();
    troubleAtMs = device.now();
    inStep = null;
    retry.schedule();
  }

  const absorbChanges = coalesced(async () => {
    const received = outbox.all().filter((item) => item.state === 'received');
    const written = received.flatMap((item) => item.changes);
    const heard = announced;
    announced = [];
    await Promise.all([
      cache.refresh(heard, written),
      touches([...heard, ...written], ownAccount) && account.refresh(),
    ]);
    if (received.length > 0 && !signal.aborted) await outbox.forget(received);
  });

  function changed(changes: readonly Subject[]): void {
    announced.push(...changes);
    const absorb = (): void => {
      gathering = undefined;
      absorbChanges().catch(retryLater);
    };
    if (device.lifecycle.isOnScreen()) gathering ??= setTimeout(absorb, GATHER_MS);
    else absorb();
  }

  const prefetch = coalesced(() => Promise.allSettled(prefetches.map((run) => run(session))));

  const resync = coalesced(async () => {
    retry.cancel();
    socket.connect();
    void outbox.flush();
    const wasListening = socket.isConnected();
    const onScreen = device.lifecycle.isOnScreen();
    try {
      await Promise.all(
        onScreen ? [account.refresh(), cache.refresh('everything')] : [cache.refresh(IN_POCKET)],
      );
      account.markSynced(clock.now());
      inStep = wasListening && socket.isConnected() ? { atMs: device.now(), whole: onScreen } : null;
      if (onScreen) void prefetch();
      await absorbChanges();
    } catch {
      retryLater();
    }
  });

  function isInStep(): boolean {
    if (!inStep) return false;
    const isRecent = Math.abs(device.now() - inStep.atMs) < TRUST_SOCKET_MS;
    return !device.lifecycle.isOnScreen() || (inStep.whole && isRecent);
  }

  function probe(): void {
    account.refresh().catch(ignore);
  }

  const socket = createSocket({
    url: device.serverUrl,
    token,
    signal,
    resync: () => void resync(),
    changed: (change) => changed([change]),
    alert(alert) {
      onAlert(alert);
      changed([ALERTS]);
    },
    lost() {
      inStep = null;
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
      await Promise.all([outbox.flush(), !isInStep() && resync()]);
    },

    nudge() {
      socket.connect();
      return outbox.flush();
    },
  };
}
