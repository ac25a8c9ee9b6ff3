import type { Context } from '../context';
import { queueJobs, type Job } from '../jobs/job';

const removeFiles: Job<{ keys: string[] }> = {
  name: 'remove_files',
  async run(ctx, { keys }) {
    for (const key of keys) await ctx.files.remove(key);
  },
};

export const fileJobs: Job[] = [removeFiles];

/**
 * Runs a transaction that gives the keys of the files it has let go of, and then removes them. The job commits with
 * the transaction, so neither a crash nor a fault of the disk leaves someone's file behind.
 */
export async function releasingFiles(
  ctx: Context,
  release: (tx: Context) => Promise<string[]>,
): Promise<string[]> {
  const keys = await ctx.transaction(async (tx) => {
    const released = await release(tx);
    if (released.length > 0) await queueJobs(tx, removeFiles, [{ keys: released }]);
    return released;
  });
  await removeFiles
    .run(ctx, { keys })
    .catch((err: unknown) => ctx.log.warn({ err }, 'files left for a job to remove'));
  return keys;
}
