import type { Adjustment, Timesheet, TimesheetRow } from '@shiftlark/core/attendance/timesheet-types';
import { statusOfWeek } from '@shiftlark/core/theme/statuses';
import { daysOfWeek } from '@shiftlark/core/time/calendar';
import { formatDateTime, formatDifference, formatMinutes } from '@shiftlark/core/time/format';
import type { LocalDate } from '@shiftlark/core/time/types';
import { checkmarkOutline, lockClosedOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useZone } from '../../api/account';
import { useTimesheet } from '../../api/timesheets';
import { formatWeek } from '../../format';
import { CONCERN_NAMES } from '../../hours/words';
import { Button } from '../../kit/Button';
import { Drawer } from '../../kit/Drawer';
import { Notice } from '../../kit/Notice';
import { QueryState } from '../../kit/QueryState';
import { Section } from '../../kit/Section';
import { StatusChip } from '../../kit/StatusChip';
import { Day } from './Day';

function AdjustmentCard({ adjustment }: { adjustment: Adjustment }): ReactElement {
  return (
    <div className="flex items-center justify-between gap-4 rounded-xl border px-4 py-2.5">
      <div className="min-w-0">
        <p className="font-medium">
          {adjustment.siteName}, {formatDateTime(adjustment.shiftStart, useZone())}
        </p>
        <p className="text-caption text-secondary">
          {adjustment.byName}: “{adjustment.reason}”
        </p>
      </div>
      <span className="text-base font-semibold tabular-nums">{formatDifference(adjustment.minutes)}</span>
    </div>
  );
}

function Summary({ timesheet }: { timesheet: Timesheet }): ReactElement {
  const zone = useZone();
  const { workedMinutes, status, approval, blockers, userId, weekStart } = timesheet;
  const needsDecision = blockers.some((blocker) => blocker !== 'open_stint');
  return (
    <div className="flex flex-col gap-3">
      <div className="flex items-center justify-between">
        <p>
          <span className="mr-1 text-4xl font-bold tabular-nums">{formatMinutes(workedMinutes)}</span>{' '}
          <span className="text-secondary">hours</span>
        </p>
        <StatusChip status={statusOfWeek(status)} />
      </div>
      {approval && (
        <Notice tone="good" icon={lockClosedOutline}>
          Approved by {approval.byName}, {formatDateTime(approval.at, zone)}
        </Notice>
      )}
      {blockers.length > 0 && (
        <Notice
          tone="warn"
          action={
            needsDecision && (
              <Link className="link text-current" to={`/exceptions?week=${weekStart}&person=${userId}`}>
                Review
              </Link>
            )
          }
        >
          Cannot be approved yet: {blockers.map((blocker) => CONCERN_NAMES[blocker].toLowerCase()).join(', ')}
          .
        </Notice>
      )}
    </div>
  );
}

interface WeekDrawerProps {
  weekStart: LocalDate;
  row: TimesheetRow;
  onApprove: () => void;
  onClose: () => void;
}

export function WeekDrawer({ weekStart, row, onApprove, onClose }: WeekDrawerProps): ReactElement {
  return (
    <Drawer
      title={row.displayName}
      subtitle={formatWeek(weekStart)}
      onClose={onClose}
      footer={
        row.readiness === 'ready' && (
          <Button label="Approve week" icon={checkmarkOutline} variant="primary" onClick={onApprove} />
        )
      }
    >
      <QueryState query={useTimesheet(weekStart, row.userId)}>
        {(timesheet) => (
          <>
            <Summary timesheet={timesheet} />
            {daysOfWeek(weekStart).map((date, day) => (
              <Day
                key={date}
                date={date}
                gaps={row.days[day]?.gaps ?? []}
                personName={row.displayName}
                timesheet={timesheet}
              />
            ))}
            {timesheet.adjustments.length > 0 && (
              <Section title="Adjustments from earlier weeks">
                {timesheet.adjustments.map((adjustment) => (
                  <AdjustmentCard key={adjustment.id} adjustment={adjustment} />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Drawer>
  );
}
