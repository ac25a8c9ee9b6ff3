import type { CorrectionFault } from '@shiftlark/core/attendance/correction-faults';
import {
  changeOfTimes,
  changesNothing,
  outcomeOf,
  type ChangeOfTimes,
  type TimeLine,
} from '@shiftlark/core/attendance/correction-form';
import type { ShiftToCorrect } from '../../../api/timesheets';

const NO_CHANGE = { voids: [], events: [] };

interface Review {
  change: ChangeOfTimes;
  /** Why it cannot be sent. */
  fault: CorrectionFault | 'blank' | 'unchanged' | null;
  minutesBefore: number | null;
  minutesAfter: number | null;
}

/** What the correction form's lines ask for, and what that would do to the shift. */
export function reviewLines(
  lines: readonly TimeLine[],
  shift: ShiftToCorrect,
  { userId, zone, nowMs }: { userId: string; zone: string; nowMs: number },
): Review {
  const ledger = { userId, clockEvents: [...shift.events, ...shift.otherEvents] };
  const isFilledIn = lines.every(({ time }) => time !== '');
  const change = isFilledIn ? changeOfTimes(shift.events, lines, zone) : NO_CHANGE;
  const { minutes: minutesAfter, fault } = outcomeOf(change, ledger, shift, nowMs);
  const review = {
    change,
    fault,
    minutesAfter,
    minutesBefore: outcomeOf(NO_CHANGE, ledger, shift, nowMs).minutes,
  };
  if (!isFilledIn) return { ...review, fault: 'blank' };
  return changesNothing(change) ? { ...review, fault: 'unchanged' } : review;
}
