import type { Alert } from './alerts/types';

/** What a `changed` event can name. */
export type Resource =
  | 'workspace'
  | 'person'
  | 'site'
  | 'shift'
  /** Someone's clock status or hours. The id is that person's. */
  | 'attendance'
  /** The id is the week's Monday. */
  | 'timesheet'
  | 'exception'
  /** The id is the shift's. */
  | 'photos'
  | 'issue'
  | 'thread'
  | 'alert'
  | 'pay_document'
  | 'deletion_request';

/** `id` is null when several records of the resource changed at once. */
export interface Change {
  resource: Resource;
  id: string | null;
}

/** Everything that the server sends over the socket. Clients send nothing. */
export interface LiveEvents {
  changed: (change: Change) => void;
  alert: (alert: Alert) => void;
  /** The server may have missed announcements, so everything is to be fetched again. */
  resync: () => void;
}
