import { mayHaveNoSignal, standingOf } from '@shiftlark/core/board/standing';
import type { BoardEntry, BoardPerson } from '@shiftlark/core/board/types';
import type { Site } from '@shiftlark/core/rota/types';
import { formatMinutes } from '@shiftlark/core/time/format';
import { weekStartOf } from '@shiftlark/core/time/zone';
import { cloudOfflineOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useZone } from '../../api/account';
import { useTimesheet } from '../../api/timesheets';
import { formatAgo } from '../../format';
import { useNow } from '../../hooks/use-now';
import { RouteMap } from '../../hours/RouteMap';
import { ShiftHours } from '../../hours/ShiftHours';
import { Chip } from '../../kit/Chip';
import { PersonLines } from '../../kit/Lines';
import { Notice } from '../../kit/Notice';
import { QueryState } from '../../kit/QueryState';
import { Section } from '../../kit/Section';
import { STANDING_LOOKS } from './words';

export function CrewMember({
  entry,
  person,
  site,
}: {
  entry: BoardEntry;
  person: BoardPerson;
  site: Site;
}): ReactElement {
  const nowMs = useNow();
  const zone = useZone();
  const week = useTimesheet(entry.attendance?.weekStart ?? weekStartOf(entry.start, zone), person.id);
  const standing = standingOf(entry, nowMs);
  return (
    <>
      <div className="flex items-center justify-between gap-3">
        <PersonLines
          name={person.name}
          detail={
            person.lastSyncedAt
              ? `Phone last synced ${formatAgo(person.lastSyncedAt, nowMs)}`
              : 'Has never signed in to the app'
          }
        />
        <span className="shrink-0">
          <Chip {...STANDING_LOOKS[standing]} />
        </span>
      </div>
      {mayHaveNoSignal({ ...entry, standing }, nowMs) && (
        <Notice tone="warn" icon={cloudOfflineOutline}>
          This phone may have no signal. Anything clocked on it is kept, and arrives here with its true time
          once the signal is back.
        </Notice>
      )}
      <QueryState query={week}>
        {(timesheet) => {
          const shift = timesheet.shifts.find(({ shiftId }) => shiftId === entry.shiftId);
          if (!shift) return null;
          return (
            <>
              <Section
                title="Time"
                aside={shift.workedMinutes > 0 && `${formatMinutes(shift.workedMinutes)} worked`}
              >
                <ShiftHours personName={person.name} timesheet={timesheet} shift={shift} />
              </Section>
              <RouteMap
                shiftId={entry.shiftId}
                userId={person.id}
                site={site}
                events={timesheet.clockEvents.filter(({ shiftId }) => shiftId === entry.shiftId)}
              />
            </>
          );
        }}
      </QueryState>
    </>
  );
}
