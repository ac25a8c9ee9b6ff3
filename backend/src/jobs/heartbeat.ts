import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@shiftlark/core/time/units';
import type { WorkerEvents } from 'graphile-worker';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { Database } from '../db/database';

const BEAT_MS = 5 * SECOND_MS;
const LOST_AFTER_MS = 20 * SECOND_MS;
const TOO_LONG_AGO = `now() - interval '${LOST_AFTER_MS} milliseconds'`;

/** Frees the jobs that no living process holds, which graphile-worker would leave for 4 hours. Counts the dead. */
export async function buryLostProcesses(db: Database): Promise<number> {
  await db.run(
    `select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
     where locked_at < ${TOO_LONG_AGO}
       and not exists (select from processes where runner_id = locked_by and seen_at >= ${TOO_LONG_AGO})
     having count(*) > 0`,
  );
  return db.run(`delete from processes where seen_at < ${TOO_LONG_AGO}`);
}

/** Shows that this process is alive, and watches the others, until the function that it gives is called. */
export function startHeartbeat(
  db: Database,
  log: Logger,
  events: WorkerEvents,
  onProcessLost?: () => void,
): () => Promise<void> {
  const id = randomUUID();
  const inTurn = pLimit(1);
  let runnerId: string | undefined;
  let lastBeatMs = -Infinity;
  let steadySinceMs = 0;

  async function beat(): Promise<void> {
    await db.run(
      `insert into processes (id, runner_id, seen_at) values ($1, $2, now())
       on conflict (id) do update set runner_id = $2, seen_at = now()`,
      [id, runnerId],
    );
    if (performance.now() - lastBeatMs > 1.5 * BEAT_MS) steadySinceMs = performance.now();
    lastBeatMs = performance.now();
    // After an outage of the database everyone looks dead, so the others get their time to show otherwise.
    if (lastBeatMs - steadySinceMs < LOST_AFTER_MS || (await buryLostProcesses(db)) === 0) return;
    log.warn('a process ended without stopping');
    onProcessLost?.();
  }

  const warn = (err: unknown): void => log.warn({ err }, 'heartbeat not written');
  const beatSoon = (): void => void (inTurn.pendingCount === 0 && inTurn(beat).catch(warn));
  const timer = setInterval(beatSoon, BEAT_MS);
  events.on('pool:create', ({ workerPool }) => {
    runnerId = workerPool.id;
    beatSoon();
  });

  return async () => {
    clearInterval(timer);
    await inTurn(() => db.run('delete from processes where id = $1', [id])).catch(warn);
  };
}
