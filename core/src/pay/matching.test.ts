import { expect, test } from 'vitest';
import { matchByPayrollId } from './matching';

function match(staff: string[], sheet: string[], names: string[]) {
  const { matches, unmatched } = matchByPayrollId(
    sheet.map((payrollId, index) => ({ row: index + 2, payrollId })),
    names.map((name) => ({ name })),
    staff.map((payrollId) => ({ payrollId, userId: payrollId, displayName: `Worker ${payrollId}` })),
  );
  return {
    paired: matches.map(({ payee, file }) => `${payee.userId}: ${file.name}`),
    leftOut: unmatched.map(({ subject }) => subject),
    reasons: unmatched.map(({ message }) => message),
  };
}

test('an id is found as whole words, whatever the case and the marks between them', () => {
  const ids = ['101', '1012', 'ab/7'];
  expect(match(ids, ids, ['1012.pdf', 'Payslip_101_March.PDF', 'AB-7 payslip.pdf'])).toMatchObject({
    paired: ['101: Payslip_101_March.PDF', '1012: 1012.pdf', 'ab/7: AB-7 payslip.pdf'],
    leftOut: [],
  });
});

test('a week number that is also a colleague’s id does not hand them someone else’s payslip', () => {
  expect(match(['7', '12'], ['12'], ['7 week 12.pdf'])).toMatchObject({
    paired: [],
    leftOut: ['Row 2', '7 week 12.pdf'],
  });
});

test('two files for one person, two rows for one, and ids that two people share are all left out', () => {
  expect(match(['101'], ['101'], ['101.pdf', '101 copy.pdf']).paired).toEqual([]);
  expect(match(['101'], ['101', '101'], ['101.pdf']).paired).toEqual([]);
  expect(match(['a-1', 'A/1'], ['a-1'], ['a-1.pdf']).paired).toEqual([]);
});

test('zeros that a spreadsheet dropped are pointed out, and not guessed', () => {
  const { paired, reasons } = match(['00101'], ['101'], ['00101.pdf']);
  expect(paired).toEqual([]);
  expect(reasons[0]).toContain('If it is “00101”, format the column as text');
});
