import { payrollSchema, type PayrollRequest } from '@shiftlark/core/payroll/schemas';
import type { PayrollLayout, PayrollSummary } from '@shiftlark/core/payroll/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { get } from './client';
import { download } from './download';

/** Without a byte-order mark, Excel garbles accents. */
const OPENED_IN_EXCEL: PayrollLayout[] = ['standard', 'detailed'];

export function usePayrollSummary(request: PayrollRequest): UseQueryResult<PayrollSummary> {
  return useQuery({
    queryKey: ['payroll', request],
    queryFn: () => get<PayrollSummary>('/employer/payroll-export/summary', request),
    enabled: payrollSchema.isValidSync(request),
    meta: { shows: ['timesheet', 'exception', 'person', 'workspace'] },
  });
}

export function downloadPayroll(request: PayrollRequest): Promise<void> {
  return download('/employer/payroll-export', { ...request, bom: OPENED_IN_EXCEL.includes(request.layout) });
}
