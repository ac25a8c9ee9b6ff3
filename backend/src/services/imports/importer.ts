import type { ColumnName } from '@shiftlark/core/imports/columns';
import type { DateOrder, ImportKind, ImportOutcome } from '@shiftlark/core/imports/types';
import type { Context } from '../../context';
import type { Problems } from '../../tables/problems';
import type { Table, TableRow } from '../../tables/table';
import type { Workplace } from '../rota/plans';

export type Row<Kind extends ImportKind> = TableRow<ColumnName<Kind>>;

export interface ImportInput<Kind extends ImportKind> extends Workplace, Table<ColumnName<Kind>> {
  problems: Problems;
  dateOrder?: DateOrder;
}

/** A record of the file. Rows that say the same thing make one. */
export interface Entry {
  row: number;
  outcome: ImportOutcome;
}

/** One kind of import. The service owns the transaction, and calls `save` only if no row is wrong. */
export interface Importer<Kind extends ImportKind, Item extends Entry> {
  lock(tx: Context, workspaceId: string): Promise<unknown>;
  /** Checks the rows and compares them with what is stored. */
  plan(tx: Context, input: ImportInput<Kind>): Promise<Item[]>;
  /** The values as they will be stored, in the template's order. */
  show(item: Item, workplace: Workplace): string[];
  /** Takes the created and the updated. */
  save(tx: Context, workspaceId: string, items: Item[]): Promise<void>;
}

/** Keeps the first entry of each key. A later one must agree with it in every column of `valuesOf`. */
export function keepOnce<Item extends Entry>(
  entries: Map<string, Item>,
  key: string,
  entry: Item,
  problems: Problems,
  keyName: string,
  valuesOf: (entry: Item) => Record<string, unknown>,
): void {
  const first = entries.get(key);
  if (!first) {
    entries.set(key, entry);
    return;
  }
  const expected = valuesOf(first);
  for (const [column, value] of Object.entries(valuesOf(entry))) {
    if (value === expected[column]) continue;
    problems.add(
      entry.row,
      column,
      `Row ${first.row} has the same ${keyName}, but differs here. Make them agree, or remove one.`,
    );
  }
}

export function outcomeOf<Item>(
  stored: Item | undefined,
  wanted: Item,
  valuesOf: (item: Item) => Record<string, unknown>,
): ImportOutcome {
  if (!stored) return 'created';
  return JSON.stringify(valuesOf(stored)) === JSON.stringify(valuesOf(wanted)) ? 'unchanged' : 'updated';
}
