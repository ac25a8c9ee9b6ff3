import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { StatusChip, ToneChip } from '../../../components/ToneChip';

/** Where a clock event is now: on the phone, or with the employer. */
export function Receipt({ received }: { received: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" className="flex-row flex-wrap items-center justify-center gap-2">
      {received ? (
        <ToneChip tone="good" icon="cloud-done" label={t('clock.result.received')} />
      ) : (
        <>
          <StatusChip status="queued" />
          <Text variant="caption" weight="medium" color="secondary">
            {t('clock.result.saved')}
          </Text>
        </>
      )}
    </View>
  );
}
