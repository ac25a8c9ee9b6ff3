import { object, type InferType } from 'yup';
import { capitals, choice, list, localDate, text, uuid } from '../fields';
import { CURRENCIES, type Currency } from './currencies';
import { decimalsOf, isAmount } from './money';
import { PAY_KINDS } from './types';

export const FILES_PER_BATCH = 500;
export const DOCUMENTS_PER_WITHDRAWAL = 5000;

export function tooManyDecimals({ code, decimals }: Currency): string {
  return `An amount in ${code} has ${decimals === 0 ? 'no' : `at most ${decimals}`} decimals.`;
}

const amount = text({ min: 1, max: 30 }).test({
  name: 'amount',
  skipAbsent: true,
  test(value, { createError, parent }) {
    if (!isAmount(value)) return createError({ message: 'Enter an amount in digits, such as 1234.50.' });
    const currency = CURRENCIES.get(String(parent.currency));
    return (
      !currency ||
      decimalsOf(value) <= currency.decimals ||
      createError({ message: tooManyDecimals(currency) })
    );
  },
});

/** What the documents of one pay run have in common. */
export const payRunSchema = object({
  kind: choice(PAY_KINDS),
  periodStart: localDate().required('Give the period’s first day.'),
  periodEnd: localDate()
    .required('Give the period’s last day.')
    .test({
      name: 'period',
      message: 'The period cannot end before it starts.',
      skipAbsent: true,
      test: (end, { parent }) => !(end < parent.periodStart),
    }),
  currency: capitals({ min: 1, max: 30 }).test({
    name: 'currency',
    message: 'This is not a known currency. Use its three-letter code, such as GBP or EUR.',
    skipAbsent: true,
    test: (code) => !code || CURRENCIES.has(code),
  }),
});
export type PayRun = InferType<typeof payRunSchema>;

export const payDocumentSchema = payRunSchema.shape({ userId: uuid(), gross: amount, net: amount });
export type PayDocumentInput = InferType<typeof payDocumentSchema>;

export const withdrawalSchema = object({ ids: list(uuid(), { min: 1, max: DOCUMENTS_PER_WITHDRAWAL }) });
