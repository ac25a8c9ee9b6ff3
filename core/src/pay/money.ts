import { LANGUAGE_TAGS, type Language } from '../account/types';
import type { Amount } from './types';

const AMOUNT = /^-?\d{1,12}(\.\d{1,12})?$/;

export const isAmount = (text: string): boolean => AMOUNT.test(text);

function partsOf(amount: Amount): { isNegative: boolean; whole: string; fraction: string } {
  const [whole = '', fraction = ''] = amount.replace('-', '').split('.');
  return {
    isNegative: amount.startsWith('-') && /[1-9]/.test(amount),
    whole: whole.replace(/^0+(?=\d)/, ''),
    fraction,
  };
}

export const decimalsOf = (amount: Amount): number => partsOf(amount).fraction.length;

/** "0412.5" with 2 is "412.50". It never rounds. */
export function withDecimals(amount: Amount, decimals: number): Amount {
  const { isNegative, whole, fraction } = partsOf(amount);
  const padded = fraction.padEnd(decimals, '0');
  return `${isNegative ? '-' : ''}${whole}${padded && '.'}${padded}`;
}

/** 41250n with 2 is "412.50". */
export function fromMinorUnits(units: bigint, decimals: number): Amount {
  const digits = String(units)
    .replace('-', '')
    .padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  return withDecimals(`${units < 0 ? '-' : ''}${digits.slice(0, point)}.${digits.slice(point)}`, decimals);
}

/** The amounts are in one currency, and have its decimals. */
export function sumAmounts(amounts: readonly Amount[]): Amount {
  const units = amounts.reduce((sum, amount) => sum + BigInt(amount.replace('.', '')), BigInt(0));
  return fromMinorUnits(units, decimalsOf(amounts[0] ?? '0'));
}

/**
 * "£1,234.50", or "1234,50 €" in Spanish. Hermes's `Intl` turns a string into a float, and on iOS it has no
 * `formatToParts`. So it lays out a power of ten of the same length, and the amount's digits are written over that.
 */
export function formatMoney(amount: Amount, currency: string, language: Language = 'en'): string {
  const { isNegative, whole, fraction } = partsOf(amount);
  const stencil = new Intl.NumberFormat(LANGUAGE_TAGS[language], {
    style: 'currency',
    currency,
    minimumFractionDigits: fraction.length,
    maximumFractionDigits: fraction.length,
  }).format((isNegative ? -1 : 1) * 10 ** (whole.length - 1));
  const digits = whole + fraction;
  let next = 0;
  return stencil.replace(/\d/g, () => digits.charAt(next++));
}
