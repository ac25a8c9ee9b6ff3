import { LIMITS } from '../limits';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import type { ShiftTimes } from './types';

export const OPENS_BEFORE_START_MINUTES = 15;
const CUTOFF_AFTER_END_MS = 4 * HOUR_MS;

export const clockInOpensAtMs = (shift: Pick<ShiftTimes, 'start'>): number =>
  Date.parse(shift.start) - OPENS_BEFORE_START_MINUTES * MINUTE_MS;

/** Both ends of the window are inside it. */
export function clockInWindow(shift: ShiftTimes, atMs: number): 'early' | 'open' | 'closed' {
  if (atMs < clockInOpensAtMs(shift)) return 'early';
  return atMs > Date.parse(shift.end) ? 'closed' : 'open';
}

/** When a stint that began at `clockInMs` ends by itself. */
export const stintCutoffMs = (shift: Pick<ShiftTimes, 'end'>, clockInMs: number): number =>
  Math.max(Date.parse(shift.end), clockInMs) + CUTOFF_AFTER_END_MS;

interface ClockInAttempt {
  shift: ShiftTimes;
  /** The shift was cancelled, or taken from this worker. */
  withdrawn: boolean;
  atMs: number;
}

type RotaObjection = 'shift_cancelled' | 'outside_window';
export type ClockInRefusal = RotaObjection | 'already_clocked_in' | 'reason_required';

/** What the rota has against a clock-in. It refuses a live one and turns a late one into a claim. */
export function rotaObjection({ shift, withdrawn, atMs }: ClockInAttempt): RotaObjection | null {
  if (withdrawn) return 'shift_cancelled';
  return clockInWindow(shift, atMs) === 'open' ? null : 'outside_window';
}

export function liveClockInRefusal(
  attempt: ClockInAttempt & { clockedIn: boolean; verified: boolean; overrideReason?: string | null },
): ClockInRefusal | null {
  const objection = rotaObjection(attempt);
  if (objection) return objection;
  if (attempt.clockedIn) return 'already_clocked_in';
  const hasReason = (attempt.overrideReason ?? '').trim().length >= LIMITS.reason.min;
  return attempt.verified || hasReason ? null : 'reason_required';
}
