import type { WorkerEvents } from 'graphile-worker';
import type { Context } from '../context';

/** Far more than can be waiting to be ticked off at once. */
const REMEMBERED_JOBS = 200;

/**
 * When graphile-worker cannot write a job's outcome it stops, and leaves the job locked, to be run again
 * hours later. Gives the function to call between runners, which ticks off what was done and frees the rest.
 */
export function trackLooseEnds(ctx: Context, events: WorkerEvents): () => Promise<void> {
  let runnerIds: string[] = [];
  let doneJobIds: string[] = [];
  events.on('pool:create', ({ workerPool }) => runnerIds.push(workerPool.id));
  events.on('job:success', ({ job }) => (doneJobIds = [...doneJobIds.slice(-REMEMBERED_JOBS), job.id]));

  return async () => {
    if (runnerIds.length === 0) return;
    await ctx.transaction(async ({ db }) => {
      await db.run('select graphile_worker.force_unlock_workers($1)', [runnerIds]);
      await db.run('select from graphile_worker.complete_jobs($1)', [doneJobIds]);
    });
    runnerIds = [];
  };
}

/**
 * Resolves when a fetch has failed and a later one has found the queue empty. The failed one may have locked a job
 * and lost only its reply, so it is time to start afresh. Only the latest call's promise resolves.
 */
export function fetchingAgain(events: WorkerEvents): Promise<unknown> {
  events.removeAllListeners('worker:getJob:error').removeAllListeners('worker:getJob:empty');
  return new Promise((resolve) =>
    events.once('worker:getJob:error', () => events.once('worker:getJob:empty', resolve)),
  );
}
