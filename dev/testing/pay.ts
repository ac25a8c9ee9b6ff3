import { buffer } from 'node:stream/consumers';
import type { PayDocument } from '@shiftlark/core/pay/types';
import PDFDocument from 'pdfkit';
import type { Client, Reply } from './client';

export const MAY_PAYSLIPS = {
  kind: 'payslip',
  periodStart: '2027-05-01',
  periodEnd: '2027-05-31',
  currency: 'GBP',
};

/** A PDF with one page for each text. */
export function pdfOf(pages: string[], userPassword?: string): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A4', autoFirstPage: false, userPassword });
  for (const text of pages) pdf.addPage().fontSize(40).text(text);
  pdf.end();
  return buffer(pdf);
}

/** Issues May's payslip, unless `fields` say otherwise. */
export async function issuePayslip(
  office: Client,
  person: { id: string },
  fields: Record<string, string> = {},
  content?: Buffer,
): Promise<Reply<PayDocument>> {
  return office.upload(
    '/employer/pay-documents',
    { ...MAY_PAYSLIPS, userId: person.id, gross: '1520.00', net: '1284.50', ...fields },
    { content: content ?? (await pdfOf(['Payslip'])), name: 'payslip.pdf' },
  );
}
