import { splitHours } from '@shiftlark/core/payroll/hours';
import { needPayrollIds, type Layout, type PayrollPerson } from './layout';

function namesakes(people: PayrollPerson[]): PayrollPerson[] {
  const nameOf = (person: PayrollPerson): string => person.displayName.toLowerCase();
  const seen = new Set<string>();
  const shared = new Set<string>();
  for (const name of people.map(nameOf)) (seen.has(name) ? shared : seen).add(name);
  return people.filter((person) => shared.has(nameOf(person)));
}

export const gusto: Layout = {
  header: [
    'last_name',
    'first_name',
    'title',
    'gusto_employee_id',
    'regular_hours',
    'overtime_hours',
    'double_overtime_hours',
  ],
  hourColumns: ['regular_hours', 'overtime_hours'],
  fileName: ({ from, to }) => `gusto-${from}-to-${to}.csv`,
  refusal: ({ people }) =>
    needPayrollIds(namesakes(people), 'Gusto cannot tell people of the same name apart.'),
  rows({ lastName, firstName, payrollId }, lines, { workspace }) {
    const { regular, overtime } = splitHours(lines, workspace.overtimeThresholdMinutes);
    // A blank leaves what was entered in Gusto as it is, where a zero would overwrite it.
    return [[lastName, firstName, null, payrollId, regular, overtime, null]];
  },
};
