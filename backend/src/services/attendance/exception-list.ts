import type {
  Effect,
  Exception,
  ExceptionKind,
  ExceptionPage,
  Verdict,
} from '@shiftlark/core/attendance/exception-types';
import { blocksApproval } from '@shiftlark/core/attendance/week';
import { countWorkedTime, timeOnShift } from '@shiftlark/core/attendance/worked-time';
import { instant, uuid } from '@shiftlark/core/fields';
import { object } from 'yup';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import { readCursor, toPage, type PageQuery } from '../../http/paging';
import { toRequest } from './decision-records';
import { amendView } from './decisions';
import { readClockEvents } from './event-records';
import {
  EXCEPTIONS,
  getExceptionRow,
  openCase,
  type ExceptionCase,
  type ExceptionRow,
} from './exception-cases';

function effectOf(
  { id, kind, shiftId }: ExceptionRow,
  { view, time, amendmentIf }: ExceptionCase,
  nowMs: number,
): Effect {
  const { workedMinutes } = timeOnShift(time, shiftId);
  if (kind === 'after_approval') {
    const paidMinutes = view.own.paidMinutes ?? 0;
    return { minutesNow: paidMinutes, minutesIfAccepted: workedMinutes, minutesIfDeclined: paidMinutes };
  }
  function minutesIf(verdict: Verdict): number {
    const { ledger } = amendView(view, amendmentIf(verdict), id, nowMs);
    return timeOnShift(countWorkedTime(ledger, nowMs), shiftId).workedMinutes;
  }
  return {
    minutesNow: workedMinutes,
    minutesIfAccepted: minutesIf('accepted'),
    minutesIfDeclined: minutesIf('declined'),
  };
}

async function withEvidence(ctx: Context, row: ExceptionRow): Promise<Exception> {
  const { id, kind, worker, shiftId, site, weekStart, occurredAt, eventIds } = row;
  const found = await openCase(ctx, row);
  const { view, time, request } = found;
  return {
    id,
    kind,
    userId: worker.id,
    userName: worker.displayName,
    shiftId,
    shift: { start: view.shift.start, end: view.shift.end },
    site: { ...site, ...view.own.geofence },
    weekStart,
    occurredAt,
    blocksApproval: blocksApproval(kind),
    eventIds,
    clockEvents: await readClockEvents(ctx, worker.id, view.own, time),
    request: request ? toRequest(request) : null,
    effect: effectOf(row, found, ctx.now().getTime()),
  };
}

export async function getException(ctx: Context, workspaceId: string, id: string): Promise<Exception> {
  const row = await getExceptionRow(ctx, workspaceId, id);
  if (row.decisionId !== null) throw notFound('undecided exception');
  return withEvidence(ctx, row);
}

interface ExceptionFilter {
  kind?: ExceptionKind;
  userId?: string;
  shiftId?: string;
}

const UNDECIDED = `x.workspace_id = $1 and x.decision_id is null
  and ($2::uuid is null or x.user_id = $2) and ($3::uuid is null or x.shift_id = $3)`;

async function countByKind(
  ctx: Context,
  workspaceId: string,
  { userId, shiftId }: ExceptionFilter,
): Promise<ExceptionPage['counts']> {
  const rows = await ctx.db.rows<{ kind: ExceptionKind; count: number }>(
    `select kind, count(*) from exceptions x where ${UNDECIDED} group by kind`,
    [workspaceId, userId, shiftId],
  );
  return Object.fromEntries(rows.map(({ kind, count }) => [kind, count]));
}

export async function countExceptions(ctx: Context, workspaceId: string): Promise<number> {
  return Object.values(await countByKind(ctx, workspaceId, {})).reduce((sum, count) => sum + count, 0);
}

const exceptionCursor = object({ occurredAt: instant(), id: uuid() });

/** The undecided exceptions, oldest first. */
export async function listExceptions(
  ctx: Context,
  workspaceId: string,
  query: ExceptionFilter & PageQuery,
): Promise<ExceptionPage> {
  const after = readCursor(query.cursor, exceptionCursor);
  const rows = await ctx.db.rows<ExceptionRow>(
    `${EXCEPTIONS}
     where ${UNDECIDED} and ($4::text is null or x.kind = $4)
       and ($5::timestamptz is null or (x.occurred_at, x.id) > ($5, $6::uuid))
     order by x.occurred_at, x.id limit $7`,
    [workspaceId, query.userId, query.shiftId, query.kind, after?.occurredAt, after?.id, query.limit + 1],
  );
  const { items, nextCursor } = toPage(rows, query.limit, ({ occurredAt, id }) => ({ occurredAt, id }));
  return {
    items: await Promise.all(items.map((row) => withEvidence(ctx, row))),
    nextCursor,
    counts: await countByKind(ctx, workspaceId, query),
  };
}
