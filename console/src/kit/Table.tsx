import clsx from 'clsx';
import { memo, type MouseEvent, type ReactElement, type ReactNode, type RefCallback } from 'react';
import type { Selection } from '../hooks/use-selection';
import { useVisibleRows } from '../hooks/use-visible-rows';
import { Checkbox } from './Checkbox';

const ROW_HEIGHT_PX = 53;
const ALIGNMENTS = { left: 'text-left', center: 'text-center', right: 'text-right' };

export interface Column<Row> {
  header: string;
  cell: (row: Row) => ReactNode;
  /** Classes for the whole column, such as its width. Columns without a width share what is left. */
  className?: string;
  align?: keyof typeof ALIGNMENTS;
  /** Left out on a tablet, where the drawer still shows it. */
  wideOnly?: boolean;
  hideHeader?: boolean;
  footer?: ReactNode;
}

interface TableProps<Row> {
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  rowId: (row: Row) => string;
  /** Names the row's tick box. */
  rowName?: (row: Row) => string;
  /** Makes the row clickable and its first cell a button. */
  onOpen?: (row: Row) => void;
  selection?: Selection;
  empty: ReactNode;
  /** For a table that is already on a card or in a drawer. */
  plain?: boolean;
  /** Past this many rows, only those in view are drawn. Lower it where each row is costly. */
  drawAllUpTo?: number;
  /** About how tall a row is, where that is more than a line or two. */
  rowHeightPx?: number;
}

function classesOf<Row>({ align = 'left', wideOnly, className }: Column<Row>): string {
  return clsx('cell', ALIGNMENTS[align], wideOnly && 'max-lg:hidden', className);
}

function isOnControl({ target }: MouseEvent): boolean {
  return target instanceof Element && target.closest('a, button, label, input, select') !== null;
}

interface TableRowProps<Row> {
  table: TableProps<Row>;
  row: Row;
  index: number;
  measureRow: RefCallback<HTMLElement> | undefined;
}

function DrawnRow<Row>({ table, row, index, measureRow }: TableRowProps<Row>): ReactElement {
  const { columns, rowId, rowName, onOpen, selection } = table;
  const id = rowId(row);
  return (
    <tr
      ref={measureRow}
      data-index={index}
      aria-rowindex={index + 2}
      onClick={(event) => {
        if (!onOpen || isOnControl(event)) return;
        // The drawer hands focus back to whatever had it, which should be this row.
        event.currentTarget.querySelector('button')?.focus({ preventScroll: true });
        onOpen(row);
      }}
      className={clsx(
        'h-[53px] border-t',
        onOpen && 'cursor-pointer',
        selection?.has(id) ? 'bg-brand-tint' : onOpen && 'hover:bg-field/60',
      )}
    >
      {selection && (
        <td>
          {selection.allows(id) && (
            <Checkbox
              label={`Select ${rowName?.(row) ?? 'row'}`}
              checked={selection.has(id)}
              onChange={() => selection.toggle(id)}
            />
          )}
        </td>
      )}
      {columns.map((column, position) => (
        <td key={column.header} className={classesOf(column)}>
          {onOpen && position === 0 ? (
            <button
              type="button"
              aria-haspopup="dialog"
              onClick={() => onOpen(row)}
              className="block max-w-full truncate rounded-lg text-left"
            >
              {column.cell(row)}
            </button>
          ) : (
            column.cell(row)
          )}
        </td>
      ))}
    </tr>
  );
}

/** Scrolling draws only the rows that come into view. */
const TableRow = memo(DrawnRow) as typeof DrawnRow;

export function Table<Row>(props: TableProps<Row>): ReactElement {
  const { label, columns, rows, rowId, selection, empty, plain } = props;
  // Only the page's own scrolling is followed, so a table inside something else draws every row.
  const { attachBody, measureRow, from, to, spaceAbovePx, spaceBelowPx } = useVisibleRows(
    plain ? 0 : rows.length,
    props.rowHeightPx ?? ROW_HEIGHT_PX,
    props.drawAllUpTo,
  );
  const frame = clsx('relative overflow-clip max-md:overflow-x-auto', plain ? 'rounded-xl border' : 'card');
  if (rows.length === 0) return <div className={frame}>{empty}</div>;

  const hasFooter = columns.some((column) => column.footer !== undefined);
  return (
    <div className={frame}>
      <table
        aria-label={label}
        aria-rowcount={rows.length + (hasFooter ? 2 : 1)}
        className={clsx('w-full table-fixed tabular-nums', plain ? 'min-w-[32rem]' : 'min-w-[37rem]')}
      >
        <thead className={clsx('bg-card', !plain && 'sticky top-0 z-10 shadow-[0_1px_rgb(var(--divider))]')}>
          <tr aria-rowindex={1} className="h-11 text-caption text-muted">
            {selection && (
              <td className="w-10">
                <Checkbox
                  label="Select all"
                  disabled={selection.total === 0}
                  checked={selection.ids.length > 0 && (selection.ids.length === selection.total || 'some')}
                  onChange={selection.setAll}
                />
              </td>
            )}
            {columns.map((column) => (
              <th key={column.header} scope="col" className={clsx(classesOf(column), 'font-semibold')}>
                <span className={clsx(column.hideHeader && 'sr-only')}>{column.header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody ref={attachBody}>
          {spaceAbovePx > 0 && <tr aria-hidden style={{ height: spaceAbovePx }} />}
          {(plain ? rows : rows.slice(from, to)).map((row, offset) => (
            <TableRow
              key={rowId(row)}
              table={props}
              row={row}
              index={from + offset}
              measureRow={measureRow}
            />
          ))}
          {spaceBelowPx > 0 && <tr aria-hidden style={{ height: spaceBelowPx }} />}
        </tbody>
        {hasFooter && (
          <tfoot>
            <tr aria-rowindex={rows.length + 2} className="h-12 border-t-2 font-semibold">
              {selection && <td />}
              {columns.map((column) => (
                <td key={column.header} className={classesOf(column)}>
                  {column.footer}
                </td>
              ))}
            </tr>
          </tfoot>
        )}
      </table>
    </div>
  );
}
