import clsx from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import { DropArrow } from './FieldFrame';

export interface SelectProps extends Omit<ComponentProps<'select'>, 'children' | 'className'> {
  options: readonly { value: string; label: string }[];
  /** For a toolbar, where it sits on the page beside a `SearchBox`. */
  filter?: boolean;
}

export function Select({ options, filter, ...select }: SelectProps): ReactElement {
  return (
    <div className={clsx('relative', filter && 'w-56 max-w-full')}>
      <select
        className={clsx('input appearance-none truncate pr-9', filter && 'min-h-10 bg-card')}
        {...select}
      >
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <DropArrow />
    </div>
  );
}
