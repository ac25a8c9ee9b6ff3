import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClockDelivery } from '../../../api/clock';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { StatusChip, ToneChip } from '../../../components/ToneChip';
import { wordFailure } from '../../../notifications/failure-words';

/** Where a clock event is now: on the phone, or with the employer. */
export function Receipt({ eventId }: { eventId: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const { state, failure } = useClockDelivery(eventId);
  if (failure) return <Notice tone="bad" icon="alert-circle" text={wordFailure(i18n, failure)} />;
  return (
    <View aria-live="polite" className="flex-row flex-wrap items-center justify-center gap-2">
      {state === 'received' ? (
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
