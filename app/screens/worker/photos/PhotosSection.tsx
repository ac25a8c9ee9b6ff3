import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@shiftlark/core/limits';
import { useShiftAlbum } from '../../../api/photos';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { useAppNavigation } from '../../../navigation/routes';
import { BeforeAndAfter, latestPair } from '../../shared/photos/BeforeAndAfter';
import { TakePhotoButton } from './TakePhotoButton';

/** The part of Shift detail with the latest Before and the latest After. */
export function PhotosSection({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { photos } = useShiftAlbum(shiftId);

  return (
    <Section
      title={t('photos.title')}
      detail={t('photos.count', { taken: photos.length, limit: LIMITS.photosPerShift })}
    >
      <Card>
        <BeforeAndAfter photos={latestPair(photos)} />
        <TakePhotoButton shiftId={shiftId} variant="secondary" />
        {photos.length > 0 && (
          <Button
            variant="quiet"
            icon="images"
            label={t('photos.seeAll')}
            onPress={() => navigation.navigate('PhotoGrid', { shiftId })}
          />
        )}
      </Card>
    </Section>
  );
}
