import type { LedgerEvent } from '../attendance/types';
import type { Instant, LocalDate } from '../time/types';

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

export interface Shift {
  id: string;
  workspaceId: string;
  siteId: string;
  assigneeIds: string[];
  start: Instant;
  end: Instant;
  instructions: string;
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
