import { searchOutline } from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';
import { useSetUrlParams } from '../hooks/use-url-state';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  hint?: string;
  action?: ReactNode;
  /** Makes the title the page's heading, where there is nothing else on it. */
  wholePage?: boolean;
}

export function EmptyState({ icon, title, hint, action, wholePage }: EmptyStateProps): ReactElement {
  const Title = wholePage ? 'h1' : 'p';
  return (
    <div className="flex flex-col items-center px-6 py-14 text-center">
      <Icon icon={icon} size={48} className="text-outline" />
      <Title className="mt-3 text-base font-semibold">{title}</Title>
      {hint && <p className="mt-1 max-w-md text-balance text-secondary">{hint}</p>}
      {action && <div className="mt-5 flex flex-wrap justify-center gap-2">{action}</div>}
    </div>
  );
}

/** For a list that these filters in the address have emptied. */
export function NoMatches({ filters = ['search', 'show'] }: { filters?: string[] }): ReactElement {
  const setParams = useSetUrlParams();
  const showAll = (): void => setParams(Object.fromEntries(filters.map((name) => [name, null])));
  return (
    <EmptyState
      icon={searchOutline}
      title="Nothing matches"
      action={<Button label="Show all" onClick={showAll} />}
    />
  );
}
