import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { addDays } from '@shiftlark/core/time/calendar';
import type { LocalDate } from '@shiftlark/core/time/types';
import { localToInstant } from '@shiftlark/core/time/zone';
import { succeed } from '../testing/client';
import { foundCompany, type Company, type Person, type Stage } from '../testing/company';
import { CLEANERS, FIRM, ROTA, SITES } from './firm';
import { DEMO_ADMIN, DEMO_COMPANY_CODE, DEMO_SUPERVISOR } from './logins';

function emailOf(fullName: string): string {
  const [firstName = ''] = fullName.toLowerCase().split(' ');
  return `${firstName.replace('ł', 'l').normalize('NFD').replace(/\p{M}/gu, '')}@brightwell.example`;
}

async function brand({ admin }: Company): Promise<void> {
  const logo = await sharp(await readFile(new URL('logo.svg', import.meta.url)))
    .png()
    .toBuffer();
  await succeed(admin.upload('/employer/settings/logo', {}, { content: logo, name: 'logo.png' }));
  await succeed(admin.patch('/employer/settings', { primaryColor: FIRM.primaryColor }));
}

async function hireStaff(company: Company): Promise<Person[]> {
  const supervisor = await company.hire(DEMO_SUPERVISOR.name, {
    email: DEMO_SUPERVISOR.email,
    role: 'supervisor',
    payrollId: '00100',
  });
  const cleaners = CLEANERS.map((name, index) =>
    company.hire(name, { email: emailOf(name), supervisorId: supervisor.id, payrollId: `0010${index + 1}` }),
  );
  return [supervisor, ...(await Promise.all(cleaners))];
}

async function planRota(company: Company, staff: Person[], firstMonday: LocalDate): Promise<void> {
  for (const [key, details] of Object.entries(SITES)) {
    const site = await company.addSite(details);
    for (const { crew, from, to, weekdays, instructions } of ROTA.filter((line) => line.site === key)) {
      await company.addShift(
        staff.filter(({ user }) => crew.includes(user.firstName)),
        {
          siteId: site.id,
          start: localToInstant(firstMonday, from, FIRM.timezone),
          end: localToInstant(addDays(firstMonday, to < from ? 1 : 0), to, FIRM.timezone),
          instructions,
          repeat: { weekdays },
        },
      );
    }
  }
}

/** Sets the firm up on the day before its first week, and gives its workspace's id. */
export async function foundFirm(stage: Stage, firstMonday: LocalDate): Promise<string> {
  stage.clock.set(localToInstant(addDays(firstMonday, -1), '12:00', FIRM.timezone));
  const company = await foundCompany(stage, {
    name: FIRM.name,
    timezone: FIRM.timezone,
    code: DEMO_COMPANY_CODE,
    adminName: DEMO_ADMIN.name,
    adminEmail: DEMO_ADMIN.email,
  });
  await brand(company);
  await planRota(company, await hireStaff(company), firstMonday);
  return company.id;
}
