import { Readable } from 'node:stream';
import type { PayrollRequest } from '@shiftlark/core/payroll/schemas';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Context } from '../../context';
import { conflict } from '../../http/errors';
import type { Download } from '../../http/route';
import { inChunks } from '../chunks';
import { LAYOUTS } from './layouts';
import type { Layout, PayrollRun } from './layouts/layout';
import { readPayLines, readPayrollRun } from './payroll-run';

/** Only this many timesheets are in memory at once, and other requests are served in between. */
const TIMESHEETS_PER_PART = 250;

async function* writeParts(
  ctx: Context,
  layout: Layout,
  run: PayrollRun,
  bom: boolean,
): AsyncGenerator<string> {
  const holdsHours = layout.header.map((column) => layout.hourColumns.includes(column));
  const options: Options = {
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[;\t\r\n]/,
    cast: { number: (figure, { index }) => figure.toFixed(holdsHours[index] ? 2 : 0) },
  };
  yield stringify([layout.header], { ...options, bom });

  const peoplePerPart = Math.ceil(TIMESHEETS_PER_PART / run.weeks.length);
  for await (const people of inChunks(run.people, peoplePerPart)) {
    const lines = await readPayLines(
      ctx,
      run,
      people.map(({ id }) => id),
    );
    yield stringify(
      people.flatMap((person) => layout.rows(person, lines.get(person.id) ?? [], run)),
      options,
    );
  }
}

/** The approved weeks whose Monday lies in the period. They never change, so the parts need no shared snapshot. */
export async function exportPayroll(
  ctx: Context,
  workspaceId: string,
  request: PayrollRequest & { bom?: boolean },
): Promise<Download> {
  const layout = LAYOUTS[request.layout];
  const run = await readPayrollRun(ctx, workspaceId, request);
  const refusal = layout.refusal?.(run);
  if (refusal) throw conflict(refusal.code, refusal.message);
  return {
    type: 'text/csv; charset=utf-8',
    name: layout.fileName(run),
    content: Readable.from(writeParts(ctx, layout, run, request.bom ?? false), { objectMode: false }),
  };
}
