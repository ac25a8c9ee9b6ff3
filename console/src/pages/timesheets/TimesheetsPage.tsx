import { READINESS, type TimesheetRow } from '@shiftlark/core/attendance/timesheet-types';
import { sumOf } from '@shiftlark/core/lists';
import { search } from '@shiftlark/core/search';
import { formatMinutes } from '@shiftlark/core/time/format';
import type { LocalDate } from '@shiftlark/core/time/types';
import { checkmarkOutline, timeOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTimesheetRows } from '../../api/timesheets';
import { useSelection } from '../../hooks/use-selection';
import { useUrlChoice, useUrlDrawer, useUrlText } from '../../hooks/use-url-state';
import { useWeek } from '../../hooks/use-week';
import { Button } from '../../kit/Button';
import { EmptyState, NoMatches } from '../../kit/EmptyState';
import { Page, Toolbar } from '../../kit/Page';
import { QueryState } from '../../kit/QueryState';
import { SearchBox } from '../../kit/SearchBox';
import { SelectionBar } from '../../kit/SelectionBar';
import { Table } from '../../kit/Table';
import { Tile, Tiles } from '../../kit/Tile';
import { WeekPager } from '../../kit/WeekPager';
import { ApproveDialog } from './ApproveDialog';
import { weekColumns } from './columns';
import { PayrollDownload } from './PayrollDownload';
import { READINESS_LOOKS } from './Standing';
import { WeekDrawer } from './WeekDrawer';

function Week({ weekStart, rows }: { weekStart: LocalDate; rows: TimesheetRow[] }): ReactElement {
  const [typed] = useUrlText('search');
  const [show, setShow] = useUrlChoice('show', ['all', ...READINESS]);
  const drawer = useUrlDrawer('person');
  const [approving, setApproving] = useState<ReadonlySet<string> | null>(null);
  const shown = search(rows, typed, (row) => `${row.displayName} ${row.payrollId ?? ''}`).filter(
    (row) => show === 'all' || row.readiness === show,
  );
  const selection = useSelection(shown.filter((row) => row.readiness === 'ready').map((row) => row.userId));
  const opened = rows.find((row) => row.userId === drawer.id);

  return (
    <>
      <Tiles>
        {READINESS.map((readiness) => {
          const look = READINESS_LOOKS[readiness];
          const these = rows.filter((row) => row.readiness === readiness);
          return (
            <Tile
              key={readiness}
              {...look}
              label={`${look.label} · ${formatMinutes(sumOf(these, (row) => row.workedMinutes))} h`}
              value={these.length}
              selected={show === readiness}
              onClick={() => setShow(show === readiness ? 'all' : readiness)}
            />
          );
        })}
      </Tiles>
      <SelectionBar selection={selection}>
        <Button
          label="Approve selected"
          icon={checkmarkOutline}
          variant="primary"
          onClick={() => setApproving(new Set(selection.ids))}
        />
      </SelectionBar>
      <Table
        label="Timesheets"
        columns={weekColumns(weekStart, shown)}
        rows={shown}
        rowId={(row) => row.userId}
        rowName={(row) => row.displayName}
        selection={selection}
        onOpen={(row) => drawer.open(row.userId)}
        empty={
          rows.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={timeOutline}
              title="No hours in this week"
              hint="Timesheets fill in by themselves as your team clocks in and out."
            />
          )
        }
      />
      {opened && (
        <WeekDrawer
          weekStart={weekStart}
          row={opened}
          onApprove={() => setApproving(new Set([opened.userId]))}
          onClose={drawer.close}
        />
      )}
      {approving && (
        <ApproveDialog
          weekStart={weekStart}
          rows={rows.filter((row) => approving.has(row.userId))}
          onClose={() => setApproving(null)}
        />
      )}
    </>
  );
}

export function TimesheetsPage(): ReactElement {
  const [weekStart, setWeekStart] = useWeek();
  const [typed, setTyped] = useUrlText('search');
  return (
    <Page
      title="Timesheets"
      subtitle="Tick the weeks that are ready, approve them, then download the payroll file"
      actions={<PayrollDownload weekStart={weekStart} />}
    >
      <Toolbar>
        <WeekPager weekStart={weekStart} onChange={setWeekStart} />
        <SearchBox label="Search people" value={typed} onChange={setTyped} />
      </Toolbar>
      <QueryState query={useTimesheetRows(weekStart)}>
        {(rows) => <Week key={weekStart} weekStart={weekStart} rows={rows} />}
      </QueryState>
    </Page>
  );
}
