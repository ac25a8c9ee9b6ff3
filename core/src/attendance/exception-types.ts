import type { Page } from '../http';
import type { Instant, LocalDate } from '../time/types';
import type { ClockEvent, EventDraft, Geofence, ShiftTimes } from './types';

export const EXCEPTION_KINDS = [
  'claim',
  'request',
  'automatic',
  'overlap',
  'open_break',
  'no_clock_in',
  'clock_changed',
  'after_approval',
  'unverified',
] as const;
export type ExceptionKind = (typeof EXCEPTION_KINDS)[number];

/** What stands in the way of approving a week. */
export type Blocker = Exclude<ExceptionKind, 'unverified'> | 'open_stint';

export type Verdict = 'accepted' | 'declined';

/** Who did something, and when. */
export interface Signature {
  byId: string;
  byName: string;
  at: Instant;
}

/** The employer's answer to an exception, or a correction of their own (`kind: 'correction'`). */
export interface Decision extends Signature {
  id: string;
  userId: string;
  shiftId: string;
  kind: ExceptionKind | 'correction';
  verdict: Verdict;
  reason: string;
  /** The old times, which the decision voided. */
  voided: (EventDraft & { id: string })[];
  /** The new times: those that it added, and claims that it made count. */
  added: (EventDraft & { id: string })[];
  minutesBefore: number;
  minutesAfter: number;
}

export interface CorrectionRequest {
  id: string;
  userId: string;
  shiftId: string;
  /** The events that the worker says are wrong. */
  voids: string[];
  /** The events that the worker says are right, or missing. */
  events: EventDraft[];
  reason: string;
  createdAt: Instant;
  status: 'pending' | Verdict;
  decision: Decision | null;
}

/** The shift's minutes as they stand, and after each answer. */
export interface Effect {
  minutesNow: number;
  minutesIfAccepted: number;
  minutesIfDeclined: number;
}

/** Something in a worker's hours that waits for the employer's decision. */
export interface Exception {
  id: string;
  kind: ExceptionKind;
  userId: string;
  userName: string;
  shiftId: string;
  shift: ShiftTimes;
  site: Geofence & { id: string; name: string };
  weekStart: LocalDate;
  occurredAt: Instant;
  blocksApproval: boolean;
  /** The events that it is about, among `clockEvents`. */
  eventIds: string[];
  /** All of the worker's events on the shift, oldest first. */
  clockEvents: ClockEvent[];
  request: CorrectionRequest | null;
  effect: Effect;
}

/** The reply of `GET /employer/exceptions`. `counts` heeds every filter but `kind`. */
export interface ExceptionPage extends Page<Exception> {
  counts: Partial<Record<ExceptionKind, number>>;
}

/** The reply of `POST /employer/exceptions/accept` and `/decline`. */
export interface BulkDecision {
  decided: string[];
  failed: { id: string; code: string; message: string }[];
}
