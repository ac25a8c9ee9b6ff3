import { effectiveMsOf, type LedgerEntry } from '../attendance/ledger-entry';
import { counts, countWorkedTime, timeOnShift, toMinutes } from '../attendance/worked-time';
import type { Instant } from '../time/types';
import { toInstant } from '../time/zone';

export type Evidence = 'verified' | 'unverified' | 'entered';

interface Sighting {
  at: Instant;
  evidence: Evidence;
}

/** A stint as a client is told of it. */
export interface Visit {
  arrived: Sighting;
  left: Sighting | 'on_site' | 'not_recorded';
  /** Less breaks. Null unless both ends are known. */
  minutes: number | null;
}

function sighting(atMs: number, event: LedgerEntry | undefined): Sighting {
  const at = toInstant(atMs);
  if (event?.correctionId) return { at, evidence: 'entered' };
  return { at, evidence: event?.verified ? 'verified' : 'unverified' };
}

/**
 * One worker's visits on a shift. `events` includes their neighbouring shifts', which can end a stint. An automatic
 * clock-out proves nothing about when they left, so it gives neither a time nor hours.
 */
export function visitsOnShift(events: readonly LedgerEntry[], shiftId: string, nowMs: number): Visit[] {
  const time = countWorkedTime(events, nowMs);
  const own = events.filter((event) => event.shiftId === shiftId && counts(event));
  const arrival = ({ startMs, clockInId }: { startMs: number; clockInId: string }): Sighting =>
    sighting(
      startMs,
      own.find(({ id }) => id === clockInId),
    );

  const visits = timeOnShift(time, shiftId).stints.map((stint): Visit => {
    if (stint.endedBy === 'automatic')
      return { arrived: arrival(stint), left: 'not_recorded', minutes: null };
    const clockOut = own.find((event) => event.type === 'out' && effectiveMsOf(event) === stint.endMs);
    return {
      arrived: arrival(stint),
      left: sighting(stint.endMs, clockOut),
      minutes: toMinutes(stint.workedMs),
    };
  });
  if (time.open?.shiftId === shiftId)
    visits.push({ arrived: arrival(time.open), left: 'on_site', minutes: null });
  return visits;
}
