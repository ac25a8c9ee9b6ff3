import type { RowError } from '@shiftlark/core/http';
import { ValidationError } from 'yup';
import { unprocessable, type ApiError } from '../http/errors';
import type { InputSchema } from '../http/route';

const MOST_PROBLEMS = 1000;
const LONGEST_QUOTE = 60;

export function wrongRows(rows: RowError[], code = 'invalid_rows'): ApiError {
  const sorted = [...rows].sort((a, b) => a.row - b.row);
  const count = new Set(rows.map(({ row }) => row)).size;
  const tally =
    count === 1 ? '1 row needs' : `${rows.length < MOST_PROBLEMS ? '' : 'at least '}${count} rows need`;
  const first = sorted[0] ? ` Row ${sorted[0].row}: ${sorted[0].message}` : '';
  return unprocessable(code, `Nothing was saved: ${tally} fixing.${first}`, { rows: sorted });
}

/** A cell's text, for a message. */
export function quote(text: string): string {
  return `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;
}

/** Gathers the wrong cells of a file, so that all of them can be fixed in one go. */
export class Problems {
  private readonly rows: RowError[] = [];

  /** Gives undefined, to stand in for the value that could not be read. */
  add(row: number, column: string, message: string): undefined {
    if (this.rows.push({ row, column, message }) >= MOST_PROBLEMS) this.stopIfAny();
    return undefined;
  }

  /** Holds a cell to a field's rules or, given the column of each field, a row to a record's. */
  check<Value>(
    row: number,
    column: string | Record<string, string>,
    schema: InputSchema<Value>,
    value: unknown,
  ): Value | undefined {
    try {
      return schema.validateSync(value, { abortEarly: false, disableStackTrace: true });
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      for (const { path = '', message, params } of error.inner) {
        const text = String(params?.originalValue ?? '');
        this.add(
          row,
          typeof column === 'string' ? column : (column[path] ?? path),
          text ? `${quote(text)}: ${message}` : message,
        );
      }
      return undefined;
    }
  }

  stopIfAny(): void {
    if (this.rows.length > 0) throw wrongRows(this.rows);
  }
}
