import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { LOOPBACK } from '../settings';
import type { Inbox } from './inbox';
import type { Mail } from './types';

const SHOWN = 100;

const asText = ({ to, subject, text, receivedAt }: Mail): string =>
  `To: ${to}\nDate: ${receivedAt}\nSubject: ${subject}\n\n${text.trim()}\n`;

/** Shows the inbox as plain text at `/`, and gives it to the pages at `origins` as JSON at `/messages`. */
export async function serveInbox(inbox: Inbox, port: number, origins: string[]): Promise<() => void> {
  const latest = (): Mail[] => inbox.messages.slice(0, SHOWN);
  const server = express()
    .get('/messages', cors({ origin: origins }), (_request, response) => void response.json(latest()))
    .get('/', (_request, response) => {
      const page = latest()
        .map(asText)
        .join(`\n${'─'.repeat(72)}\n\n`);
      response
        .set('refresh', '5')
        .type('text/plain')
        .send(page || 'No mail yet.');
    })
    .listen(port, LOOPBACK);
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}
