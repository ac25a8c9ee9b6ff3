import type { User } from '@shiftlark/core/account/types';
import { photosLeft } from '@shiftlark/core/team/photos';
import type { IssueReport, PhotoUpload } from '@shiftlark/core/team/schemas';
import { directThreadId } from '@shiftlark/core/team/threads';
import type { Issue, Photo } from '@shiftlark/core/team/types';
import { conflict } from '../../backend/src/http/errors';
import type { Records } from './records';

/** There are no threads here, so only a shift takes photos. */
export function makePhoto(
  records: Records,
  user: User,
  { id, kind, shiftId, takenAt, caption }: PhotoUpload,
  { width, height }: Pick<Photo, 'width' | 'height'>,
): Photo {
  const shift = records.shiftOf(user, shiftId);
  const taken = [...records.photos.values()].filter((photo) => photo.shiftId === shift.id);
  if (photosLeft(taken.length) === 0)
    throw conflict('photo_limit', 'The shift has all the photos that it can take.');
  return {
    id,
    kind,
    takenAt,
    width,
    height,
    shiftId: shift.id,
    threadId: null,
    userId: user.id,
    authorName: user.displayName,
    caption: caption || null,
    storageKey: id,
    uploadState: 'uploaded',
  };
}

export function makeIssue(records: Records, user: User, report: IssueReport): Issue {
  const { site } = records.shiftOf(user, report.shiftId);
  return {
    ...report,
    siteId: site.id,
    siteName: site.name,
    userId: user.id,
    reporterName: user.displayName,
    recipientId: records.admin.id,
    threadId: directThreadId(user.id, records.admin.id),
    photos: report.photoIds.flatMap((id) => records.photos.get(id) ?? []),
    status: 'open',
    createdAt: records.now().toISOString(),
  };
}
