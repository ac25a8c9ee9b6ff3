import type { Context } from '../context';

/** Work outside a request. After a failure or a crash it runs again, so it must be safe to repeat. */
export interface Job<Payload = unknown> {
  /** In snake_case. */
  name: string;
  /** A crontab time in UTC, for a job that runs by itself. One process runs each occurrence. */
  cron?: string;
  /** Labels a queued run, so that it can be found again. */
  flagOf?(payload: Payload): string;
  run(ctx: Context, payload: Payload): Promise<unknown>;
}

/** Queues one run for each payload. In a transaction they commit or roll back with it. */
export async function queueJobs<Payload>(
  ctx: Context,
  job: Job<Payload>,
  payloads: readonly Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  await ctx.db.run(
    `select count(*) from graphile_worker.add_jobs(array(
       select ($1, payload, null, null, null, null, null, array_remove(array[flag], null))::graphile_worker.job_spec
       from rows from (json_array_elements($2), unnest($3::text[])) as run(payload, flag)))`,
    [job.name, JSON.stringify(payloads), payloads.map((payload) => job.flagOf?.(payload))],
  );
}
