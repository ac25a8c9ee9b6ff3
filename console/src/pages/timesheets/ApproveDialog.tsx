import type { TimesheetRow } from '@shiftlark/core/attendance/timesheet-types';
import { sumOf } from '@shiftlark/core/lists';
import { formatMinutes } from '@shiftlark/core/time/format';
import type { LocalDate } from '@shiftlark/core/time/types';
import { nameAFew } from '@shiftlark/core/words';
import type { ReactElement } from 'react';
import { useApprove } from '../../api/timesheets';
import { countOf, countOfPeople, formatWeek } from '../../format';
import { useThisWeek } from '../../hooks/use-week';
import { ConfirmDialog } from '../../kit/ConfirmDialog';
import { Facts } from '../../kit/Facts';
import { Notice } from '../../kit/Notice';
import { toast, toastProblem } from '../../kit/Toasts';
import { unclockedShiftsOf } from './Standing';

function UnclockedNotice({ rows }: { rows: readonly TimesheetRow[] }): ReactElement | null {
  const unclocked = rows.filter((row) => unclockedShiftsOf(row) > 0);
  if (unclocked.length === 0) return null;
  const names = nameAFew(unclocked.map((row) => row.displayName));
  return (
    <Notice tone="warn">
      <strong>{countOf(sumOf(unclocked, unclockedShiftsOf), 'shift has', 'shifts have')} no clock-in</strong>{' '}
      and will not be paid: {names}. If it was not an absence, add the missing time first.
    </Notice>
  );
}

interface ApproveDialogProps {
  weekStart: LocalDate;
  rows: readonly TimesheetRow[];
  onClose: () => void;
}

export function ApproveDialog({ weekStart, rows, onClose }: ApproveDialogProps): ReactElement {
  const approve = useApprove(weekStart);
  const isOver = weekStart < useThisWeek();

  async function confirm(): Promise<void> {
    const { approved, blocked } = await approve.mutateAsync(rows.map((row) => row.userId));
    const outcome = `${countOf(approved.length, 'timesheet')} approved`;
    if (blocked.length === 0) toast(outcome);
    else toastProblem(`${outcome}. ${countOf(blocked.length, 'timesheet')} became blocked in the meantime.`);
  }

  return (
    <ConfirmDialog
      title={`Approve ${countOf(rows.length, 'timesheet')}?`}
      confirmLabel="Approve"
      onConfirm={confirm}
      onClose={onClose}
    >
      <div className="rounded-xl border p-4 text-text">
        <Facts
          facts={{
            Week: formatWeek(weekStart),
            Who: rows.length === 1 ? rows[0]?.displayName : countOfPeople(rows.length),
            Hours: formatMinutes(sumOf(rows, (row) => row.workedMinutes)),
          }}
        />
      </div>
      <p>
        An approved week never changes. Time that arrives later comes to you as an exception, to be paid in
        the next open week.
      </p>
      <UnclockedNotice rows={rows} />
      {!isOver && (
        <Notice tone="warn">
          This week is not over yet. Each shift still to be worked in it will come to you as an exception.
        </Notice>
      )}
    </ConfirmDialog>
  );
}
