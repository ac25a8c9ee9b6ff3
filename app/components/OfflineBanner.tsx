import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../hooks/use-formats';
import { useConnection } from '../store/hooks';
import { Icon } from './Icon';
import { Text } from './Text';

/** It needs an account's time zone, whereas the banner also shows before sign-in. */
function UpdatedAt({ atMs }: { atMs: number }): ReactElement {
  const { t } = useTranslation();
  const { when } = useFormats();
  return (
    <Text variant="caption" color="warnInk">
      {t('common.updatedAt', { when: when(atMs) })}
    </Text>
  );
}

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { online, syncedAtMs } = useConnection();
  if (online) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-warn-tint px-2 py-1.5"
    >
      <Icon inline name="cloud-offline" size={18} color="warnInk" />
      <Text variant="caption" weight="bold" color="warnInk">
        {t('status.offline')}
      </Text>
      {syncedAtMs !== null && <UpdatedAt atMs={syncedAtMs} />}
    </View>
  );
}
