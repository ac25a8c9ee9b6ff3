import type { ShiftGap, Timesheet, TimesheetShift } from '@shiftlark/core/attendance/timesheet-types';
import { formatDate, formatMinutes, formatTimeRange } from '@shiftlark/core/time/format';
import { byStart } from '@shiftlark/core/time/order';
import type { LocalDate } from '@shiftlark/core/time/types';
import { chevronDownOutline, walkOutline, warningOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useZone } from '../../api/account';
import { ShiftHours } from '../../hours/ShiftHours';
import { Icon } from '../../kit/Icon';
import { Lines } from '../../kit/Lines';
import { Section } from '../../kit/Section';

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

export function Day({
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
