import type { Amendment } from '@shiftlark/core/attendance/amendments';
import { answer, grant } from '@shiftlark/core/attendance/answers';
import type { Exception, Verdict } from '@shiftlark/core/attendance/exception-types';
import { effectiveMsOf } from '@shiftlark/core/attendance/ledger-entry';
import { openQuestions } from '@shiftlark/core/attendance/questions';
import { countWorkedTime, type WorkedTime } from '@shiftlark/core/attendance/worked-time';
import type { Context } from '../../context';
import { batched } from '../../db/batched';
import { notFound } from '../../http/errors';
import { REQUESTS, type RequestRow } from './decision-records';
import { exceptionIdOf } from './ledger-change';
import { readLedger, type LedgerView } from './ledger-read';
import { WORKER_JSON, type Worker } from './workers';

export interface ExceptionRow extends Pick<
  Exception,
  'id' | 'kind' | 'shiftId' | 'weekStart' | 'occurredAt' | 'eventIds'
> {
  worker: Worker;
  site: { id: string; name: string };
  decisionId: string | null;
}

/** Selects `ExceptionRow`s from `exceptions x`. */
export const EXCEPTIONS = `
  select x.id, x.kind, x.shift_id as "shiftId", x.week_start as "weekStart", x.occurred_at as "occurredAt",
    x.event_ids as "eventIds", x.decision_id as "decisionId", ${WORKER_JSON} as worker,
    json_build_object('id', site.id, 'name', site.name) as site
  from exceptions x join users u on u.id = x.user_id join shifts s on s.id = x.shift_id
  join sites site on site.id = s.site_id`;

export async function getExceptionRow(ctx: Context, workspaceId: string, id: string): Promise<ExceptionRow> {
  const row = await ctx.db.first<ExceptionRow>(`${EXCEPTIONS} where x.id = $1 and x.workspace_id = $2`, [
    id,
    workspaceId,
  ]);
  if (!row) throw notFound('exception');
  return row;
}

/** An undecided exception with what each answer would do. The preview and the decision both go by this. */
export interface ExceptionCase {
  view: LedgerView;
  time: WorkedTime;
  request: RequestRow | undefined;
  amendmentIf: (verdict: Verdict) => Amendment;
}

const readRequest = batched<string, RequestRow | undefined>(async (ctx, exceptionIds) => {
  const rows = await ctx.db.rows<RequestRow>(`${REQUESTS} where r.exception_id = any($1)`, [exceptionIds]);
  return exceptionIds.map((id) => rows.find((row) => row.exceptionId === id));
});

export async function openCase(
  ctx: Context,
  { id, kind, worker, shiftId, occurredAt }: ExceptionRow,
): Promise<ExceptionCase> {
  const request = kind === 'request' ? await readRequest(ctx, id) : undefined;
  const momentsMs = [Date.parse(occurredAt), ...(request?.events ?? []).map(effectiveMsOf)];
  const view = await readLedger(ctx, {
    worker,
    shiftId,
    fromMs: Math.min(...momentsMs),
    untilMs: Math.max(...momentsMs),
  });
  const time = countWorkedTime(view.ledger, ctx.now().getTime());
  const question = openQuestions(view.own, time).find(
    (open) => exceptionIdOf(worker.id, shiftId, open) === id,
  );

  function amendmentIf(verdict: Verdict): Amendment {
    if (question) return answer(question, verdict, { shift: view.shift, events: view.own.events, time });
    return request && verdict === 'accepted' ? grant(request, view.own.events) : {};
  }
  return { view, time, request, amendmentIf };
}
