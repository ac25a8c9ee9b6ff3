import { PAY_KINDS, type PayPeriod } from '@shiftlark/core/pay/types';
import { cloudUploadOutline, documentsOutline, walletOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { usePayDocuments } from '../../api/pay-documents';
import { useUrlChoice, useUrlDrawer, useUrlText } from '../../hooks/use-url-state';
import { Button } from '../../kit/Button';
import { EmptyState, NoMatches } from '../../kit/EmptyState';
import { Page, Toolbar } from '../../kit/Page';
import { Pills } from '../../kit/Pills';
import { QueryState } from '../../kit/QueryState';
import { SearchBox } from '../../kit/SearchBox';
import { Select } from '../../kit/Select';
import { ShowMore } from '../../kit/ShowMore';
import { BatchDrawer } from './BatchDrawer';
import { DocumentsTable } from './DocumentsTable';
import { UploadDrawer } from './UploadDrawer';
import { formatPeriod, KIND_NAMES } from './words';

const KINDS = [
  { value: 'all' as const, label: 'All' },
  ...PAY_KINDS.map((value) => ({ value, label: KIND_NAMES[value].many })),
];

function PeriodFilter({ periods }: { periods: PayPeriod[] }): ReactElement {
  const [chosen, choose] = useUrlText('period');
  const options = periods.map((period) => ({
    value: `${period.periodStart}_${period.periodEnd}`,
    label: formatPeriod(period),
  }));
  return (
    <Select
      filter
      aria-label="Period"
      options={[{ value: '', label: 'All periods' }, ...options]}
      value={chosen}
      onChange={({ target }) => choose(target.value)}
    />
  );
}

function NoDocuments({ isFiltered }: { isFiltered: boolean }): ReactElement {
  return isFiltered ? (
    <NoMatches filters={['search', 'kind', 'period']} />
  ) : (
    <EmptyState
      icon={walletOutline}
      title="No pay documents yet"
      hint="Upload the PDFs that your payroll software makes, and each person finds theirs in the app."
    />
  );
}

export function PayDocumentsPage(): ReactElement {
  const [kind, setKind] = useUrlChoice('kind', ['all', ...PAY_KINDS]);
  const [search, setSearch] = useUrlText('search');
  const [periodStart, periodEnd] = useUrlText('period')[0].split('_').filter(Boolean);
  const upload = useUrlDrawer('upload');
  const query = usePayDocuments({ kind: kind === 'all' ? undefined : kind, search, periodStart, periodEnd });

  return (
    <Page
      title="Pay documents"
      subtitle="Each person sees only their own"
      actions={
        <>
          <Button icon={documentsOutline} label="Upload a pay run" onClick={() => upload.open('run')} />
          <Button
            variant="primary"
            icon={cloudUploadOutline}
            label="Upload"
            onClick={() => upload.open('one')}
          />
        </>
      }
    >
      <Toolbar>
        <Pills label="Kind of document" options={KINDS} value={kind} onChange={setKind} />
        <div className="flex flex-wrap gap-2">
          <PeriodFilter periods={query.data?.periods ?? []} />
          <SearchBox label="Search name or payroll ID" value={search} onChange={setSearch} />
        </div>
      </Toolbar>
      <QueryState query={query}>
        {({ items, periods }) => {
          const form = { currency: items[0]?.currency ?? '', onClose: upload.close };
          return (
            <>
              <DocumentsTable documents={items} empty={<NoDocuments isFiltered={periods.length > 0} />} />
              <ShowMore query={query} />
              {upload.id === 'one' && <UploadDrawer {...form} />}
              {upload.id === 'run' && <BatchDrawer {...form} />}
            </>
          );
        }}
      </QueryState>
    </Page>
  );
}
