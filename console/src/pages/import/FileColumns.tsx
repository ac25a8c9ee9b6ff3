import { IMPORT_COLUMNS } from '@shiftlark/core/imports/columns';
import type { TableLayout } from '@shiftlark/core/imports/types';
import { nameAFew } from '@shiftlark/core/words';
import { useState, type ReactElement } from 'react';
import type { ImportDraft } from '../../api/imports';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Pills } from '../../kit/Pills';
import { ColumnMatcher } from './ColumnMatcher';

interface FileColumnsProps {
  draft: ImportDraft;
  layout: TableLayout;
  /** The file cannot be read until the office has matched a column. */
  unmatched: boolean;
  onChange: (draft: ImportDraft) => void;
}

function describeUnused(headers: string[]): string {
  if (headers.length === 0) return 'Every column of the file is used.';
  return `Not used: ${nameAFew(headers)}.`;
}

export function FileColumns({ draft, layout, unmatched, onChange }: FileColumnsProps): ReactElement {
  const [opened, setOpened] = useState(false);
  const mapping = { ...layout.mapping, ...draft.mapping };
  const used = Object.values(mapping).flat();

  return (
    <Card
      title="Columns"
      description={describeUnused(layout.headers.filter((header) => !used.includes(header)))}
      action={
        !unmatched && (
          <Button
            label={opened ? 'Hide' : 'Match columns'}
            size="small"
            aria-expanded={opened}
            onClick={() => setOpened(!opened)}
          />
        )
      }
    >
      {layout.sheets.length > 1 && (
        <div className="flex flex-wrap items-center gap-3">
          <span className="font-medium text-label">One sheet is read at a time:</span>
          <Pills
            label="Sheet"
            options={layout.sheets.map((name) => ({ value: name, label: name }))}
            value={draft.sheet ?? layout.sheet ?? ''}
            onChange={(sheet) => onChange({ ...draft, sheet, mapping: undefined })}
          />
        </div>
      )}
      {(opened || unmatched) && (
        <div className="grid grid-cols-2 gap-4 lg:grid-cols-3">
          {IMPORT_COLUMNS[draft.kind].map((column) => (
            <ColumnMatcher
              key={column.name}
              column={column}
              layout={layout}
              chosen={mapping[column.name] ?? []}
              onChange={(headers) => {
                setOpened(true);
                onChange({ ...draft, mapping: { ...mapping, [column.name]: headers } });
              }}
            />
          ))}
        </div>
      )}
    </Card>
  );
}
