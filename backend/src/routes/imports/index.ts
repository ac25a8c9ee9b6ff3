import { choice, list, text, textFlag } from '@shiftlark/core/fields';
import { IMPORT_COLUMNS } from '@shiftlark/core/imports/columns';
import { DATE_ORDERS, IMPORT_KINDS, type ImportKind, type Mapping } from '@shiftlark/core/imports/types';
import { LIMITS } from '@shiftlark/core/limits';
import { stringify } from 'csv-stringify/sync';
import { object } from 'yup';
import { route, type Route } from '../../http/route';
import { runImport } from '../../services/imports/run-import';
import { describeTable } from '../../tables/table';

const MOST_JOINED_HEADERS = 10;

const upload = { maxBytes: LIMITS.importBytes };
const sheetQuery = object({ sheet: text(LIMITS.name).optional() });
const headerList = list(text(LIMITS.notes), { min: 0, max: MOST_JOINED_HEADERS }).optional();

function routesFor(kind: ImportKind): Route[] {
  const path = `/employer/imports/${kind}`;
  const columns = IMPORT_COLUMNS[kind];
  const names = columns.map(({ name }) => name);
  const mapping = object(Object.fromEntries(names.map((name) => [name, headerList])))
    .json()
    .typeError('This must be JSON such as {"address": ["Street", "Town"]}.')
    .optional()
    .default(undefined);

  return [
    route({
      method: 'post',
      path,
      caller: 'employer',
      summary: `Import ${kind} from a CSV or XLSX file`,
      query: sheetQuery.shape({ dryRun: textFlag(), dateOrder: choice(DATE_ORDERS).optional() }),
      body: object({ mapping }),
      upload,
      handle: async (ctx, { user, query, body, file }) => ({
        body: await runImport(ctx, user, kind, file.path, {
          ...query,
          mapping: body.mapping as Mapping | undefined,
        }),
      }),
    }),
    route({
      method: 'post',
      path: `${path}/layout`,
      caller: 'employer',
      summary: `Find the headers in a file of ${kind}, and which column each is`,
      query: sheetQuery,
      upload,
      handle: async (_ctx, { query, file }) => ({
        body: await describeTable(file.path, columns, query.sheet),
      }),
    }),
    route({
      method: 'get',
      path: `${path}/template`,
      caller: 'employer',
      summary: `Download an empty file of ${kind} to fill in`,
      produces: 'text/csv',
      // With the byte-order mark, Excel saves the filled-in file as UTF-8 too.
      handle: () => ({
        file: { type: 'text/csv', name: `${kind}.csv`, content: stringify([names], { bom: true }) },
      }),
    }),
  ];
}

export const importsRoutes: Route[] = IMPORT_KINDS.flatMap(routesFor);
