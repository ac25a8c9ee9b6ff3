import { data } from 'currency-codes';

/** ISO 4217 files metals, bond units, its test code and "no currency" under made-up countries: ZZ01, ZZ02 and so on. */
const MADE_UP_COUNTRY = /^zz\d/i;

export interface Currency {
  code: string;
  name: string;
  decimals: number;
}

export const CURRENCIES: ReadonlyMap<string, Currency> = new Map(
  data
    .filter(({ countries }) => !countries.some((country) => MADE_UP_COUNTRY.test(country)))
    .map(({ code, currency, digits }) => [code, { code, name: currency, decimals: digits }]),
);

/** For a code that has passed its schema. */
export function currencyOf(code: string): Currency {
  const currency = CURRENCIES.get(code);
  if (!currency) throw new RangeError(`${code} is not a currency.`);
  return currency;
}
