import type { Flag } from '@shiftlark/core/attendance/types';
import { blocksApproval } from '@shiftlark/core/attendance/week';
import type { Tone } from '@shiftlark/core/theme/tokens';
import type { ShiftHours } from '../../../api/timesheet-overlay';

/** These explain something, and cast no doubt on the hours. */
const HARMLESS: Flag[] = ['time_gap', 'clock_skew', 'presence_gap'];

export const castsDoubt = (flag: Flag): boolean => !HARMLESS.includes(flag);

export function toneOf({ events, flags, requests }: ShiftHours): Tone {
  if (requests.some(({ decision }) => !decision)) return 'info';
  if (flags.some(castsDoubt) || events.some(({ claim, voided }) => claim && !voided)) return 'warn';
  return events.length === 0 ? 'idle' : 'good';
}

export function explanationsOf({ flags }: ShiftHours): Flag[] {
  // A wrong clock makes a gap too, though nothing was sent late.
  return flags.filter((flag) => !castsDoubt(flag) && !(flag === 'time_gap' && flags.includes('clock_skew')));
}

/** A request and a change after approval wait too, but each has a line of its own. */
export function awaitsCheck({ exceptions }: ShiftHours): boolean {
  return exceptions.some(
    ({ kind }) => blocksApproval(kind) && kind !== 'request' && kind !== 'after_approval',
  );
}
