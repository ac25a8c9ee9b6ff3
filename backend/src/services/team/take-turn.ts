import type { Context } from '../../context';
import { advisoryLock } from '../../db/locks';

/**
 * Makes the writes of one shift's photos and issues, or of one thread, take turns until their commit. That
 * keeps the limit exact, and of a photo and the record that names it, the later one always sees the earlier.
 */
export async function takeTurn(tx: Context, shiftOrThreadId: string | null): Promise<void> {
  await advisoryLock(tx, 'team', shiftOrThreadId);
}
