import type { Fix } from '@shiftlark/core/attendance/types';
import type { LocationService, RouteUpdates } from '../../app/device';
import { prompt } from './permissions';
import type { AppProcess } from './process';
import { whereIs, type PhoneState, type PhoneStore } from './state';

const APPROXIMATE_ACCURACY_M = 2000;

const canLocate = (state: PhoneState): boolean =>
  state.locationOn && state.permissions.location === 'granted';

export const isRouteLive = (state: PhoneState): boolean => state.routeRunning && canLocate(state);

export function currentFix(state: PhoneState, atMs: number): Fix | null {
  if (!state.hasFix || !canLocate(state)) return null;
  return {
    ...whereIs(state),
    accuracyM: state.precise ? state.accuracyM : APPROXIMATE_ACCURACY_M,
    atMs,
    // iOS does not say.
    mockDetected: state.mocked && state.platform === 'android',
  };
}

function requireLocation({ permissions }: PhoneState): void {
  if (permissions.location !== 'granted') throw new Error('Not authorized to use location services');
}

function checkRouteStart(state: PhoneState, { ownService }: RouteUpdates): void {
  requireLocation(state);
  if (state.platform === 'ios') {
    if (!state.locationOn) throw new Error('Location services are disabled');
  } else if (!ownService) {
    if (state.permissions.background !== 'granted') {
      throw new Error('Not authorized to use background location services');
    }
  } else if (!state.onScreen) {
    throw new Error('Foreground service cannot be started when the application is in the background');
  }
}

export function fakeLocation(store: PhoneStore, app: AppProcess, now: () => number): LocationService {
  return {
    onRouteFixes(handle) {
      app.routeTask = handle;
    },
    ...app.calls<Omit<LocationService, 'onRouteFixes'>>('location', {
      async access() {
        const { locationOn, permissions, precise } = store.getState();
        const background = permissions.location === 'granted' ? permissions.background : permissions.location;
        return { servicesOn: locationOn, whileUsing: permissions.location, background, precise };
      },
      askWhileUsing: () => prompt(store, 'location'),
      askBackground: () => prompt(store, 'background'),
      async watch(onFix) {
        const state = store.getState();
        requireLocation(state);
        const stop = app.watchers.add(onFix);
        // As on a phone, the first fix can come before the caller holds the means to stop.
        await Promise.resolve();
        const fix = currentFix(state, now());
        if (fix && state.onScreen && app.alive) onFix(fix);
        return stop;
      },
      async startRoute(route) {
        const state = store.getState();
        checkRouteStart(state, route);
        store.setState({ route, routeRunning: state.locationOn });
      },
      isRouteRegistered: async () => store.getState().route !== null,
      async stopRoute() {
        const { platform, route } = store.getState();
        if (platform === 'android' && !route) throw new Error('The location task was not found');
        store.setState({ route: null, routeRunning: false });
      },
    }),
  };
}
