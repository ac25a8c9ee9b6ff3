import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import type { ChipLook } from './Chip';
import { IconCircle } from './IconCircle';

interface TileProps extends ChipLook {
  value: ReactNode;
  /** With `onClick` the tile is a filter. */
  selected?: boolean;
  onClick?: () => void;
}

export function Tile({ tone, icon, label, value, selected = false, onClick }: TileProps): ReactElement {
  const frame =
    'card flex min-w-0 items-start gap-2 border-2 p-2.5 text-left md:gap-3 md:p-3 lg:gap-4 lg:p-4';
  const content = (
    <>
      <IconCircle icon={icon} tone={tone} className="max-lg:mt-1 max-lg:size-10" />
      <span className="min-w-0">
        <span className="block text-2xl font-bold tabular-nums leading-7">{value}</span>{' '}
        <span className="block text-secondary">{label}</span>
      </span>
    </>
  );
  if (!onClick) return <div className={clsx(frame, 'border-transparent')}>{content}</div>;
  return (
    <button
      type="button"
      aria-pressed={selected}
      onClick={onClick}
      className={clsx(
        frame,
        'transition',
        selected ? 'border-brand-text' : 'border-transparent hover:border-outline/40',
      )}
    >
      {content}
    </button>
  );
}

export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="grid grid-cols-[repeat(auto-fit,minmax(8.75rem,1fr))] gap-2 md:gap-3 lg:gap-4">
      {children}
    </div>
  );
}
