import { io, type Socket } from 'socket.io-client';
import type { LiveEvents } from '@shiftlark/core/live';
import { createBackoff, onAbort } from './flow';

export interface LiveSocket {
  /** Connects now, unless it is connected or on its way. */
  connect(): void;
  isConnected(): boolean;
}

interface SocketOptions extends LiveEvents {
  url: string;
  token(): Promise<string>;
  signal: AbortSignal;
  /** The connection dropped or was turned away, which may mean no signal or an ended session. */
  lost(): void;
}

/** socket.io gives up when the server drops or refuses it, so all reconnecting is done here instead. */
export function createSocket(options: SocketOptions): LiveSocket {
  const { signal } = options;
  const socket: Socket<LiveEvents> = io(options.url, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    auth: (send) =>
      void options.token().then(
        (token) => send({ token }),
        () => send({}),
      ),
  });
  const backoff = createBackoff(connect, signal);
  let isDown = true;

  function connect(): void {
    if (!isDown || signal.aborted) return;
    isDown = false;
    backoff.cancel();
    socket.connect();
  }

  function goDown(): void {
    isDown = true;
    backoff.schedule();
  }

  socket.on('connect', () => {
    backoff.reset();
    options.resync();
  });
  socket.on('disconnect', () => {
    goDown();
    if (!signal.aborted) options.lost();
  });
  socket.on('connect_error', () => {
    goDown();
    // A network that only blocks WebSockets leaves the socket active, and says nothing about the server.
    if (!socket.active) options.lost();
  });
  socket.on('changed', options.changed);
  socket.on('alert', options.alert);
  socket.on('resync', options.resync);
  onAbort(signal, () => socket.disconnect());

  return { connect, isConnected: () => socket.connected };
}
