import { randomUUID } from 'node:crypto';
import type { AlertDetails } from '@shiftlark/core/alerts/types';
import { amend, type Amended, type Amendment } from '@shiftlark/core/attendance/amendments';
import {
  CORRECTION_FAULTS,
  correctionFault,
  stretchesTooFar,
  type CorrectionFault,
} from '@shiftlark/core/attendance/correction-faults';
import type { Decision } from '@shiftlark/core/attendance/exception-types';
import { effectiveMsOf, type LedgerEntry } from '@shiftlark/core/attendance/ledger-entry';
import { counts, timeOnShift } from '@shiftlark/core/attendance/worked-time';
import type { Context } from '../../context';
import { conflict, type ApiError } from '../../http/errors';
import type { Caller } from '../../http/route';
import { createAlerts } from '../alerts/create-alerts';
import { planChange } from './ledger-change';
import { readLedger, type LedgerView, type StoredStanding } from './ledger-read';
import { commitChange } from './ledger-write';
import { trimRoute } from './route-trimming';
import type { Worker } from './workers';

export const refuseTimes = (fault: CorrectionFault): ApiError =>
  conflict(fault, CORRECTION_FAULTS[fault], { events: CORRECTION_FAULTS[fault] });

/** Reads far enough back to see all the work that the amendment's new times could touch. */
export function readLedgerFor(
  ctx: Context,
  worker: Worker,
  shiftId: string,
  { adds = [] }: Amendment,
): Promise<LedgerView> {
  return readLedger(ctx, {
    worker,
    shiftId,
    fromMs: Math.min(ctx.now().getTime(), ...adds.map(effectiveMsOf)),
  });
}

export function amendView(
  view: LedgerView,
  amendment: Amendment,
  decisionId: string,
  nowMs: number,
): Amended {
  const weekApproved = view.own.paidMinutes !== null;
  return amend(view.ledger, amendment, {
    decisionId,
    userId: view.worker.id,
    shift: view.shift,
    weekApproved,
    nowMs,
    newId: randomUUID,
  });
}

export interface Ruling extends Pick<Decision, 'id' | 'kind' | 'verdict' | 'reason'> {
  by: Caller;
  amendment: Amendment;
  exceptionId?: string;
  own?: Partial<StoredStanding>;
}

/** The entries of `after` that pass the test and did not in `before`. */
function newly(
  test: (entry: LedgerEntry) => boolean,
  before: LedgerEntry[],
  after: LedgerEntry[],
): Decision['added'] {
  return after
    .filter((entry) => test(entry) && !before.some((old) => old.id === entry.id && test(old)))
    .sort((a, b) => effectiveMsOf(a) - effectiveMsOf(b))
    .map(({ id, type, effectiveAt }) => ({ id, type, effectiveAt }));
}

async function insertDecision(
  tx: Context,
  decision: Decision,
  exceptionIds: (string | undefined)[],
): Promise<void> {
  await tx.db.run(
    `with closed as (update exceptions set decision_id = $1 where id = any($2))
     insert into decisions
       (id, user_id, shift_id, kind, verdict, reason, voided, added, minutes_before, minutes_after, decided_by, decided_at)
     select * from json_to_record($3) as d(id uuid, "userId" uuid, "shiftId" uuid, kind text, verdict text, reason text,
       voided jsonb, added jsonb, "minutesBefore" integer, "minutesAfter" integer, "byId" uuid, at timestamptz)`,
    [decision.id, exceptionIds, JSON.stringify(decision)],
  );
}

/** Applies a correction or an answer, and records who made it, when and why. The worker's ledger must be locked. */
export async function applyRuling(tx: Context, view: LedgerView, ruling: Ruling): Promise<Decision> {
  const { id, kind, verdict, reason, by } = ruling;
  const { worker, shift } = view;
  const now = tx.now();
  const amended = amendView(view, ruling.amendment, id, now.getTime());
  const timesWereTyped = kind === 'correction' || kind === 'request';
  const fault = timesWereTyped ? correctionFault(view.ledger, amended, shift, now.getTime()) : null;
  if (fault) throw refuseTimes(fault);

  const change = planChange(
    view,
    { ledger: amended.ledger, newEvents: amended.entered, own: ruling.own },
    now.getTime(),
  );
  // A phone's own times are held only to their length, in case its date was wrong.
  if (!timesWereTyped && stretchesTooFar(change.before, change.after, shift, now.getTime())) {
    throw refuseTimes('too_long');
  }

  const decision: Decision = {
    id,
    userId: worker.id,
    shiftId: shift.id,
    kind,
    verdict,
    reason,
    voided: newly((entry) => entry.voided, view.own.events, change.own.events),
    added: newly(counts, view.own.events, change.own.events),
    minutesBefore: timeOnShift(change.before, shift.id).workedMinutes,
    minutesAfter: timeOnShift(change.after, shift.id).workedMinutes,
    byId: by.id,
    byName: by.displayName,
    at: now.toISOString(),
  };
  if (kind === 'after_approval') {
    decision.minutesBefore = view.own.paidMinutes ?? 0;
    decision.minutesAfter = change.own.paidMinutes ?? 0;
  }

  await insertDecision(tx, decision, [ruling.exceptionId, ...change.settledExceptionIds]);
  await commitChange(tx, change);
  if (decision.voided.length + decision.added.length > 0) {
    for (const { shiftId } of change.touched) await trimRoute(tx, worker.id, shiftId, amended.ledger);
  }
  announceExceptions(tx, view);
  return decision;
}

export function announceExceptions(ctx: Context, { worker, own }: LedgerView): void {
  ctx.live.changed({ adminsOf: worker.workspaceId }, 'exception', null);
  ctx.live.changed({ users: [worker.id], adminsOf: worker.workspaceId }, 'timesheet', own.weekStart);
}

export function alertWorker(
  tx: Context,
  { worker, own }: LedgerView,
  outcome: AlertDetails['timesheet']['outcome'],
): Promise<void> {
  return createAlerts(tx, [
    { userId: worker.id, type: 'timesheet', refId: own.weekStart, details: { outcome } },
  ]);
}
