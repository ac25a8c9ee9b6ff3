import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoView } from '../../../api/photo-overlay';
import { usePhotoSource, type PhotoSize } from '../../../api/photos';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useConnection } from '../../../store/hooks';

/** Fills its parent. One that did not load is tried again at the next sync. */
export function PhotoImage({ photo, size }: { photo: PhotoView; size: PhotoSize }): ReactElement {
  const { t } = useTranslation();
  const source = usePhotoSource(photo, size);
  const attempt = `${source?.uri} ${useConnection().syncedAtMs}`;
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);
  const failed = attempt === failedAttempt;

  return (
    <View className="flex-1 items-center justify-center gap-1">
      <Icon name={failed ? 'cloud-offline' : 'image'} size={32} color="outline" />
      {failed && size === 'file' && <Text color="secondary">{t('photos.notLoaded')}</Text>}
      {source && !failed && (
        <Image
          source={source}
          accessibilityLabel={photo.caption ?? t(`photos.names.${photo.kind}`)}
          contentFit={size === 'file' ? 'contain' : 'cover'}
          recyclingKey={photo.id}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
