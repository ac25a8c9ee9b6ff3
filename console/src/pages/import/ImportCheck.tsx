import type { ImportResult } from '@shiftlark/core/imports/types';
import type { ReactElement } from 'react';
import { errorMessage, refusalOf } from '../../api/errors';
import { useDryRun, useImport, useTableLayout, type ImportDraft } from '../../api/imports';
import { countOf } from '../../format';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Notice } from '../../kit/Notice';
import { Pills } from '../../kit/Pills';
import { Loading } from '../../kit/QueryState';
import { toastError } from '../../kit/Toasts';
import { WrongRows } from '../../kit/WrongRows';
import { FileColumns } from './FileColumns';
import { Preview } from './Preview';
import { KINDS } from './words';

const DATE_ORDER_OPTIONS = [
  { value: 'dmy', label: 'Day first: 03/04 is 3 April' },
  { value: 'mdy', label: 'Month first: 03/04 is 4 March' },
] as const;

interface ImportCheckProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
  onImported: (result: ImportResult) => void;
}

/** A dry run of the chosen file, with the questions that it raises. */
export function ImportCheck({ draft, onChange, onImported }: ImportCheckProps): ReactElement {
  const layout = useTableLayout(draft);
  const dryRun = useDryRun(draft);
  const save = useImport();
  const refusal = refusalOf(dryRun.error);
  const asksColumns = refusal?.code === 'unmatched_columns';
  const asksDateOrder = refusal?.code === 'date_order_needed';
  const changes = dryRun.data ? dryRun.data.created + dryRun.data.updated : 0;

  function checkAgain(): void {
    if (layout.isError) void layout.refetch();
    void dryRun.refetch();
  }

  function importFile(): void {
    save.mutate(draft, {
      onSuccess: onImported,
      // A colleague may have changed the people or the sites since the check.
      onError: (error) => (refusalOf(error)?.rows ? checkAgain() : toastError(error)),
    });
  }

  return (
    <>
      {layout.data && (
        <FileColumns draft={draft} layout={layout.data} unmatched={asksColumns} onChange={onChange} />
      )}
      {(asksDateOrder || draft.dateOrder) && (
        <Card
          title="Which comes first, the day or the month?"
          description="Every date in this file could be read either way."
        >
          <Pills
            label="Order of dates"
            options={DATE_ORDER_OPTIONS}
            value={draft.dateOrder ?? ''}
            onChange={(order) => onChange({ ...draft, dateOrder: order || undefined })}
          />
        </Card>
      )}
      {dryRun.isPending && <Loading />}
      {refusal?.rows && !asksColumns && !asksDateOrder && <WrongRows rows={refusal.rows} />}
      {dryRun.isError && !refusal?.rows && (
        <Notice
          tone="bad"
          action={!refusal && <Button label="Try again" size="small" onClick={checkAgain} />}
        >
          {errorMessage(dryRun.error)}
        </Notice>
      )}
      {dryRun.isSuccess && (
        <>
          {changes > 0 ? (
            <Notice
              tone="good"
              action={
                <Button
                  label={`Import ${countOf(changes, KINDS[draft.kind].one, draft.kind)}`}
                  variant="primary"
                  busy={save.isPending}
                  onClick={importFile}
                />
              }
            >
              <strong>Every row is fine.</strong> Nothing is saved until you import.
            </Notice>
          ) : (
            <Notice tone="info">There is nothing new in this file.</Notice>
          )}
          <Preview kind={draft.kind} result={dryRun.data} />
        </>
      )}
    </>
  );
}
