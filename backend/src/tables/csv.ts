import { LIMITS } from '@shiftlark/core/limits';
import { CsvError, parse } from 'csv-parse';
import { tooLarge, type ApiError } from '../http/errors';
import { paced } from '../services/chunks';
import { wrongRows } from './problems';

export interface CsvRecord {
  /** As a spreadsheet numbers it: an empty line counts, and a line break inside a cell does not. */
  row: number;
  cells: string[];
  /** Where the next row starts in the file. */
  endByte: number;
}

const SLICE_BYTES = 1024;
const MAX_ROW_BYTES = 256 * 1024;
const MAX_COLUMNS = 1024;
/** Room for an empty row or two after each full one. */
const LAST_ROW = 3 * LIMITS.importRows;
const [LF, CR, QUOTE] = [0x0a, 0x0d, 0x22];
/** By byte: whether an empty row may hold it. */
const PADDING = Array.from({ length: 256 }, (_, byte) => ',;\t \r\n'.includes(String.fromCharCode(byte)));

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
  let end = bytes.length;
  while (end > 0 && PADDING[bytes[end - 1] ?? 0]) end -= 1;
  return bytes.subarray(0, end);
}

/** Refuses too many rows from a count of line ends, which is far quicker than parsing them. */
export function checkLength(file: Buffer): void {
  const bytes = withoutPadding(file);
  let [rows, filledRows, previous, filled, quoted] = [0, 0, LF, false, false];
  for (let index = 0; index <= bytes.length; index++) {
    const byte = bytes[index] ?? LF;
    if (byte === QUOTE) quoted = !quoted && (previous === QUOTE || PADDING[previous] === true);
    if (!quoted && (byte === CR || (byte === LF && previous !== CR))) {
      if (filled) filledRows += 1;
      if (++rows > LAST_ROW || filledRows > LIMITS.importRows) throw tooManyRows();
      filled = false;
    } else {
      filled ||= byte !== QUOTE && !PADDING[byte];
    }
    previous = byte;
  }
}

/** The rows below `after`, less empty lines. Other requests are served between slices. */
export async function* readRecords(
  file: Buffer,
  delimiter: string,
  after = { row: 0, endByte: 0 },
): AsyncGenerator<CsvRecord> {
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
    on_record(cells, { records, empty_lines, bytes }) {
      parsed.push({ row: after.row + records + empty_lines, cells, endByte: after.endByte + bytes });
      return null;
    },
  });
  // An error is read from `parser.errored` below, after the rows that came before it.
  parser.on('error', () => undefined);

  const bytes = withoutPadding(file.subarray(after.endByte));
  const offsets = Array.from(
    { length: Math.ceil(bytes.length / SLICE_BYTES) },
    (_, index) => index * SLICE_BYTES,
  );
  for await (const offset of paced(offsets)) {
    const slice = bytes.subarray(offset, offset + SLICE_BYTES);
    const isLast = offset + SLICE_BYTES >= bytes.length;
    await new Promise<void>((done) => (isLast ? parser.end(slice, done) : parser.write(slice, () => done())));

    for (const record of parsed.splice(0)) {
      // A stray quotation mark is kept as text, unless it has swallowed the rows below it.
      if (
        record.cells.some((cell) => cell.startsWith('"') && cell.includes('\n') && cell.includes(delimiter))
      ) {
        throw unclosedQuote(record.row);
      }
      yield record;
    }
    const row = after.row + parser.info.records + parser.info.empty_lines + 1;
    if (row > LAST_ROW) throw tooManyRows();
    if (parser.errored instanceof CsvError && parser.errored.code === 'CSV_MAX_RECORD_SIZE') {
      throw wrongRows([
        { row, column: '', message: 'This row is too long, or has a quotation mark that is never closed.' },
      ]);
    }
    if (parser.errored) throw unclosedQuote(row);
  }
}
