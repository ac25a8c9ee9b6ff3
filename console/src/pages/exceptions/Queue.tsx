import type { Exception, Verdict } from '@shiftlark/core/attendance/exception-types';
import { formatDateTimeRange, formatMinutes } from '@shiftlark/core/time/format';
import { checkmarkOutline, closeOutline } from 'ionicons/icons';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useZone } from '../../api/account';
import { useSelection } from '../../hooks/use-selection';
import { useUrlDrawer } from '../../hooks/use-url-state';
import { CONCERN_NAMES } from '../../hours/words';
import { Button } from '../../kit/Button';
import { Chip } from '../../kit/Chip';
import { Lines, PersonLines } from '../../kit/Lines';
import { SelectionBar } from '../../kit/SelectionBar';
import { Table, type Column } from '../../kit/Table';
import { DecisionDialog, type Deciding } from './DecisionDialog';
import { ExceptionCorrection } from './ExceptionCorrection';
import { ExceptionDrawer } from './ExceptionDrawer';
import { kindLook, minutesIf } from './words';

/** The worker's own words, where there are any. */
function reasonGiven({ request, clockEvents, eventIds, kind }: Exception): string | null | undefined {
  if (kind !== 'unverified') return request?.reason;
  return clockEvents.find((event) => eventIds.includes(event.id) && event.overrideReason)?.overrideReason;
}

function outcomeColumn(verdict: Verdict): Column<Exception> {
  return {
    header: `If ${verdict}`,
    align: 'right',
    className: 'w-[6.5rem]',
    wideOnly: verdict === 'declined',
    cell: (exception) => {
      const [before, after] = [exception.effect.minutesNow, minutesIf(verdict, exception)];
      return (
        <Lines title={formatMinutes(after)} detail={before !== after && `now ${formatMinutes(before)}`} />
      );
    },
  };
}

export function Queue({ items, empty }: { items: Exception[]; empty: ReactNode }): ReactElement {
  const zone = useZone();
  const drawer = useUrlDrawer('exception');
  const selection = useSelection(items.map(({ id }) => id));
  const [deciding, setDeciding] = useState<Deciding | null>(null);
  // Held here, so that what is being typed stays when a colleague or a phone settles the exception.
  const [correcting, setCorrecting] = useState<Exception | null>(null);
  const opened = items.find(({ id }) => id === drawer.id);
  const decideSelected = (verdict: Verdict): void =>
    setDeciding({ verdict, exceptions: items.filter(({ id }) => selection.has(id)) });

  const columns: Column<Exception>[] = [
    {
      header: 'Person',
      className: 'max-lg:pl-1.5 max-lg:pr-0',
      cell: ({ userName, blocksApproval }) => (
        <PersonLines name={userName} detail={blocksApproval && 'Blocks approval'} />
      ),
    },
    {
      header: 'What happened',
      className: 'w-48 xl:w-[19rem]',
      cell: (exception) => (
        <>
          <Chip {...kindLook(exception.kind)} />
          {reasonGiven(exception) && (
            <span className="mt-0.5 block truncate text-caption text-secondary">
              “{reasonGiven(exception)}”
            </span>
          )}
        </>
      ),
    },
    {
      header: 'Shift',
      className: 'max-lg:w-40 max-lg:px-0',
      cell: ({ site, shift }) => (
        <Lines title={site.name} detail={formatDateTimeRange(shift.start, shift.end, zone)} />
      ),
    },
    outcomeColumn('accepted'),
    outcomeColumn('declined'),
  ];

  return (
    <>
      <SelectionBar selection={selection}>
        <Button label="Decline selected" icon={closeOutline} onClick={() => decideSelected('declined')} />
        <Button
          label="Accept selected"
          icon={checkmarkOutline}
          variant="primary"
          onClick={() => decideSelected('accepted')}
        />
      </SelectionBar>
      <Table
        label="Exceptions"
        columns={columns}
        rows={items}
        rowId={({ id }) => id}
        rowName={(exception) => `${exception.userName}, ${CONCERN_NAMES[exception.kind]}`}
        selection={selection}
        onOpen={({ id }) => drawer.open(id)}
        empty={empty}
      />
      {opened && (
        <ExceptionDrawer
          key={opened.id}
          exception={opened}
          onDecide={(verdict) => setDeciding({ verdict, exceptions: [opened] })}
          onCorrect={() => setCorrecting(opened)}
          onClose={drawer.close}
        />
      )}
      {correcting && <ExceptionCorrection exception={correcting} onClose={() => setCorrecting(null)} />}
      {deciding && (
        <DecisionDialog {...deciding} onDecided={drawer.close} onClose={() => setDeciding(null)} />
      )}
    </>
  );
}
