import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { defineTask } from 'expo-task-manager';
import { AppState, type AppStateStatus } from 'react-native';
import type { Lifecycle } from '../app/device';
import { reportCrash } from './crashes';
import { onlyChanges } from './network-changes';
import { platform } from './settings';

const CATCH_UP_TASK = 'shiftlark-catch-up';
const CATCH_UP_MINUTES = 15;

/** iOS says `inactive` while a system prompt covers the app. */
const isVisible = (status: AppStateStatus): boolean => status === 'active' || status === 'inactive';

export const lifecycle: Lifecycle = {
  isOnScreen: () => isVisible(AppState.currentState),
  onScreenChange(listen) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'inactive') listen(isVisible(status));
    });
    return () => subscription.remove();
  },
  onNetworkChange(listen) {
    const report = onlyChanges(listen);
    const subscription = addNetworkStateListener(report);
    // Android reports nothing to an app that starts with no network.
    if (platform === 'android') getNetworkStateAsync().then(report, reportCrash);
    return () => subscription.remove();
  },
  onCatchUp(handle) {
    defineTask(CATCH_UP_TASK, () =>
      handle().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    registerTaskAsync(CATCH_UP_TASK, { minimumInterval: CATCH_UP_MINUTES }).catch(reportCrash);
  },
};
