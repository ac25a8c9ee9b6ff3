import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClockDelivery } from '../../../api/clock';
import { FailureNotice } from '../../../components/FailureNotice';
import { Text } from '../../../components/Text';
import { StatusChip, ToneChip } from '../../../components/ToneChip';

/** Where a clock event is now: on the phone, or with the employer. */
export function Receipt({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const { state, failure } = useClockDelivery(eventId);
  if (failure) return <FailureNotice failure={failure} />;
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
