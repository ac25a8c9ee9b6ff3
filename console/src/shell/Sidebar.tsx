import { badgeCount } from '@shiftlark/core/theme/badge';
import clsx from 'clsx';
import { logOutOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { signOut, useAccount } from '../api/account';
import { useOverview } from '../api/board';
import { IconButton } from '../kit/Button';
import { CompanyMark } from '../kit/CompanyMark';
import { Icon } from '../kit/Icon';
import { PersonLines } from '../kit/Lines';
import { toastError } from '../kit/Toasts';
import { PAGE_GROUPS, type ConsolePage } from './pages';

function PageLink({ page }: { page: ConsolePage }): ReactElement {
  const overview = useOverview().data;
  const waiting = (overview && page.waiting?.(overview)) ?? 0;
  return (
    <NavLink
      to={page.path}
      className={({ isActive, isPending }) =>
        clsx(
          'relative flex min-h-10 items-center rounded-lg transition max-lg:flex-col max-lg:gap-0.5 max-lg:py-2 max-lg:text-center max-lg:text-xs lg:gap-3 lg:px-3',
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
        <span className="min-w-5 rounded-full bg-warn-tint px-1.5 text-center text-xs font-semibold tabular-nums leading-5 text-warn-ink max-lg:absolute max-lg:right-2 max-lg:top-0.5 lg:ml-auto">
          {badgeCount(waiting)}
          <span className="sr-only"> waiting</span>
        </span>
      )}
    </NavLink>
  );
}

export function Sidebar(): ReactElement {
  const { user, workspace } = useAccount();
  return (
    <header className="sticky top-0 flex h-dvh w-[5.5rem] shrink-0 flex-col border-r bg-card lg:w-60 print:hidden">
      <div className="flex items-center gap-3 p-4 max-lg:justify-center lg:pt-6">
        <CompanyMark company={workspace} />
        <p className="line-clamp-2 text-base font-bold leading-5 max-lg:sr-only">{workspace.name}</p>
      </div>
      <nav aria-label="Pages" className="flex-1 overflow-y-auto px-1.5 pb-2 max-lg:divide-y lg:px-3">
        {Object.entries(PAGE_GROUPS).map(([group, pages]) => (
          <div key={group} className="py-2">
            <p className="px-3 pb-1.5 text-xs font-semibold text-muted max-lg:hidden">{group}</p>
            <ul aria-label={group} className="flex flex-col gap-0.5">
              {pages.map((page) => (
                <li key={page.path}>
                  <PageLink page={page} />
                </li>
              ))}
            </ul>
          </div>
        ))}
      </nav>
      <div className="flex items-center justify-center gap-1 border-t p-3 lg:pl-4 lg:pr-2">
        <div className="min-w-0 flex-1 max-lg:hidden">
          <PersonLines name={user.displayName} detail="Administrator" />
        </div>
        <IconButton label="Sign out" icon={logOutOutline} onClick={() => void signOut().catch(toastError)} />
      </div>
    </header>
  );
}
