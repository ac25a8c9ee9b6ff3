import { use, useCallback, useSyncExternalStore } from 'react';
import { NavigationContext } from '@react-navigation/native';
import type { StoreApi } from 'zustand';

const COVERED_DELAY_MS = 400;

/** Told together, so that they are drawn in one pass. */
const untold = new Set<() => void>();

function tellUntold(): void {
  for (const listen of untold) listen();
  untold.clear();
}

/**
 * As zustand's `useStore`, but a screen that is out of sight hears of a change a moment later, so that it does
 * not hold up the one in front.
 */
export function useScreenStore<State, Part = State>(
  store: StoreApi<State>,
  select: (state: State) => Part = (state) => state as State & Part,
): Part {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listen: () => void) => {
      const stopOnFocus = navigation?.addListener('focus', listen);
      const stopOnChange = store.subscribe(() => {
        if (navigation?.isFocused() !== false) return listen();
        if (untold.size === 0) setTimeout(tellUntold, COVERED_DELAY_MS);
        untold.add(listen);
      });
      return () => {
        stopOnFocus?.();
        stopOnChange();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
