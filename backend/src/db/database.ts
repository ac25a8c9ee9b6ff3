import { createHash } from 'node:crypto';
import type pg from 'pg';

interface Statement {
  name: string;
  text: string;
}

/** A statement that each connection parses and plans once. Declare it at the top of a module. */
export function prepared(text: string): Statement {
  return { name: createHash('sha256').update(text).digest('base64url'), text };
}

type Sql = string | Statement;

export interface Database {
  rows<Row>(sql: Sql, values?: unknown[]): Promise<Row[]>;
  first<Row>(sql: Sql, values?: unknown[]): Promise<Row | undefined>;
  /** For a statement that always gives a row. */
  one<Row>(sql: Sql, values?: unknown[]): Promise<Row>;
  /** Gives the number of rows that the statement changed. */
  run(sql: Sql, values?: unknown[]): Promise<number>;
}

export function createDatabase(send: (query: pg.QueryConfig) => Promise<pg.QueryResult>): Database {
  const query = (sql: Sql, values?: unknown[]): Promise<pg.QueryResult> =>
    send(typeof sql === 'string' ? { text: sql, values } : { name: sql.name, text: sql.text, values });

  return {
    rows: async <Row>(sql: Sql, values?: unknown[]) => (await query(sql, values)).rows as Row[],
    first: async <Row>(sql: Sql, values?: unknown[]) => (await query(sql, values)).rows[0] as Row | undefined,
    async one<Row>(sql: Sql, values?: unknown[]): Promise<Row> {
      const [row] = (await query(sql, values)).rows as Row[];
      if (row === undefined) throw new Error('The statement gave no row.');
      return row;
    },
    run: async (sql, values) => (await query(sql, values)).rowCount ?? 0,
  };
}
