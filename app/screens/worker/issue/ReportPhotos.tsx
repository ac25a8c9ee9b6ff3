import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@shiftlark/core/limits';
import type { IssueForm } from '@shiftlark/core/team/schemas';
import { useShiftAlbum } from '../../../api/photos';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { useCamera } from '../../../hooks/use-camera';
import type { Shot } from '../../../photos/capture';
import { AttachedShot } from '../../shared/photos/AttachedShot';
import { CameraNotice } from '../../shared/photos/CameraNotice';

interface ReportPhotosProps {
  shiftId: string;
  /** What is written so far, to put back if the app is destroyed behind the camera. */
  form: Partial<IssueForm>;
  shots: Shot[];
  onChange: (shots: Shot[]) => void;
}

export function ReportPhotos({ shiftId, form, shots, onChange }: ReportPhotosProps): ReactElement {
  const { t } = useTranslation();
  const camera = useCamera();
  const { room } = useShiftAlbum(shiftId);
  const isFull = shots.length >= Math.min(room, LIMITS.photosPerIssue);
  const limit =
    room < LIMITS.photosPerIssue
      ? t('photos.limit', { limit: LIMITS.photosPerShift })
      : t('issues.photoLimit', { limit: LIMITS.photosPerIssue });

  async function add(): Promise<void> {
    const shot = await camera.take({ screen: 'ReportIssue', params: { shiftId, form, shots } });
    if (shot) onChange([...shots, shot]);
  }

  return (
    <Section
      title={t('issues.photos')}
      detail={t('photos.count', { taken: shots.length, limit: LIMITS.photosPerIssue })}
    >
      {shots.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {shots.map((shot) => (
            <AttachedShot
              key={shot.id}
              shot={shot}
              onRemove={() => onChange(shots.filter((other) => other !== shot))}
            />
          ))}
        </View>
      )}
      {(camera.denied || camera.refused) && <CameraNotice />}
      <Button
        variant="secondary"
        icon="camera"
        label={t('issues.addPhoto')}
        busy={camera.busy}
        disabled={isFull || camera.denied}
        disabledReason={isFull ? limit : undefined}
        onPress={add}
      />
    </Section>
  );
}
