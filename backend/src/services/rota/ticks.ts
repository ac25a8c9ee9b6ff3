import { toServerClockMs, type DeliveryTimes } from '@shiftlark/core/attendance/effective-time';
import type { TaskTickRequest } from '@shiftlark/core/rota/schemas';
import type { TaskTick } from '@shiftlark/core/rota/types';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import type { Caller } from '../../http/route';
import type { Written } from '../../http/written';
import { lockPlans } from './plans';
import { announceShift } from './publish';

/**
 * The tick that was made last decides a task, in whatever order the crew's phones deliver theirs. One made
 * offline is still taken after the worker was moved off the shift.
 */
export function tickTask(
  ctx: Context,
  user: Caller,
  { id, shiftId, taskId, done, deviceAt }: TaskTickRequest,
  delivery: DeliveryTimes,
): Promise<Written<TaskTick>> {
  const at = toInstant(toServerClockMs(Date.parse(deviceAt), delivery));
  return ctx.transaction(async (tx) => {
    const assigned = await tx.db.run('select from shift_assignments where shift_id = $1 and user_id = $2', [
      shiftId,
      user.id,
    ]);
    const [shift] = assigned ? await lockPlans(tx, user.workspaceId, [shiftId]) : [];
    if (!shift) throw notFound('shift');

    const inserted = await tx.db.first<{ isLatest: boolean }>(
      `insert into task_ticks (id, shift_id, task_id, user_id, done, ticked_at) values ($1, $2, $3, $4, $5, $6)
       on conflict (id) do nothing
       returning not exists (
         select from task_ticks t where t.shift_id = $2 and t.task_id = $3 and t.ticked_at > $6) as "isLatest"`,
      [id, shiftId, taskId, user.id, done, at],
    );
    if (!inserted) {
      const tick = await tx.db.first<TaskTick>(
        'select id, shift_id as "shiftId", task_id as "taskId", done from task_ticks where id = $1 and user_id = $2',
        [id, user.id],
      );
      if (!tick) throw notFound('tick');
      return { result: tick, isNew: false };
    }
    if (!shift.tasks.some((task) => task.id === taskId)) throw notFound('task');

    if (inserted.isLatest) {
      const state = done ? { doneBy: user.id, doneAt: at } : { doneBy: null, doneAt: null };
      const tasks = shift.tasks.map((task) => (task.id === taskId ? { ...task, ...state } : task));
      await tx.db.run('update shifts set tasks = $2 where id = $1', [shiftId, JSON.stringify(tasks)]);
      await announceShift(tx, user.workspaceId, [user.id, ...shift.assigneeIds], shiftId);
    }
    return { result: { id, shiftId, taskId, done }, isNew: true };
  });
}
