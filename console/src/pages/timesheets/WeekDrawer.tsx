import type {
  Adjustment,
  ShiftGap,
  Timesheet,
  TimesheetRow,
  TimesheetShift,
} from '@shiftlark/core/attendance/timesheet-types';
import { statusOfWeek } from '@shiftlark/core/theme/statuses';
import { daysOfWeek } from '@shiftlark/core/time/calendar';
import {
  formatDate,
  formatDateTime,
  formatDifference,
  formatMinutes,
  formatTimeRange,
} from '@shiftlark/core/time/format';
import { byStart } from '@shiftlark/core/time/order';
import type { LocalDate } from '@shiftlark/core/time/types';
import {
  checkmarkOutline,
  chevronDownOutline,
  lockClosedOutline,
  walkOutline,
  warningOutline,
} from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { useZone } from '../../api/account';
import { useTimesheet } from '../../api/timesheets';
import { formatWeek } from '../../format';
import { ShiftHours } from '../../hours/ShiftHours';
import { CONCERN_NAMES } from '../../hours/words';
import { Button } from '../../kit/Button';
import { Drawer } from '../../kit/Drawer';
import { Icon } from '../../kit/Icon';
import { Lines } from '../../kit/Lines';
import { Notice } from '../../kit/Notice';
import { QueryState } from '../../kit/QueryState';
import { Section } from '../../kit/Section';
import { StatusChip } from '../../kit/StatusChip';

interface WeekProps {
  personName: string;
  timesheet: Timesheet;
}

function ShiftCard({ shift, ...week }: WeekProps & { shift: TimesheetShift }): ReactElement {
  const zone = useZone();
  const [startsOpen] = useState(
    shift.exceptions.length > 0 || shift.stints.some((stint) => stint.end === null),
  );
  const notes = [
    `Planned ${formatTimeRange(shift.start, shift.end, zone)}`,
    shift.cancelled && 'cancelled',
    shift.stints.length === 0 && 'no clock-in',
    shift.breakMinutes > 0 && `${formatMinutes(shift.breakMinutes)} break`,
  ];
  return (
    <details open={startsOpen} className="group/shift rounded-xl border">
      <summary className="flex cursor-pointer list-none items-center gap-2.5 rounded-xl px-4 py-2.5 hover:bg-field/60 [&::-webkit-details-marker]:hidden">
        <span className="min-w-0 flex-1">
          <Lines title={shift.site.name} detail={notes.filter(Boolean).join(' · ')} />
        </span>
        {shift.flags.length + shift.exceptions.length > 0 && (
          <Icon icon={warningOutline} className="text-warn-ink" />
        )}
        <span className="text-base font-semibold tabular-nums">{formatMinutes(shift.workedMinutes)}</span>
        <Icon
          icon={chevronDownOutline}
          size={16}
          className="text-secondary transition group-open/shift:rotate-180"
        />
      </summary>
      <div className="border-t p-4">
        <ShiftHours {...week} shift={shift} />
      </div>
    </details>
  );
}

function Gap({ gap }: { gap: ShiftGap }): ReactElement {
  return (
    <p className="flex items-center gap-2 px-4 text-caption tabular-nums text-secondary">
      <Icon icon={walkOutline} size={16} />
      {formatMinutes(gap.minutes)} between shifts ({formatTimeRange(gap.start, gap.end, useZone())}), not
      counted
    </p>
  );
}

function Day({
  date,
  gaps,
  ...week
}: WeekProps & { date: LocalDate; gaps: ShiftGap[] }): ReactElement | null {
  const shifts = week.timesheet.shifts.filter((shift) => shift.date === date);
  if (shifts.length === 0) return null;
  const parts = [
    ...shifts.map((shift) => ({
      start: shift.stints[0]?.start ?? shift.start,
      view: <ShiftCard key={shift.shiftId} {...week} shift={shift} />,
    })),
    ...gaps.map((gap) => ({ start: gap.start, view: <Gap key={gap.start} gap={gap} /> })),
  ].sort(byStart);
  return <Section title={formatDate(date, 'dayLong')}>{parts.map((part) => part.view)}</Section>;
}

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
  const { workedMinutes, status, approval, blockers, userId } = timesheet;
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
              <Link className="link text-current" to={`/exceptions?person=${userId}`}>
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
