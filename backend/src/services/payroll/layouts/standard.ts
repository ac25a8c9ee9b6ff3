import { decimalHours, totalMinutes } from '@shiftlark/core/payroll/hours';
import type { Layout } from './layout';

export const standard: Layout = {
  header: ['payroll_id', 'first_name', 'last_name', 'email', 'minutes', 'hours'],
  hourColumns: ['hours'],
  fileName: ({ from, to }) => `payroll-${from}-to-${to}.csv`,
  rows({ payrollId, firstName, lastName, email }, lines) {
    const minutes = totalMinutes(lines);
    return [[payrollId, firstName, lastName, email, minutes, decimalHours(minutes)]];
  },
};
