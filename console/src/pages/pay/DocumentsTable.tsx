import type { IssuedDocument } from '@shiftlark/core/pay/types';
import type { ReactElement, ReactNode } from 'react';
import { useZone } from '../../api/account';
import { formatDayOf } from '../../format';
import { useSelection } from '../../hooks/use-selection';
import { useUrlDrawer } from '../../hooks/use-url-state';
import { Lines } from '../../kit/Lines';
import { SelectionBar } from '../../kit/SelectionBar';
import { Table, type Column } from '../../kit/Table';
import { GROSS_COLUMN, NET_COLUMN, PERSON_COLUMN } from './columns';
import { DocumentDrawer } from './DocumentDrawer';
import { WithdrawButton } from './WithdrawButton';
import { formatPeriod, KIND_NAMES } from './words';

export function DocumentsTable({
  documents,
  empty,
}: {
  documents: IssuedDocument[];
  empty: ReactNode;
}): ReactElement {
  const zone = useZone();
  const drawer = useUrlDrawer('document');
  const selection = useSelection(documents.map(({ id }) => id));
  const opened = documents.find(({ id }) => id === drawer.id);
  const columns: Column<IssuedDocument>[] = [
    PERSON_COLUMN,
    {
      header: 'Document',
      cell: (document) => <Lines title={KIND_NAMES[document.kind].one} detail={formatPeriod(document)} />,
    },
    { ...GROSS_COLUMN, wideOnly: true },
    NET_COLUMN,
    {
      header: 'Issued',
      align: 'right',
      className: 'w-36',
      wideOnly: true,
      cell: ({ issuedAt }) => formatDayOf(issuedAt, zone),
    },
  ];
  return (
    <>
      <SelectionBar selection={selection}>
        <WithdrawButton documents={documents.filter(({ id }) => selection.has(id))} />
      </SelectionBar>
      <Table
        label="Pay documents"
        columns={columns}
        rows={documents}
        rowId={({ id }) => id}
        rowName={(document) => `${document.displayName}’s ${document.kind} for ${formatPeriod(document)}`}
        onOpen={({ id }) => drawer.open(id)}
        selection={selection}
        empty={empty}
      />
      {opened && <DocumentDrawer document={opened} onClose={drawer.close} />}
    </>
  );
}
