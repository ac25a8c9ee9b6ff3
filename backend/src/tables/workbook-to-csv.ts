// A program of its own, started by workbook.ts: the workbook reader holds its thread until it has finished, and
// a damaged file can make it use any amount of memory.

import { buffer } from 'node:stream/consumers';
import { stringify } from 'csv-stringify/sync';
import { zipSync } from 'fflate';
import yauzl from 'yauzl';
import type { Conversion, ConversionRequest } from './workbook';

const FILLED_CELL = /<(?:\w+:)?c r="([A-Z]+)(\d+)"[^<>/]*>/g;
const FIRST_REAL_YEAR = 1910;

class TooLarge extends Error {}

/** The reader fills every cell up to the farthest one, so a sheet is measured before it is read. */
function checkExtent(part: Buffer, { maxTitleRows, maxRows, maxCells }: ConversionRequest): void {
  const cellsInTopRows = Array<number>(maxTitleRows + 1).fill(0);
  let [rows, cellsInRow, lastRow, width] = [0, 0, 0, 0];
  for (const [, letters = '', row] of part.toString('latin1').matchAll(FILLED_CELL)) {
    if (Number(row) !== lastRow) [rows, cellsInRow] = [rows + 1, 0];
    if (rows <= cellsInTopRows.length) cellsInTopRows[rows - 1] = ++cellsInRow;
    lastRow = Number(row);
    width = Math.max(
      width,
      [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
    );
    if (rows > maxTitleRows + maxRows || lastRow * width > maxCells) throw new TooLarge();
  }
  // Titles fill fewer cells than the header does. The rows are counted exactly once the header has been read.
  const titleRows = cellsInTopRows.indexOf(Math.max(...cellsInTopRows));
  if (rows - titleRows > maxRows) throw new TooLarge();
}

/** The reader takes a cell that shows #N/A for an empty one, which would leave a shift unassigned without a word. */
function withErrorsAsText(part: Buffer): Buffer {
  return part.includes(' t="e"') ? Buffer.from(part.toString().replaceAll(' t="e"', ' t="str"')) : part;
}

/**
 * Gives the workbook again, uncompressed, so that the reader sees only what was measured here. yauzl stops at
 * a part that is longer than it was declared to be.
 */
async function unpack(request: ConversionRequest): Promise<Uint8Array> {
  const zip = await yauzl.openPromise(request.path, { autoClose: false });
  if (zip.entryCount > request.maxParts) throw new TooLarge();
  const entries = [];
  for await (const entry of zip.eachEntry()) if (/\.(xml|rels)$/.test(entry.fileName)) entries.push(entry);
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > request.maxBytes)
    throw new TooLarge();

  const parts = new Map();
  for (const entry of entries) {
    const part = await buffer(await zip.openReadStreamPromise(entry));
    checkExtent(part, request);
    parts.set(entry.fileName, withErrorsAsText(part));
  }
  return zipSync(Object.fromEntries(parts), { level: 0 });
}

/** A date cell has no zone, and arrives as UTC. A time cell is a fraction of a day at the calendar's start. */
function dateText(cell: Date): string {
  const text = new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString();
  const [date, time] = [text.slice(0, 10), text.slice(11, 19)];
  if (cell.getUTCFullYear() < FIRST_REAL_YEAR) return time;
  return time === '00:00:00' ? date : `${date} ${time}`;
}

/** As Excel shows it, to 15 digits: a formula's 1284.4999999999998 is 1284.5. */
function numberText(cell: number): string {
  return String(Number(cell.toPrecision(15)));
}

async function convert(request: ConversionRequest): Promise<Conversion> {
  try {
    const unpacked = await unpack(request);
    // Loading the reader takes longer than a refusal does.
    const { default: readWorkbook } = await import('read-excel-file/universal');
    const workbook = await readWorkbook(unpacked);
    // Cells share their strings in a workbook, so its text can be far longer than the file.
    const lengths = workbook.flatMap(({ data }) => data.map((row) => row.join('').length));
    if (lengths.reduce((sum, length) => sum + length, 0) > request.maxBytes) throw new TooLarge();
    const sheets = workbook.map(({ sheet, data }) => ({
      name: sheet,
      csv: Buffer.from(
        stringify(data, {
          cast: { date: dateText, number: numberText, boolean: String },
          quoted_string: true,
        }),
      ),
    }));
    return { sheets };
  } catch (error) {
    return { fault: error instanceof TooLarge ? 'too_large' : 'damaged' };
  }
}

// A damaged file can also make a library throw from one of its callbacks.
process.on('uncaughtException', () => process.exit(0));
process.once('message', async (request: ConversionRequest) => process.send?.(await convert(request)));
