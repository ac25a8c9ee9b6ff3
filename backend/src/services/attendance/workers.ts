import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import type { Caller } from '../../http/route';

export type Worker = Pick<Caller, 'id' | 'workspaceId' | 'supervisorId' | 'displayName' | 'timezone'>;

/** A `Worker` for the row `u` of `users`. */
export const WORKER_JSON = `json_build_object(
  'id', u.id, 'workspaceId', u.workspace_id, 'supervisorId', u.supervisor_id, 'displayName', u.display_name,
  'timezone', (select timezone from workspaces where id = u.workspace_id))`;

export interface Attendee {
  worker: Worker;
  shiftId: string;
}

/** Selects `Attendee`s from `attendance a`. */
export const ATTENDEES = `
  select ${WORKER_JSON} as worker, a.shift_id as "shiftId" from attendance a join users u on u.id = a.user_id`;

export async function getWorker(ctx: Context, workspaceId: string, userId: string): Promise<Worker> {
  const row = await ctx.db.first<{ worker: Worker }>(
    `select ${WORKER_JSON} as worker from users u where u.id = $1 and u.workspace_id = $2`,
    [userId, workspaceId],
  );
  if (!row) throw notFound('person');
  return row.worker;
}
