import type { KeyValueStore } from '../device';

const FORMAT_VERSION = 1;

export function encodeRecord(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Null for a record that is damaged, or that a newer app wrote. */
export function decodeRecord<Value>(text: string | null): Value | null {
  try {
    const record = JSON.parse(text ?? '{}') as { version?: number; value?: Value };
    return record.version === FORMAT_VERSION ? (record.value ?? null) : null;
  } catch {
    return null;
  }
}

export async function keysUnder(storage: KeyValueStore, folder: string): Promise<string[]> {
  return (await storage.keys()).filter((key) => key.startsWith(`${folder}/`));
}

/** Android refuses a whole batch over one bad row, so a refused batch is read again row by row. */
export async function rowsUnder(
  storage: KeyValueStore,
  folder: string,
): Promise<{ key: string; text: string | null }[]> {
  const keys = await keysUnder(storage, folder);
  const texts = await storage
    .getMany(keys)
    .catch(() => Promise.all(keys.map((key) => storage.get(key).catch(() => null))));
  return keys.map((key, index) => ({ key, text: texts[index] ?? null }));
}

export interface StoredRecord<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

export function storedRecord<Value>(storage: KeyValueStore, key: string): StoredRecord<Value> {
  return {
    read: async () => decodeRecord<Value>(await storage.get(key)),
    write: (value) => storage.set(key, encodeRecord(value)),
    clear: () => storage.remove([key]),
  };
}

/** Where an account's keys and files start. The outbox outlives a sign-out, and the cache does not. */
export interface AccountFolders {
  outbox: string;
  cache: string;
}

export function foldersOf(userId: string): AccountFolders {
  return { outbox: `${userId}/outbox`, cache: `${userId}/cache` };
}
