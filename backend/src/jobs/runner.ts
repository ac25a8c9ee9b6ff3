import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { Context } from '../context';
import { createPool, pooledDatabase } from '../db/pool';
import { startHeartbeat } from './heartbeat';
import type { Job } from './job';
import { fetchingAgain, trackLooseEnds } from './loose-ends';

/** Few, so that jobs never take the connections that requests need. */
const CONCURRENT_JOBS = 3;
const CRON_PRIORITY = -1;

/** graphile-worker's own lines quote a failure's message, which our log must not hold. */
export const quietLogger = new Logger(() => () => undefined);

function toTask(ctx: Context, job: Job): Task {
  return async (payload, { job: { attempts } }) => {
    try {
      await job.run(ctx, payload);
    } catch (err) {
      ctx.log.error({ job: job.name, attempts, err }, 'job failed');
      throw err;
    }
  };
}

/** Runs queued and timed jobs until the function that it gives is called. */
export function startJobs(ctx: Context, jobs: Job[], onProcessLost?: () => void): () => Promise<void> {
  const pgPool = createPool(ctx.settings.databaseUrl, CONCURRENT_JOBS, ctx.log);
  const events = new EventEmitter();
  const tieLooseEnds = trackLooseEnds(ctx, events);
  const stopHeartbeat = startHeartbeat(pooledDatabase(pgPool), ctx.log, events, onProcessLost);
  const options: RunnerOptions = {
    events,
    pgPool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger: quietLogger,
    // Unbatched, a job's outcome is written with nobody waiting, and a failed write ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map((job) => [job.name, toTask(ctx, job)])),
    // Timed work goes first: a no-show alert must not wait behind a thousand invitations.
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) =>
        cron ? { task: name, match: cron, options: { priority: CRON_PRIORITY } } : [],
      ),
    ),
  };
  const stopping = new AbortController();
  const stopped = new Promise((resolve) => stopping.signal.addEventListener('abort', resolve));

  // The runner gives up after some database faults, so it is started again for as long as we run.
  async function keepRunning(): Promise<void> {
    while (!stopping.signal.aborted) {
      try {
        await tieLooseEnds();
        const needsFreshStart = fetchingAgain(events);
        const runner = await run({ ...options });
        if (await Promise.race([runner.promise, stopped, needsFreshStart])) {
          // `stop` fails on a runner that is already stopping, and need not wait for its jobs.
          await Promise.allSettled([runner.stop(), runner.promise]);
        }
        await tieLooseEnds();
      } catch (err) {
        ctx.log.warn({ err }, 'job runner interrupted');
      }
      await Promise.race([sleep(SECOND_MS, undefined, { ref: false }), stopped]);
    }
  }
  const running = keepRunning();

  return async () => {
    stopping.abort();
    await running;
    await stopHeartbeat();
    await pgPool.end();
  };
}
