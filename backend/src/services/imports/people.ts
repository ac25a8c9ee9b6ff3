import { randomUUID } from 'node:crypto';
import { splitName, type NameParts } from '@shiftlark/core/account/full-name';
import { personSchema } from '@shiftlark/core/account/schemas';
import { ROLES, type Role } from '@shiftlark/core/account/types';
import { oneLine } from '@shiftlark/core/imports/cells';
import { headerKey, nameIndex, nameKey } from '@shiftlark/core/imports/names';
import { quote, type Problems } from '../../tables/problems';
import { lockPeople } from '../account/people';
import { inChunks, paced } from '../chunks';
import { fullName, namesOf, pickPerson, readPeople, type KnownPerson } from './directory';
import { keepOnce, outcomeOf, type Entry, type Importer, type ImportInput } from './importer';

interface PersonEntry extends Entry {
  person: KnownPerson;
  supervisorName: string;
}

type ByEmail<Item> = Map<string, Item>;

const COLUMN_OF_FIELD = { firstName: 'first name', lastName: 'last name', payrollId: 'payroll id' };

const ROLE_SPELLINGS: Record<Role, string[]> = {
  operative: ['operative', 'cleaning operative', 'cleaner'],
  supervisor: ['supervisor', 'cleaning supervisor'],
};
const ROLE_BY_KEY = new Map(
  ROLES.flatMap((role) => ROLE_SPELLINGS[role].map((name) => [headerKey(name), role])),
);
const NOBODY = /^(\p{Pd}*|n\/a|none)$/iu;

function valuesOf(person: KnownPerson): Record<string, unknown> {
  const { firstName, lastName, role, supervisorId, payrollId } = person;
  return {
    'first name': firstName,
    'last name': lastName,
    role,
    supervisor: supervisorId,
    'payroll id': payrollId,
  };
}

/** A whole name does not say where "Mary Jane Smith" divides, so it never changes how the same name is stored. */
function partsOfWholeName(name: string, known: KnownPerson | undefined): NameParts {
  const isStored = known && namesOf(known).some((stored) => stored && nameKey(stored) === nameKey(name));
  return isStored ? known : splitName(name);
}

async function readEntries(
  { rows, sharesCell, problems }: ImportInput<'people'>,
  stored: ByEmail<KnownPerson>,
): Promise<ByEmail<PersonEntry>> {
  const entries: ByEmail<PersonEntry> = new Map();
  const hasWholeNames = sharesCell('first name', 'last name');
  for await (const { row, cells } of paced(rows)) {
    const known = stored.get(cells.email.toLowerCase());
    const role = cells.role ? ROLE_BY_KEY.get(headerKey(cells.role)) : (known?.role ?? 'operative');
    const { firstName, lastName } = hasWholeNames
      ? partsOfWholeName(cells['first name'], known)
      : { firstName: oneLine(cells['first name']), lastName: oneLine(cells['last name']) };
    const person: KnownPerson = {
      id: known?.id ?? randomUUID(),
      email: cells.email.toLowerCase(),
      firstName,
      lastName,
      role: role ?? 'operative',
      supervisorId: known?.supervisorId ?? null,
      payrollId: cells['payroll id'] || (known?.payrollId ?? null),
      active: known?.active ?? true,
    };
    // A wrong row is kept all the same, so that the rows which name it as their supervisor are not blamed too.
    problems.check(row, COLUMN_OF_FIELD, personSchema, {
      ...person,
      role: role ?? cells.role,
    });
    const supervisorName = NOBODY.test(cells.supervisor) ? '' : cells.supervisor;
    const entry: PersonEntry = { row, outcome: 'created', person, supervisorName };
    keepOnce(entries, person.email || person.id, entry, problems, 'e-mail', (each) => ({
      ...valuesOf(each.person),
      supervisor: nameKey(each.supervisorName),
    }));
  }
  return entries;
}

/** Runs once everyone is read, so that a supervisor may be listed below their team. */
async function linkSupervisors(
  entries: PersonEntry[],
  everyone: KnownPerson[],
  problems: Problems,
): Promise<void> {
  const people = nameIndex<KnownPerson>();
  for await (const person of paced(everyone)) people.add(person, namesOf(person));

  for await (const entry of paced(entries)) {
    const { row, person, supervisorName } = entry;
    if (!supervisorName) continue;
    const supervisor = pickPerson(supervisorName, people.find(supervisorName));
    if (typeof supervisor === 'string') problems.add(row, 'supervisor', supervisor);
    else if (supervisor === person) problems.add(row, 'supervisor', 'No one can be their own supervisor.');
    else if (supervisor.role !== 'supervisor') {
      problems.add(
        row,
        'supervisor',
        `${quote(supervisorName)} is an operative. Give them the role supervisor.`,
      );
    } else {
      person.supervisorId = supervisor.id;
      entry.supervisorName = fullName(supervisor);
    }
  }

  const leaders = new Set(everyone.filter(({ active }) => active).map(({ supervisorId }) => supervisorId));
  for (const { row, person } of entries) {
    if (person.role !== 'supervisor' && leaders.has(person.id)) {
      problems.add(row, 'role', `${fullName(person)} still has a team. Give its people another supervisor.`);
    }
  }
}

async function checkPayrollIds(
  entries: PersonEntry[],
  unlisted: KnownPerson[],
  problems: Problems,
): Promise<void> {
  const holders = new Map(unlisted.map((person) => [person.payrollId, person]));
  for await (const { row, person } of paced(entries)) {
    if (!person.payrollId) continue;
    const holder = holders.get(person.payrollId);
    if (holder)
      problems.add(
        row,
        'payroll id',
        `${quote(person.payrollId)} is also the payroll ID of ${fullName(holder)}.`,
      );
    else holders.set(person.payrollId, person);
  }
}

export const peopleImporter: Importer<'people', PersonEntry> = {
  lock: lockPeople,

  async plan(tx, input) {
    const known = await readPeople(tx, input.workspaceId);
    // Someone whose data was erased has no e-mail, but keeps their payroll id.
    const stored = new Map(known.filter(({ email }) => email).map((person) => [person.email, person]));
    const listed = await readEntries(input, stored);
    const entries = [...listed.values()];
    const unlisted = known.filter(({ email }) => !listed.has(email));

    await linkSupervisors(entries, [...unlisted, ...entries.map(({ person }) => person)], input.problems);
    await checkPayrollIds(entries, unlisted, input.problems);
    for await (const entry of paced(entries)) {
      entry.outcome = outcomeOf(stored.get(entry.person.email), entry.person, valuesOf);
    }
    return entries;
  },

  show: ({ person, supervisorName }) => [
    person.email,
    person.firstName,
    person.lastName,
    person.role,
    supervisorName,
    person.payrollId ?? '',
  ],

  async save(tx, workspaceId, entries) {
    // The rows are gathered and then applied in one statement, which may refer forwards to a supervisor or
    // swap two payroll ids, and which holds the people's rows only for the moment before the commit.
    await tx.db.run('create temporary table imported_people (people json) on commit drop');
    for await (const people of inChunks(entries.map(({ person }) => person))) {
      await tx.db.run('insert into imported_people values ($1)', [JSON.stringify(people)]);
    }
    await tx.db.run(
      `insert into users (workspace_id, id, email, first_name, last_name, role, supervisor_id, payroll_id)
       select $1, person.* from imported_people, json_to_recordset(people)
         as person(id uuid, email text, "firstName" text, "lastName" text, role text, "supervisorId" uuid, "payrollId" text)
       on conflict (id) do update set first_name = excluded.first_name, last_name = excluded.last_name,
         role = excluded.role, supervisor_id = excluded.supervisor_id, payroll_id = excluded.payroll_id`,
      [workspaceId],
    );
    // Leavers do not stand in the way of a demotion, so they are released from the team here.
    await tx.db.run(
      `update users set supervisor_id = null
       where workspace_id = $1 and not active
         and (select role from users head where head.id = users.supervisor_id) <> 'supervisor'`,
      [workspaceId],
    );
    tx.live.changed({ everyoneIn: workspaceId }, 'person', null);
    tx.live.changed({ everyoneIn: workspaceId }, 'thread', null);
  },
};
