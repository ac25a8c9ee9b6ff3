import type { Timesheet } from '@shiftlark/core/attendance/timesheet-types';
import { formatMoney, fromMinorUnits } from '@shiftlark/core/pay/money';
import type { PayKind, PayPeriod } from '@shiftlark/core/pay/types';
import { addDays, DAYS_PER_WEEK, sundayOf } from '@shiftlark/core/time/calendar';
import { formatDate, formatDateRange, formatMinutes } from '@shiftlark/core/time/format';
import type { LocalDate } from '@shiftlark/core/time/types';
import { localToInstant } from '@shiftlark/core/time/zone';
import { succeed } from '../testing/client';
import type { Person } from '../testing/company';
import type { Demo } from './demo';
import { FIRM } from './firm';
import { drawPayPaper, type PayPaper } from './pay-paper';

// All money here is in pence.
const HOURLY_RATES = { operative: 1345n, supervisor: 1560n };
const DEDUCTIONS = [
  { name: 'Income tax', above: 24_200n, percent: 20n },
  { name: 'National Insurance', above: 24_200n, percent: 8n },
  { name: 'Pension', above: 12_000n, percent: 5n },
];
/** From a week's Sunday to the Friday on which it is paid. */
const DAYS_TO_PAY_DAY = 5;

interface Wages extends PayPeriod {
  minutes: number;
  gross: bigint;
  net: bigint;
}

const pounds = (pence: bigint): string => formatMoney(fromMinorUnits(pence, 2), 'GBP');
const total = (parts: bigint[]): bigint => parts.reduce((sum, part) => sum + part, 0n);
const periodOf = ({ periodStart, periodEnd }: PayPeriod): string => formatDateRange(periodStart, periodEnd);

async function issue(
  demo: Demo,
  { user }: Person,
  kind: PayKind,
  wages: Wages,
  paper: Pick<PayPaper, 'title' | 'tables'>,
): Promise<void> {
  const { periodStart, periodEnd } = wages;
  const content = await drawPayPaper({
    ...paper,
    facts: {
      Employee: user.displayName,
      'Payroll ID': user.payrollId ?? '',
      Period: periodOf(wages),
      'Pay date': formatDate(addDays(periodEnd, DAYS_TO_PAY_DAY), 'date'),
    },
    bottomLine: { label: kind === 'receipt' ? 'Paid to you' : 'Net pay', amount: pounds(wages.net) },
  });
  const figures = {
    gross: fromMinorUnits(wages.gross, 2),
    net: fromMinorUnits(wages.net, 2),
    currency: 'GBP',
  };
  await succeed(
    demo.admin.upload(
      '/employer/pay-documents',
      { userId: user.id, kind, periodStart, periodEnd, ...figures },
      { content },
    ),
  );
}

async function payWeek(
  demo: Demo,
  person: Person,
  { weekStart, shifts, workedMinutes }: Timesheet,
): Promise<Wages> {
  const rate = HOURLY_RATES[person.user.role];
  const earnings = [...new Set(shifts.map(({ site }) => site.name))].map((name) => {
    const minutes = shifts.reduce(
      (sum, shift) => sum + (shift.site.name === name ? shift.workedMinutes : 0),
      0,
    );
    return { name, minutes, pence: (BigInt(minutes) * rate + 30n) / 60n };
  });
  const gross = total(earnings.map(({ pence }) => pence));
  const deductions = DEDUCTIONS.map(({ name, above, percent }) => ({
    name,
    pence: gross > above ? ((gross - above) * percent) / 100n : 0n,
  }));
  const net = gross - total(deductions.map(({ pence }) => pence));
  const wages = {
    periodStart: weekStart,
    periodEnd: sundayOf(weekStart),
    minutes: workedMinutes,
    gross,
    net,
  };

  await issue(demo, person, 'payslip', wages, {
    title: 'Payslip',
    tables: [
      [
        ['Earnings', 'Hours', 'Rate', 'Amount'],
        ...earnings.map(({ name, minutes, pence }) => [
          name,
          formatMinutes(minutes),
          pounds(rate),
          pounds(pence),
        ]),
        ['Gross pay', formatMinutes(workedMinutes), '', pounds(gross)],
      ],
      [
        ['Deductions', 'Amount'],
        ...deductions.map(({ name, pence }) => [name, pounds(pence)]),
        ['Total deductions', pounds(gross - net)],
      ],
    ],
  });
  return wages;
}

async function issueReceiptAndSummary(demo: Demo, person: Person, weeks: Wages[]): Promise<void> {
  const [first, last] = [weeks[0], weeks.at(-1)];
  if (!first || !last) return;
  const figuresOf = ({ minutes, gross, net }: Wages): string[] => [
    formatMinutes(minutes),
    pounds(gross),
    pounds(net),
  ];
  const toDate = {
    periodStart: first.periodStart,
    periodEnd: last.periodEnd,
    minutes: weeks.reduce((sum, { minutes }) => sum + minutes, 0),
    gross: total(weeks.map(({ gross }) => gross)),
    net: total(weeks.map(({ net }) => net)),
  };
  await issue(demo, person, 'summary', toDate, {
    title: 'Pay summary',
    tables: [
      [
        ['Week', 'Hours', 'Gross', 'Net'],
        ...weeks.map((week) => [periodOf(week), ...figuresOf(week)]),
        ['To date', ...figuresOf(toDate)],
      ],
    ],
  });
  await issue(demo, person, 'receipt', last, {
    title: 'Payment receipt',
    tables: [
      [
        ['Payment', 'Amount'],
        ['Bank transfer to the account ending 4417', pounds(last.net)],
        ['Total paid', pounds(last.net)],
      ],
    ],
  });
}

/** Pays each approved week on its Friday, from the hours that were approved. */
export async function issuePayslips(demo: Demo, approvedWeeks: LocalDate[]): Promise<void> {
  const workersWeeks: Wages[] = [];
  for (const weekStart of approvedWeeks) {
    demo.clock.set(
      localToInstant(addDays(weekStart, DAYS_PER_WEEK - 1 + DAYS_TO_PAY_DAY), '09:00', FIRM.timezone),
    );
    for (const person of demo.people) {
      const timesheet = await succeed(person.get<Timesheet>(`/timesheets/${weekStart}`));
      if (timesheet.status !== 'approved' || timesheet.workedMinutes === 0) continue;
      const wages = await payWeek(demo, person, timesheet);
      if (person === demo.worker) workersWeeks.push(wages);
    }
  }
  await issueReceiptAndSummary(demo, demo.worker, workersWeeks);
}
