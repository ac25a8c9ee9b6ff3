import { absence } from '../attendance/status';
import { MINUTE_MS } from '../time/units';
import type { BoardEntry, BoardPerson } from './types';

/** In the order of the board: whatever needs the office comes first. */
const STANDINGS = [
  'no_show',
  'late',
  'missed',
  'unassigned',
  'claimed',
  'on_break',
  'clocked_in',
  'due',
  'completed',
  'cancelled',
] as const;
export type Standing = (typeof STANDINGS)[number];

/** A phone at work keeps its socket open, which counts as a sync. */
const SILENT_AFTER_MS = 15 * MINUTE_MS;

export type RankedEntry = BoardEntry & { standing: Standing };

export function standingOf(entry: BoardEntry, nowMs: number): Standing {
  const { attendance } = entry;
  if (attendance?.openUntil && Date.parse(attendance.openUntil) > nowMs)
    return attendance.breakSince ? 'on_break' : 'clocked_in';
  if (attendance?.firstInAt) return 'completed';
  if (attendance?.claimed) return 'claimed';
  if (entry.cancelled) return 'cancelled';
  return entry.person ? absence(entry, nowMs) : 'unassigned';
}

/** Equals keep the order given. */
export function rankBoard(entries: readonly BoardEntry[], nowMs: number): RankedEntry[] {
  return entries
    .map((entry) => ({ ...entry, standing: standingOf(entry, nowMs) }))
    .sort((a, b) => STANDINGS.indexOf(a.standing) - STANDINGS.indexOf(b.standing));
}

/** A silent phone may be holding clock events, so what the board says of its owner may be out of date. */
export function isPhoneSilent({ lastSyncedAt }: BoardPerson, nowMs: number): boolean {
  return lastSyncedAt === null || nowMs - Date.parse(lastSyncedAt) > SILENT_AFTER_MS;
}

/** Said only where a silent phone could make the board wrong. */
export function mayHaveNoSignal({ person, standing }: RankedEntry, nowMs: number): boolean {
  const isExpected = ['no_show', 'late', 'missed', 'clocked_in', 'on_break'].includes(standing);
  return isExpected && person !== null && person.lastSyncedAt !== null && isPhoneSilent(person, nowMs);
}
