import { NotSavedError } from '../api/errors';
import type { Device } from '../device';
import { ignore } from '../sync/flow';
import { createCourier, type CourierOptions } from './courier';
import { stopsEveryLane, type Setback } from './delivery';
import { createItemTable, type ItemTable } from './item-table';
import { routePointsWrite } from './route-batches';
import { createShelf } from './shelf';
import { LANE_OF_KIND, type Identified, type Queued, type StoredItem } from './types';
import type { Write } from './writes';

/** One account's queue. Every write passes through it, with or without signal. */
export interface Outbox extends Pick<ItemTable, 'store' | 'get' | 'all' | 'ofKind' | 'count'> {
  /** How many saved items this version of the app cannot read. They are kept for one that can. */
  unreadable: number;
  itemsOf<Payload extends Identified>(write: Write<Payload>): Queued<Payload>[];
  /** Resolves once the item is saved on the phone, and rejects with `NotSavedError` if it cannot be. */
  add<Payload extends Identified>(write: Write<Payload>, payload: Payload): Promise<void>;
  /** Tries every lane now, without waiting for its next retry. */
  flush(): Promise<void>;
  /** Gives what stopped the clock events, or null once none is waiting. */
  flushClockEvents(): Promise<Setback | null>;
  retry(id: string): Promise<void>;
  /** Only ever the worker's own decision. */
  discard(id: string): Promise<void>;
  /** Lets go of received items, once saved data from the server contains them. */
  forget(items: readonly Queued[]): Promise<void>;
}

interface OutboxOptions extends CourierOptions {
  device: Pick<Device, 'now' | 'newId' | 'storage' | 'files'>;
  folder: string;
}

const toQueued = (item: StoredItem): Queued => ({
  ...item,
  state: item.failure ? 'failed' : 'queued',
  reply: null,
});

export async function openOutbox(options: OutboxOptions): Promise<Outbox> {
  const shelf = createShelf(options.device, options.folder);
  const { items, unreadable } = await shelf.load();
  const table = createItemTable();
  table.add(items.map(toQueued));
  const lanes = createCourier(table, shelf, options);
  let lastSeq = items.at(-1)?.seq ?? 0;

  function itemsOf<Payload extends Identified>(write: Write<Payload>): Queued<Payload>[] {
    return table.ofKind(write.kind) as Queued<Payload>[];
  }

  async function forget(done: readonly Queued[]): Promise<void> {
    table.remove(done);
    await shelf.remove(done);
  }

  return {
    store: table.store,
    get: table.get,
    all: table.all,
    ofKind: table.ofKind,
    count: table.count,
    unreadable,
    itemsOf,
    forget,
    flushClockEvents: lanes.clock.flush,

    async add(write, payload) {
      if (table.get(payload.id)?.kind === write.kind) return;
      const item: StoredItem = {
        id: payload.id,
        kind: write.kind,
        seq: ++lastSeq,
        createdAtMs: options.device.now(),
        payload,
        request: write.request(payload),
        changes: write.changes(payload),
        label: write.label?.(payload) || null,
        failure: null,
      };
      await shelf.save(item).catch((cause: unknown) => {
        throw new NotSavedError(cause);
      });
      table.add([toQueued(item)]);

      // The worker is waiting to hear about a clock event, so it does not sit out an earlier one's backoff.
      if (item.kind === 'clock_event') void lanes.clock.flush();
      else lanes[LANE_OF_KIND[item.kind]].wake();
    },

    async flush() {
      if (stopsEveryLane(await lanes.clock.flush())) return;
      await Promise.all([lanes.general.flush(), lanes.route.flush(), lanes.photos.flush()]);
    },

    async retry(id) {
      const item = table.get(id);
      if (item?.state !== 'failed') return;
      table.update([item], { state: 'queued', failure: null });
      await shelf.save({ ...item, failure: null }).catch(ignore);
      void lanes[LANE_OF_KIND[item.kind]].flush();
    },

    async discard(id) {
      const item = table.get(id);
      if (!item) return;
      await forget([item, ...itemsOf(routePointsWrite).filter(({ payload }) => payload.clockInId === id)]);
    },
  };
}
