import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '@shiftlark/core/rota/types';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/toast';
import { useRuntime } from '../../../store/hooks';

export function NavigateButton({ site, variant }: { site: Site; variant?: 'secondary' }): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  const { lat, lng, name, address } = site;
  return (
    <Button
      variant={variant}
      icon="navigate"
      label={t('shifts.navigate')}
      onPress={() =>
        system
          .navigateTo({ lat, lng, name })
          .catch(() => showToast({ tone: 'bad', title: t('shifts.noMapsApp'), body: address }))
      }
    />
  );
}
