import type { User } from '@shiftlark/core/account/types';
import { flag } from '@shiftlark/core/fields';
import type { Page } from '@shiftlark/core/http';
import { ordinal } from '@shiftlark/core/team/schemas';
import type { Issue } from '@shiftlark/core/team/types';
import { object } from 'yup';
import type { Context } from '../../context';
import { readCursor, toPage, type PageQuery } from '../../http/paging';
import { checkSeesShift, viewer } from '../rota/shift-access';
import { photosById } from './photos';

type IssueRow = Omit<Issue, 'photos'> & { position: number };

const ISSUES = `
  select i.id, i.shift_id as "shiftId", i.site_id as "siteId", site.name as "siteName", i.user_id as "userId",
    reporter.display_name as "reporterName", i.recipient_id as "recipientId", i.thread_id as "threadId",
    i.category, i.description, i.photo_ids as "photoIds", i.status, i.created_at as "createdAt",
    i.device_at as "deviceAt", i.position
  from issues i join sites site on site.id = i.site_id join users reporter on reporter.id = i.user_id`;

/** True for whoever may acknowledge and resolve the issue `i`. Its values come from `viewer`. */
export const HANDLES_ISSUE =
  '(i.workspace_id = $2 and ($3 or i.recipient_id = $1 or reporter.supervisor_id = $1))';

async function withPhotos(ctx: Context, rows: IssueRow[]): Promise<Issue[]> {
  const named = await photosById(
    ctx,
    rows.flatMap((row) => row.photoIds),
  );
  return rows.map(({ position: _position, ...issue }) => ({
    ...issue,
    photos: issue.photoIds
      .flatMap((id) => named.get(id) ?? [])
      .filter((photo) => photo.userId === issue.userId && photo.shiftId === issue.shiftId),
  }));
}

/** The caller has checked who may see them. */
export async function issuesById(ctx: Context, ids: string[]): Promise<Map<string, Issue>> {
  if (ids.length === 0) return new Map();
  const issues = await withPhotos(ctx, await ctx.db.rows(`${ISSUES} where i.id = any($1)`, [ids]));
  return new Map(issues.map((issue) => [issue.id, issue]));
}

const issueCursor = object({ unresolved: flag(), position: ordinal });

/**
 * The issues that the caller reported or handles or, with `shiftId`, all that its crew reported. The resolved
 * ones come last, and each group is newest first.
 */
export async function listIssues(
  ctx: Context,
  user: User,
  { shiftId, unresolved = false, cursor, limit }: PageQuery & { shiftId?: string; unresolved?: boolean },
): Promise<Page<Issue>> {
  if (shiftId) await checkSeesShift(ctx, user, shiftId);
  const after = readCursor(cursor, issueCursor);
  const rows = await ctx.db.rows<IssueRow>(
    `${ISSUES}
     where i.workspace_id = $2 and (i.shift_id = $4 or ($4 is null and (i.user_id = $1 or ${HANDLES_ISSUE})))
       and (not $5 or i.status <> 'resolved')
       and ($7::integer is null or (i.status <> 'resolved', i.position) < ($6, $7))
     order by i.status <> 'resolved' desc, i.position desc limit $8`,
    [...viewer(user), shiftId, unresolved, after?.unresolved, after?.position, limit + 1],
  );
  const page = toPage(rows, limit, ({ status, position }) => ({
    unresolved: status !== 'resolved',
    position,
  }));
  return { ...page, items: await withPhotos(ctx, page.items) };
}
