import { badgeCount } from '@shiftlark/core/theme/badge';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { useOverview } from '../api/board';
import { Icon } from '../kit/Icon';
import { PAGE_GROUPS, type ConsolePage } from './pages';

function PageLink({ page, onChoose }: { page: ConsolePage; onChoose?: () => void }): ReactElement {
  const overview = useOverview().data;
  const waiting = (overview && page.waiting?.(overview)) ?? 0;
  return (
    <NavLink
      to={page.path}
      onClick={onChoose}
      className={({ isActive, isPending }) =>
        clsx(
          'relative flex min-h-10 items-center gap-3 rounded-lg px-3 transition md:max-lg:flex-col md:max-lg:gap-0.5 md:max-lg:py-2 md:max-lg:text-center md:max-lg:text-xs md:max-lg:px-0',
          isActive
            ? 'bg-brand-tint font-semibold text-text [&>:first-child]:text-brand-text'
            : 'font-medium text-label hover:bg-field',
          isPending && 'bg-field',
        )
      }
    >
      <Icon icon={page.icon} size={20} />
      {page.title}{' '}
      {waiting > 0 && (
        <span className="ml-auto min-w-5 rounded-full bg-warn-tint px-1.5 text-center text-xs font-semibold tabular-nums leading-5 text-warn-ink md:max-lg:absolute md:max-lg:right-2 md:max-lg:top-0.5">
          {badgeCount(waiting)}
          <span className="sr-only"> waiting</span>
        </span>
      )}
    </NavLink>
  );
}

export function PageLinks({ onChoose }: { onChoose?: () => void }): ReactElement {
  return (
    <nav aria-label="Pages" className="md:max-lg:divide-y">
      {Object.entries(PAGE_GROUPS).map(([group, pages]) => (
        <div key={group} className="py-2">
          <p className="px-3 pb-1.5 text-xs font-semibold text-muted md:max-lg:hidden">{group}</p>
          <ul aria-label={group} className="flex flex-col gap-0.5">
            {pages.map((page) => (
              <li key={page.path}>
                <PageLink page={page} onChoose={onChoose} />
              </li>
            ))}
          </ul>
        </div>
      ))}
    </nav>
  );
}
