import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorCode } from '../api/errors';
import type { Loaded } from '../api/hooks';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface QueryStateProps<Data> {
  query: Loaded<Data>;
  /** Shown for an empty list. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

function LoadFailure({ error, retry }: { error: unknown; retry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const code = errorCode(error);
  if (code === 'not_found') {
    return <EmptyState icon="help-circle" title={t('common.gone')} text={t('common.goneAdvice')} />;
  }
  const cause = code === 'unreachable' ? 'notOnPhone' : 'loadFailed';
  return (
    <EmptyState
      icon={cause === 'notOnPhone' ? 'cloud-offline' : 'alert-circle'}
      title={t(`common.${cause}`)}
      text={t(`common.${cause}Advice`)}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: retry }}
    />
  );
}

/** Saved data always wins over a spinner or an error. */
export function QueryState<Data>({ query, empty, children }: QueryStateProps<Data>): ReactNode {
  const { data } = query;
  if (data !== undefined) return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
  if (query.isError) return <LoadFailure error={query.error} retry={() => query.refetch()} />;
  return (
    <View className="grow items-center justify-center py-12">
      <Spinner size="large" />
    </View>
  );
}
