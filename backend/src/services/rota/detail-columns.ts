import { DETAIL_NAMES, shiftDetailsSchema, type ShiftDetails } from '@shiftlark/core/rota/details';

// Each of core's `ShiftDetails` is a column of `shifts` and of `shift_series`. The rota's SQL names none itself.

const DETAILS = DETAIL_NAMES.map((name) => ({ name, column: name.replace(/[A-Z]/g, '_$&').toLowerCase() }));

const listed = (write: (detail: (typeof DETAILS)[number]) => string): string => DETAILS.map(write).join(', ');

/** Parts of the statements that read and write them. `selected` takes them from the row `s`. */
export const DETAIL_SQL = {
  columns: listed(({ column }) => column),
  selected: listed(({ name, column }) => `s.${column} as "${name}"`),
  updated: listed(({ column }) => `${column} = excluded.${column}`),
};

export const TEXT_DETAIL_COLUMNS = DETAILS.filter(
  ({ name }) => shiftDetailsSchema.describe().fields[name]?.type === 'string',
).map(({ column }) => column);

export function detailsByColumn(details: ShiftDetails): Record<string, unknown> {
  return Object.fromEntries(DETAILS.map(({ name, column }) => [column, details[name]]));
}
