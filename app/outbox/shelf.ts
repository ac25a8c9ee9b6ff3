import type { Device } from '../device';
import { decodeRecord, encodeRecord, rowsUnder } from '../store/records';
import { createTurns, ignore } from '../sync/flow';
import { LANE_OF_KIND, type StoredItem } from './types';

/** The outbox on the phone's storage. A key per item keeps adding cheap, and damage to one item its own. */
export interface Shelf {
  /** What cannot be read is counted and left in place, for the newer app that may have written it. */
  load(): Promise<{ items: StoredItem[]; unreadable: number }>;
  save(item: StoredItem): Promise<void>;
  remove(items: readonly StoredItem[]): Promise<void>;
}

function isSendable(item: Partial<StoredItem> | null): item is StoredItem {
  return Boolean(item?.id && item.kind && item.kind in LANE_OF_KIND && item.payload && item.request?.path);
}

export function createShelf({ storage, files }: Pick<Device, 'storage' | 'files'>, folder: string): Shelf {
  const inTurn = createTurns();
  const keyOf = (item: StoredItem): string => `${folder}/items/${item.kind}/${item.id}`;

  /** A kill between keeping a photo and queueing it leaves a file that nothing will ever send. */
  async function sweepPhotos(items: readonly StoredItem[]): Promise<void> {
    const named = new Set(items.map(({ request }) => request.file?.name));
    for (const file of await files.list(`${folder}/photos`)) {
      const name = `${folder}/photos/${file}`;
      if (!named.has(name)) await files.remove(name);
    }
  }

  return {
    async load() {
      const rows = await rowsUnder(storage, `${folder}/items`);
      const items = rows.map(({ text }) => decodeRecord<Partial<StoredItem>>(text)).filter(isSendable);
      const unreadable = rows.length - items.length;
      if (unreadable === 0) await sweepPhotos(items).catch(ignore);
      return { items: items.sort((a, b) => a.seq - b.seq), unreadable };
    },

    save(item) {
      const { id, kind, seq, createdAtMs, payload, request, changes, label, failure } = item;
      const stored: StoredItem = { id, kind, seq, createdAtMs, payload, request, changes, label, failure };
      return inTurn(() => storage.set(keyOf(item), encodeRecord(stored)));
    },

    async remove(items) {
      // The row goes first: a file without its item is only litter, but an item without its file is stuck.
      await inTurn(() => storage.remove(items.map(keyOf)));
      for (const { request } of items) {
        if (request.file) await files.remove(request.file.name).catch(ignore);
      }
    },
  };
}
