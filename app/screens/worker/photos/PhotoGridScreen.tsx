import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@shiftlark/core/limits';
import { WORK_PHOTO_KINDS } from '@shiftlark/core/team/types';
import { useShiftAlbum } from '../../../api/photos';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { ToneChip } from '../../../components/ToneChip';
import { useParams } from '../../../navigation/routes';
import { useConnection } from '../../../store/hooks';
import { PhotoTiles } from '../../shared/photos/PhotoTile';
import { TakePhotoButton } from './TakePhotoButton';

const GROUPS = [...WORK_PHOTO_KINDS, 'issue'] as const;

export function PhotoGridScreen(): ReactElement {
  const { t } = useTranslation();
  const { shiftId } = useParams<'PhotoGrid'>();
  const { photos, room, isComplete } = useShiftAlbum(shiftId);
  const { online } = useConnection();

  return (
    <Screen
      title={t('photos.title')}
      refreshable
      footer={<TakePhotoButton shiftId={shiftId} variant="primary" />}
    >
      {!isComplete && !online && <Notice tone="idle" icon="cloud-offline" text={t('photos.incomplete')} />}
      <ToneChip
        tone={room === 0 ? 'warn' : 'idle'}
        icon="images"
        label={t('photos.count', { taken: photos.length, limit: LIMITS.photosPerShift })}
      />
      {isComplete && photos.length === 0 && (
        <EmptyState icon="camera" title={t('photos.empty')} text={t('photos.emptyAdvice')} />
      )}
      {GROUPS.map((kind) => {
        const group = photos.filter((photo) => photo.kind === kind);
        return (
          group.length > 0 && (
            <Section key={kind} title={t(`photos.kinds.${kind}`)} detail={String(group.length)}>
              <PhotoTiles photos={group} />
            </Section>
          )
        );
      })}
    </Screen>
  );
}
