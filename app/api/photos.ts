import { useCallback, useEffect, useMemo, useState } from 'react';
import { photosLeft } from '@shiftlark/core/team/photos';
import type { PhotoUpload } from '@shiftlark/core/team/schemas';
import type { ShiftPhotos } from '@shiftlark/core/team/types';
import { photoDeleteWrite, photoWrite } from '../outbox/team-writes';
import type { Shot } from '../photos/capture';
import { useAccount, useSession } from '../store/hooks';
import { ignore } from '../sync/flow';
import { useQueued, useSaved, useWrite } from './hooks';
import { overlayPhotos, viewOfQueuedPhoto, type PendingPhotos, type PhotoView } from './photo-overlay';

export function usePendingPhotos(): PendingPhotos {
  const { user } = useAccount();
  const uploads = useQueued(photoWrite);
  const deletions = useQueued(photoDeleteWrite);
  return useMemo(
    () => ({
      added: uploads.map((upload) => viewOfQueuedPhoto(upload, user)),
      deletedIds: new Set(
        deletions.flatMap(({ state, payload }) => (state === 'failed' ? [] : payload.photoId)),
      ),
    }),
    [uploads, deletions, user],
  );
}

interface ShiftAlbum {
  photos: PhotoView[];
  /** How many more the shift takes. */
  room: number;
  locked: boolean;
  /** False while the phone knows only its own unsent photos. */
  isComplete: boolean;
}

/** Never waits for the server: a worker with no signal can still take photos. */
export function useShiftAlbum(shiftId: string): ShiftAlbum {
  const { data } = useSaved({
    key: ['photos', shiftId],
    changedBy: [{ resource: 'photos', id: shiftId }],
    fetch: (api) => api.get<ShiftPhotos>(`/shifts/${shiftId}/photos`),
  });
  const photos = overlayPhotos(data?.items ?? [], usePendingPhotos(), (photo) => photo.shiftId === shiftId);
  return {
    photos,
    room: photosLeft(photos.length),
    locked: data?.locked ?? false,
    isComplete: data !== undefined,
  };
}

type PhotoPlace = Omit<PhotoUpload, 'id' | 'takenAt'>;

/** The function rejects when the phone cannot save the photo, and can then be called again. */
export function useQueuePhoto(): (shot: Shot, place: PhotoPlace) => Promise<void> {
  const { device, folder } = useSession();
  const queue = useWrite(photoWrite);
  return useCallback(
    async ({ id, takenAt, uri, width, height }, place) => {
      // The system may empty the cache folder, so the file leaves it before the outbox counts on it.
      const name = `${folder.outbox}/photos/${id}.jpg`;
      if (!(await device.files.uriOf(name))) await device.files.keep(uri, name);
      await queue({ ...place, id, takenAt, file: { name, width, height } });
    },
    [device, folder, queue],
  );
}

export function useDeletePhoto(): (photo: PhotoView) => Promise<void> {
  const { device, outbox } = useSession();
  const queue = useWrite(photoDeleteWrite);
  return useCallback(
    async ({ id: photoId, kind, shiftId, threadId }) => {
      // An upload whose reply was lost has still reached the server, so an unsent photo is deleted there too.
      await queue({ id: device.newId(), photoId, kind, shiftId, threadId });
      await outbox.discard(photoId);
    },
    [device, outbox, queue],
  );
}

export type PhotoSize = 'thumbnail' | 'file';

interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

/** The phone's own copy while there is one, and otherwise the server's with the session's header. */
export function usePhotoSource({ id, fileName }: PhotoView, size: PhotoSize): PhotoSource | null {
  const { api, device } = useSession();
  const [found, setFound] = useState<{ id: string; source: PhotoSource } | null>(null);
  useEffect(() => {
    let isWanted = true;
    async function find(): Promise<void> {
      const uri = fileName && (await device.files.uriOf(fileName));
      const source = uri ? { uri } : await api.locate(`/photos/${id}/${size}`);
      if (isWanted) setFound({ id, source });
    }
    find().catch(ignore);
    return () => {
      isWanted = false;
    };
  }, [api, device, id, fileName, size]);
  return found?.id === id ? found.source : null;
}
