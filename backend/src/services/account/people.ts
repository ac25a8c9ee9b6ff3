import type { Person } from '@shiftlark/core/account/employer-types';
import type { PersonInput, PersonPatch } from '@shiftlark/core/account/schemas';
import type { User } from '@shiftlark/core/account/types';
import type { Context } from '../../context';
import { advisoryLock } from '../../db/locks';
import { patchRow } from '../../db/patch';
import { conflict } from '../../http/errors';
import { revokeKeysOf } from './api-keys';
import { checkAnotherAdministrator, checkNoTeam, checkSupervisor, refuseDuplicate } from './people-checks';
import { getPerson } from './people-list';
import { endSessions, retireSessions } from './sessions';
import { cancelCode } from './sign-in-codes';

const administers = (user: User): boolean => user.active && user.isAdmin;
const supervises = (user: User): boolean => user.active && user.role === 'supervisor';

/** Makes changes to one workspace's people take turns, so that two cannot each pass a check that both break. */
export async function lockPeople(tx: Context, workspaceId: string): Promise<void> {
  await advisoryLock(tx, 'people', workspaceId);
}

function announce(ctx: Context, person: User, others: (string | null)[] = []): void {
  const users = [person.id, person.supervisorId, ...others];
  ctx.live.changed({ users, adminsOf: person.workspaceId }, 'person', person.id);
  // A team's thread follows the team.
  ctx.live.changed({ users }, 'thread', null);
}

export function createPerson(ctx: Context, workspaceId: string, input: PersonInput): Promise<Person> {
  const { supervisorId, isAdmin = false, language = 'en', active = true } = input;
  return ctx.transaction(async (tx) => {
    await lockPeople(tx, workspaceId);
    if (supervisorId) await checkSupervisor(tx, workspaceId, supervisorId);
    const { id } = await tx.db
      .one<{ id: string }>(
        `insert into users (workspace_id, email, first_name, last_name, role, supervisor_id, payroll_id,
           is_admin, language, active, deactivated_at)
         values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) returning id`,
        [
          workspaceId,
          input.email,
          input.firstName,
          input.lastName,
          input.role,
          supervisorId,
          input.payrollId,
          isAdmin,
          language,
          active,
          active ? null : tx.now(),
        ],
      )
      .catch(refuseDuplicate);
    const person = await getPerson(tx, workspaceId, id);
    announce(tx, person);
    return person;
  });
}

/** With no supervisor, a person's issues and alerts go to an administrator and not to someone who has left. */
async function releaseTeam(tx: Context, supervisor: User): Promise<void> {
  const team = await tx.db.rows<{ id: string }>(
    'update users set supervisor_id = null where supervisor_id = $1 returning id',
    [supervisor.id],
  );
  const users = team.map(({ id }) => id);
  tx.live.changed({ users, adminsOf: supervisor.workspaceId }, 'person', null);
  tx.live.changed({ users }, 'thread', null);
}

async function followChange(tx: Context, before: User, after: User): Promise<void> {
  const hasLeft = before.active && !after.active;
  if (administers(before) && !administers(after)) {
    await checkAnotherAdministrator(tx, after);
    await revokeKeysOf(tx, after.id);
  }
  if (supervises(before) && !supervises(after)) {
    // Nothing may stand in the way of shutting out a leaver.
    if (!hasLeft) await checkNoTeam(tx, after);
    await releaseTeam(tx, after);
  }
  if (hasLeft || before.email !== after.email) await cancelCode(tx, after.id);
  if (hasLeft) await retireSessions(tx, after.id);
  if (hasLeft || before.isAdmin !== after.isAdmin) tx.live.accessChanged([after.id]);
  announce(tx, after, [before.supervisorId]);
}

export function updatePerson(
  ctx: Context,
  workspaceId: string,
  userId: string,
  patch: PersonPatch,
): Promise<Person> {
  return ctx.transaction(async (tx) => {
    await lockPeople(tx, workspaceId);
    const before = await getPerson(tx, workspaceId, userId);
    if (before.email === '')
      throw conflict('erased', 'This person’s data was deleted. Add them as someone new.');
    if (patch.supervisorId) await checkSupervisor(tx, workspaceId, patch.supervisorId, userId);

    await patchRow(tx.db, 'users', userId, {
      email: patch.email,
      first_name: patch.firstName,
      last_name: patch.lastName,
      role: patch.role,
      supervisor_id: patch.supervisorId,
      payroll_id: patch.payrollId,
      is_admin: patch.isAdmin,
      language: patch.language,
      active: patch.active,
      deactivated_at: (patch.active ?? before.active) ? null : (before.deactivatedAt ?? tx.now()),
    }).catch(refuseDuplicate);
    await followChange(tx, before, await getPerson(tx, workspaceId, userId));
    return getPerson(tx, workspaceId, userId);
  });
}

/** For a lost phone. An administrator who has lost their own keeps the session that they are using. */
export async function signOutEverywhere(
  ctx: Context,
  workspaceId: string,
  userId: string,
  callerToken?: string,
): Promise<void> {
  await getPerson(ctx, workspaceId, userId);
  await endSessions(ctx, userId, callerToken);
  ctx.live.changed({ adminsOf: workspaceId }, 'person', userId);
}
