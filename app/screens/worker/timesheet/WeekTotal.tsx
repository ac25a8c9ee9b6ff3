import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { statusOfWeek } from '@shiftlark/core/theme/statuses';
import { formatDifference, formatMinutes } from '@shiftlark/core/time/format';
import type { WeekView } from '../../../api/timesheet-overlay';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Text } from '../../../components/Text';
import { StatusChip } from '../../../components/ToneChip';
import { useFormats } from '../../../hooks/use-formats';
import { DayBars } from './DayBars';
import { Remark } from './Remark';

export function WeekTotal({
  week: { status, minutes, days, adjustments, approval },
}: {
  week: WeekView;
}): ReactElement {
  const { t } = useTranslation();
  const { date, dateOf } = useFormats();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View accessible>
          <Text variant="caption" color="secondary" weight="medium">
            {t('timesheet.total')}
          </Text>
          <Text variant="clock" tabular>
            {formatMinutes(minutes.total)}
          </Text>
        </View>
        {status && <StatusChip status={statusOfWeek(status)} />}
      </View>
      <DayBars days={days} />
      {(minutes.running > 0 || adjustments.length > 0) && (
        <View className="gap-2 border-t border-divider pt-3">
          <Fact
            icon="checkmark-circle"
            label={t('timesheet.finished')}
            value={formatMinutes(minutes.finished)}
          />
          {minutes.running > 0 && (
            <Fact icon="play-circle" label={t('timesheet.running')} value={formatMinutes(minutes.running)} />
          )}
          {adjustments.length > 0 && (
            <Fact
              icon="swap-vertical"
              label={t('timesheet.adjustments')}
              value={formatDifference(minutes.adjustments)}
            />
          )}
        </View>
      )}
      {status === 'queued' && <Remark icon="time" text={t('timesheet.submitQueued')} />}
      {status === 'submitted' && <Remark icon="paper-plane" text={t('timesheet.submitted')} />}
      {approval && (
        <Remark
          icon="lock-closed"
          text={t('timesheet.approved', {
            name: approval.byName,
            date: date(dateOf(approval.at), 'dayMonth'),
          })}
        />
      )}
    </Card>
  );
}
