import { decimalHours } from '@shiftlark/core/payroll/hours';
import { localDateOf, localTimeOf } from '@shiftlark/core/time/zone';
import type { Layout } from './layout';

/** A row for each shift and adjustment, for billing clients. */
export const detailed: Layout = {
  header: [
    'payroll_id',
    'first_name',
    'last_name',
    'email',
    'date',
    'planned_start',
    'planned_end',
    'site',
    'kind',
    'minutes',
    'hours',
    'worked_week',
    'paid_week',
    'site_id',
    'shift_id',
  ],
  hourColumns: ['hours'],
  fileName: ({ from, to }) => `shifts-${from}-to-${to}.csv`,
  rows: ({ payrollId, firstName, lastName, email }, lines, { workspace: { timezone } }) =>
    lines.map((line) => [
      payrollId,
      firstName,
      lastName,
      email,
      localDateOf(line.start, timezone),
      localTimeOf(line.start, timezone),
      localTimeOf(line.end, timezone),
      line.siteName,
      line.weekMinutesBefore === null ? 'shift' : 'adjustment',
      line.minutes,
      decimalHours(line.minutes),
      line.workedWeek,
      line.paidWeek,
      line.siteId,
      line.shiftId,
    ]),
};
