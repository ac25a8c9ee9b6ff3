import type { LedgerEvent } from '../attendance/types';
import type { Instant, LocalDate, LocalTime } from '../time/types';
import type { ShiftDetails } from './details';

export interface Site {
  id: string;
  workspaceId: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  radiusM: number;
  accessNotes: string;
}

export interface Task {
  id: string;
  shiftId: string;
  title: string;
  order: number;
  doneBy: string | null;
  doneAt: Instant | null;
}

export type ShiftStatus = 'scheduled' | 'in_progress' | 'completed' | 'missed' | 'cancelled';

export interface Shift extends ShiftDetails {
  id: string;
  workspaceId: string;
  siteId: string;
  assigneeIds: string[];
  start: Instant;
  end: Instant;
  /** The whole crew's status. */
  status: ShiftStatus;
  updatedAt: Instant;
  site: Site;
  tasks: Task[];
}

/** A shift as `GET /shifts` gives it to a worker: with all that their phone needs to count hours offline. */
export interface WorkerShift extends Shift {
  /** The week that this worker's hours on the shift belong to, once their first clock event has fixed it. */
  weekStart: LocalDate | null;
  /** This worker's own events on the shift. */
  clockEvents: LedgerEvent[];
}

/** A shift's times on the workspace's clock. They stay the same when it is repeated or copied. */
export interface ClockSpan {
  startTime: LocalTime;
  endTime: LocalTime;
  /** How many days after its start it ends: 1 for a night shift. */
  endDay: number;
}

export interface Repeat {
  /** 1 for Monday to 7 for Sunday. */
  weekdays: number[];
  everyWeeks: number;
  until: LocalDate | null;
}

/** Whether the latest change to a shift has reached one person. */
export interface Delivery {
  userId: string;
  /** The change was that they were taken off the shift. */
  removed: boolean;
  changedAt: Instant;
  fetchedAt: Instant | null;
  mailedAt: Instant | null;
}

/** A shift as the employer sees it. */
export interface RotaShift extends Shift {
  repeat: Repeat | null;
  deliveries: Delivery[];
}

/** `userId` is also on the shift described here, at the same time. */
export interface DoubleBooking {
  code: 'double_booking';
  userId: string;
  shiftId: string;
  siteName: string;
  start: Instant;
  end: Instant;
}

export interface SavedShift extends RotaShift {
  warnings: DoubleBooking[];
}

/** The little that the week's grid shows of a shift. A large company has thousands in a week. */
export interface RotaCard extends Pick<Shift, 'id' | 'siteId' | 'assigneeIds' | 'start' | 'end' | 'status'> {
  repeats: boolean;
  /** Whose phones have not fetched its latest change. It stops mattering once the shift is over. */
  unfetchedIds: string[];
  doubleBookedIds: string[];
}

export interface CopiedWeek {
  created: number;
  /** Shifts that the other week has already, or that repeat by themselves. */
  skipped: number;
}

export interface TaskTick {
  id: string;
  shiftId: string;
  taskId: string;
  done: boolean;
}
