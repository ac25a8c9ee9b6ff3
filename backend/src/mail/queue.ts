import type { Context } from '../context';
import { queueJobs, type Job } from '../jobs/job';
import type { Mail } from './mailer';

const sendMail: Job<Mail> = {
  name: 'send_mail',
  flagOf: (mail) => mail.userId,
  run: (ctx, mail) => ctx.mailer.send(mail),
};

/** Sending takes seconds, so a mail held for minutes belongs to a killed process. Left alone it would wait 4 hours. */
const freeStrandedMail: Job = {
  name: 'free_stranded_mail',
  cron: '*/5 * * * *',
  run: (ctx) =>
    ctx.db.run(
      `select graphile_worker.force_unlock_workers(array(
         select locked_by from graphile_worker.jobs
         where task_identifier = $1 and locked_at < now() - interval '15 minutes'))`,
      [sendMail.name],
    ),
};

export const mailJobs: Job[] = [sendMail, freeStrandedMail];

/** The mail waits in PostgreSQL, and is tried again until the mail server takes it. */
export function queueMail(ctx: Context, mails: readonly Mail[]): Promise<void> {
  return queueJobs(ctx, sendMail, mails);
}

/** Removes a person's waiting and failed mail, which holds their name and address. */
export async function dropQueuedMail(ctx: Context, person: { id: string }): Promise<void> {
  await ctx.db.run(
    `select from graphile_worker.complete_jobs(array(
       select id from graphile_worker.jobs where task_identifier = $1 and flags ? $2))`,
    [sendMail.name, person.id],
  );
}
