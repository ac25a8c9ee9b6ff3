import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStore, Picture } from '../../app/device';
import { camera } from '../../native/camera';
import type { Lens, Shot } from '../stand-ins/camera';
import type { Disk } from '../stand-ins/files';

/** The keys under `prefix`, so that several phones can share one browser. */
export function browserStore(prefix: string): KeyValueStore {
  const inFull = (key: string): string => prefix + key;
  return {
    get: (key) => AsyncStorage.getItem(inFull(key)),
    getMany: async (names) => (await AsyncStorage.multiGet(names.map(inFull))).map(([, value]) => value),
    set: (key, value) => AsyncStorage.setItem(inFull(key), value),
    remove: (names) => AsyncStorage.multiRemove(names.map(inFull)),
    async keys() {
      const all = await AsyncStorage.getAllKeys();
      return all.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

export function browserDisk(databaseName: string): Disk {
  const files = createStore(databaseName, 'files');
  const addresses = new Map<string, string>();

  function forgetAddress(name: string): void {
    const address = addresses.get(name);
    if (address) URL.revokeObjectURL(address);
    addresses.delete(name);
  }

  const read = async (name: string): Promise<Blob | null> => (await get<Blob>(name, files)) ?? null;
  return {
    read,
    write: (name, content) => set(name, content, files).then(() => forgetAddress(name)),
    remove: (name) => del(name, files).then(() => forgetAddress(name)),
    names: () => keys<string>(files),
    async uriOf(name) {
      const content = await read(name);
      if (!content) return null;
      const address = addresses.get(name) ?? URL.createObjectURL(content);
      addresses.set(name, address);
      return address;
    },
  };
}

async function withContent(picture: Picture): Promise<Shot> {
  return { ...picture, content: await (await fetch(picture.uri)).blob() };
}

/** The real adapter: in a browser its camera is a file chooser, and it resizes on a canvas. */
export const browserLens: Lens = {
  async capture() {
    const picture = await camera.capture();
    return picture && withContent(picture);
  },
  toJpeg: async (shot, options) => withContent(await camera.toJpeg(shot, options)),
};
