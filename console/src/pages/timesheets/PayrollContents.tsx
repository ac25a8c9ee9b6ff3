import type { LeftOutWeek, PayrollRefusal, PayrollSummary } from '@shiftlark/core/payroll/types';
import { addDays, DAYS_PER_WEEK } from '@shiftlark/core/time/calendar';
import { formatDateRange, formatMinutes } from '@shiftlark/core/time/format';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { countOf, countOfPeople, formatWeek } from '../../format';
import { CONCERN_NAMES } from '../../hours/words';
import { LinkButton } from '../../kit/Button';
import { Facts } from '../../kit/Facts';
import { PersonLines } from '../../kit/Lines';
import { Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';

const REMEDIES: Record<PayrollRefusal['code'], { to: string; label: string }> = {
  no_adp_company_code: { to: '/settings', label: 'Settings' },
  no_payroll_id: { to: '/people', label: 'People' },
};

const CAUSES = {
  not_approved: 'Ready to approve',
  no_hours: 'Had a shift, but no hours arrived',
  earlier_adjustment: 'An adjustment in an earlier week',
  earlier_hours: 'An earlier week was never approved',
  changed_since_approval: 'A change after approval waits for you',
};

function causeOf({ reason, blockers }: LeftOutWeek): string {
  return reason === 'blocked' ? blockers.map((blocker) => CONCERN_NAMES[blocker]).join(', ') : CAUSES[reason];
}

function LeftOut({ leftOut, leftOutCount }: PayrollSummary): ReactElement {
  return (
    <Section title="Left out">
      <Notice tone="warn">
        {countOf(leftOutCount, 'timesheet has', 'timesheets have')} time that is not approved, and so not in
        the file.
        {leftOut.some(({ reason }) => reason.startsWith('earlier')) &&
          ' An earlier week is paid by approving it and downloading that week’s file again. Take only the new rows from it.'}
      </Notice>
      <ul aria-label="Left out" className="divide-y">
        {leftOut.map((week) => (
          <li key={week.weekStart + week.userId}>
            <Link
              to={
                week.reason === 'changed_since_approval'
                  ? `/exceptions?person=${week.userId}`
                  : `?week=${week.weekStart}&person=${week.userId}`
              }
              className="-mx-2 flex items-center justify-between gap-3 rounded-lg p-2 hover:bg-field"
            >
              <PersonLines name={week.displayName} detail={causeOf(week)} />{' '}
              <span className="shrink-0 text-right tabular-nums">
                <span className="block font-semibold">
                  {week.reason === 'changed_since_approval' ? 'To decide' : formatMinutes(week.minutes)}
                </span>{' '}
                <span className="block text-caption text-secondary">{formatWeek(week.weekStart)}</span>
              </span>
            </Link>
          </li>
        ))}
      </ul>
      {leftOutCount > leftOut.length && (
        <p className="text-secondary">
          Each week’s timesheets list the other {leftOutCount - leftOut.length}.
        </p>
      )}
    </Section>
  );
}

export function PayrollContents(summary: PayrollSummary): ReactElement {
  const { weeks, people, minutes, leftOutCount, refusal } = summary;
  const [first] = weeks;
  if (!first)
    return <Notice tone="warn">No week starts in this period. Choose one that includes a Monday.</Notice>;
  return (
    <>
      {refusal && (
        <Notice tone="warn" action={<LinkButton {...REMEDIES[refusal.code]} size="small" />}>
          {refusal.message}
        </Notice>
      )}
      <Section title="In the file">
        <div className="rounded-xl border p-4">
          <Facts
            facts={{
              [countOf(weeks.length, 'week')]: formatDateRange(
                first,
                addDays(first, weeks.length * DAYS_PER_WEEK - 1),
              ),
              Who: countOfPeople(people),
              'Approved hours': formatMinutes(minutes),
            }}
          />
        </div>
      </Section>
      {leftOutCount > 0 ? (
        <LeftOut {...summary} />
      ) : (
        people > 0 && <Notice tone="good">Nobody is left out.</Notice>
      )}
    </>
  );
}
