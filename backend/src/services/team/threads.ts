import type { User } from '@shiftlark/core/account/types';
import { instant, uuid } from '@shiftlark/core/fields';
import type { Page } from '@shiftlark/core/http';
import { MAX_UNREAD_COUNT, previewOf } from '@shiftlark/core/team/threads';
import type { Thread } from '@shiftlark/core/team/types';
import { object } from 'yup';
import type { Context } from '../../context';
import { prepared } from '../../db/database';
import { readCursor, toPage, type PageQuery } from '../../http/paging';
import { CONVERSATIONS, findConversation } from './thread-access';

type ThreadRow = Omit<Thread, 'workspaceId' | 'lastMessage'> & {
  last: Parameters<typeof previewOf>[0] | null;
};

/** What the person `$1` has not read in a thread. */
function unreadIn(threadId: string): string {
  return `select from messages m where m.thread_id = ${threadId} and m.sender_id <> $1 and m.seq >
    (select coalesce(max(seq), 0) from thread_reads where thread_id = ${threadId} and user_id = $1)`;
}

const THREADS = prepared(`
  select c.*, last.sent_at as "lastMessageAt", coalesce(last.seq, 0) as "lastSeq", to_json(last) as last,
    (select count(*) from (${unreadIn('c.id')} order by m.seq desc limit ${MAX_UNREAD_COUNT}) unread)
      as "unreadCount"
  from (${CONVERSATIONS}) c
  left join lateral (
    select m.seq, m.sent_at, m.text, m.sender_id as "senderId", m.photo_id as "photoId",
      m.issue_id as "issueId", m.issue_step as "issueStep",
      (select display_name from users where id = m.sender_id) as "senderName"
    from messages m where m.thread_id = c.id order by m.seq desc limit 1
  ) last on true
  where $3::uuid is null
    or (coalesce(last.sent_at, '-infinity'), c.id) < (coalesce($2::timestamptz, '-infinity'), $3)
  order by last.sent_at desc nulls last, c.id desc limit $4`);

const threadCursor = object({ at: instant().nullable(), id: uuid() });

export async function listThreads(ctx: Context, user: User, query: PageQuery): Promise<Page<Thread>> {
  const after = readCursor(query.cursor, threadCursor);
  const rows = await ctx.db.rows<ThreadRow>(THREADS, [user.id, after?.at, after?.id, query.limit + 1]);
  const threads = rows.map(({ last, ...thread }) => ({
    ...thread,
    workspaceId: user.workspaceId,
    lastMessage: last && previewOf(last),
  }));
  return toPage(threads, query.limit, (last) => ({ at: last.lastMessageAt, id: last.id }));
}

/** A mark only ever moves forward, so a repeat or a late one changes nothing. */
export async function markThreadRead(ctx: Context, user: User, threadId: string, seq: number): Promise<void> {
  await findConversation(ctx, user, { threadId });
  await ctx.transaction(async (tx) => {
    const senders = await tx.db.rows<{ id: string }>(
      `with before as (
         select coalesce(max(seq), 0) as seq from thread_reads where user_id = $1 and thread_id = $2
       ), mark as (
         insert into thread_reads (user_id, thread_id, seq, read_at)
         select $1, t.id, least($3, t.last_seq), $4 from threads t, before
         where t.id = $2 and least($3, t.last_seq) > before.seq
         on conflict do nothing returning seq
       )
       select distinct m.sender_id as id from messages m, before, mark
       where m.thread_id = $2 and m.seq > before.seq and m.seq <= mark.seq`,
      [user.id, threadId, seq, tx.now()],
    );
    if (senders.length > 0) {
      tx.live.changed({ users: [user.id, ...senders.map(({ id }) => id)] }, 'thread', threadId);
    }
    const cleared = await tx.db.run(
      `update alerts set read = true
       where user_id = $1 and not read and type = 'message' and ref_id = $2::uuid::text
         and not exists (${unreadIn('$2')})`,
      [user.id, threadId],
    );
    if (cleared > 0) tx.live.changed({ users: [user.id] }, 'alert', null);
  });
}
