import type { User } from '@shiftlark/core/account/types';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';

/** The first three values of a statement that uses `seesShift`. */
export function viewer(user: User): unknown[] {
  return [user.id, user.workspaceId, user.isAdmin];
}

/** True while the assignment `a` still counts: a shift stays with anyone who has clocked on it. */
export const HOLDS_SHIFT = `(a.removed_at is null
  or coalesce((select true from attendance where shift_id = a.shift_id and user_id = a.user_id), false))`;

/** True for an administrator, the shift's crew and their supervisors. The statement checks the workspace. */
export function seesShift(shiftIdColumn: string): string {
  return `($3 or exists (
    select from shift_assignments a join users crew on crew.id = a.user_id
    where a.shift_id = ${shiftIdColumn} and $1 in (crew.id, crew.supervisor_id) and ${HOLDS_SHIFT}))`;
}

export async function checkSeesShift(ctx: Context, user: User, shiftId: string): Promise<void> {
  const shift = await ctx.db.first(
    `select from shifts s where s.id = $4 and s.workspace_id = $2 and ${seesShift('s.id')}`,
    [...viewer(user), shiftId],
  );
  if (!shift) throw notFound('shift');
}

/** Someone's shifts are open to their supervisor and to the administrators. */
export async function checkOversees(ctx: Context, user: User, personId: string): Promise<void> {
  const person = await ctx.db.first(
    'select from users where id = $4 and workspace_id = $2 and ($3 or supervisor_id = $1)',
    [...viewer(user), personId],
  );
  if (!person) throw notFound('person');
}

/** A shift since taken from the worker is found too: they may have worked it with no signal. */
export async function findOwnShift(ctx: Context, user: User, shiftId: string): Promise<{ siteId: string }> {
  const shift = await ctx.db.first<{ siteId: string }>(
    `select s.site_id as "siteId" from shifts s join shift_assignments a on a.shift_id = s.id
     where s.id = $1 and a.user_id = $2 and s.workspace_id = $3`,
    [shiftId, user.id, user.workspaceId],
  );
  if (!shift) throw notFound('shift');
  return shift;
}

/** The crew and their supervisors. */
export async function shiftWatchers(ctx: Context, shiftId: string): Promise<(string | null)[]> {
  const crew = await ctx.db.rows<Pick<User, 'id' | 'supervisorId'>>(
    `select u.id, u.supervisor_id as "supervisorId" from shift_assignments a join users u on u.id = a.user_id
     where a.shift_id = $1 and ${HOLDS_SHIFT}`,
    [shiftId],
  );
  return crew.flatMap(({ id, supervisorId }) => [id, supervisorId]);
}
