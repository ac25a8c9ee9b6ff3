import type { Page } from '@shiftlark/core/http';
import type { RotaShift } from '@shiftlark/core/rota/types';
import type { Context } from '../../context';
import { isoText } from '../../db/sql';
import { notFound } from '../../http/errors';
import { toPage } from '../../http/paging';
import type { Caller } from '../../http/route';
import { CREW_STATE_COLUMNS, CREW_STATE_JOIN } from '../attendance/crew-state';
import { pageRange, type RangeQuery } from './page-range';
import { shiftPieces, shiftTexts, type ShiftRow } from './shift-sql';

const EMPLOYER_COLUMNS = `
  (select json_build_object('weekdays', weekdays, 'everyWeeks', every_weeks, 'until', last_date)
   from shift_series where id = s.series_id) as repeat,
  array(select json_build_object(
      'userId', user_id, 'removed', removed_at is not null, 'changedAt', ${isoText('changed_at')},
      'fetchedAt', ${isoText('fetched_at')}, 'mailedAt', ${isoText('mailed_at')})
    from shift_assignments where shift_id = s.id order by user_id) as deliveries`;

async function selectShifts(
  ctx: Context,
  rest: string,
  values: [workspaceId: string, ...unknown[]],
): Promise<RotaShift[]> {
  const rows = await ctx.db.rows<ShiftRow>(
    `select ${shiftTexts(EMPLOYER_COLUMNS)}, ${CREW_STATE_COLUMNS}
     from shifts s ${CREW_STATE_JOIN} where s.workspace_id = $1 and ${rest}`,
    values,
  );
  const nowMs = ctx.now().getTime();
  return rows.map((row) => JSON.parse(shiftPieces(row, nowMs).join('')) as RotaShift);
}

export async function getRotaShift(ctx: Context, workspaceId: string, id: string): Promise<RotaShift> {
  const [shift] = await selectShifts(ctx, 's.id = $2', [workspaceId, id]);
  if (!shift) throw notFound('shift');
  return shift;
}

export async function pageRotaShifts(
  ctx: Context,
  user: Caller,
  query: RangeQuery,
): Promise<Page<RotaShift>> {
  const range = pageRange(query, user.timezone);
  const shifts = await selectShifts(
    ctx,
    's.starts_at >= $2 and (s.starts_at > $2 or s.id > $3) and s.starts_at < $4 order by s.starts_at, s.id limit $5',
    [user.workspaceId, range.start, range.id, range.end, query.limit + 1],
  );
  return toPage(shifts, query.limit, ({ start, id }) => ({ start, id }));
}

export function getShiftsById(ctx: Context, workspaceId: string, ids: string[]): Promise<RotaShift[]> {
  return selectShifts(ctx, 's.id = any($2)', [workspaceId, ids]);
}
