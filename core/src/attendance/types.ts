import type { Instant } from '../time/types';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Geofence extends Coordinates {
  radiusM: number;
}

export interface ShiftTimes {
  start: Instant;
  end: Instant;
}

export interface PlannedShift extends ShiftTimes {
  id: string;
}

/** A position as the phone reports it. `atMs` is the fix's own time, on the phone's clock. */
export interface Fix extends Coordinates {
  accuracyM: number | null;
  atMs: number;
  mockDetected: boolean;
}

export const CLOCK_EVENT_TYPES = ['in', 'out', 'break_start', 'break_end'] as const;
export type ClockEventType = (typeof CLOCK_EVENT_TYPES)[number];

export const FLAGS = [
  'time_gap',
  'clock_skew',
  'clock_changed',
  'overlap',
  'open_break',
  'no_clock_in',
  'automatic',
  'after_approval',
  'presence_gap',
] as const;
export type Flag = (typeof FLAGS)[number];

/** The part of a clock event that worked time and the phone's screens are derived from. */
export interface LedgerEvent {
  id: string;
  shiftId: string;
  type: ClockEventType;
  effectiveAt: Instant;
  verified: boolean;
  /** True while the event adds no hours because the employer has not accepted it. */
  claim: boolean;
  voided: boolean;
  /** On a clock-in: when its stint ends by itself if it is still open. */
  cutoffAt: Instant | null;
}

/** Why an event arrived as a claim. `shift_cancelled` also covers a shift that was taken from the worker. */
export type ClaimCause = 'outside_window' | 'shift_cancelled' | 'competes_with_correction';

export interface ClockEvent extends LedgerEvent {
  userId: string;
  /** The server's clock on arrival. */
  at: Instant;
  /** The phone's clock at the tap, untouched. */
  deviceAt: Instant;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
  overrideReason: string | null;
  mockDetected: boolean;
  flags: Flag[];
  /** Set when a correction added the event in place of a tap. */
  correctionId: string | null;
  /** Stays set after the claim is decided. */
  claimCause: ClaimCause | null;
  /** With `clock_changed`: the time of the tap by the offset that the phone knew then. */
  offeredAt: Instant | null;
}

/** An event that a correction adds, or that a worker asks for. */
export interface EventDraft {
  type: ClockEventType;
  effectiveAt: Instant;
}

export interface RoutePoint extends Coordinates {
  id: string;
  shiftId: string;
  userId: string;
  at: Instant;
  accuracyM: number | null;
}

export interface RoutePointInput extends Coordinates {
  id: string;
  /** On the phone's clock. */
  at: Instant;
  accuracyM?: number | null;
}

/** The reply of `POST /route-points`. */
export interface RouteReceipt {
  id: string;
  stored: number;
  discarded: number;
}
