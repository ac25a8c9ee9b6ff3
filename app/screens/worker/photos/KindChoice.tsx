import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WORK_PHOTO_KINDS, type WorkPhotoKind } from '@shiftlark/core/team/types';
import { IconCircle } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { CameraControl } from '../../../hooks/use-camera';
import { CameraNotice } from '../../shared/photos/CameraNotice';

const ICONS = { before: 'hourglass', after: 'sparkles' } as const;

interface KindChoiceProps {
  camera: CameraControl;
  onChoose: (kind: WorkPhotoKind) => unknown;
}

export function KindChoice({ camera: { busy, denied, refused }, onChoose }: KindChoiceProps): ReactElement {
  const { t } = useTranslation();
  if (busy) {
    return (
      <View className="grow justify-center">
        <Spinner size="large" />
      </View>
    );
  }
  return (
    <>
      {(denied || refused) && <CameraNotice />}
      <Text variant="title" className="text-center">
        {t('photos.chooseKind')}
      </Text>
      {WORK_PHOTO_KINDS.map((kind) => (
        <Touchable
          key={kind}
          label={t(`photos.kinds.${kind}`)}
          disabled={denied}
          onPress={() => onChoose(kind)}
          className={`grow items-center justify-center gap-1 rounded-sheet border-2 p-4 ${denied ? 'border-idle-tint bg-idle-tint' : 'border-brand-text bg-card'}`}
        >
          <IconCircle name={ICONS[kind]} tone={denied ? 'idle' : undefined} size={80} />
          <Text variant="total">{t(`photos.kinds.${kind}`)}</Text>
          <Text color="secondary" className="text-center">
            {t(`photos.hints.${kind}`)}
          </Text>
        </Touchable>
      ))}
    </>
  );
}
