import { LIMITS } from '@shiftlark/core/limits';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { tooLarge } from '../http/errors';

/** Enough for 50 megapixels, unless they are progressive and have full-size colour or 16 bits as well. */
const MOST_HELD_BYTES = 4 * LIMITS.photoPixels;

// No image is read twice, so a cache would only hold memory and deleted files.
sharp.cache(false);
/** Uploads wait on disk for their turn, so a crew's worth of them needs the memory of one. */
const inTurn = pLimit(1);

/** Most images are decoded a few lines at a time. A progressive one is held whole, a JPEG at two bytes a sample. */
function heldBytesPerPixel({ format, isProgressive, channels, depth, chromaSubsampling }: Metadata): number {
  if (!isProgressive) return 0;
  if (format === 'jpeg') return 2 * (chromaSubsampling === '4:2:0' ? channels / 2 : channels);
  return depth === 'uchar' ? channels : 2 * channels;
}

/** Runs `decode` when no other image is being decoded, or refuses an image that is too large for it. */
export function decodeInTurn<Result>(image: Metadata, decode: () => Promise<Result>): Promise<Result> {
  const { width, height } = image;
  if (width * height > LIMITS.photoPixels) {
    throw tooLarge(`The image is ${width}×${height}. The limit is ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
  if (width * height * heldBytesPerPixel(image) > MOST_HELD_BYTES) {
    throw tooLarge('This progressive image is too large to open. Save it smaller, or as an ordinary JPEG.');
  }
  return inTurn(decode);
}
