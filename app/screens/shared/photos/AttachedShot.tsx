import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { Shot } from '../../../photos/capture';

/** A photo on a report or message that is still being written. */
export function AttachedShot({ shot, onRemove }: { shot: Shot; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="h-24 w-24 items-end overflow-hidden rounded-field bg-idle-tint">
      <Image source={shot.uri} accessibilityLabel={t('photos.preview')} style={StyleSheet.absoluteFill} />
      <Touchable label={t('photos.remove')} onPress={onRemove} className="items-end p-1">
        <View className="rounded-full bg-card p-1">
          <Icon name="close" size={20} color="text" />
        </View>
      </Touchable>
    </View>
  );
}
