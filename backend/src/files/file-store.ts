import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { unavailable, type ApiError } from '../http/errors';

export interface FileStore {
  /** Gives the new file's key once it would survive a power cut. Write its row after that. */
  save(workspaceId: string, content: Buffer | { path: string }): Promise<string>;
  read(key: string): Promise<Buffer>;
  open(key: string): Promise<{ size: number; stream: Readable }>;
  /** Call it after the row is gone. A file that is already missing is no error. */
  remove(key: string): Promise<void>;
}

export function storageUnavailable(cause: unknown): ApiError {
  return unavailable(
    'storage_unavailable',
    'The server cannot reach its files just now. Try again shortly.',
    cause,
  );
}

function refuse(cause: unknown): never {
  throw storageUnavailable(cause);
}

async function syncFolder(folder: string): Promise<void> {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function createFileStore(root: string): FileStore {
  async function save(workspaceId: string, content: Buffer | { path: string }): Promise<string> {
    const name = randomUUID();
    const key = `${workspaceId}/${name.slice(0, 2)}/${name}`;
    const target = path.join(root, key);
    const folder = path.dirname(target);
    const draft = `${target}.part`;

    await mkdir(folder, { recursive: true, mode: 0o750 });
    try {
      const data = Buffer.isBuffer(content) ? content : chunksOf(content.path);
      await writeFile(draft, data, { flush: true, mode: 0o640 });
      await rename(draft, target);
    } catch (error) {
      await rm(draft, { force: true });
      throw error;
    }
    // A name is only as durable as the folders that lead to it.
    await Promise.all([folder, path.dirname(folder), root].map(syncFolder));
    return key;
  }

  return {
    save: (workspaceId, content) => save(workspaceId, content).catch(refuse),
    read: (key) => readFile(path.join(root, key)).catch(refuse),
    remove: (key) => rm(path.join(root, key), { force: true }).catch(refuse),
    async open(key) {
      const handle = await open(path.join(root, key)).catch(refuse);
      return { size: (await handle.stat()).size, stream: handle.createReadStream() };
    },
  };
}

/** Opens the file only once someone reads, so a write that never starts leaves nothing open. */
async function* chunksOf(file: string): AsyncGenerator<Buffer> {
  yield* createReadStream(file);
}
