import { toMinutes } from '@shiftlark/core/attendance/worked-time';
import { sumOf } from '@shiftlark/core/lists';
import { daysOfWeek } from '@shiftlark/core/time/calendar';
import { formatDate, formatMinutes } from '@shiftlark/core/time/format';
import type { LocalDate } from '@shiftlark/core/time/types';
import { localDateOf, toMs } from '@shiftlark/core/time/zone';
import clsx from 'clsx';
import { addOutline } from 'ionicons/icons';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useZone } from '../../api/account';
import { countOf } from '../../format';
import { useNow } from '../../hooks/use-now';
import { Icon } from '../../kit/Icon';
import { Table, type Column } from '../../kit/Table';
import { moveByArrowKey } from './arrow-keys';
import type { RotaRow } from './rows';
import { ShiftCard } from './ShiftCard';
import { useNames, type Names } from './use-names';

/** A large site can have hundreds of shifts in a day. */
const CARDS_AT_FIRST = 6;
/** A row holds dozens of cards, so far fewer are drawn at once than in other tables. */
const ROWS_WITHOUT_WINDOW = 20;
const ROW_HEIGHT_PX = 110;

interface GridActions {
  onOpen: (shiftId: string) => void;
  onAdd: (row: RotaRow, date: LocalDate) => void;
}

function RowHeading({ row }: { row: RotaRow }): ReactElement {
  const planned = row.cards.filter(({ status }) => status !== 'cancelled');
  const plannedMs = sumOf(planned, ({ start, end }) => toMs(end) - toMs(start));
  return (
    <div className="whitespace-normal">
      <p
        title={row.name}
        className={clsx(
          'line-clamp-3 text-ellipsis break-normal font-medium',
          row.kind === 'unassigned' && 'text-warn-ink',
        )}
      >
        {row.name}
      </p>
      {row.hasLeft && <p className="text-caption font-medium text-bad-ink">Has left</p>}
      <p className="text-caption text-secondary">
        {row.kind === 'person'
          ? `${formatMinutes(toMinutes(plannedMs))} h`
          : countOf(planned.length, 'shift')}
      </p>
    </div>
  );
}

function DayCell(
  props: GridActions & { row: RotaRow; date: LocalDate; names: Names; zone: string },
): ReactElement {
  const { row, date, names, zone, onOpen, onAdd } = props;
  const [showsAll, setShowsAll] = useState(false);
  const cards = row.cards.filter(({ start }) => localDateOf(start, zone) === date);
  return (
    <div className="group flex h-full flex-col gap-1 whitespace-normal">
      {(showsAll ? cards : cards.slice(0, CARDS_AT_FIRST)).map((card) => (
        <ShiftCard
          key={card.id}
          card={card}
          row={row}
          names={names}
          zone={zone}
          onOpen={() => onOpen(card.id)}
        />
      ))}
      {cards.length > CARDS_AT_FIRST && (
        <button
          type="button"
          aria-expanded={showsAll}
          className="link min-h-6 text-xs"
          onClick={() => setShowsAll(!showsAll)}
        >
          {showsAll ? 'Show fewer' : `${cards.length - CARDS_AT_FIRST} more`}
        </button>
      )}
      {!row.hasLeft && (
        <button
          type="button"
          aria-haspopup="dialog"
          aria-label={`Add a shift: ${row.name}, ${formatDate(date, 'day')}`}
          onClick={() => onAdd(row, date)}
          className={clsx(
            '-my-1 grid min-h-6 flex-1 scroll-mt-16 place-items-center rounded-md text-outline transition',
            'hover:bg-brand-tint hover:text-brand-text focus-visible:opacity-100 focus-visible:outline-offset-0 group-hover:opacity-100',
            cards.length > 0 ? 'opacity-0' : 'opacity-40',
          )}
        >
          <Icon icon={addOutline} />
        </button>
      )}
    </div>
  );
}

interface RotaGridProps extends GridActions {
  heading: string;
  weekStart: LocalDate;
  rows: readonly RotaRow[];
  empty: ReactNode;
}

export function RotaGrid({ heading, weekStart, rows, empty, ...actions }: RotaGridProps): ReactElement {
  const zone = useZone();
  const names = useNames();
  const today = localDateOf(useNow(), zone);
  const columns: Column<RotaRow>[] = [
    {
      header: heading,
      className: 'w-28 [td&]:align-top max-lg:!pl-3 max-lg:!pr-1 lg:w-36',
      cell: (row) => <RowHeading row={row} />,
    },
    ...daysOfWeek(weekStart).map((date): Column<RotaRow> => ({
      header: `${formatDate(date, 'weekday')} ${formatDate(date, 'dayOfMonth')}`,
      align: 'center',
      // A cell needs some height of its own before its content can fill the row's.
      className: clsx('h-px border-l !px-1', date === today && 'bg-field/60 text-brand-text'),
      cell: (row) => <DayCell row={row} date={date} names={names} zone={zone} {...actions} />,
    })),
  ];
  return (
    <div onKeyDown={moveByArrowKey}>
      <Table
        label="Rota"
        columns={columns}
        rows={rows}
        rowId={({ id }) => id}
        empty={empty}
        drawAllUpTo={ROWS_WITHOUT_WINDOW}
        rowHeightPx={ROW_HEIGHT_PX}
      />
    </div>
  );
}
