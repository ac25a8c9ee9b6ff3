import { CURRENCIES } from '@shiftlark/core/pay/currencies';
import type { PayRun } from '@shiftlark/core/pay/schemas';
import { PAY_KINDS } from '@shiftlark/core/pay/types';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { FieldRow } from '../../kit/FieldFrame';
import { SelectField, TextField } from '../../kit/Fields';
import { KIND_NAMES } from './words';

const KINDS = PAY_KINDS.map((value) => ({ value, label: KIND_NAMES[value].one }));
const CURRENCY_OPTIONS = [
  { value: '', label: 'Choose' },
  ...[...CURRENCIES.values()].map(({ code, name }) => ({ value: code, label: `${code} · ${name}` })),
];

export function blankRun(currency: string): PayRun {
  return { kind: 'payslip', periodStart: '', periodEnd: '', currency };
}

/** The fields that the single and the bulk upload share. They take their form from a `FormProvider`. */
export function RunFields(): ReactElement {
  const { control } = useFormContext<PayRun>();
  return (
    <>
      <FieldRow>
        <SelectField control={control} name="kind" label="Kind" options={KINDS} />
        <SelectField control={control} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="periodStart" label="First day" type="date" />
        <TextField control={control} name="periodEnd" label="Last day" type="date" />
      </FieldRow>
    </>
  );
}
