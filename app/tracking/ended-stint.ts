import { storedRecord } from '../store/records';
import type { SessionBase } from '../store/session';
import type { Work, WorkState } from '../store/work';
import { ignore, onAbort } from '../sync/flow';

export interface EndedStint {
  restored: Promise<void>;
  clockInId(): string | null;
}

/**
 * The stint that was last clocked out of on this phone. A wrong clock can put that clock-out before the clock-in,
 * so that the server shows the stint as open, and that must neither restart the route nor let a late fix in.
 */
export function rememberEndedStint({ device, folder, signal }: SessionBase, work: Work): EndedStint {
  // Beside the outbox, it outlives a sign-out. An updated phone may still have it in the cache.
  const record = storedRecord<string>(device.storage, `${folder.outbox}/ended-stint`);
  const cached = storedRecord<string>(device.storage, `${folder.cache}/ended-stint`);
  let clockInId: string | null = null;

  function follow({ taps }: WorkState): void {
    const ended = taps.clock.findLast(({ payload }) => payload.type === 'out')?.payload.stint?.clockInId;
    if (!ended || ended === clockInId) return;
    clockInId = ended;
    record.write(ended).catch(ignore);
  }
  follow(work.store.getState());
  onAbort(signal, work.store.subscribe(follow));

  return {
    restored: record
      .read()
      .then((saved) => saved ?? cached.read())
      .then((saved) => void (clockInId ??= saved), ignore),
    clockInId: () => clockInId,
  };
}
