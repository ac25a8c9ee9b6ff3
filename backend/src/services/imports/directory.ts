import type { Role } from '@shiftlark/core/account/types';
import type { Site } from '@shiftlark/core/rota/types';
import type { Context } from '../../context';
import { quote } from '../../tables/problems';
import { EMPLOYER_SITE_COLUMNS } from '../account/site-columns';

export interface KnownPerson {
  id: string;
  email: string;
  firstName: string;
  lastName: string;
  role: Role;
  supervisorId: string | null;
  payrollId: string | null;
  active: boolean;
}

export type KnownSite = Site & { taskTitles: string[] };

export function readPeople(ctx: Context, workspaceId: string): Promise<KnownPerson[]> {
  return ctx.db.rows(
    `select id, email, first_name as "firstName", last_name as "lastName", role,
       supervisor_id as "supervisorId", payroll_id as "payrollId", active
     from users where workspace_id = $1`,
    [workspaceId],
  );
}

export function readSites(ctx: Context, workspaceId: string): Promise<KnownSite[]> {
  return ctx.db.rows(`select ${EMPLOYER_SITE_COLUMNS} from sites s where s.workspace_id = $1`, [workspaceId]);
}

export function fullName({ firstName, lastName }: KnownPerson): string {
  return `${firstName} ${lastName}`;
}

/** All that a file may call someone. */
export function namesOf(person: KnownPerson): string[] {
  return [person.email, fullName(person), `${person.lastName} ${person.firstName}`, person.payrollId ?? ''];
}

/** The one person who is meant, or why there is none. A leaver's name does not hide a namesake's. */
export function pickPerson(name: string, matches: KnownPerson[]): KnownPerson | string {
  // Names ignore hyphens, but two e-mails or payroll ids may differ in nothing else.
  const exact = matches.filter(({ email, payrollId }) => email === name.toLowerCase() || payrollId === name);
  const [person, ...others] = (exact.length > 0 ? exact : matches).filter(({ active }) => active);
  if (others.length > 0) return `${quote(name)} fits ${others.length + 1} people. Use their e-mail instead.`;
  if (person) return person;
  return matches.length > 0
    ? `${quote(name)} has left.`
    : `No one here is called ${quote(name)}. Check the spelling, or add them first.`;
}
