import { randomUUID } from 'node:crypto';
import type { BulkDecision, Decision, Verdict } from '@shiftlark/core/attendance/exception-types';
import { unsettledMinutes } from '@shiftlark/core/attendance/questions';
import { timeOnShift } from '@shiftlark/core/attendance/worked-time';
import type { Context } from '../../context';
import { ApiError, conflict } from '../../http/errors';
import type { Caller } from '../../http/route';
import { addAdjustment } from './adjustments';
import { findDecision } from './decision-records';
import { alertWorker, applyRuling, readLedgerFor, type Ruling } from './decisions';
import { getExceptionRow, openCase, type ExceptionCase } from './exception-cases';
import { lockLedgers } from './ledger-write';

interface Answer {
  verdict: Verdict;
  reason: string;
}

async function settleDifference(
  tx: Context,
  { view, time }: ExceptionCase,
  ruling: Ruling,
): Promise<Decision> {
  const { workedMinutes } = timeOnShift(time, view.shift.id);
  if (ruling.verdict === 'declined')
    return applyRuling(tx, view, { ...ruling, own: { declinedMinutes: workedMinutes } });

  const decision = await applyRuling(tx, view, {
    ...ruling,
    own: { paidMinutes: workedMinutes, declinedMinutes: null },
  });
  await addAdjustment(tx, view, unsettledMinutes(view.own, time), decision.id);
  return decision;
}

/** Accepting what already stood is no news to the worker. */
function isNews({ kind, verdict, voided, added }: Decision): boolean {
  return (
    verdict === 'declined' ||
    kind === 'after_approval' ||
    kind === 'request' ||
    voided.length + added.length > 0
  );
}

/** `alertedIds` holds the workers whom the same action has already alerted. */
export function decideException(
  ctx: Context,
  by: Caller,
  exceptionId: string,
  { verdict, reason }: Answer,
  alertedIds = new Set<string>(),
): Promise<Decision> {
  return ctx.transaction(async (tx) => {
    const { worker } = await getExceptionRow(tx, by.workspaceId, exceptionId);
    await lockLedgers(tx, [worker.id]);
    // Read again, because a colleague or a phone may have settled it while this waited for the lock.
    const row = await getExceptionRow(tx, by.workspaceId, exceptionId);
    const earlier = row.decisionId === null ? undefined : await findDecision(tx, row.decisionId);
    if (earlier?.verdict === verdict) return earlier;
    if (earlier) throw conflict('already_decided', `${earlier.byName} has already ${earlier.verdict} this.`);

    const found = await openCase(tx, row);
    const amendment = found.amendmentIf(verdict);
    const ruling = { id: randomUUID(), kind: row.kind, verdict, reason, by, amendment, exceptionId };
    const decision =
      row.kind === 'after_approval'
        ? await settleDifference(tx, found, ruling)
        : await applyRuling(tx, await readLedgerFor(tx, worker, row.shiftId, amendment), ruling);

    if (isNews(decision) && !alertedIds.has(worker.id)) {
      await alertWorker(tx, found.view, verdict);
      alertedIds.add(worker.id);
    }
    return decision;
  });
}

/** Each is decided by itself, so one that is refused holds up no other. */
export async function decideExceptions(
  ctx: Context,
  by: Caller,
  ids: readonly string[],
  answer: Answer,
): Promise<BulkDecision> {
  const result: BulkDecision = { decided: [], failed: [] };
  const alertedIds = new Set<string>();
  for (const id of new Set(ids)) {
    try {
      await decideException(ctx, by, id, answer, alertedIds);
      result.decided.push(id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      result.failed.push({ id, code: error.code, message: error.message });
    }
  }
  return result;
}
