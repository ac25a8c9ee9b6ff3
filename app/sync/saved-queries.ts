import { sumOf } from '@shiftlark/core/lists';
import { hashKey } from '@tanstack/query-core';
import type { KeyValueStore } from '../device';
import { decodeRecord, encodeRecord, rowsUnder } from '../store/records';
import { createTurns } from './flow';
import type { QueryTraits } from './queries';

const MAX_ROWS = 80;
const MAX_CHARS = 2_000_000;
/** Android cannot read back a row of more than about 2 MB. */
const MAX_ROW_CHARS = 1_500_000;

interface SavedQuery {
  key: readonly unknown[];
  data: unknown;
  updatedAt: number;
}

interface SavedQueries {
  load(): Promise<SavedQuery[]>;
  /** Makes room by dropping the queries saved longest ago, and gives their hashes. */
  save(
    query: SavedQuery,
    isInUse: (hash: string) => boolean,
    abridge: QueryTraits['abridge'],
  ): Promise<string[]>;
  /** Resolves once no write is under way. */
  idle(): Promise<void>;
}

function encodeToFit(query: SavedQuery, abridge: QueryTraits['abridge']): string | null {
  for (let { data } = query; data !== undefined; data = abridge?.(data as never)) {
    const text = encodeRecord({ ...query, data });
    if (text.length <= MAX_ROW_CHARS) return text;
  }
  return null;
}

/** The phone's copy of the query cache: a row per query, bounded so that it never crowds out the outbox. */
export function createSavedQueries(
  storage: KeyValueStore,
  folder: string,
  signal: AbortSignal,
): SavedQueries {
  const inTurn = createTurns();
  /** By hash, oldest first. */
  const rows = new Map<string, { chars: number; data: unknown }>();
  const keyOf = (hash: string): string => `${folder}/${hash}`;

  function surplus(isInUse: (hash: string) => boolean): string[] {
    let chars = sumOf([...rows.values()], (row) => row.chars);
    const dropped: string[] = [];
    for (const [hash, row] of rows) {
      if (chars <= MAX_CHARS && rows.size - dropped.length <= MAX_ROWS) break;
      if (isInUse(hash)) continue;
      dropped.push(hash);
      chars -= row.chars;
    }
    return dropped;
  }

  return {
    async load() {
      const saved = (await rowsUnder(storage, folder)).flatMap(({ text }) => {
        const query = decodeRecord<SavedQuery>(text);
        return query && text ? [{ ...query, chars: text.length }] : [];
      });
      saved.sort((a, b) => a.updatedAt - b.updatedAt);
      for (const query of saved) rows.set(hashKey(query.key), query);
      return saved;
    },

    save: (query, isInUse, abridge) =>
      inTurn(async () => {
        if (signal.aborted) throw new Error('The session has ended.');
        const hash = hashKey(query.key);
        if (rows.get(hash)?.data === query.data) return [];
        const text = encodeToFit(query, abridge);
        if (!text) return [];

        await storage.set(keyOf(hash), text);
        rows.delete(hash);
        rows.set(hash, { chars: text.length, data: query.data });
        const dropped = surplus((other) => other === hash || isInUse(other));
        for (const other of dropped) rows.delete(other);
        if (dropped.length > 0) await storage.remove(dropped.map(keyOf));
        return dropped;
      }),

    idle: () => inTurn(() => Promise.resolve()),
  };
}
