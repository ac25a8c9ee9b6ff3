import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@shiftlark/core/limits';
import { WORK_PHOTO_KINDS } from '@shiftlark/core/team/types';
import { useShiftAlbum } from '../../../api/photos';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconCircle } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useParams } from '../../../navigation/routes';
import { useConnection } from '../../../store/hooks';
import { PhotoTiles } from '../../shared/photos/PhotoTile';
import { TakePhotoButton } from './TakePhotoButton';

const GROUPS = [...WORK_PHOTO_KINDS, 'issue'] as const;

function Allowance({ taken, isFull }: { taken: number; isFull: boolean }): ReactElement {
  const { t } = useTranslation();
  const limit = LIMITS.photosPerShift;
  return (
    <Card flush className="flex-row items-center gap-3 px-4 py-3">
      <IconCircle name="images" tone={isFull ? 'warn' : undefined} />
      <View className="flex-1 gap-1.5">
        <Text weight="semibold" tabular>
          {t('photos.count', { taken, limit })}
        </Text>
        <ProgressBar share={taken / limit} color={isFull ? 'warnInk' : undefined} />
      </View>
    </Card>
  );
}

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
      <Allowance taken={photos.length} isFull={room === 0} />
      {isComplete && photos.length === 0 && (
        <EmptyState icon="camera" title={t('photos.empty')} text={t('photos.emptyAdvice')} />
      )}
      {GROUPS.map((kind) => {
        const group = photos.filter((photo) => photo.kind === kind);
        return (
          group.length > 0 && (
            <Section key={kind} title={t(`photos.kinds.${kind}`)} detail={String(group.length)}>
              <Card>
                <PhotoTiles photos={group} />
              </Card>
            </Section>
          )
        );
      })}
    </Screen>
  );
}
