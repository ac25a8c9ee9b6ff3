import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../dev/testing/server';
import { dropQueuedMail, mailJobs, queueMail } from '../mail/queue';
import { buryLostProcesses } from './heartbeat';
import { queueJobs, type Job } from './job';
import { startJobs } from './runner';

const server = await startTestServer({ log: pino({ enabled: false }) });
const { ctx, inbox } = server;
afterAll(() => server.stop());

const queued = (name: string) =>
  ctx.db.rows('select attempts, locked_by from graphile_worker.jobs where task_identifier = $1', [name]);

const mailTo = (userId: string) => ({
  userId,
  to: `${userId}@example.com`,
  subject: 'Your shift',
  text: 'It has moved.',
});

test('one person’s waiting mail can be dropped', async () => {
  await queueMail(ctx, ['ben', 'dana', 'ben'].map(mailTo));
  await dropQueuedMail(ctx, { id: 'ben' });
  expect(await queued('send_mail')).toHaveLength(1);
  await dropQueuedMail(ctx, { id: 'dana' });
  expect(await queued('send_mail')).toEqual([]);
});

test('mail outlives a mail server that is down, and a process that was killed while sending it', async () => {
  onTestFinished(startJobs(ctx, mailJobs));
  await inbox.stop();
  await queueMail(ctx, [mailTo('amara')]);
  await expect
    .poll(() => ctx.db.run('select from graphile_worker.jobs where last_error is not null'))
    .toBe(1);

  const { messageId } = await ctx.db.one<{ messageId: string }>(
    `select payload ->> 'messageId' as "messageId" from graphile_worker._private_jobs`,
  );
  const strand = `update graphile_worker._private_jobs
    set locked_by = 'killed', locked_at = now() - interval '1 minute', run_at = now()
    where last_error is not null and locked_by is null`;
  await expect.poll(() => ctx.db.run(strand)).toBe(1);
  await inbox.resume();
  await ctx.db.run(`insert into processes values (gen_random_uuid(), 'killed', now() + interval '1 hour')`);
  expect(await buryLostProcesses(ctx.db)).toBe(0);
  expect(await queued('send_mail')).toMatchObject([{ locked_by: 'killed' }]);

  await ctx.db.run(`update processes set seen_at = now() - interval '1 minute' where runner_id = 'killed'`);
  await buryLostProcesses(ctx.db);

  await expect.poll(() => queued('send_mail')).toEqual([]);
  expect(inbox.messagesTo('amara@example.com')).toMatchObject([{ messageId }]);
});

test('a job whose connection drops as it is ticked off is ticked off later, and runs once', async () => {
  let runs = 0;
  let finish = () => {};
  const finished = new Promise<void>((resolve) => (finish = resolve));
  const job: Job = {
    name: 'count',
    run() {
      runs += 1;
      return finished;
    },
  };
  await queueJobs(ctx, job, [{}]);
  onTestFinished(startJobs(ctx, [job]));
  await expect.poll(() => runs).toBe(1);

  await ctx.transaction(async (tx) => {
    await tx.db.run('select from graphile_worker._private_jobs for update');
    finish();
    const dropWaiting = `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event = 'transactionid'`;
    await expect.poll(() => ctx.db.run(dropWaiting)).toBe(1);
  });

  await expect.poll(() => queued('count')).toEqual([]);
  expect(runs).toBe(1);
});
