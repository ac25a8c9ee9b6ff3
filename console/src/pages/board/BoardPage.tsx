import { rankBoard, type Standing } from '@shiftlark/core/board/standing';
import type { BoardEntry } from '@shiftlark/core/board/types';
import { search } from '@shiftlark/core/search';
import { formatDate } from '@shiftlark/core/time/format';
import { localDateOf, localTimeOf } from '@shiftlark/core/time/zone';
import { calendarOutline, mailOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useZone } from '../../api/account';
import { useBoard, useOverview } from '../../api/board';
import { useNow } from '../../hooks/use-now';
import { useSetUrlParams, useUrlChoice, useUrlText } from '../../hooks/use-url-state';
import { LinkButton } from '../../kit/Button';
import type { ChipLook } from '../../kit/Chip';
import { EmptyState, NoMatches } from '../../kit/EmptyState';
import { Notice } from '../../kit/Notice';
import { Page } from '../../kit/Page';
import { Pills } from '../../kit/Pills';
import { Loading, QueryState } from '../../kit/QueryState';
import { SearchBox } from '../../kit/SearchBox';
import { Tile, Tiles } from '../../kit/Tile';
import { inAlphabeticalOrder } from '../../lists';
import { BoardTable } from './BoardTable';
import { OpenIssues } from './OpenIssues';
import { SetUp } from './SetUp';
import { ShiftDrawer } from './ShiftDrawer';
import { STANDING_LOOKS } from './words';

const FILTERS: { name: string; look: ChipLook; standings: Standing[] }[] = [
  { name: 'in', look: STANDING_LOOKS.clocked_in, standings: ['clocked_in'] },
  { name: 'break', look: STANDING_LOOKS.on_break, standings: ['on_break'] },
  { name: 'late', look: { ...STANDING_LOOKS.late, tone: 'bad' }, standings: ['no_show', 'late'] },
  { name: 'due', look: { ...STANDING_LOOKS.due, label: 'Due next' }, standings: ['due'] },
];

const ORDERS = ['status', 'site'] as const;

function Today({
  entries,
  nowMs,
  bySite,
}: {
  entries: BoardEntry[];
  nowMs: number;
  bySite: boolean;
}): ReactElement {
  const [typed] = useUrlText('search');
  const [show, setShow] = useUrlText('show');
  const setParams = useSetUrlParams();
  const ranked = rankBoard(
    search(entries, typed, (entry) => `${entry.person?.name ?? ''} ${entry.siteName}`),
    nowMs,
  );
  const chosen = FILTERS.find((filter) => filter.name === show);
  const shown = ranked.filter((entry) => chosen?.standings.includes(entry.standing) ?? true);
  return (
    <>
      <Tiles>
        {FILTERS.map(({ name, look, standings }) => (
          <Tile
            key={name}
            {...look}
            value={ranked.filter((entry) => standings.includes(entry.standing)).length}
            selected={name === show}
            onClick={() => setShow(name === show ? '' : name)}
          />
        ))}
      </Tiles>
      <OpenIssues />
      <BoardTable
        entries={bySite ? inAlphabeticalOrder(shown, (entry) => entry.siteName) : shown}
        nowMs={nowMs}
        onOpen={(entry) => setParams({ shift: entry.shiftId, person: entry.person?.id ?? null }, 'push')}
        empty={
          entries.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={calendarOutline}
              title="No shifts today"
              hint="Each day’s shifts appear here, with who has clocked in."
              action={<LinkButton to="/rota" label="Open the rota" />}
            />
          )
        }
      />
    </>
  );
}

export function BoardPage(): ReactElement {
  const zone = useZone();
  const nowMs = useNow();
  const board = useBoard();
  const overview = useOverview();
  const [typed, setTyped] = useUrlText('search');
  const [order, setOrder] = useUrlChoice('by', ORDERS);
  const [shiftId] = useUrlText('shift');
  const setParams = useSetUrlParams();
  const setUp = overview.data?.setUp;
  if (!overview.isFetched) return <Loading />;
  if (setUp && !setUp.shifts) return <SetUp done={setUp} />;

  return (
    <Page
      title="Live board"
      subtitle={`${formatDate(localDateOf(nowMs, zone), 'dayLong')}, ${localTimeOf(nowMs, zone)}`}
      actions={
        <>
          <Pills
            label="Order"
            options={ORDERS.map((value) => ({ value, label: `By ${value}` }))}
            value={order}
            onChange={setOrder}
          />
          <SearchBox label="Search people or sites" value={typed} onChange={setTyped} />
        </>
      }
    >
      {setUp?.people && !setUp.invitations && (
        <Notice
          tone="info"
          icon={mailOutline}
          action={
            <LinkButton to="/people?invite=all" size="small" label="Send invitations" className="-my-1" />
          }
        >
          <strong className="font-semibold">One step left.</strong> Invite your team, so that they can see
          their shifts.
        </Notice>
      )}
      <QueryState query={board}>
        {(entries) => <Today entries={entries} nowMs={nowMs} bySite={order === 'site'} />}
      </QueryState>
      {shiftId && <ShiftDrawer shiftId={shiftId} onClose={() => setParams({ shift: null, person: null })} />}
    </Page>
  );
}
