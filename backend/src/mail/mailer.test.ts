import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../config/log';
import type { Settings } from '../config/settings';
import { createMailer } from './mailer';

const MAIL = { userId: '', to: 'amara@example.com', subject: '481516 is your code', text: 'Hello' };

test.each<[string, string, SMTPServerOptions, string]>([
  ['offers no TLS', '?requireTLS=true', { disabledCommands: ['STARTTLS'] }, 'STARTTLS'],
  ['has a certificate that nobody signed', '?requireTLS=true', {}, 'certificate'],
  [
    'refuses the sender',
    '',
    { onMailFrom: (_from, _session, done) => done(new Error('Unknown sender')) },
    'Unknown sender',
  ],
])(
  'when the mail server %s, nothing is sent and the log says why',
  async (_fault, query, options, reason) => {
    const smtp = new SMTPServer({ authOptional: true, disableReverseLookup: true, ...options });
    // A handshake that the client breaks off is an error on this side too.
    smtp.on('error', () => undefined);
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => smtp.close());
    const smtpUrl = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}${query}`;

    let logged = '';
    await createMailer({ smtpUrl, mailFrom: 'shifts@example.com' } as Settings)
      .send(MAIL)
      .catch((err: unknown) => createLog({ write: (line) => (logged += line) }).warn({ err }));
    expect(JSON.parse(logged)).toMatchObject({ err: { message: expect.stringContaining(reason) } });
    expect(logged).not.toContain(MAIL.to);
  },
);
