import { fork } from 'node:child_process';
import { dirname, extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { LIMITS } from '@shiftlark/core/limits';
import { SECOND_MS } from '@shiftlark/core/time/units';
import pLimit from 'p-limit';
import { tooLarge, unavailable, unprocessable } from '../http/errors';

const WORKBOOK_LIMITS = {
  maxBytes: 6 * LIMITS.importBytes,
  maxParts: 1000,
  maxTitleRows: LIMITS.importTitleRows,
  /** With the header. */
  maxRows: LIMITS.importRows + 1,
  maxCells: 100 * LIMITS.importRows,
};
const HEAP_MB = 256;
const TIMEOUT_MS = 30 * SECOND_MS;

/** Each conversion is a process with a heap of its own. */
const inTurn = pLimit(2);

/** The converter lies beside this file, among the sources and in the build alike. */
const HERE = fileURLToPath(import.meta.url);
const CONVERTER = join(dirname(HERE), `workbook-to-csv${extname(HERE)}`);
const LOADER = CONVERTER.endsWith('.ts') ? ['--import=tsx'] : [];

export type ConversionRequest = typeof WORKBOOK_LIMITS & { path: string };

interface Sheet {
  name: string;
  csv: Buffer;
}

export type Conversion = { sheets: Sheet[] } | { fault: 'too_large' | 'damaged' };

function convert(path: string): Promise<Conversion> {
  const child = fork(CONVERTER, {
    cwd: dirname(CONVERTER),
    execArgv: [...LOADER, `--max-old-space-size=${HEAP_MB}`],
    env: { TZ: 'UTC', NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
    timeout: TIMEOUT_MS,
  });
  return new Promise<Conversion>((resolve, reject) => {
    child.once('spawn', () => child.send({ ...WORKBOOK_LIMITS, path } satisfies ConversionRequest));
    child.once('message', (reply) => resolve(reply as Conversion));
    const fail = (cause: Error): void =>
      reject(unavailable('busy', 'Workbooks cannot be read just now. Try again.', cause));
    child.on('error', fail);
    // With no reply, a signal means that it was stopped for the time or the memory that it took.
    child.once('close', (code, signal) =>
      code
        ? fail(new Error('The converter did not run.'))
        : resolve({ fault: signal ? 'too_large' : 'damaged' }),
    );
  });
}

/** Each sheet of an XLSX file, as comma-separated text. */
export async function readSheets(path: string): Promise<Sheet[]> {
  const conversion = await inTurn(convert, path);
  if ('sheets' in conversion) return conversion.sheets;
  if (conversion.fault === 'too_large') {
    const rows = LIMITS.importRows.toLocaleString('en');
    throw tooLarge(
      `This workbook holds too much. Copy up to ${rows} rows of the table into a new one, or save it as CSV.`,
    );
  }
  throw unprocessable(
    'unreadable_file',
    'This file is damaged, or is not an Excel workbook. Open it, and save it again as .xlsx or CSV UTF-8.',
  );
}
