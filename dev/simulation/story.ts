import { expect, onTestFinished } from 'vitest';
import type { Timesheet } from '@shiftlark/core/attendance/timesheet-types';
import type { Shift } from '@shiftlark/core/rota/types';
import type { Instant } from '@shiftlark/core/time/types';
import type { FakePhone } from '../stand-ins/phone';
import type { Change } from '../stand-ins/state';
import { succeed } from '../testing/client';
import type { Company, Person } from '../testing/company';
import type { TestServer } from '../testing/server';
import { Handset } from './handset';

/** A time on Wednesday 3 February 2027, when London is on UTC. */
export const at = (time: string): Instant => new Date(`2027-02-03T${time}Z`).toISOString();

export interface Story {
  company: Company;
  amara: Person;
  shift: Shift;
  handset: Handset;
  phone: FakePhone;
  /** Amara's week as her employer sees it. */
  timesheet(): Promise<Timesheet>;
}

/** It is 09:00, and Amara stands on site with her 09:00–17:00 shift on her phone. */
export async function beginStory(server: TestServer, state: Change = {}): Promise<Story> {
  server.clock.set(at('08:00'));
  const company = await server.company();
  const amara = await company.hire('Amara Okafor');
  const tasks = [{ title: 'Empty the bins' }, { title: 'Mop the hall' }];
  const shift = await company.addShift([amara], { start: at('09:00'), end: at('17:00'), tasks });

  server.clock.set(at('09:00'));
  const handset = await Handset.switchOn(server, { state: { site: shift.site, ...state } });
  onTestFinished(async () => {
    await handset.switchOff();
    expect(handset.phone.state().crashes).toEqual([]);
  });
  await handset.signIn(amara);
  await expect.poll(() => handset.session.sync.isInStep()).toBe(true);
  await handset.sync();

  const timesheet = (): Promise<Timesheet> =>
    succeed(company.admin.get(`/employer/timesheets/2027-02-01/${amara.id}`));
  return { company, amara, shift, handset, phone: handset.phone, timesheet };
}
