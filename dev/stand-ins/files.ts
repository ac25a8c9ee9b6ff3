import type { Files, Transfer } from '../../app/device';
import { record, type PhoneStore } from './state';
import { requireSpace } from './storage';

/** The documents folder, as a flat list of relative names. */
export interface Disk {
  read(name: string): Promise<Blob | null>;
  write(name: string, content: Blob): Promise<void>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
  uriOf(name: string): Promise<string | null>;
}

/** The cache folder, by each file's address. */
export type CacheFolder = Map<string, Blob>;

export function memoryDisk(): Disk {
  const files = new Map<string, Blob>();
  return {
    read: async (name) => files.get(name) ?? null,
    write: async (name, content) => void files.set(name, content),
    remove: async (name) => void files.delete(name),
    names: async () => [...files.keys()],
    uriOf: async (name) => (files.has(name) ? `file:///documents/${name}` : null),
  };
}

export function existing(content: Blob | null | undefined, name: string): Blob {
  if (!content) throw new Error(`No such file: ${name}`);
  return content;
}

export function fakeFiles(store: PhoneStore, disk: Disk, cache: CacheFolder, send: typeof fetch): Files {
  function request({ url, headers, signal }: Transfer, init?: RequestInit): Promise<Response> {
    if (!store.getState().signal) throw new Error('Network request failed');
    return send(url, { ...init, headers, signal });
  }
  return {
    async keep(cacheUri, name) {
      const content = existing(cache.get(cacheUri), cacheUri);
      requireSpace(store);
      await disk.write(name, content);
      cache.delete(cacheUri);
    },
    uriOf: (name) => disk.uriOf(name),
    async list(folder) {
      return (await disk.names())
        .filter((name) => name.startsWith(`${folder}/`))
        .map((name) => name.slice(folder.length + 1))
        .filter((name) => !name.includes('/'));
    },
    async remove(target) {
      const doomed = (await disk.names()).filter((name) => name === target || name.startsWith(`${target}/`));
      await Promise.all(doomed.map((name) => disk.remove(name)));
    },
    async upload(transfer) {
      const content = existing(await disk.read(transfer.name), transfer.name);
      const body = new FormData();
      for (const [field, value] of Object.entries(transfer.fields)) body.append(field, value);
      body.append('file', new Blob([content], { type: 'image/jpeg' }), transfer.name.split('/').at(-1));
      const reply = await request(transfer, { method: 'POST', body });
      return { status: reply.status, headers: Object.fromEntries(reply.headers), body: await reply.text() };
    },
    async download(transfer) {
      const reply = await request(transfer);
      const content = await reply.blob();
      if (!reply.ok) throw new Error(`Unable to download a file: response has status ${reply.status}`);
      requireSpace(store);
      await disk.write(transfer.name, content);
      transfer.onProgress?.(1);
    },
    async sharePdf(name, fileName) {
      record(store, 'shared', { fileName, bytes: existing(await disk.read(name), name).size });
    },
  };
}
