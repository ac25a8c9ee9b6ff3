import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Loaded, LoadedPages } from '../api/hooks';
import { List } from './List';
import { Unloaded } from './QueryState';
import { Spinner } from './Spinner';

/** Holding the first row in place would hide one that moves above it. */
const UNHELD = { maintainVisibleContentPosition: { disabled: true } };

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: Loaded<readonly Item[]> | LoadedPages<Item>;
  empty: ReactElement;
  /** Its rows change places while it is shown. */
  reorders?: boolean;
}

/** A query's items, or why there are none, which scrolls and pulls to refresh too. Pages load as the end comes near. */
export function QueryList<Item>({ query, empty, reorders, ...list }: QueryListProps<Item>): ReactElement {
  const pages = 'loadMore' in query ? query : null;
  return (
    <List
      data={query.data}
      ListEmptyComponent={query.data ? empty : <Unloaded query={query} />}
      onEndReached={pages?.loadMore}
      ListFooterComponent={
        pages?.loadingMore ? (
          <View className="pt-4">
            <Spinner size="large" />
          </View>
        ) : null
      }
      {...(reorders && UNHELD)}
      {...list}
    />
  );
}
