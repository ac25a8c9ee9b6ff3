import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Icon, type IconSource } from './Icon';
import { TINTS, type Tone } from './tones';

/** A status is always an icon, a word and a colour. */
export interface ChipLook {
  tone: Tone;
  icon: IconSource;
  label: string;
}

export function Chip({ tone, icon, label }: ChipLook): ReactElement {
  return (
    <span
      className={clsx(
        'inline-flex max-w-full items-center gap-1.5 rounded-full py-0.5 pl-2 pr-2.5 align-middle text-caption font-medium',
        TINTS[tone],
      )}
    >
      <Icon icon={icon} size={14} />
      <span className="truncate">{label}</span>
    </span>
  );
}
