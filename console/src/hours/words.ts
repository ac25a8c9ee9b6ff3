import type { Blocker, ExceptionKind } from '@shiftlark/core/attendance/exception-types';
import type { ClockEventType, Flag } from '@shiftlark/core/attendance/types';

export const EVENT_NAMES: Record<ClockEventType, string> = {
  in: 'Clock-in',
  out: 'Clock-out',
  break_start: 'Break start',
  break_end: 'Break end',
};

export const CONCERN_NAMES: Record<Flag | ExceptionKind | Blocker, string> = {
  claim: 'Claimed time',
  request: 'Correction request',
  automatic: 'Automatic clock-out',
  overlap: 'Overlapping shifts',
  open_break: 'Break never ended',
  no_clock_in: 'No clock-in',
  clock_changed: 'Phone clock changed',
  after_approval: 'Changed after approval',
  unverified: 'Not verified',
  open_stint: 'Still clocked in',
  time_gap: 'Sent later',
  clock_skew: 'Phone clock was wrong',
  presence_gap: 'Over 30 min not seen on site',
};
