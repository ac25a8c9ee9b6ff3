import type { NetworkState } from 'expo-network';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * Android reports the network again whenever one of its capabilities changes, such as its estimated speed.
 * Each report that is passed on costs a whole resync.
 */
export function onlyChanges(listen: (connected: boolean) => void): (state: NetworkState) => void {
  let last: NetworkState | undefined;
  return (state) => {
    if (shallow(state, last)) return;
    last = state;
    listen(state.isConnected !== false);
  };
}
