import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { expect, onTestFinished, test } from 'vitest';
import type { ClockEventType } from '@shiftlark/core/attendance/types';
import { startMemoryServer } from '../../dev/memory-server/server';
import type { Fate } from '../../dev/simulation/network';
import { createFakePhone } from '../../dev/stand-ins/phone';
import { createApi } from '../api/client';
import { NotSavedError } from '../api/errors';
import { createServerClock } from '../store/server-clock';
import { openOutbox } from './outbox';
import { routePointsWrite } from './route-batches';
import { issueWrite, photoWrite } from './team-writes';
import { countUnsent } from './unsent';
import { clockEventWrite } from './work-writes';

const at = (time: string) => `2027-02-03T${time}:00.000Z`;

/** The outbox alone, against the in-memory server. */
async function workplace() {
  const server = await startMemoryServer();
  server.clock.set(at('09:00'));
  const amara = server.records.hire('Amara Okafor');
  const shift = server.records.addShift([amara], { start: at('09:00'), end: at('17:00') });
  const phone = createFakePhone({ serverUrl: server.url, clock: () => server.clock.now().getTime() });
  phone.grantAll();
  const connection = createStore(() => ({ online: true }));
  const duty = { isRecording: false };
  const stamp = () => ({ id: randomUUID(), shiftId: shift.id, deviceAt: server.clock.now().toISOString() });
  let lifetime = new AbortController();
  onTestFinished(() => (lifetime.abort(), server.stop()));

  async function launch() {
    lifetime.abort();
    lifetime = new AbortController();
    const { signal } = lifetime;
    const device = phone.launch();
    const credentials = { token: async () => amara.token, onRefused() {} };
    const outbox = await openOutbox({
      device,
      signal,
      folder: 'amara/outbox',
      api: createApi({ device, signal, connection, credentials, clock: createServerClock(device) }),
      isOnline: () => connection.getState().online,
      isRouteRecording: () => duty.isRecording,
      onReceived() {},
      onFailed() {},
    });

    return {
      device,
      outbox,
      stateOf: (id: string) => outbox.get(id)?.state.replace('sending', 'queued'),
      async clock(type: ClockEventType) {
        const tap = { ...stamp(), type, lat: shift.site.lat, lng: shift.site.lng, accuracyM: 10 };
        await outbox.add(clockEventWrite, { ...tap, shift: { ...shift, weekStart: null, clockEvents: [] } });
        return tap.id;
      },
      async savePoint(clockInId: string) {
        const { id, shiftId, deviceAt } = stamp();
        const points = [{ id: randomUUID(), at: deviceAt, lat: 53.48, lng: -2.25, accuracyM: 9 }];
        await outbox.add(routePointsWrite, { id, shiftId, clockInId, points });
        return id;
      },
      async report(description = 'The back door is jammed.', photoIds: string[] = []) {
        const issue = { ...stamp(), category: 'access' as const, description, photoIds };
        await outbox.add(issueWrite, { ...issue, siteId: shift.siteId, siteName: shift.site.name });
        return issue.id;
      },
      async takePhoto() {
        const { id, shiftId, deviceAt: takenAt } = stamp();
        const { uri, ...size } = (await device.camera.capture())!;
        const name = `amara/outbox/photos/${id}.jpg`;
        await device.files.keep(uri, name);
        await outbox.add(photoWrite, { id, shiftId, takenAt, kind: 'before', file: { name, ...size } });
        return id;
      },
    };
  }

  const fromServer = (
    status: number,
    body: object = { error: { code: 'trouble', message: 'Trouble.' } },
  ): Fate => ({
    answer: {
      status,
      headers: { 'x-server-time': server.clock.now().toISOString() },
      body: JSON.stringify(body),
    },
  });
  const arrivals = () => server.network.delivered.map(({ path }) => path);
  return { ...server, shift, phone, connection, duty, launch, fromServer, arrivals, app: await launch() };
}

test('the reply is lost and the clock-in is sent three times: one event', async () => {
  const { app, network, records, arrivals } = await workplace();
  network.fateOf = () => (arrivals().length < 2 ? 'lose_reply' : 'pass');
  const id = await app.clock('in');

  await expect.poll(() => app.stateOf(id)).toBe('received');
  expect(arrivals()).toEqual(['/clock-events', '/clock-events', '/clock-events']);
  expect([...records.clockEvents.keys()]).toEqual([id]);
});

test('a queue that has survived a kill sends its clock events first, and in order', async () => {
  const { app, network, clock, records, launch, arrivals } = await workplace();
  network.setReach('offline');
  await app.report();
  await app.takePhoto();
  await app.savePoint(await app.clock('in'));
  for (const type of ['break_start', 'break_end', 'out'] as const) await app.clock(type);
  await app.outbox.flush();

  const { outbox } = await launch();
  expect(countUnsent(outbox)).toEqual({ queued: 6, failed: 0, unreadable: 0 });
  clock.set(at('18:00'));
  network.setReach('online');
  await outbox.flush();

  expect(arrivals().slice(0, 4)).toEqual(Array(4).fill('/clock-events'));
  expect(arrivals().slice(4).sort()).toEqual(['/issues', '/photos', '/route-points']);
  expect([...records.clockEvents.values()]).toMatchObject(
    ['in', 'break_start', 'break_end', 'out'].map((type) => ({ type, deviceAt: at('09:00') })),
  );
  expect(countUnsent(outbox).queued).toBe(0);
});

test('a hotel Wi-Fi’s page is no receipt, and counts as being offline', async () => {
  const { app, network, connection } = await workplace();
  network.setReach('portal');
  const id = await app.clock('in');
  await app.outbox.flush();
  expect([app.stateOf(id), connection.getState().online]).toEqual(['queued', false]);

  network.setReach('online');
  await app.outbox.flush();
  expect([app.stateOf(id), connection.getState().online]).toEqual(['received', true]);
});

test('an answer that echoes the id without the server’s mark, or bears the mark but another id, is no receipt', async () => {
  const { app, network, fromServer } = await workplace();
  network.fateOf = ({ body }) => ({ answer: { status: 201, headers: {}, body } });
  const id = await app.clock('in');
  await app.outbox.flush();
  expect(app.stateOf(id)).toBe('queued');

  network.fateOf = () => fromServer(201, { id: randomUUID() });
  await app.outbox.flush();
  expect(app.stateOf(id)).toBe('queued');
});

test.each([401, 408, 429, 500, 503])('a %i leaves the item queued for another try', async (status) => {
  const { app, network, fromServer } = await workplace();
  network.fateOf = () => fromServer(status);
  const id = await app.clock('in');
  for (let tries = 0; tries < 6; tries++) await app.outbox.flush();
  expect(app.stateOf(id)).toBe('queued');

  network.fateOf = () => 'pass';
  await app.outbox.flush();
  expect(app.stateOf(id)).toBe('received');
});

test('a refused item holds up nothing, and stays with its reason until the worker discards it', async () => {
  const { app, launch } = await workplace();
  const refused = await app.report('Short');
  const next = await app.report();
  await app.outbox.flush();
  expect([app.stateOf(refused), app.stateOf(next)]).toEqual(['failed', 'received']);

  const { outbox } = await launch();
  await outbox.flush();
  expect(outbox.get(refused)).toMatchObject({ state: 'failed', failure: { code: 'invalid_input' } });
  await outbox.discard(refused);
  expect((await launch()).outbox.get(refused)).toBeUndefined();
});

test('a clock event that the server keeps failing on does not block the other lanes', async () => {
  const { app, network, fromServer } = await workplace();
  network.fateOf = ({ path }) => (path === '/clock-events' ? fromServer(500) : 'pass');
  const [clockIn, issue] = [await app.clock('in'), await app.report()];
  const point = await app.savePoint(clockIn);
  await app.outbox.flush();
  expect([clockIn, point, issue].map(app.stateOf)).toEqual(['queued', 'queued', 'received']);
});

test('the route of a refused clock-in is never sent, and goes when the worker discards it', async () => {
  const { app, records, shift, arrivals } = await workplace();
  records.cancel(shift);
  const clockIn = await app.clock('in');
  await app.savePoint(clockIn);
  await app.outbox.flush();
  expect(arrivals()).toEqual(['/clock-events']);

  await app.outbox.discard(clockIn);
  expect(app.outbox.all()).toEqual([]);
});

test('route points gather for twenty minutes, and a backlog goes 500 at a time', async () => {
  const { app, clock, duty, network, records } = await workplace();
  const batchSizes = () =>
    network.delivered
      .filter(({ path }) => path === '/route-points')
      .map(({ body }) => JSON.parse(String(body)).points.length);
  duty.isRecording = true;
  const clockIn = await app.clock('in');
  for (let count = 0; count < 1100; count++) await app.savePoint(clockIn);
  await app.outbox.flush();

  clock.set(at('09:19'));
  await app.outbox.flush();
  expect(batchSizes()).toEqual([]);
  clock.set(at('09:20'));
  await app.outbox.flush();
  expect(batchSizes()).toEqual([500, 500, 100]);
  expect(records.routePoints.size).toBe(1100);
});

test('an issue does not wait for its photo', async () => {
  const { app, network } = await workplace();
  let finishUpload = () => {};
  const slowUpload = new Promise<void>((resolve) => (finishUpload = resolve));
  network.fateOf = ({ path }) => (path === '/photos' ? { delayReplyUntil: slowUpload } : 'repeat');
  const photo = await app.takePhoto();
  const issue = await app.report('The window is cracked.', [photo]);

  await expect.poll(() => app.stateOf(issue)).toBe('received');
  expect(app.outbox.get(photo)?.state).toBe('sending');
  finishUpload();
  await expect.poll(() => app.stateOf(photo)).toBe('received');
});

test('a photo fails after three retries, which time offline does not use up, and a tap tries it again', async () => {
  const { app, network, fromServer } = await workplace();
  network.setReach('offline');
  const photo = await app.takePhoto();
  for (let tries = 0; tries < 8; tries++) await app.outbox.flush();
  expect(app.stateOf(photo)).toBe('queued');

  let uploads = 0;
  network.setReach('online');
  network.fateOf = ({ path }) => {
    if (path === '/health') return fromServer(200, {});
    return ++uploads % 2 ? 'lose_request' : fromServer(503);
  };
  for (let tries = 0; tries < 8; tries++) await app.outbox.flush();
  expect(uploads).toBe(4);
  expect(app.outbox.get(photo)).toMatchObject({ state: 'failed', failure: { code: 'upload_failed' } });

  network.fateOf = () => 'pass';
  await app.outbox.retry(photo);
  await expect.poll(() => app.stateOf(photo)).toBe('received');
  await app.outbox.forget(app.outbox.all());
  expect(await app.device.files.list('amara/outbox/photos')).toEqual([]);
});

test('a phone with no room says so, and neither shows nor sends the item', async () => {
  const { app, phone, arrivals } = await workplace();
  phone.set({ storageFull: true });
  await expect(app.clock('in')).rejects.toBeInstanceOf(NotSavedError);
  await app.outbox.flush();
  expect([app.outbox.all(), arrivals()]).toEqual([[], []]);
});

test('items from a newer app, damaged ones and their photos are kept, and hold up nothing', async () => {
  const { app, network, launch } = await workplace();
  network.setReach('offline');
  const [photo, clockIn] = [await app.takePhoto(), await app.clock('in')];
  const strangers = {
    [`amara/outbox/items/photo/${photo}`]: JSON.stringify({ version: 2, value: { id: photo } }),
    'amara/outbox/items/message/cut-off': '{"version":1,"val',
    'amara/outbox/items/message/too-big-to-read': 'x'.repeat(3_000_000),
  };
  for (const [key, text] of Object.entries(strangers)) await app.device.storage.set(key, text);

  const { outbox, device, stateOf } = await launch();
  network.setReach('online');
  await outbox.flush();
  expect([stateOf(clockIn), outbox.unreadable]).toEqual(['received', 3]);
  await outbox.forget(outbox.all());
  expect((await device.storage.keys()).filter((key) => key.startsWith('amara/'))).toEqual(
    Object.keys(strangers),
  );
  expect(await device.files.list('amara/outbox/photos')).toEqual([`${photo}.jpg`]);
});

test('a photo that a kill kept from being queued is cleared away at the next launch', async () => {
  const { app, network, launch } = await workplace();
  network.setReach('offline');
  const queued = await app.takePhoto();
  await app.device.files.keep((await app.device.camera.capture())!.uri, 'amara/outbox/photos/orphan.jpg');
  expect(await (await launch()).device.files.list('amara/outbox/photos')).toEqual([`${queued}.jpg`]);
});
