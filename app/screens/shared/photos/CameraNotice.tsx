import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useRuntime } from '../../../store/hooks';

export function CameraNotice(): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  const action = { label: t('common.openSettings'), onPress: () => system.openSettings() };
  return <Notice tone="warn" icon="camera" text={t('photos.cameraDenied')} action={action} />;
}
