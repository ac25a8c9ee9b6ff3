import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import type { System } from '../app/device';
import { reportCrash } from './crashes';
import { mapsLink } from './maps-link';
import { platform } from './settings';

const PULSES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

// The splash stays up until the app has read what it saved.
SplashScreen.preventAutoHideAsync().catch(reportCrash);

/** iOS opens only an app's own page of Settings, and some Android makers leave a page out. */
async function openSettingsPage(page: ActivityAction): Promise<void> {
  await (platform === 'android' ? startActivityAsync(page).catch(openSettings) : openSettings());
}

export const system: System = {
  languageTags: () => getLocales().map(({ languageTag }) => languageTag),
  openSettings,
  openLocationSettings: () => openSettingsPage(ActivityAction.LOCATION_SOURCE_SETTINGS),
  async openBatterySettings() {
    const saverOn = await isLowPowerModeEnabledAsync();
    await openSettingsPage(
      saverOn ? ActivityAction.BATTERY_SAVER_SETTINGS : ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS,
    );
  },
  battery: async () => ({
    saverOn: await isLowPowerModeEnabledAsync(),
    optimised: await isBatteryOptimizationEnabledAsync(),
  }),
  async navigateTo(place) {
    await openURL(mapsLink(platform, place));
  },
  pulse: (kind) => void notificationAsync(PULSES[kind]).catch(reportCrash),
  hideSplash: () => SplashScreen.hide(),
};
