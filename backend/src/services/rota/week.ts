import { crewStatus, type CrewState } from '@shiftlark/core/attendance/status';
import type { Page } from '@shiftlark/core/http';
import { doubleBookings } from '@shiftlark/core/rota/double-booking';
import { LONGEST_SHIFT_MS } from '@shiftlark/core/rota/plan';
import type { RotaCard } from '@shiftlark/core/rota/types';
import { sundayOf } from '@shiftlark/core/time/calendar';
import type { Bounds, LocalDate } from '@shiftlark/core/time/types';
import { DAY_MS } from '@shiftlark/core/time/units';
import { toInstant, weekBounds } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { epochMs } from '../../db/sql';
import { CREW_STATE_COLUMNS, CREW_STATE_JOIN } from '../attendance/crew-state';
import type { Workplace } from './plans';
import { fillSeries } from './series';
import { ASSIGNEE_IDS } from './shift-sql';

type CardRow = CrewState &
  Bounds &
  Pick<RotaCard, 'id' | 'siteId' | 'assigneeIds' | 'repeats' | 'unfetchedIds'>;

async function readCards(ctx: Context, workspaceId: string, week: Bounds): Promise<RotaCard[]> {
  // The shifts at the edges of the weeks on both sides are read too: a night shift can clash with them.
  const rows = await ctx.db.rows<CardRow>(
    `select s.id, s.site_id as "siteId", to_json(${ASSIGNEE_IDS}) as "assigneeIds", s.series_id is not null as repeats,
       to_json(array(select user_id from shift_assignments where shift_id = s.id and fetched_at is null)) as "unfetchedIds",
       ${epochMs('s.starts_at')} as "startMs", ${CREW_STATE_COLUMNS}
     from shifts s ${CREW_STATE_JOIN}
     where s.workspace_id = $1 and s.starts_at > $2 and s.ends_at > $3 and s.starts_at < $4
     order by s.starts_at, s.id`,
    [workspaceId, ...[week.startMs - LONGEST_SHIFT_MS, week.startMs, week.endMs + DAY_MS].map(toInstant)],
  );
  const clashes = doubleBookings(rows.filter(({ cancelled }) => !cancelled));
  const nowMs = ctx.now().getTime();
  return rows
    .filter(({ startMs }) => startMs >= week.startMs && startMs < week.endMs)
    .map((row) => ({
      id: row.id,
      siteId: row.siteId,
      assigneeIds: row.assigneeIds,
      start: toInstant(row.startMs),
      end: toInstant(row.endMs),
      status: crewStatus(row, nowMs),
      repeats: row.repeats,
      unfetchedIds: row.endMs > nowMs ? row.unfetchedIds : [],
      doubleBookedIds: [...(clashes.get(row) ?? [])],
    }));
}

/** A week of the rota. Repeating shifts are made first if it is further ahead than they have been kept. */
export async function readRotaWeek(
  ctx: Context,
  workplace: Workplace,
  weekStart: LocalDate,
): Promise<Page<RotaCard>> {
  await fillSeries(ctx, workplace, sundayOf(weekStart));
  const items = await readCards(ctx, workplace.workspaceId, weekBounds(weekStart, workplace.timezone));
  return { items, nextCursor: null };
}
