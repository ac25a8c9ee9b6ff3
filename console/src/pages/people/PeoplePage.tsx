import type { Person } from '@shiftlark/core/account/employer-types';
import { search } from '@shiftlark/core/search';
import { addOutline, cloudUploadOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useDeletionRequests } from '../../api/deletion-requests';
import { usePeople } from '../../api/people';
import { useUrlDrawer, useUrlText } from '../../hooks/use-url-state';
import { Button, LinkButton } from '../../kit/Button';
import { Page, Toolbar } from '../../kit/Page';
import { Pills } from '../../kit/Pills';
import { QueryState } from '../../kit/QueryState';
import { SearchBox } from '../../kit/SearchBox';
import { DeletionRequests } from './DeletionRequests';
import { Invitations } from './Invitations';
import { PeopleTable } from './PeopleTable';
import { PersonDrawer } from './PersonDrawer';

interface View {
  value: string;
  label: string;
  holds: (person: Person) => boolean;
}

const VIEWS: [View, ...View[]] = [
  { value: '', label: 'Everyone', holds: (person) => person.active },
  {
    value: 'supervisors',
    label: 'Supervisors',
    holds: (person) => person.active && person.role === 'supervisor',
  },
  { value: 'administrators', label: 'Administrators', holds: (person) => person.active && person.isAdmin },
  { value: 'leavers', label: 'Leavers', holds: (person) => !person.active },
];

const DELETIONS = 'deletions';

function People({ people }: { people: Person[] }): ReactElement {
  const [typed, setTyped] = useUrlText('search');
  const [show, setShow] = useUrlText('show');
  const drawer = useUrlDrawer('person');
  const matches = search(
    people,
    typed,
    (person) => `${person.displayName} ${person.email} ${person.payrollId ?? ''}`,
  );
  const view = VIEWS.find(({ value }) => value === show) ?? VIEWS[0];
  const options = VIEWS.map(({ value, label, holds }) => ({
    value,
    label,
    count: matches.filter(holds).length,
  }));
  const deletions = useDeletionRequests();
  const requests = search(
    deletions.data ?? [],
    typed,
    (request) => `${request.displayName} ${request.payrollId ?? ''}`,
  );
  const pending = requests.filter(({ status }) => status === 'pending');
  options.push({ value: DELETIONS, label: 'Deletion requests', count: pending.length });
  const opened = people.find(({ id }) => id === drawer.id);
  return (
    <>
      <Invitations people={people} />
      <Toolbar>
        <Pills
          label="Show"
          options={options}
          value={show === DELETIONS ? show : view.value}
          onChange={setShow}
        />
        <SearchBox label="Search people" value={typed} onChange={setTyped} />
      </Toolbar>
      {show === DELETIONS ? (
        <QueryState query={deletions}>{() => <DeletionRequests requests={requests} />}</QueryState>
      ) : (
        <PeopleTable
          shown={matches.filter(view.holds)}
          everyone={people}
          onOpen={({ id }) => drawer.open(id)}
        />
      )}
      {(opened || drawer.id === 'new') && (
        <PersonDrawer key={drawer.id} person={opened} onClose={drawer.close} />
      )}
    </>
  );
}

export function PeoplePage(): ReactElement {
  const drawer = useUrlDrawer('person');
  return (
    <Page
      title="People"
      subtitle="Only the people listed here can sign in"
      actions={
        <>
          <LinkButton to="/import?kind=people" icon={cloudUploadOutline} label="Import" />
          <Button variant="primary" icon={addOutline} label="Add person" onClick={() => drawer.open('new')} />
        </>
      }
    >
      <QueryState query={usePeople()}>{(people) => <People people={people} />}</QueryState>
    </Page>
  );
}
