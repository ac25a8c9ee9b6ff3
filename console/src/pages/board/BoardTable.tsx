import { mayHaveNoSignal, type RankedEntry } from '@shiftlark/core/board/standing';
import { formatTimeRange } from '@shiftlark/core/time/format';
import { cloudOfflineOutline, personOutline } from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';
import { useZone } from '../../api/account';
import { formatAgo } from '../../format';
import { Chip } from '../../kit/Chip';
import { Icon } from '../../kit/Icon';
import { Lines, PersonLines } from '../../kit/Lines';
import { Table, type Column } from '../../kit/Table';
import { STANDING_LOOKS, standingDetail } from './words';

function Nobody(): ReactElement {
  return (
    <span className="flex items-center gap-3 text-secondary">
      <span className="grid size-8 place-items-center rounded-full border border-dashed border-outline max-lg:hidden">
        <Icon icon={personOutline} size={14} />
      </span>
      Nobody yet
    </span>
  );
}

function TaskProgress({ entry: { tasksDone, tasksTotal } }: { entry: RankedEntry }): ReactElement | null {
  if (tasksTotal === 0) return null;
  return (
    <span className="flex items-center gap-2 text-caption text-secondary">
      <span className="h-1.5 w-10 shrink-0 overflow-hidden rounded-full bg-idle-tint">
        <span className="block h-full bg-good-ink" style={{ width: `${(100 * tasksDone) / tasksTotal}%` }} />
      </span>
      {tasksDone} of {tasksTotal}
    </span>
  );
}

function LastSync({ entry, nowMs }: { entry: RankedEntry; nowMs: number }): ReactElement | null {
  if (!entry.person) return null;
  const { lastSyncedAt } = entry.person;
  return (
    <>
      <span className="block truncate text-secondary first-letter:uppercase">
        {lastSyncedAt ? formatAgo(lastSyncedAt, nowMs) : 'Never signed in'}
      </span>
      {mayHaveNoSignal(entry, nowMs) && (
        <span className="flex items-center gap-1.5 text-caption font-medium text-warn-ink">
          <Icon icon={cloudOfflineOutline} size={14} className="max-lg:hidden" />
          May have no signal
        </span>
      )}
    </>
  );
}

interface BoardTableProps {
  entries: readonly RankedEntry[];
  nowMs: number;
  empty: ReactNode;
  onOpen: (entry: RankedEntry) => void;
}

export function BoardTable({ entries, nowMs, empty, onOpen }: BoardTableProps): ReactElement {
  const zone = useZone();
  const columns: Column<RankedEntry>[] = [
    { header: 'Person', cell: ({ person }) => (person ? <PersonLines name={person.name} /> : <Nobody />) },
    {
      header: 'Shift',
      cell: ({ siteName, start, end, cancelled, standing }) => (
        <Lines
          title={siteName}
          detail={
            <>
              {formatTimeRange(start, end, zone)}
              {cancelled && standing !== 'cancelled' && (
                <span className="block font-medium text-bad-ink">Cancelled</span>
              )}
            </>
          }
        />
      ),
    },
    {
      header: 'Status',
      className: 'w-40 xl:w-[17.5rem]',
      cell: (entry) => (
        <span className="flex gap-x-2.5 max-xl:flex-col xl:items-center">
          <span className="shrink-0">
            <Chip {...STANDING_LOOKS[entry.standing]} />
          </span>
          <span className="truncate text-caption text-secondary">{standingDetail(entry, zone, nowMs)}</span>
        </span>
      ),
    },
    {
      header: 'Tasks',
      className: 'w-[7.5rem] max-xl:hidden',
      cell: (entry) => <TaskProgress entry={entry} />,
    },
    {
      header: 'Phone last synced',
      className: 'w-36 lg:w-[10.25rem]',
      cell: (entry) => <LastSync entry={entry} nowMs={nowMs} />,
    },
  ];
  return (
    <Table
      label="Today’s shifts"
      columns={columns}
      rows={entries}
      rowId={(entry) => `${entry.shiftId} ${entry.person?.id}`}
      onOpen={onOpen}
      empty={empty}
    />
  );
}
