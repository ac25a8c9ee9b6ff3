import { setImmediate } from 'node:timers/promises';
import { LIMITS } from '@shiftlark/core/limits';
import { CsvError, parse } from 'csv-parse';
import { tooLarge, type ApiError } from '../http/errors';
import { wrongRows } from './problems';

export interface CsvRecord {
  /** As a spreadsheet numbers it: an empty line counts, and a line break inside a cell does not. */
  row: number;
  cells: string[];
}

const BYTES_PER_TURN = 8 * 1024;
const MAX_ROW_BYTES = 256 * 1024;
const MAX_COLUMNS = 1024;
/** Room for an empty row or two after each full one. */
const LAST_ROW = 3 * LIMITS.importRows;
const PADDING = new Set(Buffer.from(',;\t \r\n'));

export function tooManyRows(): ApiError {
  return tooLarge(
    `A file holds at most ${LIMITS.importRows.toLocaleString('en')} rows. Split this one into several.`,
  );
}

function unclosedQuote(row: number): ApiError {
  return wrongRows([
    { row, column: '', message: 'A cell opens with a quotation mark (") that is never closed.' },
  ]);
}

/** A spreadsheet may save a million rows of bare separators under the table. */
function withoutPadding(bytes: Buffer): Buffer {
  return bytes.subarray(0, bytes.findLastIndex((byte) => !PADDING.has(byte)) + 1);
}

/** The rows that are not empty. It parses a slice at a time, so that other requests are served meanwhile. */
export async function* readRecords(file: Buffer, delimiter: string): AsyncGenerator<CsvRecord> {
  const parsed: CsvRecord[] = [];
  const parser = parse({
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    max_record_size: MAX_ROW_BYTES,
    ignore_last_delimiters: MAX_COLUMNS,
    on_record(cells, { records, empty_lines }) {
      parsed.push({ row: records + empty_lines, cells });
      return null;
    },
  });
  // An error is read from `parser.errored` below, after the rows that came before it.
  parser.on('error', () => undefined);

  const bytes = withoutPadding(file);
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_TURN) {
    const slice = bytes.subarray(offset, offset + BYTES_PER_TURN);
    const isLast = offset + BYTES_PER_TURN >= bytes.length;
    await new Promise<void>((done) => (isLast ? parser.end(slice, done) : parser.write(slice, () => done())));

    for (const record of parsed.splice(0)) {
      // A stray quotation mark is kept as text, unless it has swallowed the rows below it.
      if (
        record.cells.some((cell) => cell.startsWith('"') && cell.includes('\n') && cell.includes(delimiter))
      ) {
        throw unclosedQuote(record.row);
      }
      if (record.cells.some((cell) => cell.trim() !== '')) yield record;
    }
    const row = parser.info.records + parser.info.empty_lines + 1;
    if (row > LAST_ROW) throw tooManyRows();
    if (parser.errored instanceof CsvError && parser.errored.code === 'CSV_MAX_RECORD_SIZE') {
      throw wrongRows([
        { row, column: '', message: 'This row is too long, or has a quotation mark that is never closed.' },
      ]);
    }
    if (parser.errored) throw unclosedQuote(row);
    await setImmediate();
  }
}
