import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { PhotoView } from '../../../api/photo-overlay';
import { usePendingPhotos } from '../../../api/photos';
import { Card } from '../../../components/Card';
import { FailureNotice } from '../../../components/FailureNotice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { StatusChip } from '../../../components/ToneChip';
import { useFormats } from '../../../hooks/use-formats';
import { useTrySave } from '../../../hooks/use-try-save';
import { useParams } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';
import { DeletePhoto } from './DeletePhoto';
import { PhotoImage } from './PhotoImage';

const ZOOM = 3;

/** The photo as it is now: its upload may have moved on since the tile was tapped. */
function useOpenedPhoto(): PhotoView {
  const { fileName, failure, ...photo } = useParams<'Photo'>().photo;
  return usePendingPhotos().added.find(({ id }) => id === photo.id) ?? { ...photo, uploadState: 'uploaded' };
}

export function PhotoScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId, outbox } = useSession();
  const formats = useFormats();
  const trySave = useTrySave();
  const photo = useOpenedPhoto();
  const isOwn = photo.userId === userId;
  const [zoomed, setZoomed] = useState(false);
  const width = useWindowDimensions().width * (zoomed ? ZOOM : 1);

  return (
    <Screen
      title={t(`photos.names.${photo.kind}`)}
      action={{
        icon: zoomed ? 'contract' : 'expand',
        label: t(zoomed ? 'common.zoomOut' : 'common.zoomIn'),
        onPress: () => setZoomed(!zoomed),
      }}
      footer={isOwn && <DeletePhoto photo={photo} />}
    >
      <ScrollView
        horizontal
        tabIndex={0}
        className="-mx-4 -mt-4 shrink-0 grow bg-idle-tint"
        contentContainerClassName="items-center"
      >
        <View style={{ width, height: (width * photo.height) / photo.width }}>
          <PhotoImage photo={photo} size="file" />
        </View>
      </ScrollView>
      <Card className="flex-row flex-wrap items-center justify-between">
        <View className="max-w-full">
          {photo.caption !== null && <Text weight="medium">{photo.caption}</Text>}
          <Text variant="caption" color="secondary">
            {t('common.byline', { name: photo.authorName, when: formats.when(photo.takenAt) })}
          </Text>
        </View>
        {isOwn && <StatusChip status={photo.uploadState} />}
      </Card>
      {photo.failure && (
        <FailureNotice
          failure={photo.failure}
          action={{ label: t('common.tryAgain'), onPress: () => trySave(outbox.retry(photo.id)) }}
        />
      )}
    </Screen>
  );
}
