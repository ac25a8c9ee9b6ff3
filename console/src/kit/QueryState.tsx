import type { UseQueryResult } from '@tanstack/react-query';
import { alertCircleOutline, refreshOutline } from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';
import { errorMessage } from '../api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

export function Loading(): ReactElement {
  return (
    <div role="status" className="grid animate-appear-late place-items-center py-20 text-brand-text">
      <Spinner size={28} />
      <span className="sr-only">Loading</span>
    </div>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Data already on screen stays there when a later fetch fails. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Loading />;
  return (
    <div role="alert">
      <EmptyState
        icon={alertCircleOutline}
        title="This could not be loaded"
        hint={errorMessage(query.error)}
        action={<Button label="Try again" icon={refreshOutline} onClick={() => void query.refetch()} />}
      />
    </div>
  );
}
