import { afterAll, expect, test } from 'vitest';
import { DEFAULT_BRAND_COLOR } from '@shiftlark/core/theme/brand';
import { endSessions } from '../../backend/src/services/account/sessions';
import { at, beginStory } from '../../dev/simulation/story';
import { Client } from '../../dev/testing/client';
import { startTestServer } from '../../dev/testing/server';

const server = await startTestServer();
afterAll(() => server.stop());

test('one worker queues a shift and signs out; nothing is sent or shown until she signs in again', async () => {
  const { company, amara, shift, handset, phone, timesheet } = await beginStory(server);
  const tomasz = await company.hire('Tomasz Nowak');
  handset.setReach('offline');
  await handset.clock(shift, 'in');
  await handset.waitUntil(at('17:00'));
  await handset.clock(shift, 'out');
  await handset.runtime.auth.signOut();
  const keys = await handset.runtime.device.storage.keys();
  expect(keys.filter((key) => key.startsWith(amara.id) && !key.includes('/outbox/'))).toEqual([]);

  handset.setReach('online');
  await handset.signIn(tomasz);
  await handset.launch();
  await handset.sync();
  expect(handset.session.userId).toBe(tomasz.id);
  expect([
    handset.session.outbox.all(),
    handset.session.work.store.getState().shifts,
    phone.notifications(),
  ]).toEqual([[], [], []]);
  expect((await timesheet()).clockEvents).toEqual([]);

  await handset.runtime.auth.signOut();
  await handset.signIn(amara);
  await handset.sync();
  expect((await timesheet()).workedMinutes).toBe(480);
});

test('signing out ends the token on the server, and the next launch asks for a sign-in', async () => {
  const { handset, phone } = await beginStory(server);
  const token = phone.pushToken();
  expect((await new Client(server.url, token).get('/me')).status).toBe(200);
  await handset.runtime.auth.signOut();
  expect(phone.pushToken()).toBeNull();
  await expect.poll(async () => (await new Client(server.url, token).get('/me')).status).toBe(401);

  await handset.launch();
  expect(handset.runtime.auth.store.getState()).toEqual({ status: 'signed_out', expired: false });
});

test('when the signal goes just after signing in, the look is the default until the next sync', async () => {
  const { company, handset } = await beginStory(server);
  const color = () => handset.session.account.getState().workspace.primaryColor;
  await company.admin.patch('/employer/settings', { primaryColor: '#6B21A8' });
  await handset.runtime.auth.signOut();

  handset.network.fateOf = ({ path }) => (path.startsWith('/auth/') ? 'pass' : 'lose_request');
  await handset.signIn(await company.hire('Tomasz Nowak'));
  expect([handset.runtime.auth.store.getState().status, color()]).toEqual(['signed_in', DEFAULT_BRAND_COLOR]);

  handset.network.fateOf = () => 'pass';
  await handset.sync();
  handset.setReach('offline');
  await handset.launch();
  expect(color()).toBe('#6B21A8');
});

test('an expired session keeps the queue, and sends it after the next sign-in', async () => {
  const { amara, shift, handset, timesheet } = await beginStory(server);
  handset.setReach('offline');
  await handset.clock(shift, 'in');
  await endSessions(server.ctx, amara.id);
  await expect.poll(async () => (await amara.get('/me')).status).toBe(401);
  await handset.waitUntil(at('13:00'));
  await handset.clock(shift, 'out');

  handset.setReach('online');
  await expect.poll(() => handset.runtime.auth.store.getState().status).toBe('signed_out');
  await handset.launch();
  expect(handset.runtime.auth.store.getState()).toEqual({ status: 'signed_out', expired: true });
  expect((await timesheet()).workedMinutes).toBe(0);

  await handset.signIn(amara);
  await handset.sync();
  expect((await timesheet()).workedMinutes).toBe(240);
});

test('a leaver is not signed out until her last shift has got through', async () => {
  const { company, amara, shift, handset, timesheet } = await beginStory(server);
  handset.setReach('offline');
  await handset.clock(shift, 'in');
  await handset.waitUntil(at('17:00'));
  await handset.clock(shift, 'out');
  await handset.waitUntil(at('18:00'));
  await company.admin.patch(`/employer/people/${amara.id}`, { active: false });

  handset.network.fateOf = ({ path }) => (path === '/clock-events' ? 'lose_request' : 'pass');
  handset.setReach('online');
  await handset.sync();
  await handset.sync();
  expect(handset.runtime.auth.store.getState().status).toBe('signed_in');

  handset.network.fateOf = () => 'pass';
  await handset.sync();
  await expect.poll(() => handset.runtime.auth.store.getState().status).toBe('signed_out');
  expect((await timesheet()).workedMinutes).toBe(480);
});

test('a keychain that is locked at launch signs nobody out, and sending resumes once it opens', async () => {
  const { shift, handset, phone, timesheet } = await beginStory(server);
  phone.set({ secretsLocked: true });
  await handset.launch();
  await handset.clock(shift, 'in');
  await handset.sync();
  expect((await timesheet()).clockEvents).toEqual([]);

  phone.set({ secretsLocked: false });
  await handset.sync();
  expect((await timesheet()).clockEvents).toMatchObject([{ type: 'in' }]);
});

test('a token that has outlived a reinstall signs nobody in', async () => {
  const { handset } = await beginStory(server, { platform: 'ios' });
  const { storage } = handset.runtime.device;
  await storage.remove(await storage.keys());
  await handset.launch();
  expect(handset.runtime.auth.store.getState()).toEqual({ status: 'signed_out', expired: false });
  expect(await handset.runtime.device.secrets.get('session')).toBeNull();
});

test('the chosen look and language outlive a restart, and the server learns the language', async () => {
  const { amara, handset } = await beginStory(server);
  const { setAppearance, setLanguage } = handset.runtime.preferences.getState();
  setAppearance('dark');
  setLanguage('pl');
  await expect.poll(async () => (await amara.get('/me')).body).toMatchObject({ user: { language: 'pl' } });

  await handset.launch();
  expect(handset.runtime.preferences.getState()).toMatchObject({ appearance: 'dark', language: 'pl' });
  expect(handset.runtime.i18n.language).toBe('pl');
});
