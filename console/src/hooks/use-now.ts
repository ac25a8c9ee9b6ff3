import { SECOND_MS } from '@shiftlark/core/time/units';
import { useEffect, useState } from 'react';
import { serverNowMs } from '../api/client';

/** The server's time in milliseconds, by default fresh enough for a display in minutes. */
export function useNow(everyMs = 15 * SECOND_MS): number {
  const [nowMs, setNowMs] = useState(serverNowMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(serverNowMs()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return nowMs;
}
