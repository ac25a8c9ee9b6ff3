import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@shiftlark/core/limits';
import { useShiftAlbum } from '../../../api/photos';
import { Button } from '../../../components/Button';
import { useCamera } from '../../../hooks/use-camera';
import { useAppNavigation } from '../../../navigation/routes';
import { CameraNotice } from '../../shared/photos/CameraNotice';

interface TakePhotoButtonProps {
  shiftId: string;
  variant: 'primary' | 'secondary';
}

export function TakePhotoButton({ shiftId, variant }: TakePhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFull = useShiftAlbum(shiftId).room === 0;
  const { denied } = useCamera();
  return (
    <>
      {denied && <CameraNotice />}
      <Button
        variant={variant}
        icon="camera"
        label={t('photos.take')}
        disabled={isFull || denied}
        disabledReason={isFull ? t('photos.limit', { limit: LIMITS.photosPerShift }) : undefined}
        onPress={() => navigation.navigate('PhotoCapture', { shiftId })}
      />
    </>
  );
}
