import { afterAll, expect, test } from 'vitest';
import type { RoutePoint } from '@shiftlark/core/attendance/types';
import { moveBy } from '@shiftlark/core/geo/projection';
import type { Page } from '@shiftlark/core/http';
import { HOUR_MS } from '@shiftlark/core/time/units';
import { at, beginStory, type Story } from '../../dev/simulation/story';
import type { Change } from '../../dev/stand-ins/state';
import { succeed } from '../../dev/testing/client';
import { startTestServer } from '../../dev/testing/server';

const server = await startTestServer();
afterAll(() => server.stop());

const NOTICE = {
  title: 'Clocked in at Harbour House',
  body: 'Since 09:00. Your route is recorded until you clock out.',
};
const PLEA = { body: 'Open Shiftlark to keep recording your route.', pinned: false };
const WHILE_USING: Change = { permissions: { background: 'denied' } };

async function clockedIn(state?: Change) {
  const story = await beginStory(server, state);
  await story.handset.clock(story.shift, 'in');
  await story.handset.sync();
  const fix = (time: string, northM = 0, more = {}) => ({
    ...moveBy(story.shift.site, { northM }),
    atMs: Date.parse(at(time)),
    accuracyM: 10,
    mockDetected: false,
    ...more,
  });
  return { ...story, fix };
}

async function storedTimes({ handset, company, shift }: Story) {
  await handset.sync();
  const route = await succeed(
    company.admin.get<Page<RoutePoint>>(`/employer/shifts/${shift.id}/route-points`),
  );
  return route.items.map((point) => point.at.slice(11, 19));
}

const trackingEnds = ({ phone }: Story) =>
  expect.poll(() => [phone.state().route, phone.state().service]).toEqual([null, null]);

test.each([
  ['Android, all the time', {}, { pinned: true, ownService: false, route: 'recording' }],
  ['Android, while using', WHILE_USING, { pinned: true, ownService: true, route: 'while_using' }],
  ['iOS, always', { platform: 'ios' }, { pinned: false, ownService: false, route: 'recording' }],
  [
    'iOS, while using',
    { platform: 'ios', ...WHILE_USING },
    { pinned: false, ownService: false, route: 'while_using' },
  ],
] as const)(
  '%s: exactly one notification shows from clock-in to clock-out',
  async (_row, state, expected) => {
    const story = await clockedIn(state);
    const { shift, handset, phone } = story;
    for (const comeBack of [
      () => handset.sync(),
      () => phone.set({ onScreen: true }),
      () => handset.launch(),
    ]) {
      await comeBack();
      await handset.session.tracker.reconcile();
      expect(phone.notifications()).toMatchObject([{ ...NOTICE, pinned: expected.pinned }]);
      expect(phone.state().route?.ownService !== undefined).toBe(expected.ownService);
      expect(handset.session.tracker.health.getState().route).toBe(expected.route);
    }

    await handset.clock(shift, 'out');
    await trackingEnds(story);
    expect(phone.notifications()).toEqual([]);
  },
);

test('granting background access mid-shift hands the one notification to the other service', async () => {
  const { phone } = await clockedIn(WHILE_USING);
  const counts = new Set<number>();
  phone.subscribe(() => counts.add(phone.notifications().length));
  phone.set({ onScreen: false, permissions: { background: 'granted' } });
  phone.set({ onScreen: true });

  await expect.poll(() => phone.state().service).toMatchObject(NOTICE);
  expect(phone.state().route?.ownService).toBeUndefined();
  expect(Math.max(...counts)).toBe(1);
});

test('fixes are kept every 60 s or 50 m, across a kill and with no screen, and only from inside the stint', async () => {
  const story = await clockedIn();
  const { shift, handset, phone, fix } = story;
  phone.set({ onScreen: false });
  await handset.waitUntil(at('09:02'));
  await phone.deliverFixes([
    fix('09:01:10'),
    fix('08:59:50'),
    fix('09:00:10'),
    fix('09:01:09'),
    fix('09:01:20', 49),
    fix('09:01:30', 51),
  ]);

  await handset.launch();
  await handset.waitUntil(at('09:05'));
  await phone.deliverFixes([
    fix('09:02:29', 51),
    fix('09:02:30', 51),
    fix('09:03:40', 0, { mockDetected: true }),
    fix('09:04:50', 0, { lat: 0, lng: 0 }),
  ]);
  expect(phone.notifications()).toMatchObject([PLEA]);

  phone.set({ onScreen: true });
  await expect.poll(() => phone.notifications()).toMatchObject([{ ...NOTICE, pinned: true }]);
  await handset.clock(shift, 'out');
  await handset.sync();
  await handset.waitUntil(at('09:07'));
  await handset.session.tracker.record([fix('09:04:55'), fix('09:06:00')]);
  expect(await storedTimes(story)).toEqual(['09:00:10', '09:01:10', '09:01:30', '09:02:30', '09:04:55']);
});

test('five still minutes on site slow the fixes down, until she moves or opens the app', async () => {
  const { handset, phone, fix } = await clockedIn();
  const intervalAfter = async (...fixes: ReturnType<typeof fix>[]) => {
    await phone.deliverFixes(fixes);
    return phone.state().route?.intervalMs;
  };
  phone.set({ onScreen: false });
  await handset.waitUntil(at('10:00'));

  expect(await intervalAfter(fix('09:01'), fix('09:05', 10))).toBe(10_000);
  expect(await intervalAfter(fix('09:06', 5))).toBe(30_000);
  expect(await intervalAfter(fix('09:07', 60))).toBe(10_000);
  expect(await intervalAfter(fix('09:10', 900), fix('09:20', 900))).toBe(10_000);
  expect(await intervalAfter(fix('09:30'), fix('09:40'))).toBe(30_000);
  phone.set({ onScreen: true });
  await expect.poll(() => phone.state().route?.intervalMs).toBe(10_000);
});

test('a forgotten clock-out ends the route four hours after the shift, offline and with no screen', async () => {
  const story = await clockedIn();
  const { handset, phone, fix } = story;
  handset.setReach('offline');
  phone.set({ onScreen: false });
  await handset.waitUntil(at('21:01'));
  await phone.deliverFixes([fix('20:59:30'), fix('21:00:30')]);

  expect([phone.state().route, phone.state().service, handset.session.work.duty()]).toEqual([
    null,
    null,
    null,
  ]);
  handset.setReach('online');
  expect(await storedTimes(story)).toEqual(['20:59:30']);
});

test('signing out sends the route so far and stops it, but does not clock out', async () => {
  const story = await clockedIn();
  const { amara, handset, phone, fix, timesheet } = story;
  await handset.waitUntil(at('09:02'));
  await phone.deliverFixes([fix('09:01')]);
  await handset.runtime.auth.signOut();

  expect([phone.state().route, phone.notifications(), phone.state().reminders]).toEqual([null, [], []]);
  expect((await timesheet()).blockers).toEqual(['open_stint']);
  await handset.signIn(amara);
  await expect.poll(() => phone.notifications()).toMatchObject([NOTICE]);
  expect(await storedTimes(story)).toEqual(['09:01:00']);
});

test('a kill in the middle of signing out still leaves no route running', async () => {
  const story = await clockedIn();
  await story.handset.runtime.device.secrets.remove('session');
  story.phone.set({ onScreen: false });
  await story.handset.launch();
  expect([story.phone.state().route, story.phone.state().reminders]).toEqual([null, []]);
});

test('a clock-out ends the route for good, though a flat battery has set the phone’s clock back', async () => {
  const story = await clockedIn();
  const { shift, handset, phone } = story;
  handset.setReach('offline');
  await handset.waitUntil(at('12:00'));
  phone.set({ clockErrorMs: -24 * HOUR_MS });
  await handset.launch();
  await handset.clock(shift, 'out');
  await trackingEnds(story);
  expect(handset.session.work.duty()).toBeNull();

  phone.set({ clockErrorMs: 0 });
  handset.setReach('online');
  await handset.sync();
  await handset.launch();
  await handset.session.tracker.reconcile();
  expect([phone.state().route, handset.session.outbox.ofKind('clock_event')]).toEqual([null, []]);
  expect((await story.timesheet()).clockEvents).toMatchObject([{ type: 'out' }, { type: 'in' }]);

  await handset.waitUntil(at('12:02'));
  await handset.session.tracker.record([story.fix('12:01', 300)]);
  expect(await storedTimes(story)).toEqual([]);

  await handset.runtime.auth.signOut();
  await handset.signIn(story.amara);
  await handset.sync();
  await handset.session.tracker.reconcile();
  expect(phone.state().route).toBeNull();
});

test('on a phone that is two hours slow, fixes timed by the satellites keep their true time', async () => {
  const story = await clockedIn({ clockErrorMs: -2 * HOUR_MS });
  await story.handset.waitUntil(at('09:02'));
  await story.phone.deliverFixes([story.fix('09:01'), story.fix('09:02')]);
  await story.handset.waitUntil(at('09:03'));
  await story.handset.clock(story.shift, 'out');
  expect(await storedTimes(story)).toEqual(['09:01:00', '09:02:00']);
});

test('a clock-out made on another phone stops the route on this one', async () => {
  const story = await clockedIn();
  await story.handset.waitUntil(at('11:00'));
  await story.amara.clock(story.shift, 'out');
  await trackingEnds(story);
});

test('a clock-in refused after she has left the screen stops the route and tells her', async () => {
  const story = await beginStory(server);
  const { company, shift, handset, phone } = story;
  handset.setReach('offline');
  await company.admin.patch(`/employer/shifts/${shift.id}`, { status: 'cancelled' });
  const id = await handset.clock(shift, 'in');
  await expect.poll(() => phone.notifications()).toMatchObject([NOTICE]);

  await handset.waitUntil(at('09:01'));
  handset.setReach('online');
  await trackingEnds(story);
  expect(phone.notifications().find((shown) => shown.id === id)).toMatchObject({
    title: 'Your clock-in at Harbour House was refused',
    body: 'This shift was cancelled. If you worked, tap to ask for a correction.',
    target: { screen: 'unsent', id },
  });
});

test('a refusal that the result screen is showing is not notified as well', async () => {
  const { shift, handset, phone } = await beginStory(server, { mocked: true });
  const id = await handset.clock(shift, 'in');
  handset.session.refusals.showOnScreen(id);
  await handset.sync();
  expect([handset.session.outbox.get(id)?.failure?.code, phone.notifications()]).toEqual([
    'reason_required',
    [],
  ]);
});

test('the health notice says when the route is not being recorded, and a lost permission never blocks clock-out', async () => {
  const story = await clockedIn();
  const { shift, handset, phone, fix, timesheet } = story;
  const { health, reconcile } = handset.session.tracker;
  await handset.waitUntil(at('10:00'));

  phone.set({ storageFull: true });
  await phone.deliverFixes([fix('09:58')]);
  expect(health.getState().route).toBe('not_recording');
  phone.set({ storageFull: false, batterySaver: true });
  await phone.deliverFixes([fix('09:59')]);
  expect(health.getState()).toMatchObject({
    route: 'recording',
    lastFixAtMs: Date.parse(at('09:59')),
    battery: { saverOn: true },
  });

  phone.set({ permissions: { location: 'denied' } });
  await reconcile();
  expect([health.getState().route, phone.notifications()]).toMatchObject(['not_recording', [PLEA]]);
  await handset.clock(shift, 'out');
  await handset.sync();
  expect([(await timesheet()).workedMinutes, phone.notifications()]).toEqual([60, []]);
});
