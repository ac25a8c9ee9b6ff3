import { formatMoney } from '@shiftlark/core/pay/money';
import type { Payee, PayFigures } from '@shiftlark/core/pay/types';
import { PersonLines } from '../../kit/Lines';
import type { Column } from '../../kit/Table';
import { payrollIdOf } from './words';

export const PERSON_COLUMN: Column<Payee> = {
  header: 'Person',
  cell: (payee) => <PersonLines name={payee.displayName} detail={payrollIdOf(payee)} />,
};

export const GROSS_COLUMN: Column<PayFigures> = {
  header: 'Gross',
  align: 'right',
  className: 'w-32 tabular-nums',
  cell: ({ gross, currency }) => formatMoney(gross, currency),
};

export const NET_COLUMN: Column<PayFigures> = {
  ...GROSS_COLUMN,
  header: 'Net',
  cell: ({ net, currency }) => <span className="font-semibold">{formatMoney(net, currency)}</span>,
};
