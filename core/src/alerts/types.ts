import type { Page } from '../http';
import type { PayKind, PayPeriod } from '../pay/types';
import type { MessageContent } from '../team/types';
import type { Instant } from '../time/types';

/** `instructions` stands for any of the `ShiftDetails`. */
export type ShiftChange = 'time' | 'site' | 'instructions' | 'tasks';

/** The first of the `count` shifts that one action touched. */
interface ShiftFacts {
  count: number;
  siteName: string;
  start: Instant;
  end: Instant;
}

/** The facts of each type of alert. The reader's own phone puts them into words, in its language. */
export interface AlertDetails {
  /** `refId` is the shift, as for the next two. */
  shift_new: ShiftFacts;
  shift_changed: ShiftFacts & { changes: ShiftChange[] };
  shift_cancelled: ShiftFacts;
  /** `refId` is the thread. */
  message: { senderId: string; senderName: string; content: MessageContent };
  /** `refId` is the document. */
  pay_doc: PayPeriod & { count: number; kind: PayKind };
  /** `refId` is the shift. */
  attendance: {
    cause: 'automatic' | 'no_show';
    workerId: string;
    workerName: string;
    siteName: string;
    start: Instant;
  };
  /** `refId` is the week's Monday. */
  timesheet: { outcome: 'corrected' | 'accepted' | 'declined' | 'approved' };
}

export type AlertType = keyof AlertDetails;

export type AlertContent = {
  [Type in AlertType]: { type: Type; refId: string; details: AlertDetails[Type] };
}[AlertType];

export type Alert = AlertContent & { id: string; userId: string; createdAt: Instant; read: boolean };

/** The reply of `GET /alerts`. */
export interface AlertPage extends Page<Alert> {
  unreadCount: number;
}
