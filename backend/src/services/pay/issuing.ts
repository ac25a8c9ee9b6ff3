import { currencyOf } from '@shiftlark/core/pay/currencies';
import { withDecimals } from '@shiftlark/core/pay/money';
import type { PayDocumentInput, PayRun } from '@shiftlark/core/pay/schemas';
import type { Amount, PayDocument } from '@shiftlark/core/pay/types';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { notFound, unprocessable } from '../../http/errors';
import type { Caller, UploadedFile } from '../../http/route';
import type { Written } from '../../http/written';
import { getPerson } from '../account/people-list';
import { createAlerts } from '../alerts/create-alerts';
import { DOCUMENT_COLUMNS } from './documents';
import { faultOfPdf, sha256Of } from './pdf-file';

/** Half of Node's threads for files, so that workers' photos still get through. */
const FILES_AT_ONCE = 2;

/** One person's document in a pay run, with amounts that have the currency's decimals. */
export interface Draft {
  userId: string;
  gross: Amount;
  net: Amount;
  file: UploadedFile;
  sha256: string;
}

type Issued = PayDocument & { sha256: string };

/** The documents that these people already have of the run's kind and period. */
export function readIssued(ctx: Context, run: PayRun, userIds: string[]): Promise<Issued[]> {
  return ctx.db.rows<Issued>(
    `select ${DOCUMENT_COLUMNS}, d.file_sha256 as sha256 from pay_documents d
     where user_id = any($1) and kind = $2 and period_start = $3 and period_end = $4 and withdrawn_at is null`,
    [userIds, run.kind, run.periodStart, run.periodEnd],
  );
}

export function repeats(issued: Issued, run: PayRun, draft: Draft): boolean {
  const fields = ['userId', 'sha256', 'gross', 'net'] as const;
  return issued.currency === run.currency && fields.every((field) => issued[field] === draft[field]);
}

/** Saves every file or none. */
async function saveFiles(ctx: Context, workspaceId: string, drafts: Draft[]): Promise<string[]> {
  const inTurn = pLimit(FILES_AT_ONCE);
  const saves = await Promise.allSettled(
    drafts.map(({ file }) => inTurn(() => ctx.files.save(workspaceId, file))),
  );
  const keys = saves.flatMap((save) => (save.status === 'fulfilled' ? save.value : []));
  const failure = saves.find((save) => save.status === 'rejected');
  if (!failure) return keys;
  await Promise.allSettled(keys.map((key) => ctx.files.remove(key)));
  throw failure.reason;
}

/** Issues the drafts together and alerts their people. Gives the new documents, which leaves out any repeat. */
export async function issueDrafts(
  ctx: Context,
  by: Caller,
  run: PayRun,
  drafts: Draft[],
): Promise<PayDocument[]> {
  const { kind, periodStart, periodEnd, currency } = run;
  const keys = await saveFiles(ctx, by.workspaceId, drafts);
  const records = drafts.map(({ file, ...draft }, index) => ({ ...draft, key: keys[index] }));

  const documents = await ctx.transaction(async (tx) => {
    const issued = await tx.db.rows<PayDocument>(
      `insert into pay_documents as d (workspace_id, issued_by, issued_at, kind, period_start, period_end, currency,
         user_id, gross, net, file_key, file_sha256)
       select $1, $2, $3, $4, $5, $6, $7, draft.*
       from json_to_recordset($8) as draft("userId" uuid, gross numeric, net numeric, key text, sha256 text)
       on conflict do nothing returning ${DOCUMENT_COLUMNS}`,
      // Lists show the last one issued first, and a run should read in the order of its sheet.
      [
        by.workspaceId,
        by.id,
        tx.now(),
        kind,
        periodStart,
        periodEnd,
        currency,
        JSON.stringify(records.toReversed()),
      ],
    );
    const details = { count: 1, kind, periodStart, periodEnd };
    await createAlerts(
      tx,
      issued.map(({ id, userId }) => ({ userId, type: 'pay_doc', refId: id, details })),
    );
    tx.live.changed(
      { users: issued.map(({ userId }) => userId), adminsOf: by.workspaceId },
      'pay_document',
      null,
    );
    return issued;
  });

  const used = new Set(documents.map(({ fileKey }) => fileKey));
  await Promise.allSettled(keys.filter((key) => !used.has(key)).map((key) => ctx.files.remove(key)));
  return documents;
}

export async function issueDocument(
  ctx: Context,
  by: Caller,
  { userId, gross, net, ...run }: PayDocumentInput,
  file: UploadedFile,
): Promise<Written<PayDocument>> {
  await getPerson(ctx, by.workspaceId, userId);
  const fault = await faultOfPdf(file);
  if (fault) throw unprocessable(fault.code, fault.message, { fields: { file: fault.message } });

  const { decimals } = currencyOf(run.currency);
  const amounts = { gross: withDecimals(gross, decimals), net: withDecimals(net, decimals) };
  const draft = { userId, ...amounts, file, sha256: await sha256Of(file) };
  const [created] = await issueDrafts(ctx, by, run, [draft]);
  if (created) return { result: created, isNew: true };

  const repeated = (await readIssued(ctx, run, [userId])).find((issued) => repeats(issued, run, draft));
  if (!repeated) throw notFound('pay document');
  const { sha256, ...document } = repeated;
  return { result: document, isNew: false };
}
