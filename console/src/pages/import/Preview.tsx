import { IMPORT_COLUMNS } from '@shiftlark/core/imports/columns';
import {
  IMPORT_OUTCOMES,
  type ImportKind,
  type ImportResult,
  type PreviewRow,
} from '@shiftlark/core/imports/types';
import { documentOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { columnTitle, countOf, formatNumber } from '../../format';
import { Chip } from '../../kit/Chip';
import { EmptyState } from '../../kit/EmptyState';
import { Table, type Column } from '../../kit/Table';
import { Tile, Tiles } from '../../kit/Tile';
import { OUTCOME_LOOKS } from './words';

const COLUMN_CLASSES: Record<string, string> = {
  email: 'w-56',
  role: 'capitalize',
  date: 'w-28 lg:w-36',
  start: 'w-16',
  end: 'w-20',
  latitude: 'w-28',
  longitude: 'w-28',
  radius: 'w-20',
};

export function Preview({ kind, result }: { kind: ImportKind; result: ImportResult }): ReactElement {
  const { preview = [] } = result;
  const total = result.created + result.updated + result.unchanged;
  const columns: Column<PreviewRow>[] = [
    { header: 'Row', className: 'w-16', cell: ({ row }) => row },
    ...IMPORT_COLUMNS[kind].map(({ name, required }, index): Column<PreviewRow> => ({
      header: columnTitle(name),
      className: COLUMN_CLASSES[name],
      wideOnly: !required,
      cell: ({ cells }) => (
        <p title={cells[index]} className="line-clamp-2 text-ellipsis whitespace-normal break-normal">
          {cells[index]}
        </p>
      ),
    })),
    {
      header: 'Result',
      className: 'w-36',
      wideOnly: total === result.created,
      cell: ({ outcome }) => <Chip {...OUTCOME_LOOKS[outcome]} />,
    },
  ];
  return (
    <>
      <Tiles>
        {IMPORT_OUTCOMES.map((outcome) => (
          <Tile key={outcome} {...OUTCOME_LOOKS[outcome]} value={formatNumber(result[outcome])} />
        ))}
      </Tiles>
      <Table
        label="Preview"
        columns={columns}
        rows={preview}
        rowId={({ row }) => String(row)}
        empty={
          <EmptyState
            icon={documentOutline}
            title="There are no rows under the headers"
            hint="Fill the file in, save it, and choose it again."
          />
        }
      />
      {preview.length < total && (
        <p className="text-center text-secondary">
          Showing {preview.length} of {countOf(total, 'row')}. All of them have been checked.
        </p>
      )}
    </>
  );
}
