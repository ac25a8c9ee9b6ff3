import { text, uuid } from '@shiftlark/core/fields';
import type { Page } from '@shiftlark/core/http';
import { number, object, type Schema } from 'yup';
import { invalid } from './errors';

const LIMIT = 'This must be a whole number from 1 to 1000.';

/** The query of a list. Add to it with `.shape()` or `.concat()`. */
export const pageQuery = object({
  cursor: text({ min: 0, max: 4000 }).optional(),
  limit: number().typeError(LIMIT).integer(LIMIT).min(1, LIMIT).max(1000, LIMIT).default(100),
});

export const searchQuery = pageQuery.shape({ search: text({ min: 0, max: 200 }).optional() });

export interface PageQuery {
  cursor?: string;
  limit: number;
}

/** The sort key of a list in alphabetical order. */
export const nameCursor = object({ name: text({ min: 0, max: 1000 }), id: uuid() });

/** The sort key of the last row already sent, or undefined on the first page. */
export function readCursor<Key>(cursor: string | undefined, keySchema: Schema<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.validateSync(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'This is not a cursor of this list.' });
  }
}

/** Takes the rows of a query that asked for `limit + 1`: the extra one shows that there is more. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (last: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}
