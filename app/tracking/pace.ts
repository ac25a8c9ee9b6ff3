import type { Fix, Geofence } from '@shiftlark/core/attendance/types';
import { haversineM, positionOf, reachesSite } from '@shiftlark/core/attendance/verification';
import { MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';

const MOVING_INTERVAL_MS = 10 * SECOND_MS;
const STILL_INTERVAL_MS = 30 * SECOND_MS;
const STILL_AFTER_MS = 5 * MINUTE_MS;
const STILL_WITHIN_M = 25;

/** How often to ask for a fix. Long indoor work needs fewer, which spares the battery. */
interface Pace {
  intervalMs(): number;
  observe(fix: Fix, site: Geofence): void;
  reset(): void;
}

export function createPace(): Pace {
  let settledAt: Fix | null = null;
  let stillMs = 0;

  function reset(): void {
    settledAt = null;
    stillMs = 0;
  }

  return {
    reset,
    intervalMs: () => (stillMs >= STILL_AFTER_MS ? STILL_INTERVAL_MS : MOVING_INTERVAL_MS),
    observe(fix, site) {
      const position = positionOf(fix);
      if (!position) return;
      if (!reachesSite(position, site)) return reset();
      // Indoors a fix wanders by as much as its own accuracy without anyone moving.
      const hasMoved = settledAt && haversineM(settledAt, fix) > Math.max(STILL_WITHIN_M, position.accuracyM);
      if (!settledAt || hasMoved) settledAt = fix;
      stillMs = fix.atMs - settledAt.atMs;
    },
  };
}
