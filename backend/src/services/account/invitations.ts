import type { Context } from '../../context';
import { invitationMail } from '../../mail/account-mails';
import type { Recipient } from '../../mail/compose';
import { queueMail } from '../../mail/queue';
import { inChunks } from '../chunks';
import { lockPeople } from './people';
import { getWorkspace } from './workspaces';

/** Writing thousands in one go would hold up everyone else's requests. */
const MAILS_AT_ONCE = 200;

/** Without `userIds`, invites everyone who has neither been invited nor signed in. Gives their number. */
export function invitePeople(ctx: Context, workspaceId: string, userIds?: string[]): Promise<number> {
  return ctx.transaction(async (tx) => {
    await lockPeople(tx, workspaceId);
    const workspace = await getWorkspace(tx, workspaceId);
    const invited = await tx.db.rows<Recipient>(
      `update users set invited_at = $3
       where workspace_id = $1 and active
         and (id = any($2) or $2 is null and invited_at is null and last_synced_at is null)
       returning id, email, first_name as "firstName", language`,
      [workspaceId, userIds, tx.now()],
    );
    for await (const people of inChunks(invited, MAILS_AT_ONCE)) {
      const mails = people.map((person) => invitationMail(person, workspace));
      await queueMail(tx, mails);
    }
    tx.live.changed({ adminsOf: workspaceId }, 'person', null);
    return invited.length;
  });
}
