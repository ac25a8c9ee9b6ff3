import type { Context } from '../context';
import { queueJobs, type Job } from '../jobs/job';
import type { Mail } from './mailer';

export const sendMail: Job<Mail> = { name: 'send_mail', run: (ctx, mail) => ctx.mailer.send(mail) };

/** The mail waits in PostgreSQL, and is tried again until the mail server takes it. */
export function queueMail(ctx: Context, mails: readonly Mail[]): Promise<void> {
  return queueJobs(ctx, sendMail, mails);
}
