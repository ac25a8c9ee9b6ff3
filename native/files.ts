import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../app/device';

const UNSAFE_IN_FILE_NAME = /[\\/:*?"<>|#%[\]^]/g;

const fileAt = (name: string): File => new File(Paths.document, name);
const sharedCopiesOf = (name: string): string => `${name}.shared`;

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function keep(cacheUri: string, name: string): Promise<void> {
  await new File(cacheUri).move(withFolder(fileAt(name)), { overwrite: true });
}

export const files: Files = {
  keep,
  async uriOf(name) {
    const file = fileAt(name);
    return file.exists ? file.uri : null;
  },
  async list(name) {
    const folder = new Directory(Paths.document, name);
    if (!folder.exists) return [];
    return folder.list().flatMap((entry) => (entry instanceof File ? [entry.name] : []));
  },
  async remove(name) {
    for (const path of [name, sharedCopiesOf(name)]) {
      [new Directory(Paths.document, path), fileAt(path)].find((entry) => entry.exists)?.delete();
    }
  },
  async upload({ name, url, headers, fields, signal }) {
    const reply = await fileAt(name).upload(url, {
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      parameters: fields,
      headers,
      signal,
      // An iOS background session waits for a network instead of failing, and the outbox does the retrying.
      sessionType: 'foreground',
    });
    const lowered = Object.entries(reply.headers).map(
      ([header, value]) => [header.toLowerCase(), value] as const,
    );
    return { ...reply, headers: Object.fromEntries(lowered) };
  },
  async download({ name, url, headers, signal, onProgress }) {
    // Android streams straight into the target, so a lost signal would leave half a file there.
    const partial = new File(Paths.cache, randomUUID());
    try {
      await File.downloadFileAsync(url, partial, {
        headers,
        signal,
        onProgress({ bytesWritten, totalBytes }) {
          if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
        },
      });
      await keep(partial.uri, name);
    } finally {
      if (partial.exists) partial.delete();
    }
  },
  async sharePdf(name, fileName) {
    // The share sheet shows a file's own name. The copy sits beside the original, and is removed with it.
    const copy = withFolder(fileAt(`${sharedCopiesOf(name)}/${fileName.replace(UNSAFE_IN_FILE_NAME, '-')}`));
    await fileAt(name).copy(copy, { overwrite: true });
    await shareAsync(copy.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
