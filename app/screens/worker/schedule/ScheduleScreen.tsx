import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mondayOf } from '@shiftlark/core/time/calendar';
import type { LocalDate } from '@shiftlark/core/time/types';
import { useUpcomingShifts, useWeekShifts } from '../../../api/shifts';
import { ChoicePills } from '../../../components/ChoicePills';
import { Screen } from '../../../components/Screen';
import { WeekPager } from '../../../components/WeekPager';
import { useToday } from '../../../hooks/use-formats';
import { useRefresh } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme';
import { DayStrip } from './DayStrip';
import { MonthSheet } from './MonthSheet';
import { ShiftsByDay, type ShiftsByDayHandle } from './ShiftsByDay';

function WeekView({ pills }: { pills: ReactNode }): ReactElement {
  const today = useToday();
  const { largeText } = useTheme();
  const [chosenWeek, setChosenWeek] = useState<LocalDate | null>(null);
  const [choosing, setChoosing] = useState(false);
  const weekStart = chosenWeek ?? mondayOf(today);
  const shifts = useWeekShifts(weekStart);
  const list = useRef<ShiftsByDayHandle>(null);

  return (
    <>
      <ShiftsByDay ref={list} query={shifts} period={weekStart}>
        {pills}
        <WeekPager weekStart={weekStart} onChange={setChosenWeek} onPressDates={() => setChoosing(true)} />
        {!largeText && (
          <DayStrip
            weekStart={weekStart}
            shifts={shifts.data ?? []}
            onPress={(day) => list.current?.scrollTo(day)}
          />
        )}
      </ShiftsByDay>
      {choosing && (
        <MonthSheet weekStart={weekStart} onChange={setChosenWeek} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

function ListView({ pills }: { pills: ReactNode }): ReactElement {
  return <ShiftsByDay query={useUpcomingShifts()}>{pills}</ShiftsByDay>;
}

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const { refreshing, refresh } = useRefresh();
  const [view, setView] = useState<'week' | 'list'>('week');
  const pills = (
    <ChoicePills
      fill
      label={t('shifts.view')}
      options={[
        { value: 'week', label: t('shifts.week'), icon: 'calendar' },
        { value: 'list', label: t('shifts.list'), icon: 'list' },
      ]}
      value={view}
      onChange={setView}
    />
  );
  return (
    <Screen
      title={t('common.tabs.Schedule')}
      action={{ icon: 'refresh', label: t('common.refresh'), busy: refreshing, onPress: refresh }}
      scroll={false}
    >
      {view === 'week' ? <WeekView pills={pills} /> : <ListView pills={pills} />}
    </Screen>
  );
}
