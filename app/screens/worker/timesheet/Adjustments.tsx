import { formatDifference } from '@shiftlark/core/time/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Adjustment } from '@shiftlark/core/attendance/timesheet-types';
import { Card } from '../../../components/Card';
import { Chevron } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/use-formats';
import { useAppNavigation } from '../../../navigation/routes';
import { Quote } from './Quote';

/** Each opens the week in which the time was worked. */
export function Adjustments({ adjustments }: { adjustments: Adjustment[] }): ReactElement | null {
  const { t } = useTranslation();
  const { date, dateOf } = useFormats();
  const navigation = useAppNavigation();
  if (adjustments.length === 0) return null;
  return (
    <Section title={t('timesheet.adjustments')}>
      {adjustments.map(({ id, siteName, shiftStart, workedWeekStart, minutes, reason, byName }) => (
        <Card
          key={id}
          stripe="info"
          className="flex-row items-center"
          onPress={() => navigation.push('Timesheet', { weekStart: workedWeekStart })}
        >
          <View className="flex-1 gap-1">
            <Text variant="header" tabular>
              {formatDifference(minutes)}
            </Text>
            <Text color="label">
              {t('timesheet.adjustment', { site: siteName, date: date(dateOf(shiftStart), 'day') })}
            </Text>
            <Text variant="caption" weight="semibold">
              {t('timesheet.history.accepted', { name: byName })}
            </Text>
            <Quote text={reason} />
          </View>
          <Chevron />
        </Card>
      ))}
    </Section>
  );
}
