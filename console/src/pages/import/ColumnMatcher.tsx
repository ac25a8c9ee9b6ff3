import type { Column, TableLayout } from '@shiftlark/core/imports/types';
import type { ReactElement } from 'react';
import { columnTitle } from '../../format';
import { FieldFrame } from '../../kit/FieldFrame';
import { Select } from '../../kit/Select';

interface ColumnMatcherProps {
  column: Column;
  layout: TableLayout;
  chosen: string[];
  onChange: (headers: string[]) => void;
}

/** Chooses the header of the file that fills one of our columns, or the several that are joined for it. */
export function ColumnMatcher({ column, layout, chosen, onChange }: ColumnMatcherProps): ReactElement {
  const label = columnTitle(column.name);
  const sample = chosen
    .map((header) => layout.sample[layout.headers.indexOf(header)]?.trim())
    .filter(Boolean)
    .join(', ');
  const slots = column.parts ? [...chosen, ''] : [chosen.length === 1 ? (chosen[0] ?? '') : ''];
  const emptyLabel = (index: number): string => {
    if (index === 0) return column.required ? 'Choose a column' : 'Leave out';
    return index < chosen.length ? 'Leave out' : 'Join another column';
  };
  const headers = layout.headers.map((header) => ({ value: header, label: header }));
  const isSettled = slots[0] !== '' || (!column.required && chosen.length === 0);

  return (
    <FieldFrame
      label={label}
      optional={!column.required}
      hint={sample && <span className="block truncate">First row: {sample}</span>}
      error={isSettled ? undefined : 'Which column is this?'}
    >
      {(aria) =>
        slots.map((header, index) => (
          <Select
            key={index}
            options={[{ value: '', label: emptyLabel(index) }, ...headers]}
            {...(index === 0 ? aria : { 'aria-label': `${label}, part ${index + 1}` })}
            value={header}
            onChange={({ target }) => onChange(slots.with(index, target.value).filter(Boolean))}
          />
        ))
      }
    </FieldFrame>
  );
}
