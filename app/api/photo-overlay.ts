import type { User } from '@shiftlark/core/account/types';
import type { Photo, UploadState } from '@shiftlark/core/team/types';
import type { QueuedPhoto } from '../outbox/team-writes';
import type { Failure, ItemState, Queued } from '../outbox/types';

export interface PhotoView extends Omit<Photo, 'storageKey'> {
  /** The copy on this phone, while the photo is in the outbox. */
  fileName?: string;
  failure?: Failure | null;
}

/** What the outbox adds to the server's photos, and what it takes away. */
export interface PendingPhotos {
  added: PhotoView[];
  deletedIds: Set<string>;
}

const UPLOAD_STATES: Record<ItemState, UploadState> = {
  queued: 'queued',
  sending: 'uploading',
  received: 'uploaded',
  failed: 'failed',
};

export function viewOfQueuedPhoto({ payload, state, failure }: Queued<QueuedPhoto>, author: User): PhotoView {
  const { id, kind, takenAt, file } = payload;
  return {
    id,
    kind,
    takenAt,
    shiftId: payload.shiftId ?? null,
    threadId: payload.threadId ?? null,
    caption: payload.caption || null,
    userId: author.id,
    authorName: author.displayName,
    width: file.width,
    height: file.height,
    fileName: file.name,
    uploadState: UPLOAD_STATES[state],
    failure,
  };
}

export function overlayPhotos(
  stored: PhotoView[],
  { added, deletedIds }: PendingPhotos,
  belongs: (photo: PhotoView) => boolean,
): PhotoView[] {
  const unsent = added.filter((photo) => belongs(photo) && !stored.some(({ id }) => id === photo.id));
  return [...stored, ...unsent].filter(({ id }) => !deletedIds.has(id));
}
