import { toInstant } from '../time/zone';
import { stintCutoffMs } from './clock-in';
import { overdueOut, untappedEvent } from './flags';
import { effectiveMsOf, toEntry, type LedgerEntry } from './ledger-entry';
import type { ClockEvent, EventDraft, PlannedShift } from './types';
import { countWorkedTime, timeOnShift, type Stint } from './worked-time';

/** What a correction or a decision does to a worker's events on one shift. */
export interface Amendment {
  voids?: string[];
  adds?: EventDraft[];
  /** The claims that it makes count. */
  accepts?: string[];
  /** The doubt that it answers, and about which events. */
  reviews?: { mark: string; eventIds: string[] };
}

interface Amending {
  decisionId: string;
  userId: string;
  shift: PlannedShift;
  weekApproved: boolean;
  nowMs: number;
  newId: () => string;
}

function enteredEvent(
  draft: EventDraft,
  { decisionId, userId, shift, weekApproved, nowMs, newId }: Amending,
): ClockEvent {
  return untappedEvent({
    id: newId(),
    userId,
    shiftId: shift.id,
    type: draft.type,
    at: toInstant(nowMs),
    effectiveAt: toInstant(draft.effectiveAt),
    cutoffAt: draft.type === 'in' ? toInstant(stintCutoffMs(shift, effectiveMsOf(draft))) : null,
    flags: weekApproved ? ['after_approval'] : [],
    correctionId: decisionId,
  });
}

/** The cutoff is a guess. It gives way to a later clock-out that the employer vouches for, or that counted before. */
function extendCutoffs(
  ledger: LedgerEntry[],
  ledgerBefore: readonly LedgerEntry[],
  { shift, nowMs }: Amending,
): LedgerEntry[] {
  const stintsIn = (entries: readonly LedgerEntry[], endedBy: Stint['endedBy']): Stint[] =>
    timeOnShift(countWorkedTime(entries, nowMs), shift.id).stints.filter(
      (stint) => stint.endedBy === endedBy,
    );
  const onShift = ledger.filter((entry) => entry.shiftId === shift.id);
  const stands = (out: LedgerEntry): boolean =>
    Boolean(out.correctionId ?? out.claimCause) ||
    stintsIn(ledgerBefore, 'out').some(({ endMs }) => endMs === effectiveMsOf(out));
  const standing = onShift.filter((entry) => entry.type !== 'out' || stands(entry));

  const cutoffs = new Map<string, string>();
  for (const { clockInId, endMs } of stintsIn(ledger, 'automatic')) {
    const out = overdueOut(standing, endMs);
    if (out) cutoffs.set(clockInId, out.effectiveAt);
  }
  return ledger.map((entry) => ({ ...entry, cutoffAt: cutoffs.get(entry.id) ?? entry.cutoffAt }));
}

/** The ledger after an amendment, and the events that it added. */
export interface Amended {
  ledger: LedgerEntry[];
  entered: ClockEvent[];
}

export function amend(
  ledger: readonly LedgerEntry[],
  { voids = [], adds = [], accepts = [], reviews }: Amendment,
  amending: Amending,
): Amended {
  const marked = ledger.map((entry) => ({
    ...entry,
    // A worker's request can name any event, and the office is shown only its effect on this shift.
    voided: entry.voided || (entry.shiftId === amending.shift.id && voids.includes(entry.id)),
    claim: entry.claim && !accepts.includes(entry.id),
    reviewed: reviews?.eventIds.includes(entry.id)
      ? [...(entry.reviewed ?? []), reviews.mark]
      : entry.reviewed,
  }));
  const entered = adds.map((draft) => enteredEvent(draft, amending));
  return {
    ledger: extendCutoffs([...marked, ...entered.map(toEntry)], ledger, amending),
    entered,
  };
}
