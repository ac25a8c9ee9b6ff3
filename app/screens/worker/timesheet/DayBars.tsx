import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '@shiftlark/core/time/format';
import type { WeekView } from '../../../api/timesheet-overlay';
import { Text } from '../../../components/Text';
import { useFormats, useToday } from '../../../hooks/use-formats';

const TALLEST_BAR = 36;

/** The week at a glance: each day's hours over a bar, drawn against the longest day. */
export function DayBars({ days }: Pick<WeekView, 'days'>): ReactElement | null {
  const formats = useFormats();
  const today = useToday();
  const longest = Math.max(...days.map(({ minutes }) => minutes));
  if (longest === 0) return null;
  return (
    <View className="-mx-2 flex-row items-end">
      {days.map(({ date, minutes }) => (
        <View
          key={date}
          accessible
          role="group"
          aria-label={`${formats.date(date, 'dayLong')}: ${formatMinutes(minutes)}`}
          className="flex-1 items-center gap-1"
        >
          {minutes > 0 && (
            <Text variant="badge" weight="semibold" numberOfLines={1} tabular>
              {formatMinutes(minutes)}
            </Text>
          )}
          <View
            className={`min-h-1 w-6 rounded ${minutes > 0 ? 'bg-brand-text' : 'bg-idle-tint'}`}
            style={{ height: (TALLEST_BAR * minutes) / longest }}
          />
          <Text
            variant="badge"
            weight={date === today ? 'bold' : 'medium'}
            color={date === today ? 'brandText' : 'secondary'}
            numberOfLines={1}
          >
            {formats.date(date, 'weekday')}
          </Text>
        </View>
      ))}
    </View>
  );
}
