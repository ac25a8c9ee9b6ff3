import type { ReactElement, ReactNode } from 'react';
import type { Selection } from '../hooks/use-selection';
import { Button } from './Button';

/** Floats at the foot of the page while rows are ticked. Put it before the table, one key from Select all. */
export function SelectionBar({
  selection,
  children,
}: {
  selection: Selection;
  children: ReactNode;
}): ReactElement | null {
  if (selection.ids.length === 0) return null;
  return (
    <div
      role="group"
      aria-label="Selected rows"
      className="sticky bottom-6 z-20 order-last flex flex-wrap items-center gap-2 self-center rounded-2xl border-2 border-brand-text bg-card py-2 pl-5 pr-2 shadow-2xl motion-safe:animate-rise short:bottom-2"
    >
      <span role="status" className="font-semibold tabular-nums">
        {selection.ids.length} selected
      </span>
      <Button label="Clear" variant="quiet" className="mr-4" onClick={() => selection.setAll(false)} />
      {children}
    </div>
  );
}
