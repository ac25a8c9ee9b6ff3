import { randomUUID } from 'node:crypto';
import type { User, Workspace } from '@shiftlark/core/account/types';
import type { TrackPoint } from '@shiftlark/core/attendance/route';
import type { ClockEvent } from '@shiftlark/core/attendance/types';
import type { PayDocument } from '@shiftlark/core/pay/types';
import { BLANK_DETAILS } from '@shiftlark/core/rota/details';
import type { Shift, Site } from '@shiftlark/core/rota/types';
import type { Issue, Photo } from '@shiftlark/core/team/types';
import { DEFAULT_BRAND_COLOR } from '@shiftlark/core/theme/brand';
import type { Instant } from '@shiftlark/core/time/types';
import { utcOffsetMinutes } from '@shiftlark/core/time/zone';
import { notFound } from '../../backend/src/http/errors';
import { USUAL_SITE } from '../testing/company';

export type PayFigures = Omit<PayDocument, 'id' | 'userId' | 'fileKey' | 'issuedAt'>;

interface Owned {
  id: string;
  userId: string;
}

interface SentCode {
  challengeId: string;
  code: string;
  sentAtMs: number;
  wrongTries: number;
}

/** One company's data. Its methods stand in for the employer, who has no routes here. */
export class Records {
  readonly workspace: Workspace;
  readonly admin: User;
  readonly users: User[] = [];
  /** By user id. */
  readonly codes = new Map<string, SentCode>();
  /** By token. */
  readonly sessions = new Map<string, User>();
  readonly shifts = new Map<string, Shift>();
  readonly clockEvents = new Map<string, ClockEvent>();
  readonly routePoints = new Map<string, TrackPoint>();
  readonly photos = new Map<string, Photo>();
  readonly issues = new Map<string, Issue>();
  readonly payDocuments: PayDocument[] = [];
  readonly deletionRequests = new Map<string, Owned & { createdAt: Instant; status: 'pending' }>();
  private readonly site: Site;

  constructor(readonly now: () => Date) {
    const timezone = 'Europe/London';
    this.workspace = {
      id: randomUUID(),
      code: 'BRIGHT',
      name: 'Brightwell Cleaning',
      logoUrl: null,
      primaryColor: DEFAULT_BRAND_COLOR,
      timezone,
      utcOffsetMinutes: utcOffsetMinutes(now(), timezone),
      geofenceDefaultM: USUAL_SITE.radiusM,
    };
    this.site = { ...USUAL_SITE, id: randomUUID(), workspaceId: this.workspace.id, accessNotes: '' };
    this.admin = this.hire('Helen Marsh');
  }

  hire(displayName: string): User & { token: string } {
    const [firstName = '', lastName = ''] = displayName.split(' ');
    const user: User = {
      id: randomUUID(),
      workspaceId: this.workspace.id,
      email: `person${this.users.length}@bright.example`,
      firstName,
      lastName,
      displayName,
      role: 'operative',
      supervisorId: null,
      isAdmin: this.users.length === 0,
      payrollId: null,
      language: 'en',
      pushEnabled: true,
      active: true,
    };
    this.users.push(user);
    return { ...user, token: this.openSession(user) };
  }

  openSession(user: User): string {
    const token = randomUUID();
    this.sessions.set(token, user);
    return token;
  }

  addShift(crew: { id: string }[], times: Pick<Shift, 'start' | 'end'>): Shift {
    const shift: Shift = {
      ...times,
      id: randomUUID(),
      workspaceId: this.workspace.id,
      siteId: this.site.id,
      site: this.site,
      assigneeIds: crew.map(({ id }) => id),
      ...BLANK_DETAILS,
      tasks: [],
      status: 'scheduled',
      updatedAt: this.now().toISOString(),
    };
    this.shifts.set(shift.id, shift);
    return shift;
  }

  cancel(shift: Shift): void {
    this.shifts.set(shift.id, { ...shift, status: 'cancelled' });
  }

  issuePay({ id: userId }: { id: string }, figures: PayFigures): void {
    const id = randomUUID();
    this.payDocuments.unshift({ ...figures, id, userId, fileKey: id, issuedAt: this.now().toISOString() });
  }

  shiftOf(user: User, id: string | undefined): Shift {
    const shift = this.shifts.get(id ?? '');
    if (!shift?.assigneeIds.includes(user.id)) throw notFound('shift');
    return shift;
  }

  ledgerOf(userId: string): ClockEvent[] {
    return [...this.clockEvents.values()].filter((event) => event.userId === userId);
  }
}

export interface Answer {
  status?: number;
  body: unknown;
}

/** The first write answers 201, and a repeat 200 with the stored record. */
export function writeOnce<Stored extends Owned>(
  table: Map<string, Stored>,
  user: User,
  { id }: { id: string },
  make: () => Stored,
): Answer {
  const earlier = table.get(id);
  if (earlier && earlier.userId !== user.id) throw notFound('record');
  if (!earlier) table.set(id, make());
  return { status: earlier ? 200 : 201, body: table.get(id) };
}
