import { randomUUID } from 'node:crypto';
import { detailsOf, type ShiftDetails } from '@shiftlark/core/rota/details';
import { retitleTasks, type ShiftPlan } from '@shiftlark/core/rota/plan';
import type { Bounds, LocalDate } from '@shiftlark/core/time/types';
import { v7 as timeOrderedUuid } from 'uuid';
import type { Context } from '../../context';
import { advisoryLock } from '../../db/locks';
import { epochMs } from '../../db/sql';
import { inChunks } from '../chunks';
import { DETAIL_SQL } from './detail-columns';
import { ASSIGNEE_IDS } from './shift-sql';

/** The workspace whose rota is being changed. A `Caller` is one. */
export interface Workplace {
  workspaceId: string;
  timezone: string;
}

export interface StoredPlan extends ShiftPlan {
  seriesId: string | null;
  seriesDate: LocalDate | null;
  copiedFrom: string | null;
}

/** What a shift is, apart from when. */
export interface Duty extends Pick<ShiftPlan, 'siteId' | 'assigneeIds'>, ShiftDetails {
  taskTitles: string[];
}

export function newPlan(duty: Duty, { startMs, endMs }: Bounds): StoredPlan {
  const { siteId, assigneeIds, taskTitles } = duty;
  // Ids in order of time keep this week's shifts together in each index, however many years lie behind them.
  const id = timeOrderedUuid({ msecs: startMs });
  const tasks = retitleTasks({ id, tasks: [] }, taskTitles, randomUUID);
  const origin = { seriesId: null, seriesDate: null, copiedFrom: null };
  return { id, siteId, assigneeIds, startMs, endMs, tasks, cancelled: false, ...origin, ...detailsOf(duty) };
}

/** The parts that are given replace the plan's own. */
export function revisePlan(
  plan: StoredPlan,
  changes: Partial<Duty & Bounds & { cancelled: boolean }>,
): StoredPlan {
  return {
    ...plan,
    ...detailsOf(changes),
    siteId: changes.siteId ?? plan.siteId,
    assigneeIds: changes.assigneeIds ?? plan.assigneeIds,
    startMs: changes.startMs ?? plan.startMs,
    endMs: changes.endMs ?? plan.endMs,
    tasks: changes.taskTitles ? retitleTasks(plan, changes.taskTitles, randomUUID) : plan.tasks,
    cancelled: changes.cancelled ?? plan.cancelled,
  };
}

/**
 * Makes actions on many shifts take turns, so that two of them cannot both add the same one. It holds no row,
 * so no clock-in waits for it.
 */
export async function lockRota(tx: Context, workspaceId: string): Promise<void> {
  await advisoryLock(tx, 'rota', workspaceId);
}

export function readPlans(ctx: Context, workspaceId: string, ids: string[]): Promise<StoredPlan[]> {
  return ctx.db.rows(
    `select s.id, s.site_id as "siteId", to_json(${ASSIGNEE_IDS}) as "assigneeIds",
       ${epochMs('s.starts_at')} as "startMs", ${epochMs('s.ends_at')} as "endMs", s.tasks,
       ${DETAIL_SQL.selected}, s.cancelled_at is not null as cancelled,
       s.series_id as "seriesId", s.series_date as "seriesDate", s.copied_from as "copiedFrom"
     from shifts s where s.workspace_id = $1 and s.id = any($2) order by s.starts_at, s.id`,
    [workspaceId, ids],
  );
}

/** Reads shifts in order to change them. The read is its own statement, to see what the last holder left. */
export async function lockPlans(tx: Context, workspaceId: string, ids: string[]): Promise<StoredPlan[]> {
  await tx.db.run(
    'select from shifts where workspace_id = $1 and id = any($2) order by id for no key update',
    [workspaceId, ids],
  );
  return readPlans(tx, workspaceId, ids);
}

/** The shifts that start within the bounds, read a few hundred at a time. */
export async function* plansWithin(
  ctx: Context,
  workspaceId: string,
  bounds: Bounds,
): AsyncGenerator<StoredPlan> {
  const found = await ctx.db.rows<{ id: string }>(
    'select id from shifts where workspace_id = $1 and starts_at >= $2 and starts_at < $3 order by starts_at',
    [workspaceId, new Date(bounds.startMs), new Date(bounds.endMs)],
  );
  for await (const ids of inChunks(found.map(({ id }) => id))) yield* await readPlans(ctx, workspaceId, ids);
}
