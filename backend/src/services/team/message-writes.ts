import type { User } from '@shiftlark/core/account/types';
import type { NewMessage } from '@shiftlark/core/team/schemas';
import { contentOf } from '@shiftlark/core/team/threads';
import type { Message } from '@shiftlark/core/team/types';
import type { Context } from '../../context';
import { conflict, notFound } from '../../http/errors';
import type { Written } from '../../http/written';
import { createAlerts } from '../alerts/create-alerts';
import { findSentMessage } from './messages';
import { takeTurn } from './take-turn';
import { findConversation, type Conversation } from './thread-access';

type Draft = Pick<Message, 'id' | 'text' | 'photoId' | 'issueId' | 'issueStep' | 'deviceAt'>;
type Destination = Pick<Conversation, 'id' | 'memberIds'>;

/** Gives the thread its row, unless it has one. */
export async function startThread(
  tx: Context,
  user: User,
  { id, kind, person }: Conversation,
): Promise<void> {
  await takeTurn(tx, id);
  await tx.db.run(
    `insert into threads (id, workspace_id, kind, starter_id, other_id) values ($1, $2, $3, $4, $5)
     on conflict do nothing`,
    [id, user.workspaceId, kind, kind === 'team' ? person.id : user.id, person.id],
  );
}

async function alertMembers(tx: Context, sender: User, thread: Destination, draft: Draft): Promise<void> {
  const userIds = thread.memberIds.filter((id) => id !== sender.id);
  // The new alert stands for the chatter before it, so a lively thread cannot bury a changed shift.
  await tx.db.run(
    `delete from alerts where user_id = any($1) and not read and type = 'message' and ref_id = $2
       and details ->> 'content' in ('text', 'photo')`,
    [userIds, thread.id],
  );
  const details = { senderId: sender.id, senderName: sender.displayName, content: contentOf(draft) };
  await createAlerts(
    tx,
    userIds.map((userId) => ({ userId, type: 'message', refId: thread.id, details })),
  );
}

/**
 * Gives the message the thread's next place. Writers take turns until their commit, so a reader never sees a
 * place before the ones below it. False when the id is already taken.
 */
export async function appendMessage(
  tx: Context,
  sender: User,
  thread: Destination,
  draft: Draft,
): Promise<boolean> {
  await takeTurn(tx, thread.id);
  const appended = await tx.db.run(
    `with message as (
       insert into messages (thread_id, seq, id, sender_id, text, photo_id, issue_id, issue_step, sent_at, device_at)
       select id, last_seq + 1, $2, $3, $4, $5, $6, $7, $8, $9 from threads where id = $1
       on conflict (id) do nothing returning seq
     )
     update threads set last_seq = message.seq from message where id = $1`,
    [
      thread.id,
      draft.id,
      sender.id,
      draft.text,
      draft.photoId,
      draft.issueId,
      draft.issueStep,
      tx.now(),
      draft.deviceAt,
    ],
  );
  if (appended === 0) return false;
  await alertMembers(tx, sender, thread, draft);
  tx.live.changed({ users: thread.memberIds }, 'thread', thread.id);
  return true;
}

export async function sendMessage(
  ctx: Context,
  user: User,
  { photoId = null, ...sent }: NewMessage,
): Promise<Written<Message>> {
  const repeat = await findSentMessage(ctx, user, sent.id);
  if (repeat) return { result: repeat, isNew: false };

  const thread = await findConversation(ctx, user, sent);
  if (thread.kind === 'direct' && !thread.person.active) {
    throw conflict('recipient_left', 'This person no longer works here.');
  }
  const isNew = await ctx.transaction(async (tx) => {
    await startThread(tx, user, thread);
    return appendMessage(tx, user, thread, { ...sent, photoId, issueId: null, issueStep: null });
  });
  const message = await findSentMessage(ctx, user, sent.id);
  if (!message) throw notFound('message');
  return { result: message, isNew };
}
