import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';

interface CardProps {
  title?: string;
  description?: ReactNode;
  action?: ReactNode;
  className?: string;
  children?: ReactNode;
}

export function Card({ title, description, action, className, children }: CardProps): ReactElement {
  return (
    <section aria-label={title} className={clsx('card flex flex-col gap-4 p-5', className)}>
      {title && (
        <div className="flex items-start justify-between gap-4">
          <div>
            <h2 className="text-lg font-semibold">{title}</h2>
            {description && <p className="mt-0.5 max-w-prose text-secondary">{description}</p>}
          </div>
          {action}
        </div>
      )}
      {children}
    </section>
  );
}
