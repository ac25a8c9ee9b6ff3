import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../settings';
import type { Mail } from './types';

export interface Inbox {
  smtpUrl: string;
  /** Newest first. A mail is here before its sender hears that it was accepted. */
  messages: Mail[];
  messagesTo(email: string): Mail[];
  stop(): Promise<void>;
  /** Listens again on the same port after `stop`. */
  resume(): Promise<void>;
}

async function listen(port: number, keep: (mail: Mail) => void): Promise<SMTPServer> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', messageId }) => {
        const code = /\b\d{6}\b/.exec(subject)?.[0] ?? null;
        for (const { address } of envelope.rcptTo) {
          keep({ to: address, subject, text, messageId, code, receivedAt: new Date().toISOString() });
        }
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail resets its connection, which is no fault of the inbox.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, LOOPBACK), 'listening');
  return smtp;
}

/** A real SMTP server on a free loopback port that keeps what it is sent. */
export async function startInbox(onMail?: (mail: Mail) => void): Promise<Inbox> {
  const messages: Mail[] = [];
  const keep = (mail: Mail): void => {
    messages.unshift(mail);
    onMail?.(mail);
  };
  let smtp = await listen(0, keep);
  const { port } = smtp.server.address() as AddressInfo;
  return {
    smtpUrl: `smtp://${LOOPBACK}:${port}`,
    messages,
    messagesTo: (email) => messages.filter(({ to }) => to.toLowerCase() === email.toLowerCase()),
    stop: () => new Promise((stopped) => smtp.close(stopped)),
    async resume() {
      smtp = await listen(port, keep);
    },
  };
}
