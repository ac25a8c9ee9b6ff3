import type { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Context } from '../context';
import { createPool } from '../db/pool';
import type { LiveServer } from './types';

const FIRST_PROBE_MS = 10;
const SLOWEST_PROBE_MS = 500;
const START_PROBES = 20;
const STOP_WAIT_MS = 1000;
/** The adapter's own limit is 8,000, which is one byte more than PostgreSQL takes. */
const MAX_NOTIFY_BYTES = 7999;

/**
 * Joins this process to the others through socket.io's PostgreSQL adapter, and makes up for what the adapter
 * leaves undone: it neither releases a listening connection that has died, nor says that it may have missed
 * something. `onRecovered` runs after any fault, once messages are passing again.
 */
export async function startRelay(
  { settings, log }: Context,
  io: LiveServer,
  onRecovered: () => void,
): Promise<() => Promise<void>> {
  // One connection listens. The other sends.
  const pool = createPool(settings.databaseUrl, 2, log);
  const lent = new Set<pg.PoolClient>();
  let listener: pg.PoolClient | undefined;
  let isHearing = false;
  let state: 'well' | 'recovering' | 'stopped' = 'well';

  /** PostgreSQL sends a notification to its own sender too, so even a lone process hears its probe. */
  async function probeUntilHeard(maxProbes: number): Promise<void> {
    for (let probes = 0; !isHearing && state !== 'stopped' && probes < maxProbes; probes += 1) {
      io.serverSideEmit('probe');
      await sleep(Math.min(FIRST_PROBE_MS * 2 ** probes, SLOWEST_PROBE_MS));
    }
  }

  function recover(): void {
    isHearing = false;
    if (state !== 'well') return;
    state = 'recovering';
    log.warn('live updates interrupted');
    void probeUntilHeard(Infinity).then(() => {
      if (state === 'stopped') return;
      state = 'well';
      log.info('live updates resumed');
      onRecovered();
    });
  }

  function reclaim(client: pg.PoolClient): void {
    if (lent.has(client)) client.release(true);
  }

  /** If a connection drops during its LISTEN, the adapter replaces it twice, which would leave none to send on. */
  function replaceListener(client: pg.PoolClient): void {
    if (listener && lent.has(listener)) {
      reclaim(listener.removeAllListeners('end'));
      recover();
    }
    listener = client;
  }

  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (error, client) => {
    lent.delete(client);
    // The adapter keeps quiet about a large message that it could not send.
    if (error instanceof Error) recover();
  });
  pool.on('connect', (client) => {
    client.on('notification', () => (isHearing = true));
    (client as EventEmitter).on(
      'newListener',
      (event) => event === 'notification' && replaceListener(client),
    );
    client.on('error', recover);
    // A moment later, so that a failed query has released its own client first.
    client.on('end', () => setImmediate(reclaim, client));
  });

  io.adapter(createAdapter(pool, { errorHandler: recover, payloadThreshold: MAX_NOTIFY_BYTES }));
  await probeUntilHeard(START_PROBES);
  if (!isHearing) recover();

  return async () => {
    state = 'stopped';
    // The adapter does not say when it has sent the last announcements, but its pool shows it.
    for (let waitedMs = 0; waitedMs < STOP_WAIT_MS; waitedMs += FIRST_PROBE_MS) {
      if (pool.waitingCount === 0 && pool.totalCount - pool.idleCount <= 1) break;
      await sleep(FIRST_PROBE_MS);
    }
    await io.sockets.adapter.close();
    lent.forEach(reclaim);
    await pool.end();
  };
}
