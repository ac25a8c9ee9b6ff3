import { LIMITS } from '../limits';
import type { Payee, Unmatched } from './types';

interface SheetRow {
  row: number;
  payrollId: string;
}

interface Matching<Row, File> {
  matches: { row: Row; file: File; payee: Payee }[];
  unmatched: Unmatched[];
}

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** A file's name cannot hold every mark that an id can, so only the words count. Leading zeros are part of a word. */
const keyOf = (payrollId: string | null): string => wordsOf(payrollId ?? '').join('-');

const withoutZeros = (key: string): string => key.replace(/^0+/, '');

function groupBy<Item>(items: readonly Item[], keysOf: (item: Item) => string[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item).filter(Boolean)) {
      const group = groups.get(key) ?? [];
      group.push(item);
      groups.set(key, group);
    }
  }
  return groups;
}

/** The ids that stand in a file's name as whole words: "101" is in "payslip_101.pdf", and not in "1012.pdf". */
function keysIn(fileName: string, known: ReadonlySet<string>): string[] {
  const words = wordsOf(fileName.replace(/\.pdf$/i, ''));
  if (known.has(words.join('-'))) return [words.join('-')];
  const found = new Set<string>();
  for (const start of words.keys()) {
    for (let end = start + 1, run = ''; end <= words.length && run.length < LIMITS.payrollId.max; end++) {
      run = words.slice(start, end).join('-');
      if (known.has(run)) found.add(run);
    }
  }
  return [...found];
}

/**
 * Pairs each row of a sheet with the one file that has its payroll id in its name. Everyone's ids are looked for,
 * on the sheet or not, so that "7 week 12.pdf" is not taken for number 12's payslip.
 */
export function matchByPayrollId<Row extends SheetRow, File extends { name: string }>(
  rows: readonly Row[],
  files: readonly File[],
  payees: readonly Payee[],
): Matching<Row, File> {
  const payeesBy = groupBy(payees, ({ payrollId }) => [keyOf(payrollId)]);
  const payeesByBareId = groupBy(payees, ({ payrollId }) => [withoutZeros(keyOf(payrollId))]);
  const rowsBy = groupBy(rows, ({ payrollId }) => [keyOf(payrollId)]);
  const known = new Set([...payeesBy.keys(), ...rowsBy.keys()]);
  const named = files.map((file) => ({ file, keys: keysIn(file.name, known) }));
  const filesBy = groupBy(named, ({ keys }) => keys);

  function matchRow(row: Row): Matching<Row, File>['matches'][number] | string {
    const key = keyOf(row.payrollId);
    const id = `payroll ID “${row.payrollId.slice(0, LIMITS.payrollId.max)}”`;
    const [payee, otherPayee] = payeesBy.get(key) ?? [];
    const [candidate, otherFile] = filesBy.get(key) ?? [];
    const padded = payeesByBareId.get(withoutZeros(key))?.[0]?.payrollId;
    if (!key) return 'It has no payroll ID.';
    if (!payee && padded)
      return `Nobody has the ${id}. If it is “${padded}”, format the column as text to keep its zeros.`;
    if (!payee) return `Nobody has the ${id}.`;
    if (otherPayee) return `The ${id} fits both ${payee.displayName} and ${otherPayee.displayName}.`;
    if (rowsBy.get(key)?.length !== 1) return `${payee.displayName} has more than one row.`;
    if (!candidate) return `No file for ${payee.displayName} has the ${id} in its name.`;
    if (otherFile) return `More than one file fits ${payee.displayName}.`;
    if (candidate.keys.length > 1) return `The file for ${payee.displayName} could also be someone else’s.`;
    return { row, payee, file: candidate.file };
  }

  function whyUnused([key, otherKey]: string[]): string {
    if (!key) return 'Its name holds nobody’s payroll ID.';
    if (otherKey) return `Its name holds more than one payroll ID: “${key}” and “${otherKey}”.`;
    if (filesBy.get(key)?.length !== 1) return `Another file also has “${key}” in its name.`;
    return rowsBy.has(key) ? `The row for “${key}” is left out.` : `The sheet has no row for “${key}”.`;
  }

  const matching: Matching<Row, File> = { matches: [], unmatched: [] };
  for (const row of rows) {
    const result = matchRow(row);
    if (typeof result === 'string') matching.unmatched.push({ subject: `Row ${row.row}`, message: result });
    else matching.matches.push(result);
  }
  const used = new Set(matching.matches.map(({ file }) => file));
  for (const { file, keys } of named) {
    if (!used.has(file)) matching.unmatched.push({ subject: file.name, message: whyUnused(keys) });
  }
  return matching;
}
