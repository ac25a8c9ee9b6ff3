import { spanOf, spanOn } from '@shiftlark/core/rota/clock-span';
import { shiftKey, titlesOf } from '@shiftlark/core/rota/plan';
import type { CopyWeekRequest } from '@shiftlark/core/rota/schemas';
import type { CopiedWeek } from '@shiftlark/core/rota/types';
import { addDays, daysBetween } from '@shiftlark/core/time/calendar';
import { localDateOf, weekBounds } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { invalid } from '../../http/errors';
import { lockRota, newPlan, plansWithin, type StoredPlan, type Workplace } from './plans';
import { publish } from './publish';

/** A fresh shift for each of the week's own, by the id of the original. Leavers are left out of the crews. */
async function draftCopies(
  tx: Context,
  { workspaceId, timezone }: Workplace,
  { from, to }: CopyWeekRequest,
): Promise<{ copies: Map<string, StoredPlan>; total: number }> {
  const inactive = await tx.db.rows<{ id: string }>(
    'select id from users where workspace_id = $1 and not active',
    [workspaceId],
  );
  const leavers = new Set(inactive.map(({ id }) => id));
  const copies = new Map<string, StoredPlan>();
  let total = 0;
  for await (const shift of plansWithin(tx, workspaceId, weekBounds(from, timezone))) {
    if (shift.cancelled) continue;
    total += 1;
    // A repeating shift comes round by itself or, once it has been ended, should not.
    if (shift.seriesId) continue;
    const date = addDays(localDateOf(shift.startMs, timezone), daysBetween(from, to));
    const assigneeIds = shift.assigneeIds.filter((id) => !leavers.has(id));
    const duty = { ...shift, assigneeIds, taskTitles: titlesOf(shift.tasks) };
    const times = spanOn(spanOf(shift, timezone), date, timezone);
    copies.set(shift.id, { ...newPlan(duty, times), copiedFrom: shift.id });
  }
  return { copies, total };
}

/** Adds one week's shifts to another at the same local times, less any that the other week already has. */
export async function copyWeek(
  ctx: Context,
  workplace: Workplace,
  weeks: CopyWeekRequest,
): Promise<CopiedWeek> {
  if (weeks.from === weeks.to) throw invalid({ to: 'Choose another week to copy to.' });
  const { workspaceId, timezone } = workplace;
  return ctx.transaction(async (tx) => {
    await lockRota(tx, workspaceId);
    const { copies, total } = await draftCopies(tx, workplace, weeks);

    // An earlier copy counts even if it has since been edited or cancelled. Any other shift stands for one like it.
    const alike = new Map<string, number>();
    for await (const shift of plansWithin(tx, workspaceId, weekBounds(weeks.to, timezone))) {
      if (shift.copiedFrom && copies.delete(shift.copiedFrom)) continue;
      alike.set(shiftKey(shift), (alike.get(shiftKey(shift)) ?? 0) + 1);
    }
    const missing = [...copies.values()].filter((copy) => {
      const present = alike.get(shiftKey(copy)) ?? 0;
      alike.set(shiftKey(copy), present - 1);
      return present <= 0;
    });

    await publish(
      tx,
      workspaceId,
      missing.map((after) => ({ before: null, after })),
    );
    return { created: missing.length, skipped: total - missing.length };
  });
}
