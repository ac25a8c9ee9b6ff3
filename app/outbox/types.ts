import type { WriteRequest } from '../api/client';
import type { Subject } from '../sync/queries';

export const LANE_OF_KIND = {
  clock_event: 'clock',
  route_points: 'route',
  photo: 'photos',
  photo_delete: 'photos',
  task_tick: 'general',
  issue: 'general',
  issue_status: 'general',
  message: 'general',
  thread_read: 'general',
  alerts_read: 'general',
  preferences: 'general',
  correction_request: 'general',
  timesheet_submit: 'general',
  deletion_request: 'general',
} as const;

export type WriteKind = keyof typeof LANE_OF_KIND;

/** Items of one lane are sent in order, and never wait for another lane's retries. */
export type LaneName = (typeof LANE_OF_KIND)[WriteKind];

export interface Identified {
  id: string;
}

export interface Failure {
  code: string;
  message: string;
}

/** An item holds all that sending needs, so it can be sent when the app is started with no screen. */
export interface StoredItem<Payload extends Identified = Identified> {
  id: string;
  kind: WriteKind;
  /** The order of adding, which the phone's clock cannot be trusted to give. */
  seq: number;
  /** On the phone's own clock. */
  createdAtMs: number;
  payload: Payload;
  request: WriteRequest;
  changes: readonly Subject[];
  label: string | null;
  failure: Failure | null;
}

/** Only an upload takes long enough to be shown as `sending`. */
export type ItemState = 'queued' | 'sending' | 'received' | 'failed';

export interface Queued<Payload extends Identified = Identified> extends StoredItem<Payload> {
  /** A `received` item stays until the refetched data that contains it has been saved. */
  state: ItemState;
  /** The body of the server's receipt. */
  reply: unknown;
}
