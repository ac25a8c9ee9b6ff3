import { io, type Socket } from 'socket.io-client';
import { createBackoff } from './backoff';
import type { LiveEvents } from '@shiftlark/core/live';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { ignore, onAbort } from './flow';

/** The server pings every 25 s. */
const SILENCE_MS = MINUTE_MS;

interface LiveSocket {
  /** Connects now, unless it is connected or on its way. Resolves when the attempt has ended, either way. */
  connect(): Promise<void>;
  isConnected(): boolean;
  /** How long ago the server was last heard over it. */
  silentMs(): number;
}

interface SocketOptions extends LiveEvents {
  url: string;
  token(): Promise<string>;
  signal: AbortSignal;
  connected(): void;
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
  /** Set from the start of an attempt until the connection is gone again. */
  let attempt: Promise<void> | null = null;
  let endAttempt = ignore;
  let heardAtMs = 0;

  const silentMs = (): number => Date.now() - heardAtMs;
  // A suspended app misses its own timeout, and wakes believing in a connection that is long gone.
  const isConnected = (): boolean => socket.connected && silentMs() < SILENCE_MS;

  function connect(): Promise<void> {
    if (signal.aborted) return Promise.resolve();
    if (socket.connected && !isConnected()) socket.disconnect();
    return (attempt ??= new Promise((resolve) => {
      endAttempt = resolve;
      backoff.cancel();
      socket.connect();
    }));
  }

  function goDown(): void {
    endAttempt();
    attempt = null;
    backoff.schedule();
  }

  socket.io.on('ping', () => (heardAtMs = Date.now()));
  socket.on('connect', () => {
    heardAtMs = Date.now();
    backoff.reset();
    options.connected();
    endAttempt();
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

  return { connect, isConnected, silentMs };
}
