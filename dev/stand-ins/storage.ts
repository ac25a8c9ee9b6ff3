import type { KeyValueStore, SecretStore } from '../../app/device';
import type { PhoneStore } from './state';

/** Android saves a longer row, and then cannot read it back. */
const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;
const SECRET_KEY = /^[\w.-]+$/;

export function memoryStore(): KeyValueStore {
  const rows = new Map<string, string>();
  return {
    get: async (key) => rows.get(key) ?? null,
    getMany: async (keys) => keys.map((key) => rows.get(key) ?? null),
    set: async (key, value) => void rows.set(key, value),
    remove: async (keys) => keys.forEach((key) => rows.delete(key)),
    keys: async () => [...rows.keys()],
  };
}

export function requireSpace(store: PhoneStore): void {
  if (store.getState().storageFull) throw new Error('No space left on device');
}

function isTooBigToRead(row: string): boolean {
  return (
    row.length * MAX_BYTES_PER_CODE_UNIT > ANDROID_MAX_ROW_BYTES &&
    new TextEncoder().encode(row).length > ANDROID_MAX_ROW_BYTES
  );
}

export function fakeStorage(store: PhoneStore, rows: KeyValueStore): KeyValueStore {
  function readable(row: string | null): string | null {
    if (row && store.getState().platform === 'android' && isTooBigToRead(row)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return row;
  }
  return {
    get: async (key) => readable(await rows.get(key)),
    getMany: async (keys) => (await rows.getMany(keys)).map(readable),
    async set(key, value) {
      requireSpace(store);
      await rows.set(key, value);
    },
    remove: (keys) => rows.remove(keys),
    keys: () => rows.keys(),
  };
}

export function fakeSecrets(store: PhoneStore, rows: KeyValueStore): SecretStore {
  function checked(key: string): string {
    if (!SECRET_KEY.test(key))
      throw new Error('A secret’s key may hold only letters, digits, ".", "-" and "_"');
    if (store.getState().secretsLocked) throw new Error('The keychain is locked');
    return key;
  }
  return {
    get: async (key) => rows.get(checked(key)),
    async set(key, value) {
      requireSpace(store);
      await rows.set(checked(key), value);
    },
    remove: async (key) => rows.remove([checked(key)]),
  };
}
