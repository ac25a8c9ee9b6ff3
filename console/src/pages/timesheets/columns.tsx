import type { TimesheetRow } from '@shiftlark/core/attendance/timesheet-types';
import { sumOf } from '@shiftlark/core/lists';
import { daysOfWeek } from '@shiftlark/core/time/calendar';
import { formatDate, formatDifference, formatMinutes } from '@shiftlark/core/time/format';
import type { LocalDate } from '@shiftlark/core/time/types';
import type { ReactElement } from 'react';
import { PersonLines } from '../../kit/Lines';
import type { Column } from '../../kit/Table';
import { Standing } from './Standing';

function Unclocked({ minutes }: { minutes: number }): ReactElement {
  return (
    <span
      title="A shift has no clock-in"
      className="-mr-1 rounded bg-warn-tint px-1 py-0.5 font-semibold text-warn-ink"
    >
      {formatMinutes(minutes)}
      <span className="sr-only">, a shift has no clock-in</span>
    </span>
  );
}

function Hours({ minutes, note }: { minutes: number; note?: string | false }): ReactElement {
  return (
    <>
      {minutes === 0 ? <span className="font-normal text-secondary">–</span> : formatMinutes(minutes)}{' '}
      {note && <span className="block text-xs font-normal text-secondary max-xl:hidden">{note}</span>}
    </>
  );
}

export function weekColumns(weekStart: LocalDate, rows: readonly TimesheetRow[]): Column<TimesheetRow>[] {
  const days = daysOfWeek(weekStart).map((date, day): Column<TimesheetRow> => {
    const minutesOf = (row: TimesheetRow): number => row.days[day]?.minutes ?? 0;
    return {
      header: `${formatDate(date, 'weekday')}\n${formatDate(date, 'dayOfMonth')}`,
      align: 'right',
      className: 'w-11 overflow-visible px-0 max-xl:whitespace-pre-line max-xl:text-caption xl:w-16',
      cell: (row) => {
        if (row.readiness !== 'approved' && row.days[day]?.unclockedShifts)
          return <Unclocked minutes={minutesOf(row)} />;
        const gapMinutes = sumOf(row.days[day]?.gaps ?? [], (gap) => gap.minutes);
        return <Hours minutes={minutesOf(row)} note={gapMinutes > 0 && `gap ${formatMinutes(gapMinutes)}`} />;
      },
      footer: (
        <span className="max-xl:hidden">
          <Hours minutes={sumOf(rows, minutesOf)} />
        </span>
      ),
    };
  });
  return [
    {
      header: 'Person',
      className: 'max-xl:pl-1.5 max-xl:pr-0',
      footer: 'Total',
      cell: (row) => <PersonLines name={row.displayName} detail={row.payrollId} />,
    },
    ...days,
    {
      header: 'Total',
      align: 'right',
      className: 'w-14 px-0 font-semibold xl:w-24 xl:pr-3',
      cell: (row) => (
        <Hours
          minutes={row.workedMinutes}
          note={row.adjustmentMinutes !== 0 && `with ${formatDifference(row.adjustmentMinutes)}`}
        />
      ),
      footer: formatMinutes(sumOf(rows, (row) => row.workedMinutes)),
    },
    {
      header: 'Status',
      className: 'w-[7.25rem] max-xl:last:pr-2 xl:w-48',
      cell: (row) => <Standing row={row} weekStart={weekStart} />,
    },
  ];
}
