import type { User } from '@shiftlark/core/account/types';
import type { Page } from '@shiftlark/core/http';
import { ordinal } from '@shiftlark/core/team/schemas';
import type { Message } from '@shiftlark/core/team/types';
import type { Instant } from '@shiftlark/core/time/types';
import type { Context } from '../../context';
import { prepared } from '../../db/database';
import { readCursor, toPage, type PageQuery } from '../../http/paging';
import { issuesById } from './issues';
import { photosById } from './photos';
import { findConversation } from './thread-access';

type MessageRow = Omit<Message, 'photo' | 'issue' | 'readBy'>;

interface ReadMark {
  userId: string;
  seq: number;
  readAt: Instant;
}

const MESSAGES = `
  select m.id, m.thread_id as "threadId", m.seq, m.sender_id as "senderId", m.text, m.photo_id as "photoId",
    m.issue_id as "issueId", m.issue_step as "issueStep", m.sent_at as "sentAt", m.device_at as "deviceAt",
    (select display_name from users where id = m.sender_id) as "senderName"
  from messages m`;

const PAGE = prepared(
  `${MESSAGES} where m.thread_id = $1 and m.seq < coalesce($2, 2147483647) order by m.seq desc limit $3`,
);

/** Each member's marks from the page's oldest message up to their first one that covers its newest. */
const MARKS = prepared(`
  select mark.user_id as "userId", mark.seq, mark.read_at as "readAt"
  from unnest($2::uuid[]) member(id), lateral (
    (select * from thread_reads where thread_id = $1 and user_id = member.id and seq >= $3 and seq < $4)
    union all
    (select * from thread_reads where thread_id = $1 and user_id = member.id and seq >= $4 order by seq limit 1)
  ) mark
  order by mark.seq`);

function readersOf(message: MessageRow, marks: ReadMark[], viewerId: string): Message['readBy'] {
  const readBy: Message['readBy'] = {};
  for (const { userId, seq, readAt } of marks) {
    const isTold = userId !== message.senderId && (viewerId === message.senderId || viewerId === userId);
    if (isTold && seq >= message.seq) readBy[userId] ??= readAt;
  }
  return readBy;
}

/** Takes rows of one thread, newest first. */
async function complete(
  ctx: Context,
  user: User,
  rows: MessageRow[],
  memberIds: string[],
): Promise<Message[]> {
  const [newest] = rows;
  if (!newest) return [];
  const [marks, photos, issues] = await Promise.all([
    ctx.db.rows<ReadMark>(MARKS, [newest.threadId, memberIds, rows.at(-1)?.seq, newest.seq]),
    photosById(
      ctx,
      rows.flatMap((row) => row.photoId ?? []),
    ),
    issuesById(
      ctx,
      rows.flatMap((row) => row.issueId ?? []),
    ),
  ]);
  return rows.map((row) => {
    const photo = photos.get(row.photoId ?? '');
    return {
      ...row,
      photo: photo?.userId === row.senderId && photo.threadId === row.threadId ? photo : null,
      issue: issues.get(row.issueId ?? '') ?? null,
      readBy: readersOf(row, marks, user.id),
    };
  });
}

export async function listMessages(
  ctx: Context,
  user: User,
  threadId: string,
  { cursor, limit, recipientId }: PageQuery & { recipientId?: string },
): Promise<Page<Message>> {
  const { memberIds } = await findConversation(ctx, user, { threadId, recipientId });
  const rows = await ctx.db.rows<MessageRow>(PAGE, [threadId, readCursor(cursor, ordinal), limit + 1]);
  const page = toPage(rows, limit, (oldest) => oldest.seq);
  return { ...page, items: await complete(ctx, user, page.items, memberIds) };
}

/** A receipt for the sender, who may have left the thread since, so it names no reader. */
export async function findSentMessage(ctx: Context, user: User, id: string): Promise<Message | undefined> {
  const rows = await ctx.db.rows<MessageRow>(`${MESSAGES} where m.id = $1 and m.sender_id = $2`, [
    id,
    user.id,
  ]);
  return (await complete(ctx, user, rows, []))[0];
}
