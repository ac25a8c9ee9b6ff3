import { randomUUID } from 'node:crypto';
import type { Shift } from '@shiftlark/core/rota/types';
import type { Issue } from '@shiftlark/core/team/types';
import { addDays } from '@shiftlark/core/time/calendar';
import { succeed } from '../client';
import type { Company, Person } from '../company';
import { issuePayslip } from '../pay';
import { sendPhoto } from '../photos';
import type { TestServer } from '../server';

export const NOW = '2027-06-09T09:00:00Z';
export const THIS_WEEK = '2027-06-07';
export const LAST_WEEK = '2027-05-31';
/** In every text of Amara's, so that a reply which shows one is easily known. */
export const PRIVATE_WORDS = 'For few eyes only';

/** A company with one of everything. Amara is clocked in to `shift`, and Dana is her supervisor. */
export interface Firm extends Company {
  server: TestServer;
  amara: Person;
  dana: Person;
  shift: Shift;
  photoId: string;
  issue: Issue;
  payslipId: string;
  /** Another shift of Amara's, on an earlier day each time. */
  addPastShift(): Promise<Shift>;
}

export async function stockFirm(server: TestServer): Promise<Firm> {
  server.clock.set(NOW);
  const company = await server.company();
  const dana = await company.hire('Dana Whitfield', { role: 'supervisor' });
  const amara = await company.hire('Amara Okafor', { supervisorId: dana.id, payrollId: company.code });
  const site = await company.addSite({ accessNotes: PRIVATE_WORDS });
  const details = { siteId: site.id, instructions: PRIVATE_WORDS, tasks: [{ title: PRIVATE_WORDS }] };
  const shift = await company.addShift([amara], details);
  await succeed(amara.clock(shift, 'in'));
  const photo = await succeed(sendPhoto(amara, { shiftId: shift.id, kind: 'issue', caption: PRIVATE_WORDS }));
  const issue = await succeed(
    amara.post<Issue>('/issues', {
      id: randomUUID(),
      shiftId: shift.id,
      category: 'damage',
      description: PRIVATE_WORDS,
      photoIds: [photo.id],
      deviceAt: NOW,
    }),
  );
  const payslip = await succeed(issuePayslip(company.admin, amara));
  let day = THIS_WEEK;

  return {
    ...company,
    server,
    amara,
    dana,
    shift,
    issue,
    photoId: photo.id,
    payslipId: payslip.id,
    addPastShift() {
      day = addDays(day, -1);
      return company.addShift([amara], { ...details, start: `${day}T09:00:00Z`, end: `${day}T12:00:00Z` });
    },
  };
}
