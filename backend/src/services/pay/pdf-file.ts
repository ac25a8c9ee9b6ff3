import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { UploadedFile } from '../../http/route';

/** PDF readers look this far from each end of a file for its opening and closing marks. */
const MARK_REACH = 1024;

const readFrom = (path: string, start: number): Promise<Buffer> =>
  buffer(createReadStream(path, { start, end: start + MARK_REACH }));

/** Only the outer marks are checked, since a PDF with a password cannot be opened here. */
export async function faultOfPdf({
  path,
  size,
}: UploadedFile): Promise<{ code: string; message: string } | null> {
  if (size === 0) return { code: 'empty_file', message: 'This file is empty.' };
  if (!(await readFrom(path, 0)).includes('%PDF-'))
    return { code: 'not_a_pdf', message: 'This file is not a PDF.' };
  if (!(await readFrom(path, Math.max(0, size - MARK_REACH))).includes('%%EOF'))
    return { code: 'damaged_pdf', message: 'This PDF is cut short. Save or download it again.' };
  return null;
}

export async function sha256Of({ path }: UploadedFile): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}
