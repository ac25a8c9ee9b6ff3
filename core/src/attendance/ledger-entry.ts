import type { Instant } from '../time/types';
import type { ClaimCause, ClockEvent, ClockEventType, EventDraft, Flag, LedgerEvent } from './types';
import { counts } from './worked-time';

/** An event's standing, with all that later judgements need of it. An ordinary event has none of the extras. */
export interface LedgerEntry extends LedgerEvent {
  /** The flags that it got on arrival. */
  flags?: Flag[];
  /** Kept with `clock_skew`. */
  deviceAt?: Instant;
  offeredAt?: Instant | null;
  claimCause?: ClaimCause | null;
  correctionId?: string | null;
  /** The doubts about it that the employer has answered. */
  reviewed?: string[];
}

export function toEntry(event: ClockEvent): LedgerEntry {
  const { id, shiftId, type, effectiveAt, verified, claim, voided, cutoffAt, flags } = event;
  const entry: LedgerEntry = { id, shiftId, type, effectiveAt, verified, claim, voided, cutoffAt };
  if (flags.length > 0) entry.flags = flags;
  if (flags.includes('clock_skew')) entry.deviceAt = event.deviceAt;
  if (event.offeredAt) entry.offeredAt = event.offeredAt;
  if (event.claimCause) entry.claimCause = event.claimCause;
  if (event.correctionId) entry.correctionId = event.correctionId;
  return entry;
}

export const effectiveMsOf = (event: Pick<EventDraft, 'effectiveAt'>): number =>
  Date.parse(event.effectiveAt);

const SEPARATORS: Record<ClockEventType, ClockEventType[]> = {
  in: ['out'],
  out: ['in'],
  break_start: ['break_end', 'in', 'out'],
  break_end: ['break_start', 'in', 'out'],
};

/**
 * The event added by a correction that tells of the same moment of the shift as a phone's: one of the same type,
 * with nothing between the two that would put them in different stints or breaks.
 */
export function rivalOf(
  tap: EventDraft & { shiftId: string },
  ledger: readonly LedgerEntry[],
): LedgerEntry | undefined {
  const onShift = ledger.filter((entry) => entry.shiftId === tap.shiftId && counts(entry));
  const fromTapMs = (entry: LedgerEntry): number => effectiveMsOf(entry) - effectiveMsOf(tap);
  const separates = (entry: LedgerEntry, rival: LedgerEntry): boolean =>
    SEPARATORS[tap.type].includes(entry.type) &&
    fromTapMs(entry) * fromTapMs(rival) >= 0 &&
    Math.abs(fromTapMs(entry)) < Math.abs(fromTapMs(rival));

  return onShift
    .filter((rival) => rival.correctionId && rival.type === tap.type)
    .filter((rival) => !onShift.some((entry) => separates(entry, rival)))
    .sort((a, b) => Math.abs(fromTapMs(a)) - Math.abs(fromTapMs(b)))[0];
}
