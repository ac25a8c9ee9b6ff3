import type { PayrollLayout } from '@shiftlark/core/payroll/types';
import type { LocalDate } from '@shiftlark/core/time/types';
import { parse } from 'csv-parse/sync';
import { succeed, type Client } from './client';

/** A payroll file's rows, by column. */
export async function payrollRows(
  office: Client,
  layout: PayrollLayout,
  from: LocalDate,
  to = from,
): Promise<Record<string, string>[]> {
  const csv = await succeed(
    office.get<string>(`/employer/payroll-export?from=${from}&to=${to}&layout=${layout}`),
  );
  return parse(csv, { columns: true });
}
