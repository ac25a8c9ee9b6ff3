import type { WorkspaceSettings } from '@shiftlark/core/account/employer-types';
import type { User } from '@shiftlark/core/account/types';
import type { PayLine, PayrollRefusal } from '@shiftlark/core/payroll/types';
import type { Period } from '@shiftlark/core/time/period';
import type { LocalDate } from '@shiftlark/core/time/types';
import { nameAFew } from '@shiftlark/core/words';

export type PayrollPerson = Pick<
  User,
  'id' | 'payrollId' | 'firstName' | 'lastName' | 'displayName' | 'email'
>;

export interface PayrollRun extends Period {
  workspace: WorkspaceSettings;
  weeks: LocalDate[];
  /** Everyone with an approved line in those weeks, and the sum of their lines. */
  people: (PayrollPerson & { minutes: number })[];
}

/** Give a figure as a number: text that starts with a minus sign is escaped as a formula. */
type Cell = string | number | null;

export interface Layout {
  header: string[];
  /** The columns that are written with two decimals. */
  hourColumns: string[];
  fileName(run: PayrollRun): string;
  refusal?(run: PayrollRun): PayrollRefusal | null;
  rows(person: PayrollPerson, lines: PayLine[], run: PayrollRun): Cell[][];
}

/** Refuses if any of these people has no payroll id. `why` is the message's first sentence. */
export function needPayrollIds(people: PayrollPerson[], why: string): PayrollRefusal | null {
  const lacking = people.filter((person) => !person.payrollId);
  if (lacking.length === 0) return null;
  const names = nameAFew(lacking.map((person) => person.displayName));
  return { code: 'no_payroll_id', message: `${why} Add a payroll ID for ${names}.` };
}
