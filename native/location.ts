import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Fix } from '@shiftlark/core/attendance/types';
import { MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import type { LocationService } from '../app/device';
import { reportCrash } from './crashes';
import { permissionOf } from './permission';

const ROUTE_TASK = 'shiftlark-route';

/** With any least distance, a worker who stands still yields no fix at all. */
const EVERY_FIX = { accuracy: Location.Accuracy.High, distanceInterval: 0 };

function fixOf({ coords, timestamp, mocked = false }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS gives fractions of a millisecond.
    atMs: Math.round(timestamp),
    mockDetected: mocked,
  };
}

export const location: LocationService = {
  async access() {
    const [servicesOn, whileUsing, background] = await Promise.all([
      Location.hasServicesEnabledAsync(),
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
    ]);
    return {
      servicesOn,
      whileUsing: permissionOf(whileUsing),
      background: permissionOf(background),
      precise: whileUsing.android?.accuracy !== 'coarse' && whileUsing.ios?.accuracy !== 'reduced',
    };
  },
  async askWhileUsing() {
    await Location.requestForegroundPermissionsAsync();
  },
  async askBackground() {
    await Location.requestBackgroundPermissionsAsync();
  },
  async watch(onFix) {
    const watch = await Location.watchPositionAsync(
      // Saying no to Google's accuracy dialog would fail the watch, though GPS alone can give a fix.
      { ...EVERY_FIX, timeInterval: SECOND_MS, mayShowUserSettingsDialog: false },
      (position) => onFix(fixOf(position)),
    );
    return () => watch.remove();
  },
  onRouteFixes(handle) {
    defineTask<{ locations: Location.LocationObject[] }>(ROUTE_TASK, ({ data, error }) =>
      // An error, such as no signal in a basement, still gives the app its chance to stop the route.
      handle(error ? [] : data.locations.map(fixOf)).catch(reportCrash),
    );
  },
  startRoute: ({ intervalMs, ownService }) =>
    Location.startLocationUpdatesAsync(ROUTE_TASK, {
      ...EVERY_FIX,
      timeInterval: intervalMs,
      // Each Android delivery is a scheduled job, and jobs are rationed.
      deferredUpdatesInterval: MINUTE_MS,
      // Documented as the default, but iOS pauses unless told not to.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      ...(ownService && {
        foregroundService: {
          notificationTitle: ownService.title,
          notificationBody: ownService.body,
          notificationColor: ownService.color,
        },
      }),
    }),
  isRouteRegistered: () => Location.hasStartedLocationUpdatesAsync(ROUTE_TASK),
  stopRoute: () => Location.stopLocationUpdatesAsync(ROUTE_TASK),
};
