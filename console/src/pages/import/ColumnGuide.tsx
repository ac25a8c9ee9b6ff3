import { IMPORT_COLUMNS, type GuidedColumn } from '@shiftlark/core/imports/columns';
import type { ImportKind } from '@shiftlark/core/imports/types';
import type { ReactElement } from 'react';
import { templateUrl } from '../../api/imports';
import { columnTitle } from '../../format';
import { DownloadLink } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Lines } from '../../kit/Lines';
import { Table, type Column } from '../../kit/Table';

const COLUMNS: Column<GuidedColumn>[] = [
  {
    header: 'Header',
    className: 'w-32',
    cell: ({ name, required }) => <Lines title={columnTitle(name)} detail={!required && 'Optional'} />,
  },
  { header: 'What goes in it', cell: ({ hint }) => <p className="whitespace-normal">{hint}</p> },
  {
    header: 'Example',
    className: 'w-48 lg:w-72',
    cell: ({ example }) => <p className="whitespace-normal text-secondary">{example}</p>,
  },
];

export function ColumnGuide({ kind }: { kind: ImportKind }): ReactElement {
  return (
    <Card
      title="Column guide"
      description="Columns can be in any order, and others are ignored. If yours have other headers, you can match them after choosing the file."
      action={<DownloadLink href={templateUrl(kind)} label="Template" size="small" />}
    >
      <Table<GuidedColumn>
        label="Columns"
        columns={COLUMNS}
        rows={IMPORT_COLUMNS[kind]}
        rowId={({ name }) => name}
        empty={null}
        plain
      />
    </Card>
  );
}
