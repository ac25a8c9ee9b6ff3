import type { Server as HttpServer } from 'node:http';
import { MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import { Server } from 'socket.io';
import type { Context } from '../context';
import type { Authenticator } from '../services/account/callers';
import { roomOf, type Batch } from './announcer';
import { startRelay } from './relay';
import { guardSockets } from './socket-access';
import type { LiveServer, LiveSocket } from './types';

interface Sockets {
  /** Tells the sockets of every process. */
  send(batch: Batch): void;
  /** Announcements may have been lost, so the sockets of every process are told to fetch again. */
  resyncEveryone: () => void;
  /** Drops this process's sockets in a way that makes them reconnect, to another. */
  dropAll(): void;
  stop(): Promise<void>;
}

/** Also keeps "last synced" true of a phone that is connected but has had nothing to fetch. */
const RECHECK_INTERVAL_MS = 4 * MINUTE_MS;

export async function startSockets(
  ctx: Context,
  server: HttpServer,
  authenticator: Authenticator,
): Promise<Sockets> {
  const io: LiveServer = new Server(server, {
    transports: ['websocket'],
    serveClient: false,
    connectTimeout: 15 * SECOND_MS,
    // A client sends its token and nothing else.
    maxHttpBufferSize: 4096,
  });
  const recheck = guardSockets(ctx, io, authenticator);
  const recheckEveryone = (): Promise<void> => recheck([...io.sockets.sockets.values()]);

  function socketsOf(userId: string): LiveSocket[] {
    const ids = io.sockets.adapter.rooms.get(roomOf.user(userId)) ?? [];
    return [...ids].flatMap((id) => io.sockets.sockets.get(id) ?? []);
  }

  async function emit({ changes, alerts, recheckedUserIds }: Batch): Promise<void> {
    if (recheckedUserIds.length > 0) await recheck(recheckedUserIds.flatMap(socketsOf));
    for (const { rooms, ...change } of changes) {
      if (rooms.some((room) => io.sockets.adapter.rooms.has(room)))
        io.local.to(rooms).emit('changed', change);
    }
    for (const alert of alerts) {
      for (const socket of socketsOf(alert.userId)) socket.emit('alert', alert);
    }
  }

  // In turn, so that nothing slips past a check on someone who has just lost the right to hear it.
  let emitting = Promise.resolve();
  function deliver(batch: Batch): void {
    emitting = emitting
      .then(() => emit(batch))
      .catch((err: unknown) => ctx.log.error({ err }, 'batch not delivered'));
  }

  async function resync(): Promise<void> {
    await recheckEveryone();
    io.local.emit('resync');
  }

  function resyncEveryone(): void {
    io.serverSideEmit('resync');
    void resync();
  }

  io.on('batch', deliver);
  io.on('resync', () => void resync());
  const stopRelay = await startRelay(ctx, io, resyncEveryone);
  const timer = setInterval(() => void recheckEveryone(), RECHECK_INTERVAL_MS);

  return {
    send(batch) {
      io.serverSideEmit('batch', batch);
      deliver(batch);
    },
    resyncEveryone,
    dropAll: () => void io.engine.close(),
    stop() {
      clearInterval(timer);
      return stopRelay();
    },
  };
}
