import type { Database } from './database';

/** Sets the columns whose value is not undefined. The table and column names must be our own. */
export async function patchRow(
  db: Database,
  table: string,
  id: string,
  columns: Record<string, unknown>,
): Promise<void> {
  const given = Object.entries(columns).filter(([, value]) => value !== undefined);
  if (given.length === 0) return;
  const assignments = given.map(([column], index) => `${column} = $${index + 2}`);
  await db.run(`update ${table} set ${assignments.join(', ')} where id = $1`, [
    id,
    ...given.map(([, value]) => value),
  ]);
}
