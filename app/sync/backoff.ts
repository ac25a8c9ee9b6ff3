import { MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import { onAbort } from './flow';

const FIRST_WAIT_MS = SECOND_MS;
const LONGEST_WAIT_MS = MINUTE_MS;

interface Backoff {
  /** Arranges one more try, unless one is already due. */
  schedule(atLeastMs?: number): void;
  isWaiting(): boolean;
  cancel(): void;
  /** Makes the next wait a short one again. */
  reset(): void;
}

/** Waits double each time, and vary so that a whole workforce does not come back in the same second. */
export function createBackoff(retry: () => unknown, signal: AbortSignal): Backoff {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waitMs = FIRST_WAIT_MS;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }
  onAbort(signal, cancel);

  return {
    schedule(atLeastMs = 0) {
      if (timer !== undefined || signal.aborted) return;
      const delayMs = Math.min(atLeastMs, LONGEST_WAIT_MS) + (waitMs * (1 + Math.random())) / 2;
      waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
      timer = setTimeout(() => {
        timer = undefined;
        retry();
      }, delayMs);
    },
    isWaiting: () => timer !== undefined,
    cancel,
    reset() {
      waitMs = FIRST_WAIT_MS;
    },
  };
}
