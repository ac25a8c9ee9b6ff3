import { SECOND_MS } from '@shiftlark/core/time/units';
import { createTransport } from 'nodemailer';
import type { Settings } from '../config/settings';

export interface Mail {
  userId: string;
  to: string;
  subject: string;
  text: string;
  messageId?: string;
}

export interface Mailer {
  /** Settles within `SEND_DEADLINE_MS`. Anything but a sign-in code goes through `queueMail`. */
  send(mail: Mail): Promise<void>;
}

/** The app gives up on a request after 15 s, and must hear of a failure before that. */
const SEND_DEADLINE_MS = 12 * SECOND_MS;
const STEP_TIMEOUT_MS = 8 * SECOND_MS;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const isLoopback = LOOPBACK.test(new URL(smtpUrl).hostname);
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopback,
    // A local relay often offers STARTTLS with a certificate that nobody signed.
    ignoreTLS: isLoopback,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text, messageId }) {
      // nodemailer limits each step, but not their sum.
      let timer: NodeJS.Timeout | number | undefined;
      const deadline = new Promise((_resolve, reject) => {
        timer = setTimeout(() => reject(new Error('The mail server is too slow.')), SEND_DEADLINE_MS);
      });
      const sending = transport.sendMail({
        from: mailFrom,
        to: { name: '', address: to },
        subject,
        text,
        messageId,
      });
      await Promise.race([sending, deadline]).finally(() => clearTimeout(timer));
    },
  };
}
