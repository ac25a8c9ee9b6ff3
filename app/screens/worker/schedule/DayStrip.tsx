import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Shift } from '@shiftlark/core/rota/types';
import { daysOfWeek } from '@shiftlark/core/time/calendar';
import type { LocalDate } from '@shiftlark/core/time/types';
import { Text } from '../../../components/Text';
import { useFormats, useToday } from '../../../hooks/use-formats';
import { DayButton } from './DayButton';

interface DayStripProps {
  weekStart: LocalDate;
  shifts: Shift[];
  onPress: (day: LocalDate) => void;
}

export function DayStrip({ weekStart, shifts, onPress }: DayStripProps): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const workDays = new Set(shifts.map(({ start }) => formats.dateOf(start)));
  return (
    <View className="-mx-4 flex-row">
      {daysOfWeek(weekStart).map((date) => (
        <DayButton
          key={date}
          date={date}
          isToday={date === today}
          hasWork={workDays.has(date)}
          disabled={!workDays.has(date)}
          className="flex-1"
          onPress={() => onPress(date)}
        >
          <Text variant="badge" color="secondary" numberOfLines={1}>
            {formats.date(date, 'weekday')}
          </Text>
        </DayButton>
      ))}
    </View>
  );
}
