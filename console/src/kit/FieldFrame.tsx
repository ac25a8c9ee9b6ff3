import { alertCircleOutline, chevronDownOutline } from 'ionicons/icons';
import { useId, type ReactElement, type ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { Icon } from './Icon';

interface FieldWords {
  label: string;
  hint?: ReactNode;
  optional?: boolean;
}

export interface FieldProps<Values extends FieldValues, Checked> extends FieldWords {
  control: Control<Values, unknown, Checked>;
  name: Path<Values>;
}

interface FieldFrameProps extends FieldWords {
  error?: string;
  /** Spread what this is given on the input, to tie it to its label, hint and error. */
  children: (input: { id: string; 'aria-invalid': boolean; 'aria-describedby': string }) => ReactNode;
}

export function FieldError({ message }: { message?: string }): ReactElement {
  return (
    <p role="alert" className="flex gap-1.5 text-caption font-medium text-bad-ink">
      <Icon icon={alertCircleOutline} size={16} className="mt-0.5" />
      {message}
    </p>
  );
}

export function FieldFrame({ label, hint, optional, error, children }: FieldFrameProps): ReactElement {
  const id = useId();
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <div className="flex items-baseline justify-between gap-2">
        <label htmlFor={id} className="font-medium text-label">
          {label}
        </label>
        {optional && <span className="text-caption text-secondary">Optional</span>}
      </div>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': `${id}-help` })}
      <div id={`${id}-help`} className="text-caption text-secondary empty:hidden">
        {error ? <FieldError message={error} /> : hint}
      </div>
    </div>
  );
}

/** Fields side by side. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <div className="grid auto-cols-fr gap-4 min-[480px]:grid-flow-col">{children}</div>;
}

/** Marks an input that opens a list. */
export function DropArrow(): ReactElement {
  return (
    <Icon
      icon={chevronDownOutline}
      size={16}
      className="pointer-events-none absolute right-3 top-3.5 text-secondary"
    />
  );
}
