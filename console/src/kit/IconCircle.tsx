import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Icon, type IconSource } from './Icon';
import { TINTS, type Tone } from './tones';

const SIZES = {
  small: { circle: 'size-8', iconPx: 16 },
  regular: { circle: 'size-12', iconPx: 22 },
};

interface IconCircleProps {
  icon: IconSource;
  tone?: Tone;
  size?: keyof typeof SIZES;
  className?: string;
}

export function IconCircle({
  icon,
  tone = 'brand',
  size = 'regular',
  className,
}: IconCircleProps): ReactElement {
  const { circle, iconPx } = SIZES[size];
  return (
    <span className={clsx('grid shrink-0 place-items-center rounded-full', circle, TINTS[tone], className)}>
      <Icon icon={icon} size={iconPx} />
    </span>
  );
}
