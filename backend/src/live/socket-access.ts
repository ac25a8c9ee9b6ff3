import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@shiftlark/core/time/units';
import type { Settings } from '../config/settings';
import type { Context } from '../context';
import { readSessionCookie } from '../http/console-cookie';
import type { Authenticator } from '../services/account/callers';
import { roomOf } from './announcer';
import type { LiveServer, LiveSocket } from './types';

const RECHECKED_AT_ONCE = 200;

function tokenOf(settings: Settings, { auth, headers }: LiveSocket['handshake']): string | undefined {
  if (typeof auth.token === 'string') return auth.token;
  // CORS does not cover a WebSocket, so any page could open one with the console's cookie.
  const { origin = '', host, cookie } = headers;
  const isOurPage =
    URL.canParse(origin) && [host, new URL(settings.publicUrl).host].includes(new URL(origin).host);
  return isOurPage ? readSessionCookie(settings, cookie) : undefined;
}

/**
 * Lets in the sockets of those who are signed in, each to its own rooms. Gives the function that checks
 * sockets again, closing those whose session has ended.
 */
export function guardSockets(
  ctx: Context,
  io: LiveServer,
  authenticator: Authenticator,
): (sockets: LiveSocket[]) => Promise<void> {
  let rechecks = 0;

  async function roomsOf(token: string): Promise<string[]> {
    const identity = await authenticator.identify(token);
    if (!identity || identity.via === 'api_key' || identity.user.deactivatedAt) return [];
    const { id, workspaceId, isAdmin } = identity.user;
    return [roomOf.user(id), roomOf.workspace(workspaceId), ...(isAdmin ? [roomOf.admins(workspaceId)] : [])];
  }

  async function recheck(socket: LiveSocket): Promise<void> {
    const rooms = await roomsOf(socket.data.token);
    if (rooms.length === 0 || !socket.connected) return void socket.disconnect(true);
    for (const room of socket.data.rooms) if (!rooms.includes(room)) await socket.leave(room);
    socket.data.rooms = rooms;
    await socket.join(rooms);
  }

  async function recheckAll(sockets: LiveSocket[]): Promise<void> {
    let next = 0;
    while (next < sockets.length) {
      try {
        const some = sockets.slice(next, next + RECHECKED_AT_ONCE);
        await Promise.all(some.filter((socket) => socket.connected).map(recheck));
        next += RECHECKED_AT_ONCE;
      } catch (err) {
        ctx.log.warn({ err }, 'sockets not yet rechecked');
        await sleep(SECOND_MS, undefined, { ref: false });
      }
    }
  }

  async function admit(socket: LiveSocket): Promise<Error | undefined> {
    const token = tokenOf(ctx.settings, socket.handshake) ?? '';
    socket.data = { token, rechecksAtStart: rechecks, rooms: token ? await roomsOf(token) : [] };
    return socket.data.rooms.length === 0 ? new Error('unauthorized') : undefined;
  }

  io.use((socket, next) => void admit(socket).then(next, () => next(new Error('unavailable'))));
  io.on('connection', (socket) => {
    void socket.join(socket.data.rooms);
    // A sign-out that was announced during the handshake found this socket in no room.
    if (socket.data.rechecksAtStart !== rechecks) void recheckAll([socket]);
  });

  return (sockets) => {
    rechecks += 1;
    return recheckAll(sockets);
  };
}
