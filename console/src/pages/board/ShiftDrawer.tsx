import type { BoardShift } from '@shiftlark/core/board/types';
import { formatDateTimeRange } from '@shiftlark/core/time/format';
import { localTimeOf, weekStartOf } from '@shiftlark/core/time/zone';
import { calendarOutline, checkmarkCircle, ellipseOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useZone } from '../../api/account';
import { useBoardShift } from '../../api/board';
import { useIssues } from '../../api/issues';
import { useShiftPhotos } from '../../api/photos';
import { useUrlText } from '../../hooks/use-url-state';
import { LinkButton } from '../../kit/Button';
import { Drawer } from '../../kit/Drawer';
import { Icon } from '../../kit/Icon';
import { Notice } from '../../kit/Notice';
import { Pills } from '../../kit/Pills';
import { QueryState } from '../../kit/QueryState';
import { Section } from '../../kit/Section';
import { CrewMember } from './CrewMember';
import { IssueCard } from './IssueCard';
import { PhotoGrid } from './PhotoGrid';
import { ShiftProofButton } from './ShiftProofButton';

function Crew({ shift, crew }: BoardShift): ReactElement {
  const [personId, setPersonId] = useUrlText('person');
  const entry = crew.find(({ person }) => person?.id === personId) ?? crew[0];
  if (!entry?.person)
    return <Notice tone="warn">Nobody is on this shift. Open it in the rota to choose someone.</Notice>;
  const options = crew.flatMap(({ person }) => (person ? { value: person.id, label: person.name } : []));
  return (
    <>
      {options.length > 1 && (
        <Pills label="Crew" options={options} value={entry.person.id} onChange={setPersonId} />
      )}
      <CrewMember key={entry.person.id} entry={entry} person={entry.person} site={shift.site} />
    </>
  );
}

function Tasks({ shift: { tasks }, crew }: BoardShift): ReactElement | null {
  const zone = useZone();
  if (tasks.length === 0) return null;
  const nameOf = (id: string | null): string | undefined =>
    crew.length > 1 ? crew.find(({ person }) => person?.id === id)?.person?.name : undefined;
  return (
    <Section title="Tasks" aside={`${tasks.filter((task) => task.doneAt).length} of ${tasks.length} done`}>
      <ul className="flex flex-col gap-2">
        {tasks.map(({ id, title, doneAt, doneBy }) => (
          <li key={id} className="flex gap-2.5">
            <Icon
              icon={doneAt ? checkmarkCircle : ellipseOutline}
              size={20}
              className={doneAt ? 'text-good-ink' : 'text-outline'}
            />
            <span className="min-w-0 flex-1">{title}</span>
            <span className="sr-only">{doneAt ? 'Done' : 'Not done'}</span>
            {doneAt && (
              <span className="text-caption tabular-nums text-secondary">
                {[nameOf(doneBy), localTimeOf(doneAt, zone)].filter(Boolean).join(', ')}
              </span>
            )}
          </li>
        ))}
      </ul>
    </Section>
  );
}

function PhotosAndIssues({ shiftId }: { shiftId: string }): ReactElement {
  return (
    <>
      <Section title="Photos">
        <QueryState query={useShiftPhotos(shiftId)}>
          {(photos) =>
            photos.length > 0 ? (
              <PhotoGrid photos={photos} />
            ) : (
              <p className="text-secondary">No photos have arrived.</p>
            )
          }
        </QueryState>
      </Section>
      <QueryState query={useIssues({ shiftId })}>
        {(issues) =>
          issues.length > 0 && (
            <Section title="Issues">
              {issues.map((issue) => (
                <IssueCard key={issue.id} issue={issue} />
              ))}
            </Section>
          )
        }
      </QueryState>
    </>
  );
}

export function ShiftDrawer({ shiftId, onClose }: { shiftId: string; onClose: () => void }): ReactElement {
  const zone = useZone();
  const query = useBoardShift(shiftId);
  const shift = query.data?.shift;
  return (
    <Drawer
      title={shift?.site.name ?? 'Shift'}
      subtitle={shift && formatDateTimeRange(shift.start, shift.end, zone)}
      footer={
        shift && (
          <>
            {shift.status !== 'scheduled' && <ShiftProofButton shiftId={shift.id} />}
            <LinkButton
              to={`/rota?week=${weekStartOf(shift.start, zone)}&shift=${shift.id}`}
              icon={calendarOutline}
              label="Open in the rota"
            />
          </>
        )
      }
      onClose={onClose}
    >
      <QueryState query={query}>
        {(detail) => (
          <>
            {detail.shift.status === 'cancelled' && <Notice tone="idle">This shift was cancelled.</Notice>}
            <Crew {...detail} />
            <Tasks {...detail} />
            <PhotosAndIssues shiftId={detail.shift.id} />
          </>
        )}
      </QueryState>
    </Drawer>
  );
}
