import type { User } from '@shiftlark/core/account/types';
import type { Resource } from '@shiftlark/core/live';
import type { Context } from '../../context';
import { dropQueuedMail } from '../../mail/queue';
import { updatePerson } from '../account/people';
import { endSessions } from '../account/sessions';
import { eraseWhereabouts } from '../attendance/erasure';
import { eraseMentions } from './mentions';

/** Colleagues' phones hold copies of these, with the name in them. */
const NAMING_RESOURCES: Resource[] = ['person', 'thread', 'issue', 'photos', 'alert', 'shift', 'site'];

/** Gives the keys of the chat photos' files. Photos of a site are the employer's record of the work, and stay. */
async function eraseWords(tx: Context, { id, workspaceId }: User): Promise<string[]> {
  await tx.db.run(
    `with sent as (delete from messages where sender_id = $1),
       seen as (delete from thread_reads where user_id = $1),
       reported as (update issues set description = '' where user_id = $1),
       captioned as (update photos set caption = null where user_id = $1 and caption is not null)
     delete from alerts where user_id in (select id from users where workspace_id = $2)
       and (user_id = $1 or $1::text in (details->>'senderId', details->>'workerId'))`,
    [id, workspaceId],
  );
  const photos = await tx.db.rows<{ keys: string[] }>(
    `delete from photos where user_id = $1 and kind = 'chat' returning array[storage_key, thumbnail_key] as keys`,
    [id],
  );
  return photos.flatMap(({ keys }) => keys);
}

/** Their coming shifts then stand out on the rota as unassigned. */
async function takeOffRota(tx: Context, { id, workspaceId }: User): Promise<void> {
  await tx.db.run(
    `with repeating as (
       update shift_series set assignee_ids = array_remove(assignee_ids, $1)
       where workspace_id = $2 and $1 = any(assignee_ids))
     update shift_assignments set removed_at = $3 where user_id = $1 and starts_at > $3 and removed_at is null`,
    [id, workspaceId, tx.now()],
  );
}

async function eraseAccount(tx: Context, person: User): Promise<void> {
  await endSessions(tx, person.id);
  await dropQueuedMail(tx, person);
  await tx.db.run(
    `with writes as (delete from applied_writes where user_id = $1),
       limits as (delete from rate_limits where key like '%:' || $1::text)
     update users set first_name = 'Deleted', last_name = 'person', email = '', payroll_id = $2, supervisor_id = null,
       is_admin = false, language = default, invited_at = null, last_synced_at = null, erased_at = $3
     where id = $1`,
    [person.id, person.payrollId || `DEL-${person.id.slice(0, 8).toUpperCase()}`, tx.now()],
  );
}

/**
 * Leaves a person's hours and pay documents under their payroll id, and nothing that says who they were or where they
 * went. Gives the keys of the files to remove after the commit.
 */
export async function erasePerson(tx: Context, workspaceId: string, userId: string): Promise<string[]> {
  const person = await updatePerson(tx, workspaceId, userId, { active: false });
  await eraseMentions(tx, person);
  await eraseWhereabouts(tx, userId);
  const fileKeys = await eraseWords(tx, person);
  await takeOffRota(tx, person);
  await eraseAccount(tx, person);
  for (const resource of NAMING_RESOURCES) tx.live.changed({ everyoneIn: workspaceId }, resource, null);
  return fileKeys;
}
