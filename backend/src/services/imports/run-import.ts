import { IMPORT_COLUMNS, type ColumnName } from '@shiftlark/core/imports/columns';
import type { DateOrder, ImportKind, ImportResult, PreviewRow } from '@shiftlark/core/imports/types';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { Problems } from '../../tables/problems';
import { readTable, type TableOptions } from '../../tables/table';
import type { Workplace } from '../rota/plans';
import type { Entry, Importer } from './importer';
import { peopleImporter } from './people';
import { shiftImporter } from './shifts';
import { siteImporter } from './sites';

const IMPORTERS: { [Kind in ImportKind]: Importer<Kind, Entry> } = {
  people: peopleImporter,
  sites: siteImporter,
  shifts: shiftImporter,
};

const PREVIEW_ROWS_PER_OUTCOME = 50;

/** An import holds a database connection for seconds, and most must stay free for clock-ins. */
const inTurn = pLimit(2);

interface ImportOptions extends TableOptions {
  dryRun?: boolean;
  dateOrder?: DateOrder;
}

/** Stores all of a file or, if any row is wrong, none of it. */
export async function runImport<Kind extends ImportKind>(
  ctx: Context,
  { workspaceId, timezone }: Workplace,
  kind: Kind,
  path: string,
  { dryRun, dateOrder, ...options }: ImportOptions,
): Promise<ImportResult> {
  const importer = IMPORTERS[kind];
  const problems = new Problems();
  const table = await readTable<ColumnName<Kind>>(path, IMPORT_COLUMNS[kind], problems, options);
  const input = { workspaceId, timezone, ...table, problems, dateOrder };

  async function apply(tx: Context): Promise<ImportResult> {
    if (!dryRun) await importer.lock(tx, workspaceId);
    const entries = await importer.plan(tx, input);
    problems.stopIfAny();

    const counts = { created: 0, updated: 0, unchanged: 0 };
    const preview: PreviewRow[] = [];
    for (const entry of entries) {
      if (++counts[entry.outcome] > PREVIEW_ROWS_PER_OUTCOME) continue;
      preview.push({ row: entry.row, outcome: entry.outcome, cells: importer.show(entry, input) });
    }
    if (dryRun) return { ...counts, preview };

    const changed = entries.filter(({ outcome }) => outcome !== 'unchanged');
    if (changed.length > 0) await importer.save(tx, workspaceId, changed);
    return counts;
  }

  return inTurn(() => ctx.transaction(apply));
}
