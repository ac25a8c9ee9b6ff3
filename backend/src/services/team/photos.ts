import type { User } from '@shiftlark/core/account/types';
import type { Photo, ShiftPhotos } from '@shiftlark/core/team/types';
import type { Context } from '../../context';
import { prepared } from '../../db/database';
import { notFound } from '../../http/errors';
import { isShiftApproved } from '../attendance/photo-lock';
import { checkSeesShift, seesShift, viewer } from '../rota/shift-access';
import { CONVERSATIONS } from './thread-access';

export const PHOTOS = `
  select p.id, p.shift_id as "shiftId", p.thread_id as "threadId", p.user_id as "userId",
    author.display_name as "authorName", p.kind, p.caption, p.storage_key as "storageKey", p.width, p.height,
    p.taken_at as "takenAt", 'uploaded' as "uploadState"
  from photos p join users author on author.id = p.user_id`;

/** Checks no access: whoever calls it keeps only the photos that the naming record's author took for it. */
export async function photosById(ctx: Context, ids: string[]): Promise<Map<string, Photo>> {
  if (ids.length === 0) return new Map();
  const photos = await ctx.db.rows<Photo>(`${PHOTOS} where p.id = any($1) and p.deleted_at is null`, [ids]);
  return new Map(photos.map((photo) => [photo.id, photo]));
}

/** Oldest first. The caller has checked who may see these shifts. */
export function photosOfShifts(ctx: Context, shiftIds: string[]): Promise<Photo[]> {
  return ctx.db.rows(
    `${PHOTOS} where p.shift_id = any($1) and p.deleted_at is null order by p.taken_at, p.received_at, p.id`,
    [shiftIds],
  );
}

export async function listShiftPhotos(ctx: Context, user: User, shiftId: string): Promise<ShiftPhotos> {
  await checkSeesShift(ctx, user, shiftId);
  const [items, locked] = await Promise.all([photosOfShifts(ctx, [shiftId]), isShiftApproved(ctx, shiftId)]);
  return { items, nextCursor: null, locked };
}

export interface PhotoFiles {
  file: string;
  thumbnail: string;
}

// Whoever received an issue keeps its photos, also after the reporter has moved to another team.
const VISIBLE_FILES = prepared(`
  select p.storage_key as file, p.thumbnail_key as thumbnail from photos p
  where p.id = $4 and p.workspace_id = $2 and p.deleted_at is null and case
    when p.user_id = $1 then true
    when p.kind = 'chat' then exists (${CONVERSATIONS} where mine.id = p.thread_id)
    else ${seesShift('p.shift_id')} or exists (
      select from issues i
      where i.shift_id = p.shift_id and i.user_id = p.user_id and i.recipient_id = $1 and p.id = any(i.photo_ids))
  end`);

export async function findPhotoFiles(ctx: Context, user: User, photoId: string): Promise<PhotoFiles> {
  const files = await ctx.db.first<PhotoFiles>(VISIBLE_FILES, [...viewer(user), photoId]);
  if (!files) throw notFound('photo');
  return files;
}
