import type { CorrectionRequest, Decision } from '@shiftlark/core/attendance/exception-types';
import type { Context } from '../../context';

const DECISIONS = `
  select d.id, d.user_id as "userId", d.shift_id as "shiftId", d.kind, d.verdict, d.reason, d.voided, d.added,
    d.minutes_before as "minutesBefore", d.minutes_after as "minutesAfter",
    d.decided_by as "byId", author.display_name as "byName", d.decided_at as at
  from decisions d join users author on author.id = d.decided_by`;

export function findDecision(ctx: Context, id: string): Promise<Decision | undefined> {
  return ctx.db.first<Decision>(`${DECISIONS} where d.id = $1`, [id]);
}

/** Oldest first. */
export function listDecisions(
  ctx: Context,
  userId: string,
  shiftIds: readonly string[],
): Promise<Decision[]> {
  return ctx.db.rows<Decision>(
    `${DECISIONS} where d.user_id = $1 and d.shift_id = any($2) order by d.position`,
    [userId, shiftIds],
  );
}

export interface RequestRow extends Omit<CorrectionRequest, 'status' | 'decision'> {
  exceptionId: string;
  decisionId: string | null;
}

/** Selects `RequestRow`s from `correction_requests r`. */
export const REQUESTS = `
  select r.id, r.user_id as "userId", r.shift_id as "shiftId", r.voids, r.events, r.reason,
    r.created_at as "createdAt", r.exception_id as "exceptionId", x.decision_id as "decisionId"
  from correction_requests r join exceptions x on x.id = r.exception_id`;

export function toRequest(row: RequestRow, decisions: readonly Decision[] = []): CorrectionRequest {
  const { id, userId, shiftId, voids, events, reason, createdAt } = row;
  const decision = decisions.find((candidate) => candidate.id === row.decisionId) ?? null;
  return {
    id,
    userId,
    shiftId,
    voids,
    events,
    reason,
    createdAt,
    status: decision?.verdict ?? 'pending',
    decision,
  };
}
