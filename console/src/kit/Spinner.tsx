import type { ReactElement } from 'react';

export function Spinner({ size = 18 }: { size?: number }): ReactElement {
  return (
    <span
      aria-hidden
      className="inline-block shrink-0 animate-spin rounded-full border-2 border-current border-r-transparent"
      style={{ width: size, height: size }}
    />
  );
}
