import { noticesOf } from '@shiftlark/core/rota/notices';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { DETAIL_SQL, detailsByColumn } from './detail-columns';
import type { StoredPlan } from './plans';

export interface ShiftEdit {
  /** Null for a new shift. */
  before: StoredPlan | null;
  after: StoredPlan;
}

export function peopleOf({ before, after }: ShiftEdit): string[] {
  return before ? [...new Set([...before.assigneeIds, ...after.assigneeIds])] : after.assigneeIds;
}

const PLANNED_COLUMNS = `
  id, site_id, starts_at, ends_at, tasks, series_id, series_date, copied_from, cancelled_at, ${DETAIL_SQL.columns}`;

// `updated_at` and `changed_at` tell one version from the next, so they move on even if the clock has not.

const SAVE_SHIFTS = `
  insert into shifts as s (workspace_id, updated_at, ${PLANNED_COLUMNS})
  select $3, $2, ${PLANNED_COLUMNS} from json_populate_recordset(null::shifts, $1)
  on conflict (id) do update set
    site_id = excluded.site_id, starts_at = excluded.starts_at, ends_at = excluded.ends_at,
    tasks = excluded.tasks, ${DETAIL_SQL.updated},
    series_id = excluded.series_id, series_date = excluded.series_date, cancelled_at = excluded.cancelled_at,
    updated_at = greatest($2, s.updated_at + interval '1 ms')`;

const SAVE_ASSIGNMENTS = `
  insert into shift_assignments (shift_id, user_id, starts_at, ends_at, removed_at, changed_at)
  select "shiftId", "userId", start, "end", case when removed then $2::timestamptz end, $2
  from json_to_recordset($1)
    as assignment("shiftId" uuid, "userId" uuid, start timestamptz, "end" timestamptz, removed boolean)
  on conflict (shift_id, user_id) do update set
    starts_at = excluded.starts_at, ends_at = excluded.ends_at, removed_at = excluded.removed_at`;

const MARK_UNFETCHED = `
  update shift_assignments a set
    changed_at = greatest($2, a.changed_at + interval '1 ms'), fetched_at = null, mailed_at = null,
    (known_site_id, known_starts_at, known_ends_at) = (
      select was."siteId", was.start, was."end" where coalesce(a.fetched_at, a.mailed_at) is not null
      union all
      select a.known_site_id, a.known_starts_at, a.known_ends_at where coalesce(a.fetched_at, a.mailed_at) is null)
  from json_to_recordset($1) as was("shiftId" uuid, "userId" uuid, "siteId" uuid, start timestamptz, "end" timestamptz)
  where a.shift_id = was."shiftId" and a.user_id = was."userId"`;

function timesOf({ startMs, endMs }: StoredPlan): { start: string; end: string } {
  return { start: toInstant(startMs), end: toInstant(endMs) };
}

function shiftRow(plan: StoredPlan, now: Date): Record<string, unknown> {
  return {
    id: plan.id,
    site_id: plan.siteId,
    starts_at: toInstant(plan.startMs),
    ends_at: toInstant(plan.endMs),
    tasks: plan.tasks,
    series_id: plan.seriesId,
    series_date: plan.seriesDate,
    copied_from: plan.copiedFrom,
    cancelled_at: plan.cancelled ? now : null,
    ...detailsByColumn(plan),
  };
}

export async function writeEdits(tx: Context, workspaceId: string, edits: ShiftEdit[]): Promise<void> {
  const now = tx.now();
  const shifts = edits.map(({ after }) => shiftRow(after, now));
  await tx.db.run(SAVE_SHIFTS, [JSON.stringify(shifts), now, workspaceId]);

  const assignments = edits.flatMap(({ before, after }) =>
    peopleOf({ before, after }).map((userId) => ({
      shiftId: after.id,
      userId,
      ...timesOf(after),
      removed: !after.assigneeIds.includes(userId),
    })),
  );
  await tx.db.run(SAVE_ASSIGNMENTS, [JSON.stringify(assignments), now]);

  const outdated = edits.flatMap(({ before, after }) => {
    if (!before) return [];
    const was = { shiftId: before.id, siteId: before.siteId, ...timesOf(before) };
    return noticesOf(before, after).map(({ userId }) => ({ ...was, userId }));
  });
  if (outdated.length > 0) await tx.db.run(MARK_UNFETCHED, [JSON.stringify(outdated), now]);
}
