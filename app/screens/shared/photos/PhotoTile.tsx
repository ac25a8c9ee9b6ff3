import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoView } from '../../../api/photo-overlay';
import { Text } from '../../../components/Text';
import { StatusChip } from '../../../components/ToneChip';
import { Touchable } from '../../../components/Touchable';
import { useTrySave } from '../../../hooks/use-try-save';
import { useAppNavigation } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme';
import { PhotoImage } from './PhotoImage';

interface PhotoTileProps {
  photo: PhotoView;
  /** Leaves out the chip once the photo is uploaded. */
  quiet?: boolean;
}

export function PhotoTile({ photo, quiet }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const navigation = useAppNavigation();
  const trySave = useTrySave();
  // A photo that the server refused opens instead, to show the reason.
  const retries = photo.failure?.code === 'upload_failed';
  const state = retries ? t('photos.tapToRetry') : t(`status.${photo.uploadState}`);

  return (
    <Touchable
      label={t('photos.nameWithState', { name: t(`photos.names.${photo.kind}`), state })}
      onPress={() => (retries ? trySave(outbox.retry(photo.id)) : navigation.navigate('Photo', { photo }))}
      className="gap-1.5"
    >
      <View className="aspect-square w-full overflow-hidden rounded-field bg-idle-tint">
        <PhotoImage photo={photo} size="thumbnail" />
      </View>
      {!(quiet && photo.uploadState === 'uploaded') && (
        <StatusChip status={photo.uploadState} label={state} />
      )}
    </Touchable>
  );
}

export function PhotoTiles({ photos, quiet }: { photos: PhotoView[]; quiet?: boolean }): ReactElement {
  const chipWidth = useTheme().largeText ? 'w-full' : 'w-1/2';
  const hasChips = !quiet || photos.some(({ uploadState }) => uploadState !== 'uploaded');
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {photos.map((photo) => (
        <View key={photo.id} className={`p-1.5 ${hasChips ? chipWidth : 'w-1/3'}`}>
          <PhotoTile photo={photo} quiet={quiet} />
          {!quiet && photo.caption !== null && (
            <Text variant="caption" color="label" numberOfLines={2} className="pt-1">
              {photo.caption}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
