import { splitHours } from '@shiftlark/core/payroll/hours';
import { needPayrollIds, type Layout } from './layout';

export const adp: Layout = {
  header: ['Co Code', 'Batch ID', 'File #', 'Reg Hours', 'O/T hours'],
  hourColumns: ['Reg Hours', 'O/T hours'],
  // Workforce Now knows a paydata file by this name.
  fileName: ({ workspace }) => `PR${(workspace.adpCompanyCode ?? '').padEnd(3, '_')}EPI.csv`,
  refusal: ({ workspace, people }) =>
    workspace.adpCompanyCode
      ? needPayrollIds(people, 'ADP knows people only by their file number.')
      : { code: 'no_adp_company_code', message: 'ADP needs your company code. Add it in Settings.' },
  rows({ payrollId }, lines, { workspace, from }) {
    const { regular, overtime } = splitHours(lines, workspace.overtimeThresholdMinutes);
    return [[workspace.adpCompanyCode, from.replaceAll('-', ''), payrollId, regular, overtime]];
  },
};
