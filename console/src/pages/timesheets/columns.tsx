import { formatDifference } from '@shiftlark/core/attendance/format';
import type { Readiness, TimesheetRow } from '@shiftlark/core/attendance/timesheet-types';
import { daysOfWeek } from '@shiftlark/core/time/calendar';
import { formatDate, formatMinutes } from '@shiftlark/core/time/format';
import type { LocalDate } from '@shiftlark/core/time/types';
import { thumbsUpOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { sumOf } from '../../format';
import { CONCERN_NAMES } from '../../hours/words';
import { Chip, type ChipLook } from '../../kit/Chip';
import { PersonLines } from '../../kit/Lines';
import { statusLook } from '../../kit/StatusChip';
import type { Column } from '../../kit/Table';

export const READINESS_LOOKS: Record<Readiness, ChipLook> = {
  ready: { tone: 'info', icon: thumbsUpOutline, label: 'Ready' },
  blocked: { ...statusLook('flagged'), label: 'Blocked' },
  approved: statusLook('approved'),
};

function Standing({ row, weekStart }: { row: TimesheetRow; weekStart: LocalDate }): ReactElement {
  const { userId, readiness, blockers } = row;
  const look =
    readiness === 'ready' && row.status === 'submitted'
      ? statusLook('submitted')
      : READINESS_LOOKS[readiness];
  const concerns = (readiness === 'ready' ? row.flags : blockers)
    .map((concern) => CONCERN_NAMES[concern])
    .join(', ');
  const cause = blockers.every((blocker) => blocker === 'open_stint')
    ? `?week=${weekStart}&person=${userId}`
    : `/exceptions?person=${userId}`;
  return (
    <>
      <Chip {...look} />
      {concerns && (
        <span title={concerns} className="mt-0.5 block truncate text-caption text-secondary">
          {readiness === 'blocked' ? (
            <Link to={cause} className="link focus-visible:-outline-offset-2">
              {concerns}
            </Link>
          ) : (
            concerns
          )}
        </span>
      )}
    </>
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
      className: 'w-11 px-0 max-xl:whitespace-pre-line max-xl:text-caption xl:w-16',
      cell: (row) => {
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
