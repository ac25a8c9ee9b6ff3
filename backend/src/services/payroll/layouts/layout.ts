import type { WorkspaceSettings } from '@shiftlark/core/account/employer-types';
import type { User } from '@shiftlark/core/account/types';
import type { PayLine, PayrollRefusal } from '@shiftlark/core/payroll/types';
import type { Period } from '@shiftlark/core/time/period';
import type { LocalDate } from '@shiftlark/core/time/types';

const MOST_NAMES = 5;

export type Payee = Pick<User, 'id' | 'payrollId' | 'firstName' | 'lastName' | 'displayName' | 'email'>;

export interface PayRun extends Period {
  workspace: WorkspaceSettings;
  weeks: LocalDate[];
  /** Everyone with an approved line in those weeks, and the sum of their lines. */
  payees: (Payee & { minutes: number })[];
}

/** Give a figure as a number: text that starts with a minus sign is escaped as a formula. */
type Cell = string | number | null;

export interface Layout {
  header: string[];
  /** The columns that are written with two decimals. */
  hourColumns: string[];
  fileName(run: PayRun): string;
  refusal?(run: PayRun): PayrollRefusal | null;
  rows(payee: Payee, lines: PayLine[], run: PayRun): Cell[][];
}

/** Refuses if any of these people has no payroll id. `why` is the message's first sentence. */
export function needPayrollIds(payees: Payee[], why: string): PayrollRefusal | null {
  const lacking = payees.filter((payee) => !payee.payrollId);
  if (lacking.length === 0) return null;
  const names = lacking.slice(0, MOST_NAMES).map((payee) => payee.displayName);
  if (lacking.length > MOST_NAMES) names.push(`${lacking.length - MOST_NAMES} more`);
  return {
    code: 'no_payroll_id',
    message: `${why} Add a payroll ID for ${new Intl.ListFormat('en-GB').format(names)}.`,
  };
}
