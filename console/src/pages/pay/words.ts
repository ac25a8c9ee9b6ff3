import type { Payee, PayKind, PayPeriod } from '@shiftlark/core/pay/types';
import { formatDateRange } from '@shiftlark/core/time/format';

export const KIND_NAMES: Record<PayKind, { one: string; many: string }> = {
  payslip: { one: 'Payslip', many: 'Payslips' },
  summary: { one: 'Summary', many: 'Summaries' },
  receipt: { one: 'Receipt', many: 'Receipts' },
};

export const formatPeriod = ({ periodStart, periodEnd }: PayPeriod): string =>
  formatDateRange(periodStart, periodEnd);

export const payrollIdOf = ({ payrollId }: Pick<Payee, 'payrollId'>): string =>
  payrollId ? `Payroll ID ${payrollId}` : 'No payroll ID';
