import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import type { IconSource } from './Icon';
import { IconCircle } from './IconCircle';

interface CardProps {
  title?: string;
  icon?: IconSource;
  description?: ReactNode;
  action?: ReactNode;
  className?: string;
  children?: ReactNode;
}

export function Card({ title, icon, description, action, className, children }: CardProps): ReactElement {
  return (
    <section aria-label={title} className={clsx('card flex flex-col gap-4 p-5', className)}>
      {title && (
        <div className="flex items-start gap-4">
          {icon && <IconCircle icon={icon} />}
          <div className="min-w-0 flex-1 self-center">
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
