import { LIMITS } from '@shiftlark/core/limits';
import { currencyOf } from '@shiftlark/core/pay/currencies';
import { matchByPayrollId } from '@shiftlark/core/pay/matching';
import type { PayRun } from '@shiftlark/core/pay/schemas';
import type { BatchLine, BatchResult, Payee } from '@shiftlark/core/pay/types';
import type { Context } from '../../context';
import { invalid, tooLarge, unprocessable } from '../../http/errors';
import type { Caller, UploadedFile } from '../../http/route';
import { readAmounts } from './amounts-sheet';
import { issueDrafts, readIssued, repeats, type Draft } from './issuing';
import { faultOfPdf, sha256Of } from './pdf-file';

interface Batch {
  run: PayRun;
  sheet: UploadedFile;
  pdfs: UploadedFile[];
}

type Plan = Omit<BatchResult, 'issued'> & { drafts: Draft[] };

async function planBatch(ctx: Context, workspaceId: string, { run, sheet, pdfs }: Batch): Promise<Plan> {
  const rows = await readAmounts(sheet.path, currencyOf(run.currency));
  // Leavers too: a last payslip comes after the last day.
  const payees = await ctx.db.rows<Payee>(
    `select id as "userId", display_name as "displayName", payroll_id as "payrollId"
     from users where workspace_id = $1 and payroll_id is not null`,
    [workspaceId],
  );
  const { matches, unmatched } = matchByPayrollId(rows, pdfs, payees);
  const earlier = await readIssued(
    ctx,
    run,
    matches.map(({ payee }) => payee.userId),
  );

  const plan: Plan = { lines: [], drafts: [], unmatched };
  for (const {
    row: { row, gross, net },
    file,
    payee,
  } of matches) {
    const fault = await faultOfPdf(file);
    if (fault) {
      unmatched.push({ subject: file.name, message: fault.message });
      continue;
    }
    const draft = { userId: payee.userId, gross, net, file, sha256: await sha256Of(file) };
    const own = earlier.filter(({ userId }) => userId === payee.userId);
    const isRepeat = own.some((issued) => repeats(issued, run, draft));
    const standing: BatchLine['standing'] = isRepeat ? 'repeat' : own.length > 0 ? 'second' : 'first';
    plan.lines.push({ ...payee, row, gross, net, currency: run.currency, fileName: file.name, standing });
    if (!isRepeat) plan.drafts.push(draft);
  }
  return plan;
}

/** Anything unmatched stops the whole batch, unless the caller has seen it and says to go on without. */
export async function issueBatch(
  ctx: Context,
  by: Caller,
  batch: Batch,
  { dryRun, skipUnmatched }: { dryRun?: boolean; skipUnmatched?: boolean },
): Promise<BatchResult> {
  if (batch.pdfs.length === 0) throw invalid({ files: 'Attach at least one PDF.' });
  if (batch.sheet.size > LIMITS.importBytes) throw tooLarge('The sheet of amounts is too large.');
  const { drafts, ...preview } = await planBatch(ctx, by.workspaceId, batch);
  if (dryRun) return { ...preview, issued: 0 };

  const [first] = preview.unmatched;
  if (first && !skipUnmatched) {
    const advice = 'A dry run lists all that is unmatched, and skipUnmatched=true issues the rest.';
    throw unprocessable('unmatched', `Nothing was issued. ${first.subject}: ${first.message} ${advice}`);
  }
  return { ...preview, issued: (await issueDrafts(ctx, by, batch.run, drafts)).length };
}
