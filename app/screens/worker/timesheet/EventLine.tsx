import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isAutomatic } from '@shiftlark/core/attendance/correction-form';
import type { EventView } from '../../../api/timesheet-overlay';
import { Fact } from '../../../components/Fact';
import { Text } from '../../../components/Text';
import { StatusChip, ToneChip } from '../../../components/ToneChip';
import { useTheme } from '../../../theme/theme';
import { CLOCK_ICONS } from '../clock/clock-icons';

/** A tap that was verified and received needs no mark. */
function useMark(event: EventView): ReactElement | null {
  const { t } = useTranslation();
  if (event.queued) return <StatusChip status="queued" />;
  if (event.claim) return <StatusChip status="pending" label={t('timesheet.marks.claim')} />;
  if (event.correctionId)
    return <ToneChip tone="info" icon="create" label={t('timesheet.marks.corrected')} />;
  if (isAutomatic(event)) return <StatusChip status="flagged" label={t('timesheet.marks.automatic')} />;
  return event.verified ? null : <StatusChip status="not_verified" />;
}

export function EventLine({ event, time }: { event: EventView; time: string }): ReactElement {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  const mark = useMark(event);
  return (
    <View className="gap-1">
      <Fact icon={CLOCK_ICONS[event.type]} label={t(`timesheet.events.${event.type}`)} value={time} />
      {mark && (
        <View className={`flex-row flex-wrap items-center gap-x-2 gap-y-1 ${largeText ? '' : 'pl-8'}`}>
          {mark}
          {event.overrideReason !== null && event.overrideReason !== '' && (
            <Text variant="caption" color="secondary">
              {t('timesheet.history.quote', { text: event.overrideReason })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
