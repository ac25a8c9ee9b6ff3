import clsx from 'clsx';
import { memo, type ReactElement } from 'react';

/** An export of `ionicons/icons`: a data URL that holds the SVG. */
export type IconSource = string;

interface IconProps {
  icon: IconSource;
  size?: number;
  className?: string;
}

export const Icon = memo(function Icon({ icon, size = 18, className }: IconProps): ReactElement {
  return (
    <span
      aria-hidden
      className={clsx('inline-block shrink-0', className)}
      style={{ width: size, height: size }}
      dangerouslySetInnerHTML={{ __html: icon.slice(icon.indexOf('<svg')) }}
    />
  );
});
