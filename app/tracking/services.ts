import type { Device, LocalNotification, LocationAccess, PinnedNotice } from '../device';

export const CLOCK_NOTIFICATION_ID = 'clocked-in';

/**
 * Who shows the one notification while the route runs.
 * - `service`: our foreground service, on Android with access all the time.
 * - `location_service`: the location library's, which is all that Android accepts with access only while in use.
 * - `plain`: an ordinary notification, since iOS has no pinned kind.
 */
type Holder = 'service' | 'location_service' | 'plain';

export interface RouteWish {
  intervalMs: number;
  notice: LocalNotification & PinnedNotice;
  /** Takes the notice's place when the worker has to open the app for the route to be recorded in full. */
  plea: LocalNotification;
}

/** The location task and its notification. Calls must not overlap. */
interface RouteServices {
  /** Gives whether the route is now running. */
  run(wish: RouteWish, access: LocationAccess): Promise<boolean>;
  stop(): Promise<void>;
}

/** No step's failure keeps the next from running, or a worker from clocking out. */
export async function stopRouteServices({ location, notifications, reportCrash }: Device): Promise<void> {
  await location
    .isRouteRegistered()
    .then((isRegistered) => (isRegistered ? location.stopRoute() : undefined))
    .catch(reportCrash);
  await notifications.stopService().catch(reportCrash);
  await notifications.cancel(CLOCK_NOTIFICATION_ID).catch(reportCrash);
}

function holderFor(device: Device, access: LocationAccess): Holder {
  if (device.platform === 'ios') return 'plain';
  return access.background === 'granted' ? 'service' : 'location_service';
}

export function createRouteServices(device: Device): RouteServices {
  const { location, notifications, lifecycle } = device;
  /** What this process has put up. An earlier one may have left anything. */
  let shown: { by: Holder | 'plea'; words: string } | null = null;

  async function stop(): Promise<void> {
    shown = null;
    await stopRouteServices(device);
  }

  async function showOnce(by: Holder | 'plea', wish: RouteWish): Promise<void> {
    const words = JSON.stringify(wish.notice);
    if (shown?.by === by && shown.words === words) return;
    if (by === 'service') await notifications.startService(wish.notice);
    else if (by !== 'location_service') await notifications.show(by === 'plea' ? wish.plea : wish.notice);
    shown = { by, words };
  }

  /** Android starts no service from the background, so there only the interval can change. */
  async function runInPocket(holder: Exclude<Holder, 'plain'>, wish: RouteWish): Promise<boolean> {
    if (holder === 'location_service' || shown?.by === 'location_service')
      return shown?.by === 'location_service';
    await location.startRoute({ intervalMs: wish.intervalMs });
    if (shown?.by !== 'service') await showOnce('plea', wish);
    return true;
  }

  return {
    stop,

    async run(wish, access) {
      const holder = holderFor(device, access);
      if (access.whileUsing !== 'granted' || !access.servicesOn) {
        // A running task picks up again when location is switched back on, so it is left alone.
        if (access.whileUsing === 'granted' && shown?.by === holder) return false;
        if (shown?.by !== 'plea') await stop();
        await showOnce('plea', wish);
        return false;
      }
      if (holder !== 'plain' && !lifecycle.isOnScreen()) return runInPocket(holder, wish);

      if (holder !== 'plain' && shown?.by !== holder) await stop();
      const { title, body, color } = wish.notice;
      const ownService = holder === 'location_service' ? { title, body, color } : undefined;
      await location.startRoute({ intervalMs: wish.intervalMs, ownService });
      // The phone may have been pocketed in the last few moments, and a refused service is a native crash.
      if (holder === 'service' && !lifecycle.isOnScreen()) return runInPocket(holder, wish);
      await showOnce(holder, wish);
      return true;
    },
  };
}
