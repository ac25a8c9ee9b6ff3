import { eventStanding } from '@shiftlark/core/attendance/evidence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventView } from '../../../api/timesheet-overlay';
import { Fact } from '../../../components/Fact';
import { StatusChip, ToneChip } from '../../../components/ToneChip';
import { useTheme } from '../../../theme/theme';
import { CLOCK_ICONS } from '../clock/clock-icons';
import { Quote } from './Quote';

/** A tap that was verified and received needs no mark. */
function useMark(event: EventView): ReactElement | null {
  const { t } = useTranslation();
  if (event.queued) return <StatusChip status="queued" />;
  switch (eventStanding(event)) {
    case 'claim':
      return <StatusChip status="pending" label={t('timesheet.marks.claim')} />;
    case 'corrected':
      return <ToneChip tone="info" icon="create" label={t('timesheet.marks.corrected')} />;
    case 'automatic':
      return <StatusChip status="flagged" label={t('timesheet.marks.automatic')} />;
    case 'not_verified':
      return <StatusChip status="not_verified" />;
    default:
      return null;
  }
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
          {event.overrideReason ? <Quote text={event.overrideReason} /> : null}
        </View>
      )}
    </View>
  );
}
