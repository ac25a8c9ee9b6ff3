import type { ReactElement } from 'react';

interface CheckboxProps {
  label: string;
  checked: boolean | 'some';
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

/** A tick box that fills a table cell, named for screen readers only. */
export function Checkbox({ label, checked, disabled, onChange }: CheckboxProps): ReactElement {
  return (
    <label className="flex h-11 cursor-pointer items-center pl-4">
      <input
        type="checkbox"
        aria-label={label}
        className="tick-box"
        ref={(input) => {
          if (input) input.indeterminate = checked === 'some';
        }}
        checked={checked === true}
        disabled={disabled}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
