import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WORK_PHOTO_KINDS, type WorkPhotoKind } from '@shiftlark/core/team/types';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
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
        <Card
          key={kind}
          label={t(`photos.kinds.${kind}`)}
          onPress={denied ? undefined : () => onChoose(kind)}
          className="grow items-center justify-center"
        >
          <IconCircle name={ICONS[kind]} tone={denied ? 'idle' : undefined} size={80} />
          <View className="items-center">
            <Text variant="total">{t(`photos.kinds.${kind}`)}</Text>
            <Text color="secondary" className="text-center">
              {t(`photos.hints.${kind}`)}
            </Text>
          </View>
        </Card>
      ))}
    </>
  );
}
