import type { User } from '@shiftlark/core/account/types';
import { movesForward } from '@shiftlark/core/team/issues';
import type { IssueReport, IssueStatusChange } from '@shiftlark/core/team/schemas';
import type { Issue } from '@shiftlark/core/team/types';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import type { Written } from '../../http/written';
import { findOwnShift, shiftWatchers, viewer } from '../rota/shift-access';
import { findIssueRecipient } from './colleagues';
import { HANDLES_ISSUE, issuesById } from './issues';
import { appendMessage, startThread } from './message-writes';
import { takeTurn } from './take-turn';
import { directConversation } from './thread-access';

async function getIssue(ctx: Context, id: string): Promise<Issue> {
  const issue = (await issuesById(ctx, [id])).get(id);
  if (!issue) throw notFound('issue');
  return issue;
}

/** Puts the report, or a step that it has taken, into its thread, and tells everyone who sees the issue. */
async function publish(tx: Context, user: User, issue: Issue, step?: IssueStatusChange): Promise<void> {
  const memberIds = [...new Set([issue.userId, issue.recipientId])];
  const appended = await appendMessage(
    tx,
    user,
    { id: issue.threadId, memberIds },
    {
      id: step?.id ?? issue.id,
      text: step ? '' : issue.description,
      photoId: null,
      issueId: issue.id,
      issueStep: step?.status ?? null,
      deviceAt: step ? tx.now().toISOString() : issue.deviceAt,
    },
  );
  // The id is already another message's.
  if (!appended) throw notFound('issue');
  const users = [...memberIds, ...(await shiftWatchers(tx, issue.shiftId))];
  tx.live.changed({ users, adminsOf: user.workspaceId }, 'issue', issue.id);
}

export function reportIssue(ctx: Context, user: User, report: IssueReport): Promise<Written<Issue>> {
  return ctx.transaction(async (tx) => {
    const { siteId } = await findOwnShift(tx, user, report.shiftId);
    await takeTurn(tx, report.shiftId);
    const repeat = (await issuesById(tx, [report.id])).get(report.id);
    if (repeat?.userId === user.id) return { result: repeat, isNew: false };

    const thread = directConversation(user.id, await findIssueRecipient(tx, user));
    await startThread(tx, user, thread);
    const inserted = await tx.db.run(
      `insert into issues (id, workspace_id, shift_id, site_id, user_id, recipient_id, thread_id, category,
         description, photo_ids, created_at, device_at)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12) on conflict do nothing`,
      [
        report.id,
        user.workspaceId,
        report.shiftId,
        siteId,
        user.id,
        thread.person.id,
        thread.id,
        report.category,
        report.description,
        [...new Set(report.photoIds)],
        tx.now(),
        report.deviceAt,
      ],
    );
    if (inserted === 0) throw notFound('issue');
    const issue = await getIssue(tx, report.id);
    await publish(tx, user, issue);
    return { result: issue, isNew: true };
  });
}

/** A step that the issue has already taken, or passed, changes nothing. */
export function advanceIssue(
  ctx: Context,
  user: User,
  issueId: string,
  step: IssueStatusChange,
): Promise<Written<{ id: string; issue: Issue }>> {
  return ctx.transaction(async (tx) => {
    const handled = await tx.db.first(
      `select from issues i join users reporter on reporter.id = i.user_id
       where i.id = $4 and ${HANDLES_ISSUE} for no key update of i`,
      [...viewer(user), issueId],
    );
    if (!handled) throw notFound('issue');
    const issue = await getIssue(tx, issueId);
    if (!movesForward(issue.status, step.status)) return { result: { id: step.id, issue }, isNew: false };

    await tx.db.run('update issues set status = $2 where id = $1', [issueId, step.status]);
    await publish(tx, user, issue, step);
    return { result: { id: step.id, issue: { ...issue, status: step.status } }, isNew: true };
  });
}
