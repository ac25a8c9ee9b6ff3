import type { Currency } from './currencies';
import { isAmount, withDecimals } from './money';
import type { Amount } from './types';

const LONGEST_AMOUNT = 40;
/** Whole digits, plain or in groups (of two as well, as in India), and then any decimals behind another mark. */
const NUMBER = /^(\d+|[1-9]\d{0,2}([ .,'’])(?:\d{2,3}\2)*\d{3})(?:(?!\2\d)[.,](\d+))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export type AmountFault = 'not_an_amount' | 'ambiguous' | 'too_many_decimals';

function symbolOf(currency: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string {
  const parts = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay }).formatToParts(
    0,
  );
  return parts.find(({ type }) => type === 'currency')?.value.toUpperCase() ?? currency;
}

/** The mark that groups thousands, if all the amounts that have pence or cents agree on the other one. */
function thousandsMarkOf(amounts: readonly string[]): string | undefined {
  const marks = new Set(amounts.flatMap((text) => /\d([.,])\d\d?(?![\d.,])/.exec(text)?.[1] ?? []));
  if (marks.size !== 1) return undefined;
  return marks.has('.') ? ',' : '.';
}

/**
 * Reads amounts as people and spreadsheets write them: "1234.5", "£1,234.50", "1.234,50 GBP" or "(12.00)". Another
 * currency's sign is refused, and so is "1,234" unless the `neighbours` on its sheet show what a comma means.
 */
export function amountReader(
  { code, decimals }: Currency,
  neighbours: readonly string[] = [],
): (text: string) => { amount: Amount } | { fault: AmountFault } {
  const signs = [code, symbolOf(code, 'symbol'), symbolOf(code, 'narrowSymbol')];
  const thousandsMark = thousandsMarkOf(neighbours);

  return (text) => {
    if (text.length > LONGEST_AMOUNT) return { fault: 'not_an_amount' };
    const plain = text.normalize('NFKC').toUpperCase();
    const signed = plain
      .replace(signs.find((sign) => plain.includes(sign)) ?? '', '')
      .trim()
      .replace(/^\((.*)\)$|^[−–](.*)$|^(.+)-$/, '-$1$2$3');
    // An accountant's zero.
    if (signed === '-') return { amount: withDecimals('0', decimals) };
    const unsigned = signed.replace(/^[+-]/, '').trim();
    const isDoubtful = THOUSANDS_OR_DECIMALS.test(unsigned);
    const isGrouped = decimals === 0 || (thousandsMark !== undefined && unsigned.includes(thousandsMark));
    const isSettled = isGrouped || (decimals === 3 && unsigned.includes('.'));
    if (isDoubtful && !isSettled) return { fault: 'ambiguous' };

    const digits = isDoubtful && isGrouped ? unsigned.replace(/\D/, '') : unsigned;
    const [, whole, , typedFraction = ''] = NUMBER.exec(digits.replace(/^[.,]/, '0.')) ?? [];
    if (!whole) return { fault: 'not_an_amount' };
    const fraction = typedFraction.replace(/0+$/, '');
    if (fraction.length > decimals) return { fault: 'too_many_decimals' };
    const amount = withDecimals(
      `${signed.startsWith('-') ? '-' : ''}${whole.replace(/\D/g, '')}.${fraction}`,
      decimals,
    );
    return isAmount(amount) ? { amount } : { fault: 'not_an_amount' };
  };
}
