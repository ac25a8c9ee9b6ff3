import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { queueJobs, type Job } from '../jobs/job';
import type { Mail } from './mailer';

const sendMail: Job<Mail> = {
  name: 'send_mail',
  flagOf: (mail) => mail.userId,
  run: (ctx, mail) => ctx.mailer.send(mail),
};

export const mailJobs: Job[] = [sendMail];

/**
 * The mail waits in PostgreSQL, and is tried again until the mail server takes it. A process that dies just then
 * cannot know that it did, so every try has the same Message-ID, by which a mailbox can drop the copy.
 */
export function queueMail(ctx: Context, mails: readonly Mail[]): Promise<void> {
  const { hostname } = new URL(ctx.settings.publicUrl);
  return queueJobs(
    ctx,
    sendMail,
    mails.map((mail) => ({ ...mail, messageId: `<${randomUUID()}@${hostname}>` })),
  );
}

/** Removes a person's waiting and failed mail, which holds their name and address. */
export async function dropQueuedMail(ctx: Context, person: { id: string }): Promise<void> {
  await ctx.db.run(
    `select from graphile_worker.complete_jobs(array(
       select id from graphile_worker.jobs where task_identifier = $1 and flags ? $2))`,
    [sendMail.name, person.id],
  );
}
