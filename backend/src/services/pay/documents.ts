import { integer, localDate } from '@shiftlark/core/fields';
import type { Page } from '@shiftlark/core/http';
import type { IssuedDocument, IssuedPage, PayDocument, PayKind, PayPeriod } from '@shiftlark/core/pay/types';
import { object } from 'yup';
import type { Context } from '../../context';
import { containing, fitsSearch } from '../../db/search';
import { releasingFiles } from '../../files/removal';
import { notFound } from '../../http/errors';
import { readCursor, toPage, type PageQuery } from '../../http/paging';
import type { Caller } from '../../http/route';

/** The select list for `pay_documents d`. */
export const DOCUMENT_COLUMNS = `d.id, d.user_id as "userId", d.kind, d.period_start as "periodStart",
  d.period_end as "periodEnd", d.gross, d.net, d.currency, d.file_key as "fileKey", d.issued_at as "issuedAt"`;

const cursorSchema = object({ periodEnd: localDate(), position: integer({ min: 0, max: 2 ** 31 - 1 }) });

interface DocumentQuery extends PageQuery, Partial<PayPeriod> {
  kind?: PayKind;
  userId?: string;
  search?: string;
}

/** The latest period first. */
export async function listDocuments(
  ctx: Context,
  workspaceId: string,
  query: DocumentQuery,
): Promise<Page<IssuedDocument>> {
  const after = readCursor(query.cursor, cursorSchema);
  const rows = await ctx.db.rows<IssuedDocument & { position: number }>(
    `select ${DOCUMENT_COLUMNS}, d.position, u.display_name as "displayName", u.payroll_id as "payrollId"
     from pay_documents d join users u on u.id = d.user_id
     where d.workspace_id = $1 and d.withdrawn_at is null
       and ($2::uuid is null or d.user_id = $2) and ($3::text is null or d.kind = $3)
       and ($4::date is null or d.period_start = $4) and ($5::date is null or d.period_end = $5)
       and ($6::text is null or ${fitsSearch('$6', 'u.display_name', 'u.payroll_id')})
       and ($7::date is null or (d.period_end, d.position) < ($7, $8))
     order by d.period_end desc, d.position desc limit $9`,
    [
      workspaceId,
      query.userId,
      query.kind,
      query.periodStart,
      query.periodEnd,
      query.search ? containing(query.search) : null,
      after?.periodEnd,
      after?.position,
      query.limit + 1,
    ],
  );
  const page = toPage(rows, query.limit, ({ periodEnd, position }) => ({ periodEnd, position }));
  return { ...page, items: page.items.map(({ position, ...document }) => document) };
}

export async function listIssued(
  ctx: Context,
  workspaceId: string,
  query: DocumentQuery,
): Promise<IssuedPage> {
  const [page, periods] = await Promise.all([
    listDocuments(ctx, workspaceId, query),
    ctx.db.rows<PayPeriod>(
      `select distinct period_end as "periodEnd", period_start as "periodStart" from pay_documents
       where workspace_id = $1 and withdrawn_at is null order by period_end desc, period_start desc limit 100`,
      [workspaceId],
    ),
  ]);
  return { ...page, periods };
}

/** A document is for its owner and the administrators. A supervisor never sees their team's. */
export async function getDocument(ctx: Context, reader: Caller, id: string): Promise<PayDocument> {
  const document = await ctx.db.first<PayDocument>(
    `select ${DOCUMENT_COLUMNS} from pay_documents d
     where d.id = $1 and d.workspace_id = $2 and d.withdrawn_at is null and (d.user_id = $3 or $4)`,
    [id, reader.workspaceId, reader.id, reader.isAdmin],
  );
  if (!document) throw notFound('pay document');
  return document;
}

/** Takes the documents back with their alerts and files. Gives how many were not withdrawn already. */
export async function withdrawDocuments(ctx: Context, by: Caller, ids: string[]): Promise<number> {
  const fileKeys = await releasingFiles(ctx, async (tx) => {
    const known = await tx.db.rows('select from pay_documents where workspace_id = $1 and id = any($2)', [
      by.workspaceId,
      ids,
    ]);
    if (known.length < new Set(ids).size) throw notFound('pay document');

    const withdrawn = await tx.db.rows<PayDocument>(
      `update pay_documents d set withdrawn_by = $2, withdrawn_at = $3
       where id = any($1) and withdrawn_at is null returning ${DOCUMENT_COLUMNS}`,
      [ids, by.id, tx.now()],
    );
    const users = withdrawn.map(({ userId }) => userId);
    await tx.db.run(`delete from alerts where user_id = any($1) and type = 'pay_doc' and ref_id = any($2)`, [
      users,
      ids,
    ]);
    tx.live.changed({ users, adminsOf: by.workspaceId }, 'pay_document', null);
    tx.live.changed({ users }, 'alert', null);
    return withdrawn.map(({ fileKey }) => fileKey);
  });
  return fileKeys.length;
}
