import { DAY_MS, HOUR_MS } from '../time/units';
import type { Amended } from './amendments';
import { effectiveMsOf, type LedgerEntry } from './ledger-entry';
import type { EventDraft, PlannedShift } from './types';
import { counts, countWorkedTime, timeOnShift, type WorkedTime } from './worked-time';

/** As the API and the console word them. The app has its own words in each language. */
export const CORRECTION_FAULTS = {
  in_the_future: 'A corrected time cannot be in the future.',
  too_long:
    'These times run far longer than the shift, so check each date. If the work did take that long, lengthen the shift first.',
  overlaps_other_work: 'These times overlap other work by the same person. Change or remove that first.',
  unpaired_event: 'A clock-out needs a clock-in before it, and a break must lie between the two.',
};

export type CorrectionFault = keyof typeof CORRECTION_FAULTS;

const LONGEST_OVERRUN_MS = 12 * HOUR_MS;

export const liesInTheFuture = (drafts: readonly EventDraft[], nowMs: number): boolean =>
  drafts.some((draft) => effectiveMsOf(draft) > nowMs);

function longestStintMs(time: WorkedTime, shiftId: string, nowMs: number): number {
  const openMs = time.open?.shiftId === shiftId ? nowMs - time.open.startMs : 0;
  return Math.max(openMs, ...timeOnShift(time, shiftId).stints.map(({ startMs, endMs }) => endMs - startMs));
}

/** A wrong date adds a day or more to a stint. So up to a day always passes, and so does a long shift that overran. */
export function stretchesTooFar(
  before: WorkedTime,
  after: WorkedTime,
  shift: PlannedShift,
  nowMs: number,
): boolean {
  const plannedMs = Date.parse(shift.end) - Date.parse(shift.start);
  const allowedMs = Math.max(DAY_MS, plannedMs + LONGEST_OVERRUN_MS, longestStintMs(before, shift.id, nowMs));
  return longestStintMs(after, shift.id, nowMs) > allowedMs;
}

function overlapsIn(time: WorkedTime): string[] {
  return [...time.shifts.values()]
    .flatMap((shift) => shift.stints)
    .filter((stint) => stint.endedBy === 'overlap')
    .map((stint) => `${stint.shiftId}@${stint.endMs}`);
}

/** Why the times that an amendment entered cannot stand. Faults that were there before are not held against it. */
export function correctionFault(
  ledgerBefore: readonly LedgerEntry[],
  amended: Amended,
  shift: PlannedShift,
  nowMs: number,
): CorrectionFault | null {
  const { ledger, entered } = amended;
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
  if (entered.some((event) => isNewlyIgnored(event) && !revivesTap(event))) return 'unpaired_event';

  return stretchesTooFar(before, after, shift, nowMs) ? 'too_long' : null;
}
