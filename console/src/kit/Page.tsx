import type { ReactElement, ReactNode } from 'react';

const COLUMN = 'mx-auto flex max-w-[1600px] px-4 md:px-6';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  /** At most one of them is a primary button, and it comes last. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, actions, children }: PageProps): ReactElement {
  return (
    <>
      <title>{`${title} · Shiftlark`}</title>
      <div className="bg-gradient-to-b from-card to-page">
        <div className={`${COLUMN} flex-wrap items-center justify-between gap-x-6 gap-y-3 pb-5 pt-4 md:pt-6`}>
          <div className="min-w-0 flex-1 basis-56">
            <h1 className="text-2xl font-bold tracking-tight">{title}</h1>
            {subtitle && <p className="mt-0.5 text-balance text-secondary">{subtitle}</p>}
          </div>
          {actions && <div className="flex max-w-full flex-wrap items-center gap-2">{actions}</div>}
        </div>
      </div>
      <div className={`${COLUMN} flex-col gap-5 pb-6`}>{children}</div>
    </>
  );
}

/** The row of filters above a table. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <div className="flex flex-wrap items-center justify-between gap-3">{children}</div>;
}
