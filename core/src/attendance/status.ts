import type { Shift, ShiftStatus } from '../rota/types';
import { MINUTE_MS } from '../time/units';
import type { ShiftTimes } from './types';
import { timeOnShift, type WorkedTime } from './worked-time';

export const MISSED_AFTER_END_MS = 30 * MINUTE_MS;
export const NO_SHOW_AFTER_START_MS = 15 * MINUTE_MS;

export interface CrewState {
  cancelled: boolean;
  endMs: number;
  /** Whether anyone has a stint on the shift. */
  started: boolean;
  /** The latest cutoff of the stints that no event has ended. */
  openUntilMs: number | null;
}

export function crewStatus(
  { cancelled, endMs, started, openUntilMs }: CrewState,
  nowMs: number,
): ShiftStatus {
  if (cancelled) return 'cancelled';
  if (openUntilMs !== null && openUntilMs > nowMs) return 'in_progress';
  if (started) return 'completed';
  return nowMs >= endMs + MISSED_AFTER_END_MS ? 'missed' : 'scheduled';
}

/** The chip that a worker sees: their own attendance, whatever the rest of the crew did. */
export function ownStatus(
  shift: Pick<Shift, 'id' | 'end' | 'status'>,
  time: WorkedTime,
  nowMs: number,
): ShiftStatus {
  if (time.open?.shiftId === shift.id) return 'in_progress';
  if (timeOnShift(time, shift.id).stints.length > 0) return 'completed';
  const cancelled = shift.status === 'cancelled';
  return crewStatus({ cancelled, endMs: Date.parse(shift.end), started: false, openUntilMs: null }, nowMs);
}

type Absence = 'due' | 'late' | 'no_show' | 'missed';

/** Where someone stands who has not clocked in to a shift. */
export function absence(shift: ShiftTimes, nowMs: number): Absence {
  const startMs = Date.parse(shift.start);
  if (nowMs >= Date.parse(shift.end) + MISSED_AFTER_END_MS) return 'missed';
  if (nowMs >= startMs + NO_SHOW_AFTER_START_MS) return 'no_show';
  return nowMs > startMs ? 'late' : 'due';
}

/** Whole minutes from the start to `atMs`, which is the first clock-in or, without one, now. */
export function minutesLate(shift: Pick<ShiftTimes, 'start'>, atMs: number): number {
  return Math.max(0, Math.floor((atMs - Date.parse(shift.start)) / MINUTE_MS));
}
