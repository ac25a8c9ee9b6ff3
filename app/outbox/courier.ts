import type { Api } from '../api/client';
import type { Device } from '../device';
import { createBackoff } from '../sync/backoff';
import { coalesced, ignore } from '../sync/flow';
import { deliver, firstWaiting, stopsEveryLane, type Outcome, type Parcel, type Setback } from './delivery';
import type { ItemTable } from './item-table';
import { nextRouteBatch } from './route-batches';
import type { Shelf } from './shelf';
import type { Failure, LaneName, Queued } from './types';

const UPLOAD_RETRIES = 3;
const UPLOAD_FAILED: Failure = { code: 'upload_failed', message: 'The photo could not be uploaded.' };

export interface CourierOptions {
  device: Pick<Device, 'now' | 'newId'>;
  api: Pick<Api, 'send' | 'get'>;
  signal: AbortSignal;
  isOnline(): boolean;
  /** While it is, route points gather into larger batches. */
  isRouteRecording(): boolean;
  onReceived(): void;
  onFailed(item: Queued): void;
}

export interface Lane {
  /** Sends now, and gives what stopped it, or null once the lane has nothing more to send. */
  flush(): Promise<Setback | null>;
  /** Sends unless a retry is already due. */
  wake(): void;
}

/** Carries the table's items to the server, lane by lane. */
export function createCourier(
  table: ItemTable,
  shelf: Shelf,
  options: CourierOptions,
): Record<LaneName, Lane> {
  const { device, api, signal } = options;
  const failedUploads = new Map<string, number>();

  function nextParcel(lane: LaneName): Parcel | null {
    if (lane !== 'route') return firstWaiting(table.inLane(lane));
    const moreToCome = options.isRouteRecording();
    return nextRouteBatch(table, { nowMs: device.now(), moreToCome, newId: () => device.newId() });
  }

  /** An upload gives up after its retries, but a try counts only if the server is there to be reached. */
  async function limitUploadRetries({ id }: Parcel, outcome: Outcome): Promise<Outcome> {
    const counts =
      outcome.result === 'busy' ||
      (outcome.result === 'unreachable' && (await api.get('/health').then(() => true, ignore)));
    if (!counts) return outcome;

    const failures = (failedUploads.get(id) ?? 0) + 1;
    failedUploads.set(id, failures);
    if (failures <= UPLOAD_RETRIES) return outcome;
    failedUploads.delete(id);
    return { result: 'refused', failure: UPLOAD_FAILED };
  }

  async function send(parcel: Parcel): Promise<Setback | null> {
    if (parcel.request.file && options.isOnline()) table.update(parcel.items, { state: 'sending' });
    const tried = await deliver(api, parcel);
    const outcome = parcel.request.file ? await limitUploadRetries(parcel, tried) : tried;

    switch (outcome.result) {
      case 'received':
        // The receipt is not saved. After a kill the item is sent again, and the server knows it by its id.
        table.update(parcel.items, { state: 'received', reply: outcome.body });
        options.onReceived();
        return null;
      case 'refused':
        for (const item of table.update(parcel.items, { state: 'failed', failure: outcome.failure })) {
          await shelf.save(item).catch(ignore);
          options.onFailed(item);
        }
        return null;
      default:
        table.update(parcel.items, { state: 'queued' });
        return outcome;
    }
  }

  function createLane(name: LaneName): Lane {
    const backoff = createBackoff(() => flush(), signal);

    async function drain(): Promise<Setback | null> {
      if (name !== 'clock' && nextParcel('clock') && nextParcel(name)) {
        const setback = await lanes.clock.flush();
        if (stopsEveryLane(setback)) return setback;
      }
      for (let parcel = nextParcel(name); parcel; parcel = nextParcel(name)) {
        const setback = await send(parcel);
        if (setback) return setback;
        backoff.reset();
        if (name === 'clock') lanes.route.wake();
      }
      return null;
    }

    const flush = coalesced(async () => {
      backoff.cancel();
      const setback = await drain();
      if (setback) backoff.schedule(setback.retryAfterMs);
      return setback;
    });

    return {
      flush,
      wake() {
        if (!backoff.isWaiting()) void flush();
      },
    };
  }

  const lanes: Record<LaneName, Lane> = {
    clock: createLane('clock'),
    general: createLane('general'),
    photos: createLane('photos'),
    route: createLane('route'),
  };
  return lanes;
}
