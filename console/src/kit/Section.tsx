import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}

/** A headed part of a drawer or a card. */
export function Section({ title, aside, children }: SectionProps): ReactElement {
  return (
    <section className="flex flex-col gap-2.5">
      <div className="flex items-center justify-between gap-3">
        <h3 className="text-base font-semibold">{title}</h3>
        {aside && <div className="text-secondary">{aside}</div>}
      </div>
      {children}
    </section>
  );
}
