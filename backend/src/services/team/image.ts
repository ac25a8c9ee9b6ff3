import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@shiftlark/core/limits';
import sharp from 'sharp';
import { decodeInTurn } from '../../files/decoding';
import { unprocessable } from '../../http/errors';

export interface PreparedImage {
  jpeg: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

const THUMBNAIL_PX = 320;
/** So that the grid of a full shift stays under 600 KB, however busy its pictures are. */
const THUMBNAIL_BYTES = 26_000;
const THUMBNAIL_QUALITY = 72;

const SIGNATURE_BYTES = 12;
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp(hei[cmsx]|hev[cmsx]|m[is]f1)/s;

function refuseDamaged(): never {
  throw unprocessable('damaged_image', 'The image is cut off or damaged. Take the photo again.');
}

/** Goes by the first bytes, so that no other format's decoder ever sees an upload. */
async function checkFormat(path: string): Promise<void> {
  const signature = (await buffer(createReadStream(path, { end: SIGNATURE_BYTES - 1 }))).toString('latin1');
  if (signature === '') throw unprocessable('empty_file', 'The file is empty.');
  if (HEIC.test(signature)) {
    throw unprocessable('heic_not_supported', 'HEIC photos are not accepted. Convert it to JPEG first.');
  }
  if (!JPEG_PNG_OR_WEBP.test(signature)) {
    throw unprocessable('not_an_image', 'The file is not a JPEG, PNG or WebP image.');
  }
}

async function makeThumbnail(jpeg: Buffer, quality: number): Promise<Buffer> {
  const thumbnail = await sharp(jpeg)
    .resize(THUMBNAIL_PX, THUMBNAIL_PX, { withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer();
  if (thumbnail.length <= THUMBNAIL_BYTES || quality === 1) return thumbnail;
  return makeThumbnail(jpeg, Math.floor(quality * 0.7));
}

async function convert(path: string): Promise<PreparedImage> {
  const { data, info } = await sharp(path, { autoOrient: true, failOn: 'error' })
    .resize(LIMITS.photoEdgePx, LIMITS.photoEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimised coding holds the whole image once more, to save 3% of the file.
    .jpeg({ quality: LIMITS.photoQuality * 100, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseDamaged);
  const thumbnail = await makeThumbnail(data, THUMBNAIL_QUALITY);
  return { jpeg: data, thumbnail, width: info.width, height: info.height };
}

/** Turns an upload into an upright JPEG with no metadata, or refuses it with the cause. */
export async function prepareImage(path: string): Promise<PreparedImage> {
  await checkFormat(path);
  const image = await sharp(path, { limitInputPixels: false }).metadata().catch(refuseDamaged);
  return decodeInTurn(image, () => convert(path));
}
