import type { EmployerSite } from '@shiftlark/core/account/employer-types';
import { search } from '@shiftlark/core/search';
import { addOutline, businessOutline, cloudUploadOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useSites } from '../../api/sites';
import { countOf, formatMetres } from '../../format';
import { useUrlDrawer, useUrlText } from '../../hooks/use-url-state';
import { Button, LinkButton } from '../../kit/Button';
import { EmptyState, NoMatches } from '../../kit/EmptyState';
import { IconCircle } from '../../kit/IconCircle';
import { Lines } from '../../kit/Lines';
import { Page, Toolbar } from '../../kit/Page';
import { QueryState } from '../../kit/QueryState';
import { SearchBox } from '../../kit/SearchBox';
import { Table, type Column } from '../../kit/Table';
import { SiteDrawer } from './SiteDrawer';
import { SiteProof, SiteProofButton } from './SiteProof';

const COLUMNS: Column<EmployerSite>[] = [
  {
    header: 'Site',
    cell: (site) => (
      <span className="flex items-center gap-3">
        <IconCircle icon={businessOutline} size="small" className="max-lg:hidden" />
        <Lines title={site.name} detail={site.address} />
      </span>
    ),
  },
  {
    header: 'Access notes',
    wideOnly: true,
    cell: (site) => <span className="text-secondary">{site.accessNotes || '–'}</span>,
  },
  {
    header: 'Task list',
    className: 'w-28',
    cell: ({ taskTitles }) => (taskTitles.length > 0 ? countOf(taskTitles.length, 'task') : '–'),
  },
  { header: 'Radius', className: 'w-24', align: 'right', cell: (site) => formatMetres(site.radiusM) },
  {
    header: 'Proof of work',
    hideHeader: true,
    className: 'w-44',
    align: 'right',
    cell: (site) => <SiteProofButton site={site} />,
  },
];

function Sites({ sites }: { sites: EmployerSite[] }): ReactElement {
  const [typed, setTyped] = useUrlText('search');
  const drawer = useUrlDrawer('site');
  const shown = search(sites, typed, (site) => `${site.name} ${site.address}`);
  const opened = sites.find(({ id }) => id === drawer.id);
  return (
    <>
      {sites.length > 0 && (
        <Toolbar>
          <p role="status" className="font-medium text-secondary">
            {countOf(shown.length, 'site')}
          </p>
          <SearchBox label="Search sites" value={typed} onChange={setTyped} />
        </Toolbar>
      )}
      <Table
        label="Sites"
        columns={COLUMNS}
        rows={shown}
        rowId={({ id }) => id}
        onOpen={({ id }) => drawer.open(id)}
        empty={
          sites.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={businessOutline}
              title="No sites yet"
              hint="Add the places where your team works, or import them all from a spreadsheet."
            />
          )
        }
      />
      <SiteProof sites={sites} />
      {(opened || drawer.id === 'new') && <SiteDrawer key={drawer.id} site={opened} onClose={drawer.close} />}
    </>
  );
}

export function SitesPage(): ReactElement {
  const drawer = useUrlDrawer('site');
  return (
    <Page
      title="Sites"
      subtitle="The places where your team clocks in"
      actions={
        <>
          <LinkButton to="/import?kind=sites" icon={cloudUploadOutline} label="Import" />
          <Button variant="primary" icon={addOutline} label="Add site" onClick={() => drawer.open('new')} />
        </>
      }
    >
      <QueryState query={useSites()}>{(sites) => <Sites sites={sites} />}</QueryState>
    </Page>
  );
}
