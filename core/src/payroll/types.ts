import type { Blocker } from '../attendance/exception-types';
import type { Instant, LocalDate } from '../time/types';

export const PAYROLL_LAYOUTS = ['standard', 'detailed', 'gusto', 'adp'] as const;
export type PayrollLayout = (typeof PAYROLL_LAYOUTS)[number];

/** A shift's minutes as they were approved, or an adjustment to them that a later week pays. */
export interface PayLine {
  paidWeek: LocalDate;
  workedWeek: LocalDate;
  shiftId: string;
  start: Instant;
  end: Instant;
  siteId: string;
  siteName: string;
  minutes: number;
  /** Set on an adjustment alone: the minutes of `workedWeek` just before it was decided. */
  weekMinutesBefore: number | null;
}

/** Someone's week with time that is in no file: it is unapproved, or has changed since it was approved. */
export interface LeftOutWeek {
  userId: string;
  displayName: string;
  weekStart: LocalDate;
  /** 0 for a change since approval, whose minutes depend on the decision. */
  minutes: number;
  /** `no_hours` is a shift with nothing recorded: an absence, or a phone that has yet to find a signal. */
  reason:
    | 'blocked'
    | 'not_approved'
    | 'no_hours'
    | 'earlier_adjustment'
    | 'earlier_hours'
    | 'changed_since_approval';
  blockers: Blocker[];
}

/** Why the payroll system could not match a file to people. */
export interface PayrollRefusal {
  code: 'no_adp_company_code' | 'no_payroll_id';
  message: string;
}

/** The reply of `GET /employer/payroll-export/summary`. */
export interface PayrollSummary {
  weeks: LocalDate[];
  people: number;
  minutes: number;
  /** By week and name. It stops at a thousand, and `leftOutCount` counts them all. */
  leftOut: LeftOutWeek[];
  leftOutCount: number;
  refusal: PayrollRefusal | null;
}
