import type { User } from '@shiftlark/core/account/types';
import { LIMITS } from '@shiftlark/core/limits';
import { photosLeft } from '@shiftlark/core/team/photos';
import type { PhotoUpload } from '@shiftlark/core/team/schemas';
import type { Photo } from '@shiftlark/core/team/types';
import type { Context } from '../../context';
import { ConnectionError } from '../../db/errors';
import { releasingFiles } from '../../files/removal';
import { conflict, notFound } from '../../http/errors';
import type { Written } from '../../http/written';
import { isShiftApproved } from '../attendance/photo-lock';
import { findOwnShift, shiftWatchers } from '../rota/shift-access';
import { prepareImage, type PreparedImage } from './image';
import { PHOTOS, type PhotoFiles } from './photos';
import { takeTurn } from './take-turn';
import { CONVERSATIONS, findConversation, type Conversation } from './thread-access';

type Home = Pick<Photo, 'shiftId' | 'threadId'>;

function homeOf({ kind, shiftId, threadId }: PhotoUpload): Home {
  return kind === 'chat'
    ? { shiftId: null, threadId: threadId ?? null }
    : { shiftId: shiftId ?? null, threadId: null };
}

/** Finds a deleted photo too, so that a repeat of its upload is answered and stores nothing. */
async function findUploaded(ctx: Context, user: User, id: string): Promise<Photo | undefined> {
  const photo = await ctx.db.first<Photo>(`${PHOTOS} where p.id = $1`, [id]);
  if (photo && photo.userId !== user.id) throw notFound('photo');
  return photo;
}

async function checkRoom(ctx: Context, shiftId: string, photoId: string): Promise<void> {
  const { count } = await ctx.db.one<{ count: number }>(
    'select count(*) from photos where shift_id = $1 and deleted_at is null and id <> $2',
    [shiftId, photoId],
  );
  if (photosLeft(count) === 0) {
    throw conflict('photo_limit', `A shift holds at most ${LIMITS.photosPerShift} photos.`);
  }
}

async function announce(
  ctx: Context,
  user: User,
  photoId: string,
  { shiftId, threadId }: Home,
): Promise<void> {
  if (!shiftId) {
    const thread = await ctx.db.first<Conversation>(`${CONVERSATIONS} where mine.id = $2`, [
      user.id,
      threadId,
    ]);
    ctx.live.changed({ users: thread?.memberIds }, 'thread', threadId);
    return;
  }
  const watchers = await shiftWatchers(ctx, shiftId);
  const adminsOf = user.workspaceId;
  ctx.live.changed({ users: watchers, adminsOf }, 'photos', shiftId);
  const issues = await ctx.db.rows<{ id: string; recipientId: string; threadId: string }>(
    `select id, recipient_id as "recipientId", thread_id as "threadId" from issues
     where shift_id = $1 and user_id = $2 and $3 = any(photo_ids)`,
    [shiftId, user.id, photoId],
  );
  for (const issue of issues) {
    ctx.live.changed({ users: [...watchers, issue.recipientId], adminsOf }, 'issue', issue.id);
    ctx.live.changed({ users: [user.id, issue.recipientId] }, 'thread', issue.threadId);
  }
}

function insertPhoto(
  ctx: Context,
  user: User,
  upload: PhotoUpload,
  stored: PhotoFiles & Pick<Photo, 'width' | 'height'>,
): Promise<boolean> {
  const home = homeOf(upload);
  return ctx.transaction(async (tx) => {
    await takeTurn(tx, home.shiftId ?? home.threadId);
    if (home.shiftId) await checkRoom(tx, home.shiftId, upload.id);
    const inserted = await tx.db.run(
      `insert into photos (id, workspace_id, user_id, shift_id, thread_id, kind, caption, storage_key,
         thumbnail_key, width, height, taken_at, received_at)
       values ($1, $2, $3, $4, $5, $6, nullif($7, ''), $8, $9, $10, $11, $12, $13) on conflict do nothing`,
      [
        upload.id,
        user.workspaceId,
        user.id,
        home.shiftId,
        home.threadId,
        upload.kind,
        upload.caption,
        stored.file,
        stored.thumbnail,
        stored.width,
        stored.height,
        upload.takenAt,
        tx.now(),
      ],
    );
    if (inserted > 0) await announce(tx, user, upload.id, home);
    return inserted > 0;
  });
}

async function store(ctx: Context, user: User, upload: PhotoUpload, image: PreparedImage): Promise<boolean> {
  const keys: string[] = [];
  const save = async (content: Buffer): Promise<string> => {
    const key = await ctx.files.save(user.workspaceId, content);
    keys.push(key);
    return key;
  };
  let mayHaveRow = false;
  try {
    const files = { file: await save(image.jpeg), thumbnail: await save(image.thumbnail) };
    mayHaveRow = await insertPhoto(ctx, user, upload, { ...files, width: image.width, height: image.height });
    return mayHaveRow;
  } catch (error) {
    // A connection can break after its commit, and a spare file is better than a row without one.
    mayHaveRow = error instanceof ConnectionError;
    throw error;
  } finally {
    if (!mayHaveRow) await Promise.all(keys.map((key) => ctx.files.remove(key)));
  }
}

export async function uploadPhoto(
  ctx: Context,
  user: User,
  upload: PhotoUpload,
  path: string,
): Promise<Written<Photo>> {
  const repeat = await findUploaded(ctx, user, upload.id);
  if (repeat) return { result: repeat, isNew: false };

  const { shiftId, threadId } = homeOf(upload);
  if (threadId) await findConversation(ctx, user, { threadId, recipientId: upload.recipientId });
  if (shiftId) {
    await findOwnShift(ctx, user, shiftId);
    await checkRoom(ctx, shiftId, upload.id);
  }
  const isNew = await store(ctx, user, upload, await prepareImage(path));
  const photo = await findUploaded(ctx, user, upload.id);
  if (!photo) throw notFound('photo');
  return { result: photo, isNew };
}

export async function deletePhoto(ctx: Context, user: User, photoId: string): Promise<void> {
  await releasingFiles(ctx, async (tx) => {
    const photo = await tx.db.first<Home & PhotoFiles & { deleted: boolean }>(
      `select shift_id as "shiftId", thread_id as "threadId", storage_key as file, thumbnail_key as thumbnail,
         deleted_at is not null as deleted
       from photos where id = $1 and user_id = $2`,
      [photoId, user.id],
    );
    if (!photo) throw notFound('photo');
    if (photo.deleted) return [];
    if (photo.shiftId && (await isShiftApproved(tx, photo.shiftId))) {
      throw conflict('timesheet_approved', 'This shift’s timesheet is approved, so its photos are kept.');
    }
    await tx.db.run('update photos set deleted_at = $2, caption = null where id = $1', [photoId, tx.now()]);
    await announce(tx, user, photoId, photo);
    return [photo.file, photo.thumbnail];
  });
}
