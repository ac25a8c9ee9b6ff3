import type { LiveEvents } from '@shiftlark/core/live';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { useEffect, useState } from 'react';
import { io, type Socket } from 'socket.io-client';
import { coalesce } from './coalesce';
import { refetchChanged } from './query-client';

const REST_BETWEEN_REFETCHES_MS = 750;
const REFUSED_RETRY_MS = 5 * SECOND_MS;
const HEAD_START_MS = SECOND_MS;

const socket: Socket<LiveEvents> = io({ transports: ['websocket'] });

/** Whatever is fetched before the socket listens has to be fetched again after, so the first page waits for this. */
export const socketHeadStart = new Promise<unknown>((resolve) => {
  socket.once('connect', () => resolve(true)).once('connect_error', resolve);
  setTimeout(resolve, HEAD_START_MS);
});

/** Keeps what is on screen up to date for as long as it is mounted. */
export function useLiveUpdates(): { isLost: boolean } {
  const [isLost, setIsLost] = useState(false);
  useEffect(() => {
    const refetch = coalesce(refetchChanged, REST_BETWEEN_REFETCHES_MS);
    let retry: number | undefined;

    function onDown(): void {
      setIsLost(true);
      if (socket.active) return;
      // The server turned us away, and socket.io gives up then. If the session is over, a fetch will say so.
      refetch('workspace');
      retry = window.setTimeout(() => socket.connect(), REFUSED_RETRY_MS);
    }

    socket.on('changed', ({ resource }) => refetch(resource));
    socket.on('resync', () => refetch('everything'));
    socket.on('connect', () => {
      setIsLost(false);
      refetch('everything');
    });
    socket.on('connect_error', onDown);
    socket.on('disconnect', onDown);
    if (!socket.active) socket.connect();
    return () => {
      socket.off().close();
      window.clearTimeout(retry);
    };
  }, []);
  return { isLost };
}
