import type { Decision } from '@shiftlark/core/attendance/exception-types';
import type { Timesheet, TimesheetShift } from '@shiftlark/core/attendance/timesheet-types';
import { formatDateTime, formatDifference, formatMinutes } from '@shiftlark/core/time/format';
import { byTime } from '@shiftlark/core/time/order';
import type { Instant } from '@shiftlark/core/time/types';
import { createOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { useZone } from '../api/account';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { StatusChip } from '../kit/StatusChip';
import { CorrectionDrawer } from './CorrectionDrawer';
import { EventList } from './EventList';
import { PresenceBar } from './PresenceBar';
import { TimeChanges } from './TimeChanges';
import { CONCERN_NAMES } from './words';

function DecisionNote({ decision, shiftStart }: { decision: Decision; shiftStart: Instant }): ReactElement {
  const zone = useZone();
  const { kind, verdict, minutesBefore, minutesAfter } = decision;
  return (
    <div className="rounded-lg bg-field px-3 py-2 text-caption">
      <p className="font-semibold">
        {kind === 'correction' ? 'Corrected' : `${CONCERN_NAMES[kind]}: ${verdict}`} by {decision.byName}
      </p>
      <TimeChanges removed={decision.voided} added={decision.added} shiftStart={shiftStart} />
      <p>“{decision.reason}”</p>
      <p className="tabular-nums text-secondary">
        {formatDateTime(decision.at, zone)}
        {minutesBefore !== minutesAfter &&
          ` · hours went from ${formatMinutes(minutesBefore)} to ${formatMinutes(minutesAfter)}`}
      </p>
    </div>
  );
}

interface ShiftHoursProps {
  personName: string;
  timesheet: Timesheet;
  shift: TimesheetShift;
}

/** One person's record on one shift: what was clocked, what was decided, and what still waits. */
export function ShiftHours({ personName, timesheet, shift }: ShiftHoursProps): ReactElement {
  const [correcting, setCorrecting] = useState(false);
  const decisions = [
    ...shift.corrections,
    ...shift.requests.flatMap((request) => request.decision ?? []),
  ].sort(byTime);
  const alreadyShown = new Set<string>([...shift.exceptions, ...decisions].map(({ kind }) => kind));
  return (
    <div className="flex flex-col gap-3">
      <EventList
        events={timesheet.clockEvents.filter((event) => event.shiftId === shift.shiftId)}
        shiftStart={shift.start}
      />
      <PresenceBar stints={shift.stints} />
      <div className="flex flex-wrap gap-1.5 empty:hidden">
        {shift.flags
          .filter((flag) => !alreadyShown.has(flag))
          .map((flag) => (
            <StatusChip key={flag} status="flagged" label={CONCERN_NAMES[flag]} />
          ))}
      </div>
      {decisions.map((decision) => (
        <DecisionNote key={decision.id} decision={decision} shiftStart={shift.start} />
      ))}
      {shift.exceptions.map(({ id, kind }) => (
        <Notice
          key={id}
          tone="warn"
          action={
            <Link
              className="link text-current"
              to={`/exceptions?week=${timesheet.weekStart}&person=${timesheet.userId}&exception=${id}`}
            >
              Decide
            </Link>
          }
        >
          {CONCERN_NAMES[kind]}
          {kind === 'after_approval' && ` (${formatDifference(shift.pendingMinutes)})`}
        </Notice>
      ))}
      <Button
        size="small"
        icon={createOutline}
        label={shift.stints.length > 0 ? 'Correct time' : 'Add missing time'}
        className="self-start"
        onClick={() => setCorrecting(true)}
      />
      {correcting && (
        <CorrectionDrawer
          personName={personName}
          timesheet={timesheet}
          shift={{ ...shift, id: shift.shiftId }}
          onClose={() => setCorrecting(false)}
        />
      )}
    </div>
  );
}
