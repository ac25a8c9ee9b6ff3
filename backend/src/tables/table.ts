import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { headerScorer, labelHeaders, matchHeaders } from '@shiftlark/core/imports/headers';
import { headerKey } from '@shiftlark/core/imports/names';
import type { Column, Mapping, TableLayout } from '@shiftlark/core/imports/types';
import { LIMITS } from '@shiftlark/core/limits';
import { ApiError, invalid, unprocessable } from '../http/errors';
import { checkLength, readRecords, tooManyRows, type CsvRecord } from './csv';
import { quote, wrongRows, type Problems } from './problems';
import { readSheets } from './workbook';

export interface TableOptions {
  /** Replaces what the headers suggest, for the columns that it names. */
  mapping?: Mapping;
  /** Without one, the sheet whose headers fit best is read. */
  sheet?: string;
}

export interface TableRow<Name extends string> {
  row: number;
  /** Trimmed. A column that the file lacks is empty. */
  cells: Record<Name, string>;
}

export interface Table<Name extends string> {
  rows: TableRow<Name>[];
  /** Whether one column of the file fills both of these. */
  sharesCell: (one: Name, other: Name) => boolean;
}

/** One way to read a file: a sheet of a workbook, or text with one of the separators. */
interface Reading {
  sheet: string | null;
  bytes: Buffer;
  delimiter: string;
}

const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|SPILL|DIV\/0)!)$/;
const ZIP_SIGNATURE = 'PK\x03\x04';

const isFilled = (cell: string): boolean => cell.trim() !== '';

async function readingsOf(path: string): Promise<Reading[]> {
  const bytes = await readFile(path);
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    return (await readSheets(path)).map(({ name, csv }) => ({ sheet: name, bytes: csv, delimiter: ',' }));
  }
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw unprocessable(
      'not_utf8',
      'This file is not UTF-8 text or an .xlsx workbook. Open it in your spreadsheet, choose Save As, and pick “CSV UTF-8”, or “Excel Workbook” with no password.',
    );
  }
  return [',', ';', '\t'].map((delimiter) => ({ sheet: null, bytes, delimiter }));
}

/** The rows among which the header must be, and one more. A wrong separator may end them with a fault. */
async function topOf({ bytes, delimiter }: Reading): Promise<{ records: CsvRecord[]; fault?: ApiError }> {
  const records: CsvRecord[] = [];
  try {
    for await (const record of readRecords(bytes, delimiter)) {
      if (record.cells.some(isFilled)) records.push(record);
      if (record.row > LIMITS.importTitleRows + 1) break;
    }
    return { records };
  } catch (fault) {
    if (fault instanceof ApiError && fault.status !== 413) return { records, fault };
    throw fault;
  }
}

async function findTable(
  path: string,
  columns: readonly Column[],
  sheet?: string,
): Promise<{ reading: Reading; header: CsvRecord; layout: TableLayout }> {
  const readings = await readingsOf(path);
  const sheets = readings.flatMap((reading) => reading.sheet ?? []);
  if (sheet && !sheets.includes(sheet))
    throw invalid({ sheet: `This file has no sheet called ${quote(sheet)}.` });

  const scoreOf = headerScorer(columns);
  let best: { score: number; reading: Reading; header: CsvRecord; next?: CsvRecord } | undefined;
  let firstFault: ApiError | undefined;
  for (const reading of readings.filter((each) => !sheet || each.sheet === sheet)) {
    const { records, fault } = await topOf(reading);
    firstFault ??= fault;
    for (const [index, header] of records.entries()) {
      const score = scoreOf(header.cells);
      if (!best || score > best.score) best = { score, reading, header, next: records[index + 1] };
    }
  }
  if (!best)
    throw (
      firstFault ??
      unprocessable(
        'empty_file',
        `This file is empty, or has no headers in its first ${LIMITS.importTitleRows} rows.`,
      )
    );

  const { reading, header, next } = best;
  const headers = labelHeaders(header.cells);
  const mapping = matchHeaders(header.cells, columns);
  return {
    reading,
    header,
    layout: {
      sheets,
      sheet: reading.sheet,
      headerRow: header.row,
      headers,
      sample: next?.cells ?? [],
      mapping,
    },
  };
}

/** A CSV or XLSX file's headers, and which of the columns they seem to be. */
export async function describeTable(
  path: string,
  columns: readonly Column[],
  sheet?: string,
): Promise<TableLayout> {
  return (await findTable(path, columns, sheet)).layout;
}

/** Where each column's cells are in a row. */
function locate(
  columns: readonly Column[],
  { headers, headerRow }: TableLayout,
  mapping: Mapping,
): number[][] {
  const keys = headers.map(headerKey);
  const placeOf = (header: string): number =>
    headers.includes(header) ? headers.indexOf(header) : keys.indexOf(headerKey(header));
  const problemWith = ({ name, required, parts }: Column, chosen: string[]): string | null => {
    const unknown = chosen.find((header) => placeOf(header) < 0);
    if (unknown !== undefined) return `The file has no column headed ${quote(unknown)}.`;
    if (required && chosen.length === 0)
      return `No column is headed ${quote(name)}. Add one, or give that header to the column that holds it.`;
    if (chosen.length > 1 && !parts)
      return `${chosen.length} columns could be ${quote(name)}. Keep or choose one.`;
    return null;
  };
  const wrong = columns.flatMap((column) => {
    const message = problemWith(column, mapping[column.name] ?? []);
    return message ? [{ row: headerRow, column: column.name, message }] : [];
  });
  if (wrong.length > 0) throw wrongRows(wrong, 'unmatched_columns');
  return columns.map(({ name }) => (mapping[name] ?? []).map(placeOf));
}

/** A cell's text, or several cells' with commas between them. */
function textAt(cells: string[], places: number[]): string {
  return places
    .map((place) => cells[place]?.trim())
    .filter(Boolean)
    .join(', ')
    .replace(/\r\n?/g, '\n')
    .normalize();
}

/** The rows under a CSV or XLSX file's header, less those with nothing in any of the columns. */
export async function readTable<Name extends string>(
  path: string,
  columns: readonly Column<Name>[],
  problems: Problems,
  { mapping, sheet }: TableOptions = {},
): Promise<Table<Name>> {
  const { reading, header, layout } = await findTable(path, columns, sheet);
  checkLength(reading.bytes.subarray(header.endByte));
  const places = locate(columns, layout, { ...layout.mapping, ...mapping });
  const rows: TableRow<Name>[] = [];
  const headerTexts = places.map((each) => textAt(header.cells, each));
  let count = 0;

  for await (const { row, cells } of readRecords(reading.bytes, reading.delimiter, header)) {
    const texts = places.map((each) => textAt(cells, each));
    if (cells.some(isFilled) && ++count > LIMITS.importRows) throw tooManyRows();
    // Lists pasted one under another repeat their header.
    if (!texts.some(isFilled) || texts.every((text, index) => text === headerTexts[index])) continue;

    const stray = cells.slice(layout.headers.length).find(isFilled);
    const failed = columns.find((_, index) => FORMULA_ERROR.test(texts[index] ?? ''));
    if (failed) {
      problems.add(row, failed.name, 'This cell holds a formula’s error in place of a value.');
    } else if (stray) {
      problems.add(
        row,
        '',
        `${quote(stray)} is under no header. Put quotation marks around any cell that holds the separator.`,
      );
    } else {
      const named = Object.fromEntries(columns.map(({ name }, index) => [name, texts[index]]));
      rows.push({ row, cells: named as Record<Name, string> });
    }
  }
  const placesOf = new Map(columns.map(({ name }, index) => [name, places[index] ?? []]));
  const sharesCell = (one: Name, other: Name): boolean =>
    placesOf.get(one)?.some((place) => placesOf.get(other)?.includes(place)) ?? false;
  return { rows, sharesCell };
}
