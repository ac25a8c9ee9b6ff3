import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '@shiftlark/core/time/types';
import { useThisWeek, useTimesheet } from '../../../api/timesheets';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { WeekPager } from '../../../components/WeekPager';
import { useAppNavigation, useParams } from '../../../navigation/routes';
import { MonthSheet } from '../schedule/MonthSheet';
import { ZoneNote } from '../schedule/ZoneNote';
import { Adjustments } from './Adjustments';
import { ShiftHoursCard } from './ShiftHoursCard';
import { canSubmit, SubmitWeek } from './SubmitWeek';
import { WeekTotal } from './WeekTotal';

export function TimesheetScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const thisWeek = useThisWeek();
  const { weekStart = thisWeek } = useParams<'Timesheet'>();
  const [choosing, setChoosing] = useState(false);
  const showWeek = (monday: LocalDate): void => navigation.setParams({ weekStart: monday });
  const query = useTimesheet(weekStart);
  const { data, isError } = query;
  // Until the server has answered or failed to, the week may turn out to be approved.
  const isSettled = data?.status !== null || isError;

  return (
    <Screen
      title={t('timesheet.title')}
      refreshable
      footer={data && isSettled && canSubmit(data) && <SubmitWeek week={data} />}
    >
      <WeekPager weekStart={weekStart} onChange={showWeek} onPressDates={() => setChoosing(true)} />
      <QueryState query={query}>
        {(week) => (
          <>
            <WeekTotal week={week} />
            {week.status === null && isError && (
              <Notice tone="info" icon="phone-portrait" text={t('timesheet.fromPhone')} />
            )}
            <ZoneNote />
            {week.shifts.map((shift) => (
              <ShiftHoursCard key={shift.shiftId} shift={shift} week={week} />
            ))}
            <Adjustments adjustments={week.adjustments} />
            {week.shifts.length + week.adjustments.length === 0 && (
              <EmptyState icon="time" title={t('timesheet.none')} text={t('timesheet.noneAdvice')} />
            )}
          </>
        )}
      </QueryState>
      {choosing && (
        <MonthSheet weekStart={weekStart} onChange={showWeek} onClose={() => setChoosing(false)} />
      )}
    </Screen>
  );
}
