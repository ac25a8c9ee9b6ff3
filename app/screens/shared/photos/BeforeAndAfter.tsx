import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WORK_PHOTO_KINDS } from '@shiftlark/core/team/types';
import type { PhotoView } from '../../../api/photo-overlay';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';
import { PhotoTile } from './PhotoTile';

export function latestPair(photos: PhotoView[]): PhotoView[] {
  return WORK_PHOTO_KINDS.flatMap((kind) => photos.findLast((photo) => photo.kind === kind) ?? []);
}

/** Two columns, so that each Before stands beside its After. */
export function BeforeAndAfter({ photos, quiet }: { photos: PhotoView[]; quiet?: boolean }): ReactElement {
  const { t } = useTranslation();
  // In large text, a chip is wider than half the screen.
  const stacks = useTheme().largeText && !quiet;
  return (
    <View className={stacks ? 'gap-3' : 'flex-row gap-3'}>
      {WORK_PHOTO_KINDS.map((kind) => {
        const column = photos.filter((photo) => photo.kind === kind);
        return (
          <View key={kind} className={stacks ? 'gap-2' : 'flex-1 gap-2'}>
            <Text variant="caption" weight="semibold" color="label">
              {t(`photos.kinds.${kind}`)}
            </Text>
            {column.map((photo) => (
              <PhotoTile key={photo.id} photo={photo} quiet={quiet} />
            ))}
            {column.length === 0 && (
              <View
                className={`items-center justify-center gap-1 rounded-field border border-dashed border-outline py-3 ${photos.length > 0 && !stacks ? 'aspect-square w-full' : ''}`}
              >
                <Icon name="image" color="outline" />
                <Text variant="caption" color="secondary" className="text-center">
                  {t('photos.noneOfKind')}
                </Text>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
