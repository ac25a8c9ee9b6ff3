import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorCode } from '../api/errors';
import type { Loaded } from '../api/hooks';
import { EmptyState, FailedState } from './EmptyState';
import { Spinner } from './Spinner';

interface QueryStateProps<Data> {
  query: Loaded<Data>;
  /** Shown for an empty list. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** What stands in for data that is not there: a spinner, or why it did not come. */
export function Unloaded({ query }: { query: Loaded<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (!query.isError) {
    return (
      <View className="grow items-center justify-center py-12">
        <Spinner size="large" />
      </View>
    );
  }
  const code = errorCode(query.error);
  if (code === 'not_found') {
    return <EmptyState icon="help-circle" title={t('common.gone')} text={t('common.goneAdvice')} />;
  }
  const cause = code === 'unreachable' ? 'notOnPhone' : 'loadFailed';
  return (
    <FailedState
      icon={cause === 'notOnPhone' ? 'cloud-offline' : 'alert-circle'}
      title={t(`common.${cause}`)}
      text={t(`common.${cause}Advice`)}
      onRetry={() => query.refetch()}
    />
  );
}

/** Saved data always wins over a spinner or an error. */
export function QueryState<Data>({ query, empty, children }: QueryStateProps<Data>): ReactNode {
  const { data } = query;
  if (data === undefined) return <Unloaded query={query} />;
  return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
}
