import { EXCEPTION_KINDS } from '@shiftlark/core/attendance/exception-types';
import { sumOf } from '@shiftlark/core/lists';
import { personOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useExceptions } from '../../api/exceptions';
import { usePeople } from '../../api/people';
import { useUrlChoice, useUrlText } from '../../hooks/use-url-state';
import { CONCERN_NAMES } from '../../hours/words';
import { Button } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import { Page } from '../../kit/Page';
import { Pills } from '../../kit/Pills';
import { QueryState } from '../../kit/QueryState';
import { ShowMore } from '../../kit/ShowMore';
import { Queue } from './Queue';

function OnePersonNotice({ userId, onClear }: { userId: string; onClear: () => void }): ReactElement {
  const name = usePeople().data?.find(({ id }) => id === userId)?.displayName ?? 'one person';
  return (
    <Notice
      tone="info"
      icon={personOutline}
      action={<Button size="small" label="Show everyone" className="-my-1" onClick={onClear} />}
    >
      Showing only <strong className="font-semibold">{name}</strong>
    </Notice>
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
    <Page title="Exceptions" subtitle="Hours that need your decision, oldest first">
      {userId && <OnePersonNotice userId={userId} onClear={() => setUserId('')} />}
      {kinds.length > 0 && (
        <Pills
          label="Kind"
          options={[{ value: 'all', label: 'All', count: sumOf(kinds, ({ count }) => count) }, ...kinds]}
          value={kind}
          onChange={setKind}
        />
      )}
      <QueryState query={query}>{({ items }) => <Queue items={items} kind={kind} />}</QueryState>
      <ShowMore query={query} />
    </Page>
  );
}
