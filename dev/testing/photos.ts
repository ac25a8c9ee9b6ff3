import { randomUUID } from 'node:crypto';
import type { Photo } from '@shiftlark/core/team/types';
import sharp, { type JpegOptions, type Sharp } from 'sharp';
import type { Client, Reply } from './client';

export function plainPicture(width = 64, height = 48, background = 'teal'): Sharp {
  return sharp({ create: { width, height, background, channels: 3 } });
}

/** Uploads a Before photo, unless `fields` say otherwise. */
export async function sendPhoto(
  person: Client,
  fields: Record<string, string>,
  content?: Buffer,
): Promise<Reply<Photo>> {
  return person.upload(
    '/photos',
    { id: randomUUID(), kind: 'before', takenAt: '2027-06-09T09:00:00Z', ...fields },
    { content: content ?? (await plainPicture().jpeg().toBuffer()), name: 'photo.jpg' },
  );
}

/** A small JPEG whose header says that it has this many pixels. */
export async function claimingSize(width: number, height: number, options?: JpegOptions): Promise<Buffer> {
  const jpeg = await plainPicture().jpeg(options).toBuffer();
  const sizeAt = jpeg.indexOf(Buffer.from([0xff, options?.progressive ? 0xc2 : 0xc0])) + 5;
  jpeg.writeUInt16BE(height, sizeAt);
  jpeg.writeUInt16BE(width, sizeAt + 2);
  return jpeg;
}
