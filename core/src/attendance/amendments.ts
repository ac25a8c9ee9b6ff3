import { toInstant } from '../time/zone';
import { stintCutoffMs } from './clock-in';
import { overdueOut, untappedEvent } from './flags';
import { effectiveMsOf, toEntry, type LedgerEntry } from './ledger-entry';
import type { ClockEvent, EventDraft, ShiftTimes } from './types';
import { counts, countWorkedTime, timeOnShift, type Stint, type WorkedTime } from './worked-time';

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
  shift: ShiftTimes & { id: string };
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

/** Gives the ledger after the amendment, and the events that it added. */
export function amend(
  ledger: readonly LedgerEntry[],
  { voids = [], adds = [], accepts = [], reviews }: Amendment,
  amending: Amending,
): { ledger: LedgerEntry[]; entered: ClockEvent[] } {
  const marked = ledger.map((entry) => ({
    ...entry,
    voided: entry.voided || voids.includes(entry.id),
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

export type CorrectionFault = 'in_the_future' | 'overlaps_other_work' | 'unpaired_event';

export const liesInTheFuture = (drafts: readonly EventDraft[], nowMs: number): boolean =>
  drafts.some((draft) => effectiveMsOf(draft) > nowMs);

function overlapsIn(time: WorkedTime): string[] {
  return [...time.shifts.values()]
    .flatMap((shift) => shift.stints)
    .filter((stint) => stint.endedBy === 'overlap')
    .map((stint) => `${stint.shiftId}@${stint.endMs}`);
}

/** Why the times that an amendment entered cannot stand. Faults that were there before are not held against it. */
export function correctionFault(
  ledgerBefore: readonly LedgerEntry[],
  { ledger, entered }: ReturnType<typeof amend>,
  nowMs: number,
): CorrectionFault | null {
  if (entered.length === 0) return null;
  if (liesInTheFuture(entered, nowMs)) return 'in_the_future';

  const before = countWorkedTime(ledgerBefore, nowMs);
  const after = countWorkedTime(ledger, nowMs);
  const isNewlyIgnored = ({ id }: LedgerEntry): boolean =>
    after.ignoredIds.has(id) && !before.ignoredIds.has(id);
  const cutsAnotherShift = overlapsIn(after).some((overlap) => !overlapsIn(before).includes(overlap));
  const startsInsideAStint = ledger.some((entry) => entry.type === 'in' && isNewlyIgnored(entry));
  if (cutsAnotherShift || startsInsideAStint) return 'overlaps_other_work';
  // An entered clock-out may be the very time of an overdue one, and then either of the two ends the stint.
  const revivesTap = (event: LedgerEntry): boolean =>
    ledger.some(
      (tap) =>
        tap.type === event.type &&
        effectiveMsOf(tap) === effectiveMsOf(event) &&
        counts(tap) &&
        before.ignoredIds.has(tap.id) &&
        !after.ignoredIds.has(tap.id),
    );
  return entered.some((event) => isNewlyIgnored(event) && !revivesTap(event)) ? 'unpaired_event' : null;
}
