import type { Page } from '../http';
import type { Instant, LocalDate } from '../time/types';
import type { Blocker, CorrectionRequest, Decision, ExceptionKind, Signature } from './exception-types';
import type { Presence } from './presence';
import type { ClockEvent, Flag, ShiftTimes } from './types';
import type { Stint } from './worked-time';

export type TimesheetStatus = 'open' | 'submitted' | 'approved';

export interface TimesheetStint {
  start: Instant;
  /** Null, like `endedBy`, while the stint is open. */
  end: Instant | null;
  endedBy: Stint['endedBy'] | null;
  breaks: { start: Instant; end: Instant | null }[];
  /** Null where there is no route to go by: the employer entered the stint, or its route has expired. */
  presence: Presence | null;
}

export interface TimesheetShift extends ShiftTimes {
  shiftId: string;
  site: { id: string; name: string };
  /** The day of the timesheet's week that the shift counts on. */
  date: LocalDate;
  cancelled: boolean;
  /** In an approved week, the minutes that were approved. */
  workedMinutes: number;
  breakMinutes: number;
  /** In an approved week, what has changed since and waits for the employer's decision. May be negative. */
  pendingMinutes: number;
  stints: TimesheetStint[];
  flags: Flag[];
  /** What the employer has yet to decide. */
  exceptions: { id: string; kind: ExceptionKind }[];
  /** Every correction and decision but the answers to `requests`, oldest first. */
  corrections: Decision[];
  requests: CorrectionRequest[];
}

/** Minutes that were worked in an approved week and are paid, or taken back, in a later one. */
export interface Adjustment extends Signature {
  id: string;
  shiftId: string;
  siteName: string;
  shiftStart: Instant;
  workedWeekStart: LocalDate;
  minutes: number;
  reason: string;
}

export interface Timesheet {
  id: string;
  userId: string;
  weekStart: LocalDate;
  status: TimesheetStatus;
  /** The sum of `shifts` and `adjustments`. */
  workedMinutes: number;
  /** The shifts that have clock events. */
  shiftIds: string[];
  /** Those, and assigned shifts that have begun without any, where the worker may ask for missing time. */
  shifts: TimesheetShift[];
  /** Oldest first, with voided events, claims, and an `out` flagged `automatic` for each stint that ended by itself. */
  clockEvents: ClockEvent[];
  adjustments: Adjustment[];
  blockers: Blocker[];
  submittedAt: Instant | null;
  approval: Signature | null;
}

/** The reply of `POST /timesheets/:weekStart/submit`. `id` is the request's. */
export interface Submission {
  id: string;
  weekStart: LocalDate;
  status: TimesheetStatus;
}

export const READINESS = ['ready', 'blocked', 'approved'] as const;
export type Readiness = (typeof READINESS)[number];

/** The unpaid time between two shifts of one day, which is often travel. */
export interface ShiftGap {
  fromSiteName: string;
  toSiteName: string;
  start: Instant;
  end: Instant;
  minutes: number;
}

export interface TimesheetDay {
  date: LocalDate;
  minutes: number;
  gaps: ShiftGap[];
  /** The shifts that have begun with nothing recorded: an absence, or a phone that has yet to find a signal. */
  unclockedShifts: number;
}

export interface TimesheetRow {
  userId: string;
  displayName: string;
  payrollId: string | null;
  status: TimesheetStatus;
  readiness: Readiness;
  /** Monday to Sunday. */
  days: TimesheetDay[];
  adjustmentMinutes: number;
  /** The seven days and `adjustmentMinutes`. */
  workedMinutes: number;
  blockers: Blocker[];
  /** Whether the week is approved, and something that arrived since waits for a decision. */
  changedSinceApproval: boolean;
  flags: Flag[];
}

/** The reply of `GET /employer/timesheets`, by name. `totals` covers the whole week, whatever the filters. */
export interface TimesheetWeek extends Page<TimesheetRow> {
  weekStart: LocalDate;
  totals: Record<Readiness, { people: number; minutes: number }>;
}

export interface ApprovalResult {
  approved: string[];
  blocked: { userId: string; reasons: Blocker[] }[];
}
