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

const STINT_ENDS: ClockEventType[] = ['in', 'out'];

type Told = EventDraft & { shiftId: string };

const countedOn = ({ shiftId }: Told, ledger: readonly LedgerEntry[]): LedgerEntry[] =>
  ledger.filter((entry) => entry.shiftId === shiftId && counts(entry));

/**
 * The event added by a correction that tells of the same moment of the shift: one of the same type, with nothing
 * between the two that would put them in different stints or breaks. `alongside` are the events told with this one.
 */
export function enteredTwinOf(
  told: Told,
  ledger: readonly LedgerEntry[],
  alongside: readonly EventDraft[],
  separators = SEPARATORS[told.type],
): LedgerEntry | undefined {
  const onShift = countedOn(told, ledger);
  const fromToldMs = (event: EventDraft): number => effectiveMsOf(event) - effectiveMsOf(told);
  const separates = (event: EventDraft, twin: LedgerEntry): boolean =>
    separators.includes(event.type) &&
    fromToldMs(event) * fromToldMs(twin) >= 0 &&
    Math.abs(fromToldMs(event)) < Math.abs(fromToldMs(twin));

  return onShift
    .filter((twin) => twin.correctionId && twin.type === told.type)
    .filter((twin) => ![...onShift, ...alongside].some((event) => separates(event, twin)))
    .sort((a, b) => Math.abs(fromToldMs(a)) - Math.abs(fromToldMs(b)))[0];
}

/** An office that entered one break, and times beyond this tap, meant this break, whatever hour it guessed. */
function isTheEnteredBreak(tap: Told, ledger: readonly LedgerEntry[]): boolean {
  if (STINT_ENDS.includes(tap.type)) return false;
  const entered = countedOn(tap, ledger).filter((entry) => entry.correctionId);
  const isEnteredOnce = (type: ClockEventType): boolean =>
    entered.filter((entry) => entry.type === type).length === 1;
  return (
    isEnteredOnce('break_start') &&
    isEnteredOnce('break_end') &&
    entered.some((entry) => effectiveMsOf(entry) > effectiveMsOf(tap))
  );
}

/** The event added by a correction that a phone's event competes with. */
export function rivalOf(
  tap: Told,
  ledger: readonly LedgerEntry[],
  alongside: readonly EventDraft[] = [],
): LedgerEntry | undefined {
  return enteredTwinOf(tap, ledger, alongside, isTheEnteredBreak(tap, ledger) ? STINT_ENDS : undefined);
}
