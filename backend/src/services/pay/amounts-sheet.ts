import { IMPORT_COLUMNS } from '@shiftlark/core/imports/columns';
import type { Column } from '@shiftlark/core/imports/types';
import type { Currency } from '@shiftlark/core/pay/currencies';
import { sumAmounts } from '@shiftlark/core/pay/money';
import { tooManyDecimals } from '@shiftlark/core/pay/schemas';
import { amountReader, type AmountFault } from '@shiftlark/core/pay/typed-amount';
import type { Amount } from '@shiftlark/core/pay/types';
import { Problems, quote } from '../../tables/problems';
import { readTable } from '../../tables/table';
import { paced } from '../chunks';

interface AmountsRow {
  row: number;
  payrollId: string;
  gross: Amount;
  net: Amount;
}

const PAYROLL_ID_HEADERS = IMPORT_COLUMNS.people.flatMap(({ name, synonyms }) =>
  name === 'payroll id' ? synonyms : [],
);

function columnsIn({ code }: Currency): Column<'payroll id' | 'gross' | 'net' | 'currency'>[] {
  const headersOf = (figure: string): string[] =>
    [
      figure,
      `${figure} pay`,
      `${figure} amount`,
      `${figure} wages`,
      `total ${figure}`,
      `total ${figure} pay`,
    ].flatMap((header) => [header, `${header} ${code}`]);
  return [
    { name: 'payroll id', required: true, synonyms: [...PAYROLL_ID_HEADERS, 'ref', 'reference', 'id'] },
    { name: 'gross', required: true, synonyms: [...headersOf('gross'), 'gross earnings'] },
    { name: 'net', required: true, synonyms: [...headersOf('net'), 'take home pay', 'take home'] },
    { name: 'currency', required: false, synonyms: [] },
  ];
}

/** A report's "Total" or "Printed on 3 June". If it was a person after all, their PDF is named as unmatched. */
function isFooter({
  'payroll id': label,
  gross,
  net,
}: Record<'payroll id' | 'gross' | 'net', string>): boolean {
  return /^((grand|sub|company)[ -]?)?totals?\b/i.test(label) || (!gross && !net && label.includes(' '));
}

/** The word "Total" may stand in a column that is not read. */
function withoutSumRow(rows: AmountsRow[]): AmountsRow[] {
  const [above, last] = [rows.slice(0, -1), rows.at(-1)];
  return last?.payrollId === '' && last.gross === sumAmounts(above.map(({ gross }) => gross)) ? above : rows;
}

/** Any amount that cannot be read exactly stops the whole sheet, with its row and column. */
export async function readAmounts(path: string, currency: Currency): Promise<AmountsRow[]> {
  const problems = new Problems();
  const table = (await readTable(path, columnsIn(currency), problems)).rows.filter(
    ({ cells }) => !isFooter(cells),
  );
  const read = amountReader(
    currency,
    table.flatMap(({ cells }) => [cells.gross, cells.net]),
  );
  const advice: Record<AmountFault, string> = {
    not_an_amount: `This is not an amount in ${currency.code}. Write it as 1234.50.`,
    ambiguous: 'Its mark could divide thousands or decimals. Write it without a thousands mark, as 1234.00.',
    too_many_decimals: tooManyDecimals(currency),
  };

  const rows: AmountsRow[] = [];
  for await (const { row, cells } of paced(table)) {
    const [gross, net] = (['gross', 'net'] as const).map((column) => {
      const text = cells[column];
      const reading = read(text);
      if ('amount' in reading) return reading.amount;
      return problems.add(
        row,
        column,
        text ? `${quote(text)}: ${advice[reading.fault]}` : 'This is required.',
      );
    });
    if (cells.currency && cells.currency.toUpperCase() !== currency.code) {
      problems.add(
        row,
        'currency',
        `${quote(cells.currency)} is not ${currency.code}. Upload each currency on its own.`,
      );
    }
    if (gross && net) rows.push({ row, payrollId: cells['payroll id'], gross, net });
  }
  problems.stopIfAny();
  return withoutSumRow(rows);
}
