import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Fix } from '@shiftlark/core/attendance/types';
import { HOUR_MS } from '@shiftlark/core/time/units';
import { localTimeOf } from '@shiftlark/core/time/zone';
import type { LocationAccess } from '../device';
import { channelOf } from '../notifications/channels';
import type { SessionBase } from '../store/session';
import type { Duty, Work } from '../store/work';
import { coalesced, onAbort } from '../sync/flow';
import { rememberEndedStint } from './ended-stint';
import { onPhoneClock } from './fix';
import { createPace } from './pace';
import { createRecorder } from './recorder';
import { CLOCK_NOTIFICATION_ID, createRouteServices, type RouteWish } from './services';

export interface TrackingHealth {
  /** `while_using`: it is recording, but without background access a kill leaves a gap. */
  route: 'off' | 'recording' | 'while_using' | 'not_recording';
  /** On the server's clock. */
  lastFixAtMs: number | null;
  access: LocationAccess | null;
  battery: { saverOn: boolean; optimised: boolean } | null;
}

export interface Tracker {
  health: StoreApi<TrackingHealth>;
  isOnDuty(): boolean;
  /** Makes the route and its notification match the clock. Runs never overlap, and it never rejects. */
  reconcile: () => Promise<void>;
  record(fixes: readonly Fix[]): Promise<void>;
  /** Ends the route for the rest of the session, whatever the clock says. */
  stop(): Promise<void>;
}

export function createTracker(session: SessionBase, work: Work): Tracker {
  const { device, clock, i18n, account, signal } = session;
  const health = createStore<TrackingHealth>(() => ({
    route: 'off',
    lastFixAtMs: null,
    access: null,
    battery: null,
  }));
  const services = createRouteServices(device);
  const ended = rememberEndedStint(session, work);
  const save = createRecorder(session, work, ended);
  const pace = createPace();
  let cutoffTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let canSave = true;

  function duty(): Duty | null {
    const now = work.duty();
    return isStopped || now?.stint.clockInId === ended.clockInId() ? null : now;
  }
  const nameOf = (now: Duty | null): string => (now ? `${now.stint.clockInId} ${now.stint.cutoffMs}` : '');
  let followed = nameOf(duty());

  function wishFor({ shift, stint }: Duty): RouteWish {
    const { zone, workspace } = account.getState();
    const shared = {
      id: CLOCK_NOTIFICATION_ID,
      title: i18n.t('notifications.clockedIn.title', { site: shift.site.name }),
      channel: channelOf(i18n, 'clock'),
      target: { screen: 'shift', id: shift.id },
    } as const;
    const body = i18n.t('notifications.clockedIn.body', { time: localTimeOf(stint.startMs, zone) });
    return {
      intervalMs: pace.intervalMs(),
      notice: { ...shared, body, color: workspace.primaryColor },
      plea: { ...shared, body: i18n.t('notifications.clockedIn.openApp') },
    };
  }

  async function applyDuty(access: LocationAccess | null): Promise<TrackingHealth['route']> {
    const now = duty();
    followed = nameOf(now);
    clearTimeout(cutoffTimer);
    if (!now || device.lifecycle.isOnScreen()) pace.reset();
    if (!now) return services.stop().then(() => 'off');
    if (signal.aborted) return 'off';

    // Timers stand still while the phone sleeps, so each delivery of fixes checks the cutoff too.
    cutoffTimer = setTimeout(reconcile, Math.min(now.stint.cutoffMs - clock.now(), HOUR_MS));
    const isRunning = access && (await services.run(wishFor(now), access).catch(device.reportCrash));
    if (!isRunning || !canSave) return 'not_recording';
    return access.background === 'granted' ? 'recording' : 'while_using';
  }

  const reconcile = coalesced(async (): Promise<void> => {
    const [access] = await Promise.all([device.location.access().catch(() => null), ended.restored]);
    health.setState({ access, route: await applyDuty(access) });
    health.setState({ battery: await device.system.battery().catch(() => null) });
  });

  const onLanguage = (): void => void reconcile();
  i18n.on('languageChanged', onLanguage);
  onAbort(
    signal,
    () => clearTimeout(cutoffTimer),
    () => i18n.off('languageChanged', onLanguage),
    work.store.subscribe(() => {
      if (nameOf(duty()) !== followed) void reconcile();
    }),
  );

  return {
    health,
    reconcile,
    isOnDuty: () => duty() !== null,

    async record(delivered) {
      const fixes = onPhoneClock(delivered, device.now(), clock.offsetMs());
      const before = { intervalMs: pace.intervalMs(), canSave };
      if (!isStopped && fixes.length > 0) {
        canSave = await save(fixes).then(
          () => true,
          () => false,
        );
        const newestMs = fixes.reduce((newest, fix) => Math.max(newest, fix.atMs), 0);
        health.setState({ lastFixAtMs: newestMs + (clock.offsetMs() ?? 0) });
      }

      const now = duty();
      if (now) for (const fix of fixes) pace.observe(fix, now.shift.site);
      if (!now || pace.intervalMs() !== before.intervalMs || canSave !== before.canSave) await reconcile();
    },

    stop() {
      isStopped = true;
      return reconcile();
    },
  };
}
