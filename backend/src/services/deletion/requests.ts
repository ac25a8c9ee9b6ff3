import type { DeletionCase, DeletionRequest } from '@shiftlark/core/deletion/types';
import { flag, instant, uuid } from '@shiftlark/core/fields';
import type { Page } from '@shiftlark/core/http';
import { object } from 'yup';
import type { Context } from '../../context';
import { releasingFiles } from '../../files/removal';
import { conflict, notFound } from '../../http/errors';
import { readCursor, toPage, type PageQuery } from '../../http/paging';
import type { Caller } from '../../http/route';
import type { Written } from '../../http/written';
import { readUnapprovedHours } from '../attendance/erasure';
import { lockLedgers } from '../attendance/ledger-write';
import { erasePerson } from './erase-person';

type CaseRow = Omit<DeletionCase, 'waitsFor'>;

const REQUEST_COLUMNS = `r.id, r.user_id as "userId", r.created_at as "createdAt",
  case when r.completed_at is null then 'pending' else 'done' end as status`;

const SELECT_CASES = `
  select ${REQUEST_COLUMNS}, r.completed_at as "completedAt", u.display_name as "displayName", u.payroll_id as "payrollId"
  from deletion_requests r join users u on u.id = r.user_id where r.workspace_id = $1`;

const cursorSchema = object({ done: flag(), createdAt: instant(), id: uuid() });

export function listOwnRequests(ctx: Context, userId: string): Promise<DeletionRequest[]> {
  return ctx.db.rows<DeletionRequest>(
    `select ${REQUEST_COLUMNS} from deletion_requests r where user_id = $1`,
    [userId],
  );
}

/** A person has one request. Asking again from another phone gives it under the new id, which is that phone's receipt. */
export async function requestDeletion(
  ctx: Context,
  user: Caller,
  id: string,
): Promise<Written<DeletionRequest>> {
  const inserted = await ctx.db.run(
    'insert into deletion_requests (id, workspace_id, user_id, created_at) values ($1, $2, $3, $4) on conflict do nothing',
    [id, user.workspaceId, user.id, ctx.now()],
  );
  const [request] = await listOwnRequests(ctx, user.id);
  if (!request) throw notFound('deletion request');
  ctx.live.changed({ users: [user.id], adminsOf: user.workspaceId }, 'deletion_request', request.id);
  return { result: { ...request, id }, isNew: inserted > 0 };
}

async function toCase(ctx: Context, row: CaseRow): Promise<DeletionCase> {
  const waitsFor =
    row.status === 'done' ? { weeks: [], undecided: 0 } : await readUnapprovedHours(ctx, row.userId);
  return { ...row, waitsFor };
}

/** The pending ones first, and the oldest of those at the top. */
export async function listDeletionCases(
  ctx: Context,
  workspaceId: string,
  query: PageQuery,
): Promise<Page<DeletionCase>> {
  const after = readCursor(query.cursor, cursorSchema);
  const rows = await ctx.db.rows<CaseRow>(
    `${SELECT_CASES} and ($2::boolean is null or (r.completed_at is not null, r.created_at, r.id) > ($2, $3, $4))
     order by r.completed_at is not null, r.created_at, r.id limit $5`,
    [workspaceId, after?.done, after?.createdAt, after?.id, query.limit + 1],
  );
  const page = toPage(rows, query.limit, ({ status, createdAt, id }) => ({
    done: status === 'done',
    createdAt,
    id,
  }));
  const items: DeletionCase[] = [];
  for (const row of page.items) items.push(await toCase(ctx, row));
  return { ...page, items };
}

async function checkHoursAreSettled(tx: Context, userId: string): Promise<void> {
  await lockLedgers(tx, [userId]);
  const { weeks, undecided } = await readUnapprovedHours(tx, userId);
  if (weeks[0]) throw conflict('unapproved_hours', `Approve this person’s week of ${weeks[0]} first.`);
  if (undecided > 0) throw conflict('unapproved_hours', 'Decide this person’s exceptions first.');
}

/** Completing a request that is already done changes nothing. */
export async function completeDeletion(ctx: Context, by: Caller, id: string): Promise<DeletionCase> {
  const values = [by.workspaceId, id];
  await releasingFiles(ctx, async (tx) => {
    const request = await tx.db.first<CaseRow>(`${SELECT_CASES} and r.id = $2 for update of r`, values);
    if (!request) throw notFound('deletion request');
    if (request.status === 'done') return [];

    await checkHoursAreSettled(tx, request.userId);
    await tx.db.run('update deletion_requests set completed_by = $2, completed_at = $3 where id = $1', [
      id,
      by.id,
      tx.now(),
    ]);
    tx.live.changed({ adminsOf: by.workspaceId }, 'deletion_request', id);
    return erasePerson(tx, by.workspaceId, request.userId);
  });
  return toCase(ctx, await ctx.db.one<CaseRow>(`${SELECT_CASES} and r.id = $2`, values));
}
