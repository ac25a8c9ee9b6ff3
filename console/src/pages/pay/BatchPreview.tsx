import { formatMoney, sumAmounts } from '@shiftlark/core/pay/money';
import type { BatchLine, BatchResult, Unmatched } from '@shiftlark/core/pay/types';
import { arrowBackOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useIssueBatch, type Batch } from '../../api/pay-documents';
import { countOf, countOfPeople } from '../../format';
import { Button } from '../../kit/Button';
import { Drawer } from '../../kit/Drawer';
import { Lines } from '../../kit/Lines';
import { Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { Table, type Column } from '../../kit/Table';
import { toast, toastError } from '../../kit/Toasts';
import { GROSS_COLUMN, NET_COLUMN, PERSON_COLUMN } from './columns';
import { PdfPreview } from './PdfPreview';
import { formatPeriod, KIND_NAMES, payrollIdOf } from './words';

const STANDINGS: Record<BatchLine['standing'], ReactElement | null> = {
  first: null,
  second: <span className="font-medium text-warn-ink">Has another for this period</span>,
  repeat: <span className="font-medium text-good-ink">Already issued</span>,
};

const UNMATCHED_COLUMNS: Column<Unmatched>[] = [
  {
    header: 'File or row',
    className: 'w-60',
    cell: ({ subject }) => <p className="whitespace-normal font-medium">{subject}</p>,
  },
  { header: 'Why', cell: ({ message }) => <p className="whitespace-normal">{message}</p> },
];

function Matched({ lines, batch }: { lines: BatchLine[]; batch: Batch }): ReactElement {
  const [opened, setOpened] = useState<BatchLine>();
  const file = batch.files.find(({ name }) => name === opened?.fileName);
  const total = (figure: 'gross' | 'net'): string =>
    formatMoney(sumAmounts(lines.map((line) => line[figure])), batch.currency);
  const columns: Column<BatchLine>[] = [
    { ...PERSON_COLUMN, footer: countOfPeople(lines.length) },
    {
      header: 'File',
      cell: ({ fileName, standing }) => <Lines title={fileName} detail={STANDINGS[standing]} />,
    },
    { ...GROSS_COLUMN, footer: total('gross') },
    { ...NET_COLUMN, footer: total('net') },
  ];
  return (
    <Section title="Matched" aside="Choose a row to see its PDF">
      <Table
        plain
        label="Matched"
        columns={columns}
        rows={lines}
        rowId={({ userId }) => userId}
        onOpen={setOpened}
        empty={null}
      />
      {opened && file && (
        <Drawer
          title={opened.displayName}
          subtitle={`${payrollIdOf(opened)} · net ${formatMoney(opened.net, opened.currency)}`}
          onClose={() => setOpened(undefined)}
        >
          <PdfPreview source={file} />
        </Drawer>
      )}
    </Section>
  );
}

interface BatchPreviewProps {
  batch: Batch;
  result: BatchResult;
  onBack: () => void;
  onClose: () => void;
}

export function BatchPreview({
  batch,
  result: { lines, unmatched },
  onBack,
  onClose,
}: BatchPreviewProps): ReactElement {
  const issue = useIssueBatch();
  const { one, many } = KIND_NAMES[batch.kind];
  const countOfKind = (count: number): string => countOf(count, one, many).toLowerCase();
  const due = lines.filter(({ standing }) => standing !== 'repeat').length;
  const seconds = lines.filter(({ standing }) => standing === 'second').length;

  function issueAll(): void {
    issue.mutate(batch, {
      onError: toastError,
      onSuccess({ issued }) {
        toast(issued > 0 ? `${countOfKind(issued)} issued` : 'These were already issued');
        onClose();
      },
    });
  }

  return (
    <Drawer
      wide
      dirty={due > 0}
      title={`${many} for ${formatPeriod(batch)}`}
      subtitle={
        due > 0
          ? 'Nothing is issued yet. Each person is alerted as soon as it is.'
          : 'There is nothing new to issue.'
      }
      onClose={onClose}
      footer={
        <>
          <Button
            label="Back"
            icon={arrowBackOutline}
            className="mr-auto"
            disabled={issue.isPending}
            onClick={onBack}
          />
          {due > 0 && (
            <Button
              variant="primary"
              label={`Issue ${countOfKind(due)}`}
              busy={issue.isPending}
              onClick={issueAll}
            />
          )}
        </>
      }
    >
      {unmatched.length === 0 && <Notice tone="good">Every file and every row is matched.</Notice>}
      {seconds > 0 && (
        <Notice tone="warn">
          {countOf(seconds, 'person already has', 'people already have')} a different {one.toLowerCase()} for
          this period. If it was wrong, withdraw it, or they will see both.
        </Notice>
      )}
      {unmatched.length > 0 && (
        <Section title="Left out">
          <Notice tone="warn">
            These are not issued, because matching them would take a guess. Put them right and upload the run
            again: nothing is issued twice.
          </Notice>
          <Table
            plain
            label="Left out"
            columns={UNMATCHED_COLUMNS}
            rows={unmatched}
            rowId={(item) => String(unmatched.indexOf(item))}
            empty={null}
          />
        </Section>
      )}
      {lines.length > 0 && <Matched lines={lines} batch={batch} />}
    </Drawer>
  );
}
