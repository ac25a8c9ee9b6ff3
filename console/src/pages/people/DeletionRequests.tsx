import type { DeletionCase } from '@shiftlark/core/deletion/types';
import type { Instant } from '@shiftlark/core/time/types';
import { trashOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useZone } from '../../api/account';
import { formatDayOf } from '../../format';
import { useUrlDrawer } from '../../hooks/use-url-state';
import { EmptyState } from '../../kit/EmptyState';
import { StatusChip } from '../../kit/StatusChip';
import { Table, type Column } from '../../kit/Table';
import { PERSON_COLUMN } from '../pay/columns';
import { DeletionDrawer, isWaiting } from './DeletionDrawer';

function Standing({ request }: { request: DeletionCase }): ReactElement {
  if (request.status === 'done') return <StatusChip status="completed" label="Erased" />;
  return isWaiting(request) ? (
    <StatusChip status="flagged" label="Hours to approve" />
  ) : (
    <StatusChip status="pending" label="Ready to erase" />
  );
}

export function DeletionRequests({ requests }: { requests: readonly DeletionCase[] }): ReactElement {
  const zone = useZone();
  const drawer = useUrlDrawer('request');
  const opened = requests.find(({ id }) => id === drawer.id);
  const dayOf = (moment: Instant | null): string => (moment ? formatDayOf(moment, zone) : '–');
  const columns: Column<DeletionCase>[] = [
    PERSON_COLUMN,
    { header: 'Asked', className: 'w-36', cell: ({ createdAt }) => dayOf(createdAt) },
    { header: 'Erased', className: 'w-36', wideOnly: true, cell: ({ completedAt }) => dayOf(completedAt) },
    { header: 'Status', className: 'w-48', cell: (request) => <Standing request={request} /> },
  ];
  return (
    <>
      <Table
        label="Deletion requests"
        columns={columns}
        rows={requests}
        rowId={({ id }) => id}
        onOpen={({ id }) => drawer.open(id)}
        empty={
          <EmptyState
            icon={trashOutline}
            title="No deletion requests"
            hint="People ask for their data to be deleted from Profile in the app."
          />
        }
      />
      {opened && <DeletionDrawer request={opened} askedOn={dayOf(opened.createdAt)} onClose={drawer.close} />}
    </>
  );
}
