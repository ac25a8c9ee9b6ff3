import { provenOrder, readDate, type DateReadings } from '@shiftlark/core/imports/dates';
import type { DateOrder } from '@shiftlark/core/imports/types';
import { formatDate } from '@shiftlark/core/time/format';
import type { LocalDate } from '@shiftlark/core/time/types';
import { quote, wrongRows } from '../../tables/problems';
import { paced } from '../chunks';
import type { ImportInput, Row } from './importer';

const FIRST_PART: Record<DateOrder, string> = { dmy: 'day', mdy: 'month' };

/** Reads every date of a file in one order of day and month: the one that the file proves, or else the one given. */
export async function dateReader({
  rows,
  problems,
  dateOrder,
}: ImportInput<'shifts'>): Promise<(row: Row<'shifts'>) => LocalDate | undefined> {
  const readings = new Map<string, DateReadings>();
  let proof: { order: DateOrder; row: number } | undefined;
  for await (const { row, cells } of paced(rows)) {
    if (readings.has(cells.date)) continue;
    const reading = readDate(cells.date);
    readings.set(cells.date, reading);
    const order = provenOrder(reading);
    if (order) proof ??= { order, row };
  }

  return ({ row, cells }) => {
    const { dmy, mdy } = readings.get(cells.date) ?? {};
    const date = dmy === mdy ? dmy : { dmy, mdy, unknown: null }[proof?.order ?? dateOrder ?? 'unknown'];
    if (date) return date;

    const text = quote(cells.date);
    if (dmy && mdy) {
      const meanings = `${formatDate(dmy, 'date')} or ${formatDate(mdy, 'date')}`;
      const message = `Day and month cannot be told apart: ${text} could be ${meanings}. Say which comes first (dateOrder=dmy or mdy).`;
      throw wrongRows([{ row, column: 'date', message }], 'date_order_needed');
    }
    if (proof && (dmy || mdy)) {
      const message = `${text} does not have the ${FIRST_PART[proof.order]} first, as the date in row ${proof.row} does.`;
      return problems.add(row, 'date', message);
    }
    return problems.add(
      row,
      'date',
      `${cells.date ? `${text} is not a date.` : 'This is required.'} Write it as 2027-03-15.`,
    );
  };
}
