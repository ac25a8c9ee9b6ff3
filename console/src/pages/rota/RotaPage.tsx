import { REPEAT_REACH_DAYS } from '@shiftlark/core/rota/repeat';
import { search } from '@shiftlark/core/search';
import { DAYS_PER_WEEK, daysBetween, mondayOf } from '@shiftlark/core/time/calendar';
import { localDateOf } from '@shiftlark/core/time/zone';
import { addOutline, businessOutline, cloudUploadOutline, copyOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useZone } from '../../api/account';
import { usePeople } from '../../api/people';
import { useRotaWeek } from '../../api/rota';
import { useSites } from '../../api/sites';
import { useNow } from '../../hooks/use-now';
import { useUrlChoice, useUrlDrawer, useUrlText } from '../../hooks/use-url-state';
import { useWeek } from '../../hooks/use-week';
import { Button, LinkButton } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { EmptyState, NoMatches } from '../../kit/EmptyState';
import { Notice } from '../../kit/Notice';
import { Page, Toolbar } from '../../kit/Page';
import { Pills } from '../../kit/Pills';
import { QueryState } from '../../kit/QueryState';
import { SearchBox } from '../../kit/SearchBox';
import { WeekPager } from '../../kit/WeekPager';
import { ConcernTiles } from './ConcernTiles';
import { CopyWeekDialog } from './CopyWeekDialog';
import { EditShiftDrawer } from './EditShiftDrawer';
import { NewShiftDrawer, type ShiftSeed } from './NewShiftDrawer';
import { RotaGrid } from './RotaGrid';
import { CONCERNS, GROUPINGS, narrowTo, personIdOf, rowsByPerson, rowsBySite, type RotaRow } from './rows';

const HEADING = { title: 'Rota', subtitle: 'Who works where, and when' };

export function RotaPage(): ReactElement {
  const [weekStart, setWeekStart] = useWeek();
  const [grouping, setGrouping] = useUrlChoice('by', GROUPINGS);
  const [concern, setConcern] = useUrlChoice('show', CONCERNS);
  const [typed, setTyped] = useUrlText('search');
  const drawer = useUrlDrawer('shift');
  const [seed, setSeed] = useState<Partial<ShiftSeed>>({});
  const [copying, setCopying] = useState(false);
  const week = useRotaWeek(weekStart);
  const people = usePeople();
  const sites = useSites();
  const today = localDateOf(useNow(), useZone());

  function addShift(known: Partial<ShiftSeed>): void {
    setSeed(known);
    drawer.open('new');
  }

  function grid(heading: string, rows: RotaRow[]): ReactElement {
    return (
      <RotaGrid
        key={heading}
        heading={heading}
        weekStart={weekStart}
        rows={search(narrowTo(rows, concern), typed, ({ name }) => name)}
        empty={<NoMatches />}
        onOpen={drawer.open}
        onAdd={(row, date) =>
          addShift({ date, personId: personIdOf(row), site: sites.data?.find(({ id }) => id === row.id) })
        }
      />
    );
  }

  if (sites.data?.length === 0) {
    return (
      <Page {...HEADING}>
        <Card>
          <EmptyState
            icon={businessOutline}
            title="Add a site first"
            hint="Every shift is at a site. Once you have one, you can plan the week here."
            action={
              <>
                <LinkButton to="/import?kind=sites" label="Import sites" icon={cloudUploadOutline} />
                <LinkButton to="/sites?site=new" label="Add site" icon={addOutline} variant="primary" />
              </>
            }
          />
        </Card>
      </Page>
    );
  }

  return (
    <Page
      {...HEADING}
      actions={
        <>
          <LinkButton
            to="/import?kind=shifts"
            label="Import"
            icon={cloudUploadOutline}
            className="max-lg:hidden"
          />
          <Button label="Copy week" icon={copyOutline} onClick={() => setCopying(true)} />
          <Button label="New shift" icon={addOutline} variant="primary" onClick={() => addShift({})} />
        </>
      }
    >
      <ConcernTiles cards={week.data} chosen={concern} onChoose={setConcern} />
      <Toolbar>
        <WeekPager weekStart={weekStart} onChange={setWeekStart} />
        <div className="flex min-w-0 flex-1 basis-80 items-center justify-between gap-3 lg:justify-end first:*:shrink-0 last:*:min-w-0">
          <Pills
            label="Rows"
            options={GROUPINGS.map((value) => ({ value, label: `By ${value}` }))}
            value={grouping}
            onChange={setGrouping}
          />
          <SearchBox label="Search" value={typed} onChange={setTyped} />
        </div>
      </Toolbar>
      {daysBetween(today, weekStart) + DAYS_PER_WEEK - 1 > REPEAT_REACH_DAYS && (
        <Notice tone="info">
          Repeating shifts are shown up to a year ahead. They will reach this week by themselves.
        </Notice>
      )}
      <QueryState query={week}>
        {(cards) =>
          grouping === 'person' ? (
            <QueryState query={people}>
              {(everyone) => grid('Person', rowsByPerson(cards, everyone))}
            </QueryState>
          ) : (
            <QueryState query={sites}>{(all) => grid('Site', rowsBySite(cards, all))}</QueryState>
          )
        }
      </QueryState>

      {drawer.id === 'new' && (
        <NewShiftDrawer
          seed={{ date: mondayOf(today) === weekStart ? today : weekStart, ...seed }}
          onClose={drawer.close}
        />
      )}
      {drawer.id && drawer.id !== 'new' && (
        <EditShiftDrawer key={drawer.id} id={drawer.id} onClose={drawer.close} />
      )}
      {copying && (
        <CopyWeekDialog weekStart={weekStart} onCopied={setWeekStart} onClose={() => setCopying(false)} />
      )}
    </Page>
  );
}
