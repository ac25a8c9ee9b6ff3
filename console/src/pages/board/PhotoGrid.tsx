import { PHOTO_KINDS, type Photo, type PhotoKind } from '@shiftlark/core/team/types';
import { localTimeOf } from '@shiftlark/core/time/zone';
import type { ReactElement } from 'react';
import { useZone } from '../../api/account';

const KIND_NAMES: Record<PhotoKind, string> = {
  before: 'Before',
  after: 'After',
  issue: 'Issue',
  chat: 'Chat',
};

export function PhotoLink({ photo }: { photo: Photo }): ReactElement {
  return (
    <a
      href={`/photos/${photo.id}/file`}
      target="_blank"
      rel="noreferrer"
      className="block rounded-lg transition hover:opacity-80"
    >
      <img
        src={`/photos/${photo.id}/thumbnail`}
        alt={`${KIND_NAMES[photo.kind]} photo by ${photo.authorName}. Opens full size in a new tab.`}
        loading="lazy"
        className="aspect-square w-full rounded-lg bg-field object-cover"
      />
    </a>
  );
}

export function PhotoGrid({ photos }: { photos: readonly Photo[] }): ReactElement {
  const zone = useZone();
  return (
    <ul className="grid grid-cols-3 gap-3">
      {PHOTO_KINDS.flatMap((kind) => photos.filter((photo) => photo.kind === kind)).map((photo) => (
        <li key={photo.id} className="text-caption">
          <PhotoLink photo={photo} />
          <p className="mt-1 flex justify-between">
            <span className="font-medium">{KIND_NAMES[photo.kind]}</span>
            <span className="tabular-nums text-secondary">{localTimeOf(photo.takenAt, zone)}</span>
          </p>
          {photo.caption && <p className="text-secondary">{photo.caption}</p>}
        </li>
      ))}
    </ul>
  );
}
