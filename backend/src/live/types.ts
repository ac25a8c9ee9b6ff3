import type { LiveEvents } from '@shiftlark/core/live';
import type { Server, Socket } from 'socket.io';
import type { Batch } from './announcer';

type FromClients = Record<string, never>;

interface BetweenServers {
  batch: (batch: Batch) => void;
  /** The sender may have lost announcements. */
  resync: () => void;
  probe: () => void;
}

interface SocketData {
  token: string;
  rooms: string[];
  rechecksAtStart: number;
}

export type LiveServer = Server<FromClients, LiveEvents, BetweenServers, SocketData>;
export type LiveSocket = Socket<FromClients, LiveEvents, BetweenServers, SocketData>;
