import { v5 as uuidFromName } from 'uuid';
import type { Page } from '@shiftlark/core/http';
import type { Shift } from '@shiftlark/core/rota/types';
import type { LocalDate } from '@shiftlark/core/time/types';
import { localDateOf, weekStartOf } from '@shiftlark/core/time/zone';
import { succeed } from '../testing/client';
import { Person, type Stage } from '../testing/company';
import { FIRM } from './firm';
import { DEMO_ADMIN, DEMO_SUPERVISOR, DEMO_WORKER } from './logins';

/** The demo firm with everyone signed in. The stage's clock moves about; `startedMs` is the true time. */
export interface Demo extends Stage {
  startedMs: number;
  today: LocalDate;
  thisWeek: LocalDate;
  people: Person[];
  admin: Person;
  supervisor: Person;
  worker: Person;
}

/** Null when someone has removed a test login, which leaves the company theirs to run. */
export async function gatherDemo(stage: Stage, workspaceId: string, startedMs: number): Promise<Demo | null> {
  stage.clock.set(startedMs);
  const staff = await stage.ctx.db.rows<{ id: string }>(
    'select id from users where workspace_id = $1 and active order by payroll_id',
    [workspaceId],
  );
  const people = await Promise.all(staff.map(({ id }) => Person.signIn(stage, id)));
  const [admin, supervisor, worker] = [DEMO_ADMIN, DEMO_SUPERVISOR, DEMO_WORKER].map((login) =>
    people.find(({ email }) => email === login.email),
  );
  if (!admin?.user.isAdmin || !supervisor || !worker) return null;
  const calendar = {
    today: localDateOf(startedMs, FIRM.timezone),
    thisWeek: weekStartOf(startedMs, FIRM.timezone),
  };
  return { ...stage, ...calendar, startedMs, people, admin, supervisor, worker };
}

export function named({ people }: Demo, firstName: string): Person {
  const person = people.find(({ user }) => user.firstName === firstName);
  if (!person) throw new Error(`The demo firm has no ${firstName}.`);
  return person;
}

export async function shiftsBetween({ admin }: Demo, from: LocalDate, to: LocalDate): Promise<Shift[]> {
  return (await succeed(admin.get<Page<Shift>>(`/employer/shifts?from=${from}&to=${to}&limit=1000`))).items;
}

/** The same id on every start, so that telling a part of the story again changes nothing. */
export const steadyId = (...parts: string[]): string => uuidFromName(parts.join(), uuidFromName.URL);
