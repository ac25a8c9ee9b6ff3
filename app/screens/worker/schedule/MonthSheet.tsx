import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { useStore } from 'zustand';
import { daysOfWeek, mondayOf } from '@shiftlark/core/time/calendar';
import type { LocalDate } from '@shiftlark/core/time/types';
import { Button, IconButton } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFormats, useToday } from '../../../hooks/use-formats';
import { useSession } from '../../../store/hooks';
import { DayButton } from './DayButton';

// The library's own header and days speak only English and are too small for a thumb, so it is handed ours.

type Marks = NonNullable<CalendarProps['markedDates']>;

interface MonthHeaderProps {
  month: { toString: (pattern: string) => string };
  addMonth: (count: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const date = month.toString('yyyy-MM-dd');
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row items-center gap-2 px-[11px]">
        <IconButton icon="chevron-back" label={t('shifts.previousMonth')} onPress={() => addMonth(-1)} />
        <Text weight="semibold" className="flex-1 text-center">
          {formats.date(date, 'month')}
        </Text>
        <IconButton icon="chevron-forward" label={t('shifts.nextMonth')} onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden className="flex-row">
        {daysOfWeek(mondayOf(date)).map((day) => (
          <Text key={day} variant="badge" color="secondary" numberOfLines={1} className="flex-1 text-center">
            {formats.date(day, 'weekday')}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface MonthDayProps {
  date?: DateData;
  /** `disabled` is a day of the month before or after, which only keeps its room. */
  state?: string;
  marking?: Marks[string];
  onPress?: (date?: DateData) => void;
}

function MonthDay({ date, state, marking = {}, onPress }: MonthDayProps): ReactElement {
  if (!date || state === 'disabled') {
    return (
      <View aria-hidden className="min-h-12 py-2">
        <Text>{'\u00A0'}</Text>
      </View>
    );
  }
  return (
    <DayButton
      date={date.dateString}
      isToday={marking.today ?? false}
      hasWork={marking.marked ?? false}
      className={`w-full py-1 ${marking.selected ? 'bg-brand-tint' : 'bg-card'}`}
      onPress={() => onPress?.(date)}
    />
  );
}

interface MonthSheetProps {
  weekStart: LocalDate;
  onChange: (weekStart: LocalDate) => void;
  onClose: () => void;
}

export function MonthSheet({ weekStart, onChange, onClose }: MonthSheetProps): ReactElement {
  const { t } = useTranslation();
  const { dateOf } = useFormats();
  const today = useToday();
  const { shifts } = useStore(useSession().work.store);
  const marks: Marks = { [today]: { today: true } };
  for (const day of daysOfWeek(weekStart)) marks[day] = { ...marks[day], selected: true };
  for (const { start } of shifts) marks[dateOf(start)] = { ...marks[dateOf(start)], marked: true };

  function choose(date: LocalDate): void {
    onChange(mondayOf(date));
    onClose();
  }

  return (
    <Sheet open flush title={t('shifts.chooseWeek')} onClose={onClose}>
      <Calendar
        initialDate={weekStart}
        firstDay={1}
        // Months of one height keep the arrows under the thumb.
        showSixWeeks
        markedDates={marks}
        customHeader={MonthHeader}
        dayComponent={MonthDay}
        theme={{ calendarBackground: 'transparent', weekVerticalMargin: 0 }}
        onDayPress={({ dateString }) => choose(dateString)}
      />
      <Button variant="quiet" icon="today" label={t('common.thisWeek')} onPress={() => choose(today)} />
    </Sheet>
  );
}
