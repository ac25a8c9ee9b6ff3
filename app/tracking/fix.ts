import type { Fix } from '@shiftlark/core/attendance/types';
import { FIX_DEADLINE_MS, isPrecise, isUsableFix } from '@shiftlark/core/attendance/verification';
import type { Device, Unsubscribe } from '../device';
import { ignore, onAbort } from '../sync/flow';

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

/**
 * Gives the first precise fix or, at the deadline, the best one that is still fresh. It never rejects, since a
 * clock-out goes ahead without a position.
 */
export function getFix(
  device: Pick<Device, 'location' | 'now'>,
  { signal, onFix }: { signal?: AbortSignal; onFix?: (fix: Fix) => void } = {},
): Promise<Fix | null> {
  return new Promise((resolve) => {
    const seen: Fix[] = [];

    function finish(fix: Fix | null): void {
      clearTimeout(deadline);
      stopWatching();
      resolve(fix);
    }

    const deadline = setTimeout(() => {
      const fresh = seen.filter((fix) => isUsableFix(fix, device.now()));
      finish(fresh.sort((a, b) => a.accuracyM - b.accuracyM || b.atMs - a.atMs)[0] ?? null);
    }, FIX_DEADLINE_MS);

    const stopWatching = watchFixes(
      device,
      (fix) => {
        if (!isUsableFix(fix, device.now())) return;
        seen.push(fix);
        onFix?.(fix);
        if (isPrecise(fix)) finish(fix);
      },
      () => finish(null),
    );
    if (signal) onAbort(signal, () => finish(null));
  });
}
