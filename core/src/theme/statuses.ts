import type { TimesheetStatus } from '../attendance/timesheet-types';
import type { IssueStatus } from '../team/types';
import type { Tone } from './tokens';

/** Each status is an icon, a word and a colour. The icons are Ionicons, drawn in their outline form. */
export const STATUS_LOOKS = {
  in_progress: { tone: 'good', icon: 'play-circle' },
  clocked_in: { tone: 'good', icon: 'play-circle' },
  verified: { tone: 'good', icon: 'shield-checkmark' },
  completed: { tone: 'good', icon: 'checkmark-circle' },
  uploaded: { tone: 'good', icon: 'checkmark-circle' },
  approved: { tone: 'good', icon: 'checkmark-circle' },
  resolved: { tone: 'good', icon: 'checkmark-circle' },
  on_break: { tone: 'warn', icon: 'cafe' },
  not_verified: { tone: 'warn', icon: 'warning' },
  flagged: { tone: 'warn', icon: 'warning' },
  open_issue: { tone: 'warn', icon: 'warning' },
  offline: { tone: 'warn', icon: 'cloud-offline' },
  missed: { tone: 'bad', icon: 'close-circle' },
  declined: { tone: 'bad', icon: 'close-circle' },
  failed: { tone: 'bad', icon: 'alert-circle' },
  scheduled: { tone: 'info', icon: 'calendar' },
  uploading: { tone: 'info', icon: 'cloud-upload' },
  submitted: { tone: 'info', icon: 'paper-plane' },
  acknowledged: { tone: 'info', icon: 'eye' },
  pending: { tone: 'info', icon: 'hourglass' },
  queued: { tone: 'idle', icon: 'time' },
  cancelled: { tone: 'idle', icon: 'ban' },
  not_clocked_in: { tone: 'idle', icon: 'stop-circle' },
  open_week: { tone: 'idle', icon: 'ellipse' },
} as const satisfies Record<string, { tone: Tone; icon: string }>;

export type Status = keyof typeof STATUS_LOOKS;

/** In English, for the console and as the source of the app's translations. */
export const STATUS_NAMES = {
  in_progress: 'In progress',
  clocked_in: 'Clocked in',
  verified: 'Verified',
  completed: 'Completed',
  uploaded: 'Uploaded',
  approved: 'Approved',
  resolved: 'Resolved',
  on_break: 'On break',
  not_verified: 'Not verified',
  flagged: 'Flagged',
  open_issue: 'Open',
  offline: 'Offline',
  missed: 'Missed',
  declined: 'Declined',
  failed: 'Failed',
  scheduled: 'Scheduled',
  uploading: 'Uploading',
  submitted: 'Submitted',
  acknowledged: 'Acknowledged',
  pending: 'Pending',
  queued: 'Queued',
  cancelled: 'Cancelled',
  not_clocked_in: 'Not clocked in',
  open_week: 'Open',
} as const satisfies Record<Status, string>;

export const statusOfIssue = (status: IssueStatus): Status => (status === 'open' ? 'open_issue' : status);

export const statusOfWeek = (status: TimesheetStatus | 'queued'): Status =>
  status === 'open' ? 'open_week' : status;
