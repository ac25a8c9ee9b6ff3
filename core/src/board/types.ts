import type { Flag, ShiftTimes } from '../attendance/types';
import type { Shift } from '../rota/types';
import type { Instant, LocalDate } from '../time/types';

/** The reply of `GET /employer/overview`: how far set-up has come, and what is waiting for the office. */
export interface Overview {
  setUp: { people: boolean; sites: boolean; shifts: boolean; invitations: boolean };
  openIssues: number;
  exceptions: number;
  deletionRequests: number;
}

export interface BoardPerson {
  id: string;
  name: string;
  /** When their phone last reached the server. */
  lastSyncedAt: Instant | null;
}

interface BoardAttendance {
  weekStart: LocalDate;
  /** Null while none of the events has begun a stint, as with a claim. */
  firstInAt: Instant | null;
  lastOutAt: Instant | null;
  /** The cutoff of a stint that no event has ended. */
  openUntil: Instant | null;
  breakSince: Instant | null;
  verified: boolean | null;
  flags: Flag[];
  /** An event waits for the employer to accept it. */
  claimed: boolean;
}

/** One person on one shift, or a shift that has nobody. */
export interface BoardEntry extends ShiftTimes {
  shiftId: string;
  siteName: string;
  cancelled: boolean;
  tasksDone: number;
  tasksTotal: number;
  person: BoardPerson | null;
  /** Null until the person's first clock event on the shift. */
  attendance: BoardAttendance | null;
}

/** The reply of `GET /employer/board/shifts/:id`. */
export interface BoardShift {
  shift: Shift;
  crew: BoardEntry[];
}
