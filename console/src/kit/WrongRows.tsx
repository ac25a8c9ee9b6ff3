import type { RowError } from '@shiftlark/core/http';
import type { ReactElement } from 'react';
import { columnTitle, countOf } from '../format';
import { Notice } from './Notice';
import { Table, type Column } from './Table';

const COLUMNS: Column<RowError>[] = [
  { header: 'Row', className: 'w-20', cell: ({ row }) => <span className="font-semibold">{row}</span> },
  { header: 'Column', className: 'w-32', cell: ({ column }) => columnTitle(column) },
  { header: 'What is wrong', cell: ({ message }) => <p className="whitespace-normal">{message}</p> },
];

export function WrongRows({ rows, plain }: { rows: RowError[]; plain?: boolean }): ReactElement {
  const count = new Set(rows.map(({ row }) => row)).size;
  return (
    <>
      <Notice tone="bad">
        <strong>{countOf(count, 'row needs', 'rows need')} fixing.</strong> Nothing has been imported. Put the
        file right in your spreadsheet, save it, and choose it again.
      </Notice>
      <Table
        label="Rows to fix"
        columns={COLUMNS}
        rows={rows}
        rowId={(error) => String(rows.indexOf(error))}
        empty={null}
        plain={plain}
      />
    </>
  );
}
