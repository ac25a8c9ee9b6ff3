import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoView } from '../../../api/photo-overlay';
import { useDeletePhoto, useShiftAlbum } from '../../../api/photos';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { useTrySave } from '../../../hooks/use-try-save';
import { useAppNavigation } from '../../../navigation/routes';

function DeleteButton({ photo }: { photo: PhotoView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deletePhoto = useDeletePhoto();
  const trySave = useTrySave();
  const [asking, setAsking] = useState(false);

  async function confirm(): Promise<void> {
    setAsking(false);
    if (await trySave(deletePhoto(photo))) navigation.goBack();
  }

  return (
    <>
      <Button variant="secondary" icon="trash" label={t('photos.delete')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        title={t('photos.deleteQuestion')}
        text={t('photos.deleteWarning')}
        confirm={{ label: t('photos.delete'), icon: 'trash', variant: 'danger', onPress: confirm }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

function DeleteUnlessLocked({ photo, shiftId }: { photo: PhotoView; shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const isKept = useShiftAlbum(shiftId).locked && photo.uploadState === 'uploaded';
  return isKept ? (
    <Notice tone="idle" icon="lock-closed" text={t('photos.locked')} />
  ) : (
    <DeleteButton photo={photo} />
  );
}

/** For the photo's author. */
export function DeletePhoto({ photo }: { photo: PhotoView }): ReactElement {
  return photo.shiftId ? (
    <DeleteUnlessLocked photo={photo} shiftId={photo.shiftId} />
  ) : (
    <DeleteButton photo={photo} />
  );
}
