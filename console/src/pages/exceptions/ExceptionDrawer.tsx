import type { Exception, Verdict } from '@shiftlark/core/attendance/exception-types';
import {
  formatDateTime,
  formatDateTimeRange,
  formatDifference,
  formatMinutes,
} from '@shiftlark/core/time/format';
import { checkmarkOutline, closeOutline, createOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useZone } from '../../api/account';
import { useTimesheet } from '../../api/timesheets';
import { EventList } from '../../hours/EventList';
import { PresenceBar } from '../../hours/PresenceBar';
import { RouteMap } from '../../hours/RouteMap';
import { TimeChanges } from '../../hours/TimeChanges';
import { Button } from '../../kit/Button';
import { Chip } from '../../kit/Chip';
import { Drawer } from '../../kit/Drawer';
import { Section } from '../../kit/Section';
import { KIND_WORDS, kindLook, minutesIf, storyOf } from './words';

function Outcome({ verdict, exception }: { verdict: Verdict; exception: Exception }): ReactElement {
  const minutes = minutesIf(verdict, exception);
  const difference = minutes - exception.effect.minutesNow;
  const title = verdict === 'accepted' ? 'If you accept' : 'If you decline';
  return (
    <div role="group" aria-label={title} className="rounded-xl bg-field p-4">
      <p className="text-caption font-semibold text-secondary">{title}</p>
      <p className="tabular-nums">
        <span className="mr-1 text-2xl font-bold">{formatMinutes(minutes)}</span>{' '}
        <span className="text-secondary">{difference === 0 ? 'as now' : formatDifference(difference)}</span>
      </p>
      <p className="mt-1 text-caption">{KIND_WORDS[exception.kind][verdict]}</p>
    </div>
  );
}

interface ExceptionDrawerProps {
  exception: Exception;
  onDecide: (verdict: Verdict) => void;
  onCorrect: () => void;
  onClose: () => void;
}

export function ExceptionDrawer({
  exception,
  onDecide,
  onCorrect,
  onClose,
}: ExceptionDrawerProps): ReactElement {
  const { userId, userName, shiftId, shift, site, weekStart, clockEvents, request } = exception;
  const zone = useZone();
  const timesheet = useTimesheet(weekStart, userId).data;
  return (
    <Drawer
      title={userName}
      subtitle={`${site.name} · ${formatDateTimeRange(shift.start, shift.end, zone)}`}
      onClose={onClose}
      footer={
        <>
          <Button label="Correct" icon={createOutline} className="mr-auto" onClick={onCorrect} />
          <Button label="Decline" icon={closeOutline} onClick={() => onDecide('declined')} />
          <Button
            label="Accept"
            icon={checkmarkOutline}
            variant="primary"
            onClick={() => onDecide('accepted')}
          />
        </>
      }
    >
      <div className="flex flex-col items-start gap-2">
        <Chip {...kindLook(exception.kind)} />
        <p className="text-base">{storyOf(exception)}</p>
        {request && (
          <div className="flex max-w-full flex-col gap-1 border-l-4 border-info pl-3">
            <TimeChanges
              removed={clockEvents.filter((event) => request.voids.includes(event.id))}
              added={request.events}
              shiftStart={shift.start}
            />
            <p>“{request.reason}”</p>
            <p className="text-caption text-secondary">Asked {formatDateTime(request.createdAt, zone)}</p>
          </div>
        )}
      </div>
      <div className="grid grid-cols-2 gap-3">
        <Outcome verdict="accepted" exception={exception} />
        <Outcome verdict="declined" exception={exception} />
      </div>
      <Section title="What was clocked">
        <EventList events={clockEvents} shiftStart={shift.start} markedIds={exception.eventIds} />
        <PresenceBar stints={timesheet?.shifts.find((worked) => worked.shiftId === shiftId)?.stints ?? []} />
      </Section>
      <RouteMap shiftId={shiftId} userId={userId} site={site} events={clockEvents} />
      <p className="flex flex-wrap gap-x-6 gap-y-2">
        <Link className="link" to={`/board?shift=${shiftId}&person=${userId}`}>
          See tasks and photos
        </Link>
        <Link className="link" to={`/timesheets?week=${weekStart}&person=${userId}`}>
          See the whole week
        </Link>
      </p>
    </Drawer>
  );
}
