import type { Fix } from '@shiftlark/core/attendance/types';
import { FIX_DEADLINE_MS, isPrecise, isUsableFix } from '@shiftlark/core/attendance/verification';
import { SECOND_MS } from '@shiftlark/core/time/units';
import type { Device, Unsubscribe } from '../device';
import { ignore, onAbort } from '../sync/flow';

/** How close a fix's time is to the right time when it was taken just now, by a clock that is right. */
const JUST_NOW_MS = 10 * SECOND_MS;

/**
 * Android may time a fix by the satellites and not by the phone. On a phone whose clock is wrong, such a fix would
 * pass for stale or fall outside the stint. `offsetMs` is server minus phone.
 */
export function onPhoneClock(fixes: readonly Fix[], nowMs: number, offsetMs: number | null): readonly Fix[] {
  if (!offsetMs) return fixes;
  const ageMs = nowMs - Math.max(...fixes.map(({ atMs }) => atMs));
  const isBySatellites = Math.abs(ageMs + offsetMs) < Math.min(JUST_NOW_MS, Math.abs(ageMs));
  return isBySatellites ? fixes.map((fix) => ({ ...fix, atMs: fix.atMs - offsetMs })) : fixes;
}

/** The watch takes a moment to start, and is removed even if it is no longer wanted by then. */
export function watchFixes(
  { location }: Pick<Device, 'location'>,
  onFix: (fix: Fix) => void,
  onRefused: () => void = ignore,
): Unsubscribe {
  let isWanted = true;
  const started = location.watch((fix) => {
    if (isWanted) onFix(fix);
  });
  started.catch(onRefused);
  return () => {
    if (isWanted) started.then((stop) => stop(), ignore);
    isWanted = false;
  };
}

interface Search {
  signal?: AbortSignal;
  onFix?: (fix: Fix) => void;
  clockOffsetMs?: number | null;
}

/**
 * Gives the first precise fix or, at the deadline, the best one that is still fresh. It never rejects, since a
 * clock-out goes ahead without a position.
 */
export function getFix(
  device: Pick<Device, 'location' | 'now'>,
  { signal, onFix, clockOffsetMs = null }: Search = {},
): Promise<Fix | null> {
  return new Promise((resolve) => {
    const seen: Fix[] = [];
    const endMs = device.now() + FIX_DEADLINE_MS;

    function finish(fix: Fix | null): void {
      clearTimeout(deadline);
      stopWatching();
      resolve(fix);
    }

    const deadline = setTimeout(() => {
      const fresh = seen.filter((fix) => isUsableFix(fix, endMs));
      finish(fresh.sort((a, b) => a.accuracyM - b.accuracyM || b.atMs - a.atMs)[0] ?? null);
    }, FIX_DEADLINE_MS);

    const stopWatching = watchFixes(
      device,
      (reported) => {
        const [fix = reported] = onPhoneClock([reported], device.now(), clockOffsetMs);
        // The timer stands still in a pocket, and a later fix says nothing of where the tap was made.
        if (device.now() > endMs || !isUsableFix(fix, device.now())) return;
        seen.push(fix);
        onFix?.(fix);
        if (isPrecise(fix)) finish(fix);
      },
      () => finish(null),
    );
    if (signal) onAbort(signal, () => finish(null));
  });
}
