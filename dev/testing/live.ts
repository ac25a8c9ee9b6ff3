import { io, type Socket } from 'socket.io-client';
import type { Alert } from '@shiftlark/core/alerts/types';
import type { Change, LiveEvents } from '@shiftlark/core/live';
import type { Client } from './client';

interface Heard {
  socket: Socket<LiveEvents>;
  changes: Change[];
  alerts: Alert[];
}

/** Opens a socket as that person and collects what it hears. Rejects when the server refuses them. */
export async function listenAs({ url, token }: Client): Promise<Heard> {
  const socket: Socket<LiveEvents> = io(url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  const heard: Heard = { socket, changes: [], alerts: [] };
  socket.on('changed', (change) => heard.changes.push(change));
  socket.on('alert', (alert) => heard.alerts.push(alert));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return heard;
}
