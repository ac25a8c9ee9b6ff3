import type { Context } from '../context';

/** Makes the transactions that name the same subject and id take turns until they end. It holds no row. */
export async function advisoryLock(
  tx: Context,
  subject: 'people' | 'rota' | 'team',
  id: string | null,
): Promise<void> {
  await tx.db.run(`select pg_advisory_xact_lock(hashtextextended($1 || ' ' || $2, 0))`, [subject, id]);
}
