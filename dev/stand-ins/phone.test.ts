import { setImmediate } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import type { Fix } from '@shiftlark/core/attendance/types';
import { createFakePhone, type FakePhoneOptions } from './phone';
import type { Change } from './state';

const NOTICE = {
  id: 'clock',
  title: 'Clocked in',
  body: 'Harbour House',
  color: '#2563EB',
  channel: { id: 'clock', name: 'Clock' },
  target: { screen: 'shift', id: 'shift-1' },
} as const;
const ROUTE = { intervalMs: 10_000 };
const TRANSFER = { url: 'https://shifts.example/file', headers: {}, signal: new AbortController().signal };

function phoneWith(change: Change = {}, options: Partial<FakePhoneOptions> = {}) {
  const phone = createFakePhone({ serverUrl: 'https://shifts.example', clock: () => 0, ...options });
  phone.grantAll();
  phone.set(change);
  const device = phone.launch();
  const route: Fix[] = [];
  device.location.onRouteFixes(async (fixes) => void route.push(...fixes));
  return { phone, route, ...device };
}

describe('location', () => {
  test('Android with "while using" records only through the library’s own service, started on screen', async () => {
    const { phone, location } = phoneWith({ permissions: { background: 'denied' }, onScreen: false });
    await expect(location.startRoute({ ...ROUTE, ownService: NOTICE })).rejects.toThrow('in the background');
    phone.set({ onScreen: true });
    await expect(location.startRoute(ROUTE)).rejects.toThrow('background location');
    await location.startRoute({ ...ROUTE, ownService: NOTICE });
    expect(phone.notifications()).toMatchObject([{ title: 'Clocked in', pinned: true }]);
  });

  test('iOS records under "while using" with the screen off, until the app is killed', async () => {
    const { phone, location, route } = phoneWith({ platform: 'ios', permissions: { background: 'denied' } });
    await location.startRoute(ROUTE);
    phone.set({ onScreen: false });
    await phone.walk(40);
    expect(route).toHaveLength(2);
    phone.kill();
    expect(phone.state()).toMatchObject({ route: ROUTE, routeRunning: false });
  });

  test.each(['android', 'ios'] as const)('%s gives nothing without permission', async (platform) => {
    const { location } = phoneWith({ platform, permissions: { location: 'denied' } });
    await location.askWhileUsing();
    await expect(location.watch(() => undefined)).rejects.toThrow('Not authorized');
    await expect(location.startRoute(ROUTE)).rejects.toThrow('Not authorized');
  });

  test('with location off, iOS refuses a route and Android registers one that never runs', async () => {
    await expect(
      phoneWith({ platform: 'ios', locationOn: false }).location.startRoute(ROUTE),
    ).rejects.toThrow('disabled');
    const { phone, location, route } = phoneWith({ locationOn: false });
    await location.startRoute(ROUTE);
    phone.set({ locationOn: true });
    await phone.walk(40);
    expect([await location.isRouteRegistered(), route]).toEqual([true, []]);
  });

  test('Android refuses to stop a route that was never started', async () => {
    await expect(phoneWith().location.stopRoute()).rejects.toThrow('not found');
  });

  test.each([
    ['android', true],
    ['ios', false],
  ] as const)('a watch on %s pauses off screen, and sees a mock: %s', async (platform, mockDetected) => {
    const { phone, location } = phoneWith({ platform, mocked: true });
    const fixes: Fix[] = [];
    await location.watch((fix) => fixes.push(fix));
    phone.set({ onScreen: false });
    await phone.walk(100);
    expect(fixes).toMatchObject([{ mockDetected }]);
  });

  test.each([
    ['android', 2],
    ['ios', 1],
  ] as const)('%s stops asking after %i refusals', async (platform, prompts) => {
    const { phone, location } = phoneWith({
      platform,
      permissions: { location: 'askable' },
      answers: { location: 'deny' },
    });
    for (let tries = 0; tries < 3; tries++) await location.askWhileUsing();
    expect(phone.state().prompts).toHaveLength(prompts);
    expect(await location.access()).toMatchObject({ whileUsing: 'denied', background: 'denied' });
  });
});

describe('notifications', () => {
  test.each<Change>([{ platform: 'ios' }, { onScreen: false }, { permissions: { location: 'denied' } }])(
    'no service starts with %o',
    async (change) => {
      await expect(phoneWith(change).notifications.startService(NOTICE)).rejects.toThrow('service');
    },
  );

  test('the service’s notification outlives a cancel, but not a kill', async () => {
    const { phone, notifications } = phoneWith();
    await notifications.startService(NOTICE);
    await notifications.cancelAll();
    expect(phone.notifications()).toHaveLength(1);
    phone.kill();
    expect(phone.notifications()).toEqual([]);
  });

  test.each([
    ['android', 50],
    ['ios', 64],
  ] as const)('%s keeps at most %i reminders', async (platform, limit) => {
    const { notifications } = phoneWith({ platform });
    const reminders = Array.from({ length: limit + 1 }, (_, n) => ({ ...NOTICE, id: `r${n}`, atMs: 1000 }));
    await notifications.setReminders(reminders.slice(1));
    await expect(notifications.setReminders(reminders)).rejects.toThrow(`at most ${limit}`);
  });

  test('a reminder shows while the app is dead, and its tap reaches the next start', async () => {
    let time = 0;
    const { phone, notifications } = phoneWith({}, { clock: () => time });
    await notifications.setReminders([{ ...NOTICE, atMs: 1000 }]);
    phone.kill();
    time = 1000;
    await phone.tick();
    phone.tapNotification(NOTICE.id);
    expect(await new Promise((open) => phone.launch().notifications.onOpen(open))).toEqual(NOTICE.target);
  });
});

describe('storage and files', () => {
  test('a killed app saves nothing more and hears nothing back, and what it had saved remains', async () => {
    const { phone, storage } = phoneWith();
    phone.onStep((step) => step === 'after storage.set' && phone.kill());
    expect(await Promise.race([storage.set('in', '09:00'), setImmediate('silence')])).toBe('silence');
    void storage.set('out', '17:00');
    expect(await phone.launch().storage.getMany(['in', 'out'])).toEqual(['09:00', null]);
  });

  test('storage refuses an oversized Android row, a bad or locked secret, and a write when full', async () => {
    const { phone, storage, secrets } = phoneWith();
    await storage.set('big', 'ł'.repeat(1_100_000));
    await expect(storage.get('big')).rejects.toThrow('too big');
    await expect(secrets.set('a/b', 'token')).rejects.toThrow('key');
    phone.set({ storageFull: true, secretsLocked: true });
    await expect(secrets.get('token')).rejects.toThrow('locked');
    await expect(storage.set('in', '09:00')).rejects.toThrow('No space');
  });

  test('only a photo that was moved to documents survives an emptied cache', async () => {
    const { phone, camera, files } = phoneWith();
    const [kept, left] = [await camera.capture(), await camera.capture()];
    await files.keep(kept!.uri, 'photos/a.jpg');
    phone.emptyCache();
    await expect(files.keep(left!.uri, 'photos/b.jpg')).rejects.toThrow('No such file');
    expect(await files.list('photos')).toEqual(['a.jpg']);
  });

  test('the camera needs permission, and Android holds a picture for an app that it destroyed', async () => {
    await expect(phoneWith({ permissions: { camera: 'denied' } }).camera.capture()).rejects.toThrow(
      'permission',
    );
    const { phone, camera } = phoneWith();
    void camera.capture();
    const reopened = phone.launch().camera;
    await setImmediate();
    expect(await reopened.pendingCapture()).toMatchObject({ width: 4000 });
    expect(await reopened.pendingCapture()).toBeNull();
  });

  test('a server error resolves an upload, but fails a download and leaves no file', async () => {
    const { phone, camera, files } = phoneWith({}, { fetch: async () => new Response('', { status: 503 }) });
    await files.keep((await camera.capture())!.uri, 'a.jpg');
    const upload = { ...TRANSFER, name: 'a.jpg', fields: {} };
    expect(await files.upload(upload)).toMatchObject({ status: 503 });
    await expect(files.download({ ...TRANSFER, name: 'pay.pdf' })).rejects.toThrow('503');
    expect(await files.uriOf('pay.pdf')).toBeNull();
    phone.set({ signal: false });
    await expect(files.upload(upload)).rejects.toThrow('Network');
  });
});
