import { randomUUID } from 'node:crypto';
import type { Alert } from '@shiftlark/core/alerts/types';
import type {
  CorrectionRequest,
  Decision,
  Exception,
  ExceptionKind,
} from '@shiftlark/core/attendance/exception-types';
import type { ApprovalResult, Timesheet } from '@shiftlark/core/attendance/timesheet-types';
import type { ClockEvent, ClockEventType, EventDraft } from '@shiftlark/core/attendance/types';
import type { Page } from '@shiftlark/core/http';
import type { Shift } from '@shiftlark/core/rota/types';
import { addDays } from '@shiftlark/core/time/calendar';
import type { Instant } from '@shiftlark/core/time/types';
import { toInstant } from '@shiftlark/core/time/zone';
import { succeed, type Reply } from './client';
import type { StoryClock } from './clock';
import type { Company, Person } from './company';

/** London is on UTC in these two weeks. */
export const WEEK = '2027-03-01';
export const NEXT_WEEK = '2027-03-08';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun', 'NextMon', 'NextTue'];

/** "Tue 06:30" in `WEEK`. A time without a day is on its Monday. */
export function at(when: string): Instant {
  const [time, day = 'Mon'] = when.split(' ').reverse();
  return toInstant(`${addDays(WEEK, DAYS.indexOf(day))}T${time ?? ''}Z`);
}

export type Taps = [type: ClockEventType, when: string][];

export const stint = (from: string, to: string): Taps => [
  ['in', from],
  ['out', to],
];

export const drafts = (taps: Taps): EventDraft[] =>
  taps.map(([type, when]) => ({ type, effectiveAt: at(when) }));

/** A company for stories about Amara's hours. Dana supervises her, and Helen runs the office. */
export class Workplace {
  readonly office: Person;

  private constructor(
    readonly company: Company,
    readonly amara: Person,
    readonly dana: Person,
  ) {
    this.office = company.admin;
  }

  /** Stops the server's clock at `when`. */
  static async open(
    server: { clock: StoryClock; company(): Promise<Company> },
    when: string,
  ): Promise<Workplace> {
    server.clock.set(at(when));
    const company = await server.company();
    const dana = await company.hire('Dana Whitfield', { role: 'supervisor' });
    return new Workplace(company, await company.hire('Amara Okafor', { supervisorId: dana.id }), dana);
  }

  shift(from = '09:00', to = '17:00', crew = [this.amara]): Promise<Shift> {
    return this.company.addShift(crew, { start: at(from), end: at(to) });
  }

  editShift(shift: Shift, changes: Record<string, unknown>): Promise<Shift> {
    return succeed(this.office.patch(`/employer/shifts/${shift.id}`, changes));
  }

  /** Sends, one after another, taps that Amara made on site. */
  async sync(shift: Shift, ...taps: Taps): Promise<ClockEvent[]> {
    const events = [];
    for (const [type, when] of taps)
      events.push(await succeed(this.amara.clock(shift, type, { deviceAt: at(when) })));
    return events;
  }

  timesheet(week = WEEK): Promise<Timesheet> {
    return succeed(this.amara.get(`/timesheets/${week}`));
  }

  async minutes(week = WEEK): Promise<number> {
    return (await this.timesheet(week)).workedMinutes;
  }

  async exceptions(): Promise<Exception[]> {
    return (await succeed(this.office.get<Page<Exception>>('/employer/exceptions'))).items;
  }

  async decide(verb: 'accept' | 'decline', kind: ExceptionKind): Promise<Decision> {
    const exception = (await this.exceptions()).find((candidate) => candidate.kind === kind);
    if (!exception) throw new Error(`There is no ${kind} exception.`);
    return succeed(
      this.office.post(`/employer/exceptions/${exception.id}/${verb}`, { reason: 'Checked with Dana' }),
    );
  }

  correct(
    shift: Shift,
    taps: Taps,
    voids: { id: string }[] = [],
    id = randomUUID(),
  ): Promise<Reply<Decision>> {
    const change = {
      voids: voids.map((event) => event.id),
      events: drafts(taps),
      reason: 'From the site log',
    };
    return this.office.post('/employer/corrections', {
      id,
      userId: this.amara.id,
      shiftId: shift.id,
      ...change,
    });
  }

  /** Amara asks for a correction. */
  ask(shift: Shift, taps: Taps, voids: { id: string }[] = []): Promise<CorrectionRequest> {
    const request = { voids: voids.map(({ id }) => id), events: drafts(taps), reason: 'I stayed to lock up' };
    return succeed(
      this.amara.post('/correction-requests', { id: randomUUID(), shiftId: shift.id, ...request }),
    );
  }

  approve(weekStart = WEEK, people = [this.amara]): Promise<ApprovalResult> {
    const userIds = people.map((person) => person.id);
    return succeed(this.office.post('/employer/timesheets/approve', { weekStart, userIds }));
  }

  /** Tries to approve Amara's week, and gives what stood in the way. */
  async blockers(weekStart = WEEK): Promise<string[]> {
    return (await this.approve(weekStart)).blocked.flatMap((person) => person.reasons);
  }

  /** Oldest first. */
  async alerts(person: Person, type: Alert['type']): Promise<Alert['details'][]> {
    const { items } = await succeed(person.get<Page<Alert>>('/alerts'));
    return items
      .filter((alert) => alert.type === type)
      .map((alert) => alert.details)
      .reverse();
  }
}
