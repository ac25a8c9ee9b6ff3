import { absence } from '../attendance/status';
import type { Flag, ShiftTimes } from '../attendance/types';
import type { Instant } from '../time/types';
import { HOUR_MS } from '../time/units';
import { CONCERNS, type Concern, type TeamMemberStatus } from './types';

/** How far Team status looks back for flags and missed shifts, and ahead for the next shift. */
export const STATUS_HORIZON_MS = 12 * HOUR_MS;
/** Nobody is awaited on a shift that began longer ago than this. */
export const AWAITED_FOR_MS = 48 * HOUR_MS;

/** A shift that the person has clocked in to. */
interface Attended {
  site: { id: string; name: string };
  /** Null for a clock-in that the office entered. */
  verified: boolean | null;
  flags: Flag[];
  /** The stint that no event has ended, if there is one. */
  openSince: Instant | null;
  openUntil: Instant | null;
  breakSince: Instant | null;
}

/** A shift that the person has not clocked in to. */
type Awaited = ShiftTimes & { siteName: string };

/** One person's shifts within the horizon. */
export interface MemberDay {
  userId: string;
  displayName: string;
  attended: Attended[];
  awaited: Awaited[];
}

const ABSENCE_CONCERN = { due: null, late: 'late', no_show: 'late', missed: 'missed' } as const;

const rank = (concern?: Concern | null): number => (concern ? CONCERNS.indexOf(concern) : CONCERNS.length);

function memberStatus(
  { userId, displayName, attended, awaited }: MemberDay,
  nowMs: number,
): TeamMemberStatus {
  const open = attended.find(({ openUntil }) => openUntil !== null && Date.parse(openUntil) > nowMs);
  const [due] = awaited
    .map((shift) => ({ shift, concern: ABSENCE_CONCERN[absence(shift, nowMs)] }))
    .sort(
      (a, b) => rank(a.concern) - rank(b.concern) || Date.parse(a.shift.start) - Date.parse(b.shift.start),
    );

  const applies: Record<Concern, boolean> = {
    late: due?.concern === 'late',
    missed: due?.concern === 'missed',
    // A stint past its cutoff has ended, whether or not the server has flagged it yet.
    automatic: attended.some(
      (shift) => shift.flags.includes('automatic') || (shift.openUntil && shift !== open),
    ),
    unverified: open?.verified === false,
    presence_gap: attended.some((shift) => shift.flags.includes('presence_gap')),
  };
  return {
    userId,
    displayName,
    clockedIn: open !== undefined,
    onBreak: Boolean(open?.breakSince),
    site: open?.site ?? null,
    since: open?.breakSince ?? open?.openSince ?? null,
    due: due ? { siteName: due.shift.siteName, start: due.shift.start } : null,
    concerns: CONCERNS.filter((concern) => applies[concern]),
  };
}

function urgency({ concerns, clockedIn, due }: TeamMemberStatus): number {
  if (concerns.length > 0 || clockedIn) return rank(concerns[0]);
  return CONCERNS.length + (due ? 1 : 2);
}

/** Whoever is late or flagged comes first, then those at work, then those due. Equals keep the order given. */
export function teamStatus(members: MemberDay[], nowMs: number): TeamMemberStatus[] {
  return members.map((member) => memberStatus(member, nowMs)).sort((a, b) => urgency(a) - urgency(b));
}
