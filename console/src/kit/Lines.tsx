import { initialsOf } from '@shiftlark/core/theme/initials';
import type { ReactElement, ReactNode } from 'react';

interface LinesProps {
  title: string;
  detail?: ReactNode;
}

/** A line with a quieter one below it, as in a table's cell. */
export function Lines({ title, detail }: LinesProps): ReactElement {
  return (
    <span className="block min-w-0">
      <span title={title} className="line-clamp-2 text-ellipsis whitespace-normal break-normal font-medium">
        {title}
      </span>{' '}
      {detail && <span className="block truncate text-caption font-normal text-secondary">{detail}</span>}
    </span>
  );
}

export function PersonLines({ name, detail }: { name: string; detail?: ReactNode }): ReactElement {
  return (
    <span className="flex min-w-0 items-center gap-3">
      <span
        aria-hidden
        className="grid size-8 shrink-0 place-items-center rounded-full bg-brand-tint text-xs font-semibold text-brand-text max-lg:[td_&]:hidden"
      >
        {initialsOf(name)}
      </span>
      <Lines title={name} detail={detail} />
    </span>
  );
}
