import { randomUUID } from 'node:crypto';
import type { Photo } from '@shiftlark/core/team/types';
import sharp, { type Sharp } from 'sharp';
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
