import type { Readiness, TimesheetRow } from '@shiftlark/core/attendance/timesheet-types';
import { sumOf } from '@shiftlark/core/lists';
import type { LocalDate } from '@shiftlark/core/time/types';
import { thumbsUpOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { countOf } from '../../format';
import { CONCERN_NAMES } from '../../hours/words';
import { Chip, type ChipLook } from '../../kit/Chip';
import { statusLook } from '../../kit/StatusChip';

export const READINESS_LOOKS: Record<Readiness, ChipLook> = {
  ready: { tone: 'info', icon: thumbsUpOutline, label: 'Ready' },
  blocked: { ...statusLook('flagged'), label: 'Blocked' },
  approved: statusLook('approved'),
};

export const unclockedShiftsOf = (row: TimesheetRow): number => sumOf(row.days, (day) => day.unclockedShifts);

/** What the office should know about a week, and where to go if it calls for action. */
function concernOf(row: TimesheetRow, weekStart: LocalDate): { text: string; to?: string } {
  const { userId, readiness, blockers } = row;
  const week = `?week=${weekStart}&person=${userId}`;
  const exceptions = `/exceptions${week}`;
  const named = (concerns: (keyof typeof CONCERN_NAMES)[]): string =>
    concerns.map((concern) => CONCERN_NAMES[concern]).join(', ');
  if (readiness === 'approved')
    return { text: named(row.changedSinceApproval ? ['after_approval'] : []), to: exceptions };
  if (readiness === 'blocked')
    return {
      text: named(blockers),
      to: blockers.every((blocker) => blocker === 'open_stint') ? week : exceptions,
    };
  const unclocked = unclockedShiftsOf(row);
  return unclocked > 0
    ? { text: `${countOf(unclocked, 'shift')} not clocked`, to: week }
    : { text: named(row.flags) };
}

export function Standing({ row, weekStart }: { row: TimesheetRow; weekStart: LocalDate }): ReactElement {
  const look =
    row.readiness === 'ready' && row.status === 'submitted'
      ? statusLook('submitted')
      : READINESS_LOOKS[row.readiness];
  const { text, to } = concernOf(row, weekStart);
  return (
    <>
      <Chip {...look} />
      {text && (
        <span
          title={text}
          className="mt-0.5 block text-caption text-secondary max-lg:whitespace-normal lg:truncate"
        >
          {to ? (
            <Link to={to} className="link focus-visible:-outline-offset-2">
              {text}
            </Link>
          ) : (
            text
          )}
        </span>
      )}
    </>
  );
}
