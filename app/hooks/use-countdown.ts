import { useState } from 'react';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { useRuntime } from '../store/hooks';
import { useNow } from './use-now';

/** Counts down from the moment that it is first used. */
export function useCountdown(lengthMs: number): { secondsLeft: number; restart: () => void } {
  const { clock } = useRuntime();
  const [startMs, setStartMs] = useState(() => clock.now());
  const elapsedMs = Math.max(0, useNow() - startMs);
  return {
    secondsLeft: Math.max(0, Math.ceil((lengthMs - elapsedMs) / SECOND_MS)),
    restart: () => setStartMs(clock.now()),
  };
}
