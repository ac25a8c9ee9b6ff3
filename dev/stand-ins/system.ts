import type { Lifecycle, System } from '../../app/device';
import type { AppProcess } from './process';
import { record, type PhoneStore } from './state';

export function fakeLifecycle(store: PhoneStore, app: AppProcess): Lifecycle {
  return {
    isOnScreen: () => store.getState().onScreen,
    onScreenChange: (listen) => app.screen.add(listen),
    onNetworkChange: (listen) => app.network.add(listen),
    onCatchUp(handle) {
      app.catchUpTask = handle;
    },
  };
}

export function fakeSystem(store: PhoneStore): System {
  return {
    languageTags: () => store.getState().languageTags,
    openSettings: async () => record(store, 'opened', 'settings'),
    openLocationSettings: async () => record(store, 'opened', 'location_settings'),
    openBatterySettings: async () => record(store, 'opened', 'battery_settings'),
    async battery() {
      const { platform, batterySaver, batteryOptimised } = store.getState();
      return { saverOn: batterySaver, optimised: batteryOptimised && platform === 'android' };
    },
    navigateTo: async ({ lat, lng, name }) => record(store, 'navigatedTo', { lat, lng, name }),
    pulse: (kind) => record(store, 'pulses', kind),
    hideSplash() {
      // This phone shows none.
    },
  };
}
