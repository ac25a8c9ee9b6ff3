import { EXCEPTION_KINDS } from '@shiftlark/core/attendance/exception-types';
import { sumOf } from '@shiftlark/core/lists';
import { checkmarkDoneOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useExceptions } from '../../api/exceptions';
import { usePeople } from '../../api/people';
import { useUrlChoice, useUrlText } from '../../hooks/use-url-state';
import { useWeek } from '../../hooks/use-week';
import { CONCERN_NAMES } from '../../hours/words';
import { Button, LinkButton } from '../../kit/Button';
import { EmptyState } from '../../kit/EmptyState';
import { Page } from '../../kit/Page';
import { Pills } from '../../kit/Pills';
import { QueryState } from '../../kit/QueryState';
import { Select } from '../../kit/Select';
import { ShowMore } from '../../kit/ShowMore';
import { Queue } from './Queue';

function PersonFilter({
  userId,
  onChange,
}: {
  userId: string;
  onChange: (userId: string) => void;
}): ReactElement {
  const people = (usePeople().data ?? []).map(({ id, displayName }) => ({ value: id, label: displayName }));
  return (
    <>
      {userId && <Button variant="quiet" size="small" label="Show everyone" onClick={() => onChange('')} />}
      <Select
        filter
        aria-label="Person"
        options={[{ value: '', label: 'Everyone' }, ...people]}
        value={userId}
        onChange={({ target }) => onChange(target.value)}
      />
    </>
  );
}

function AllDecided({ isOneKind, isOnePerson }: { isOneKind: boolean; isOnePerson: boolean }): ReactElement {
  // A link from a timesheet names its week, so that the way back leads to the week being paid.
  const [weekStart] = useWeek();
  const title = isOneKind ? 'None of these are left' : 'Nothing to decide';
  return (
    <EmptyState
      icon={checkmarkDoneOutline}
      title={isOnePerson ? `${title} for this person` : title}
      hint="Forgotten clock-outs, clock-ins away from the site and requests to correct time appear here."
      action={<LinkButton to={`/timesheets?week=${weekStart}`} label="Go to timesheets" />}
    />
  );
}

export function ExceptionsPage(): ReactElement {
  const [kind, setKind] = useUrlChoice('kind', ['all', ...EXCEPTION_KINDS]);
  const [userId, setUserId] = useUrlText('person');
  const query = useExceptions({ kind: kind === 'all' ? undefined : kind, userId: userId || undefined });
  const kinds = EXCEPTION_KINDS.map((value) => ({
    value,
    label: CONCERN_NAMES[value],
    count: query.data?.counts[value] ?? 0,
  })).filter(({ value, count }) => count > 0 || value === kind);
  return (
    <Page
      title="Exceptions"
      subtitle="Hours that need your decision, oldest first"
      actions={<PersonFilter userId={userId} onChange={setUserId} />}
    >
      {kinds.length > 0 && (
        <Pills
          label="Kind"
          options={[{ value: 'all', label: 'All', count: sumOf(kinds, ({ count }) => count) }, ...kinds]}
          value={kind}
          onChange={setKind}
        />
      )}
      <QueryState query={query}>
        {({ items }) => (
          <Queue
            items={items}
            empty={<AllDecided isOneKind={kind !== 'all'} isOnePerson={userId !== ''} />}
          />
        )}
      </QueryState>
      <ShowMore query={query} />
    </Page>
  );
}
