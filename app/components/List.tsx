import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { usePullToRefresh } from '../hooks/use-pull-to-refresh';

const GUTTERS = { padding: 16 };
/** Gives an empty state the whole height to centre itself in. */
const EMPTY = { ...GUTTERS, flexGrow: 1 };
/** A new first item must not arrive out of sight when the list has not been scrolled. */
const STAY_AT_TOP = { autoscrollToTopThreshold: 1 };

function Gap(): ReactElement {
  return <View className="h-2" />;
}

/** A long list of cards with the page's gutters and pull to refresh, for a `Screen` that does not scroll. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  return (
    <FlashList
      tabIndex={0}
      contentContainerStyle={props.data?.length ? GUTTERS : EMPTY}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh()}
      {...props}
    />
  );
}
