import { randomUUID } from 'node:crypto';
import { liesInTheFuture } from '@shiftlark/core/attendance/correction-faults';
import { CLOCK_TOLERANCE_MS } from '@shiftlark/core/attendance/effective-time';
import type { CorrectionRequest, Decision } from '@shiftlark/core/attendance/exception-types';
import { automaticOutId } from '@shiftlark/core/attendance/flags';
import type { CorrectionInput, CorrectionRequestInput } from '@shiftlark/core/attendance/schemas';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { conflict, invalid, notFound, type ApiError } from '../../http/errors';
import type { Caller } from '../../http/route';
import type { Written } from '../../http/written';
import { findDecision, listDecisions, REQUESTS, toRequest, type RequestRow } from './decision-records';
import { alertWorker, announceExceptions, applyRuling, readLedgerFor, refuseTimes } from './decisions';
import { derivedId } from './derived-id';
import type { StoredStanding } from './ledger-read';
import { lockLedgers } from './ledger-write';
import { getWorker, type Worker } from './workers';

const changesNothing = (): ApiError => invalid({ events: 'Add, change or remove at least one time.' });

/** An automatic clock-out may be named, but only another clock-out does away with it. */
function checkVoids({ voids, events }: CorrectionInput, own: StoredStanding): void {
  const storedIds = voids.filter(
    (id) => !own.events.some((entry) => entry.type === 'in' && automaticOutId(entry.id) === id),
  );
  for (const id of storedIds) {
    const entry = own.events.find((candidate) => candidate.id === id);
    if (!entry) throw notFound('clock event');
    if (entry.voided)
      throw conflict('already_voided', 'Someone has already corrected that time. Look at the shift again.');
  }
  if (storedIds.length + events.length === 0) throw changesNothing();
}

export function correctTime(ctx: Context, by: Caller, input: CorrectionInput): Promise<Written<Decision>> {
  return ctx.transaction(async (tx) => {
    const { id = randomUUID(), shiftId, reason } = input;
    const worker = await getWorker(tx, by.workspaceId, input.userId);
    await lockLedgers(tx, [worker.id]);

    const repeated = await findDecision(tx, id);
    if (repeated?.userId === worker.id) return { result: repeated, isNew: false };
    if (repeated) throw notFound('correction');

    const amendment = { voids: input.voids, adds: input.events };
    const view = await readLedgerFor(tx, worker, shiftId, amendment);
    checkVoids(input, view.own);
    const decision = await applyRuling(tx, view, {
      id,
      kind: 'correction',
      verdict: 'accepted',
      reason,
      by,
      amendment,
    });
    await alertWorker(tx, view, 'corrected');
    return { result: decision, isNew: true };
  });
}

async function findRequest(ctx: Context, userId: string, id: string): Promise<CorrectionRequest | undefined> {
  const row = await ctx.db.first<RequestRow>(`${REQUESTS} where r.user_id = $1 and r.id = $2`, [userId, id]);
  return row && toRequest(row, await listDecisions(ctx, userId, [row.shiftId]));
}

/**
 * A request may have waited offline while the shift changed, or name an event that is still on its way. So how it
 * fits with the worker's other time is checked when the employer accepts it.
 */
export function requestCorrection(
  ctx: Context,
  worker: Worker,
  { id, shiftId, voids, reason, ...input }: CorrectionRequestInput,
): Promise<Written<CorrectionRequest>> {
  return ctx.transaction(async (tx) => {
    await lockLedgers(tx, [worker.id]);
    const repeated = await findRequest(tx, worker.id, id);
    if (repeated) return { result: repeated, isNew: false };

    const now = tx.now();
    const view = await readLedgerFor(tx, worker, shiftId, {});
    const events = input.events.map(({ type, effectiveAt }) => ({
      type,
      effectiveAt: toInstant(effectiveAt),
    }));
    if (voids.length + events.length === 0) throw changesNothing();
    if (liesInTheFuture(events, now.getTime() + CLOCK_TOLERANCE_MS)) throw refuseTimes('in_the_future');

    await tx.db.run(
      `with raised as (
         insert into exceptions (id, workspace_id, user_id, shift_id, week_start, kind, occurred_at, event_ids)
         values ($1, $2, $3, $4, $5, 'request', $6, $7))
       insert into correction_requests (exception_id, user_id, shift_id, created_at, voids, id, events, reason)
       values ($1, $3, $4, $6, $7, $8, $9, $10)`,
      [
        derivedId(worker.id, 'request', id),
        worker.workspaceId,
        worker.id,
        shiftId,
        view.own.weekStart,
        now,
        voids,
        id,
        JSON.stringify(events),
        reason,
      ],
    );
    announceExceptions(tx, view);
    const createdAt = now.toISOString();
    return {
      result: {
        id,
        userId: worker.id,
        shiftId,
        voids,
        events,
        reason,
        createdAt,
        status: 'pending',
        decision: null,
      },
      isNew: true,
    };
  });
}
