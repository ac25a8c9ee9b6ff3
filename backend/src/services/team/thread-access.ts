import type { User } from '@shiftlark/core/account/types';
import { directThreadId } from '@shiftlark/core/team/threads';
import type { Colleague, Thread } from '@shiftlark/core/team/types';
import type { Context } from '../../context';
import { prepared } from '../../db/database';
import { notFound } from '../../http/errors';
import { COLLEAGUE_COLUMNS, findColleague } from './colleagues';

/** A thread as one of its members sees it. It has no row until its first message. */
export type Conversation = Pick<Thread, 'id' | 'kind' | 'person' | 'memberIds'>;

/** The threads of the person `$1`. Team threads come from who supervises whom, so they follow the team. */
export const CONVERSATIONS = `
  select mine.id, mine.kind, mine."memberIds", to_json(person) as person
  from (
    select id, kind, case when starter_id = $1 then other_id else starter_id end as person_id,
      array(select distinct unnest(array[starter_id, other_id])) as "memberIds"
    from threads where kind = 'direct' and (starter_id = $1 or other_id = $1)
    union all
    select head.id, 'team', head.id,
      array(select m.id from users m where m.active and (m.id = head.id or m.supervisor_id = head.id))
    from users me join users head on head.id in (me.id, me.supervisor_id)
    where me.id = $1
      and (head.role = 'supervisor' or exists (select from users m where m.supervisor_id = head.id))
  ) mine, lateral (select ${COLLEAGUE_COLUMNS} from users u where u.id = mine.person_id) person`;

const CONVERSATION = prepared(`${CONVERSATIONS} where mine.id = $2`);

export function directConversation(userId: string, person: Colleague): Conversation {
  const memberIds = [...new Set([userId, person.id])];
  return { id: directThreadId(userId, person.id), kind: 'direct', person, memberIds };
}

/** With `recipientId`, also finds the direct thread that the two have yet to start. */
export async function findConversation(
  ctx: Context,
  user: User,
  { threadId, recipientId }: { threadId: string; recipientId?: string },
): Promise<Conversation> {
  const started = await ctx.db.first<Conversation>(CONVERSATION, [user.id, threadId]);
  if (started) return started;
  const namesThread = recipientId && directThreadId(user.id, recipientId) === threadId;
  const recipient = namesThread && (await findColleague(ctx, user, recipientId));
  if (!recipient) throw notFound('thread');
  return directConversation(user.id, recipient);
}
