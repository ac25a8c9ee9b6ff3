import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { HOUR_MS } from '@shiftlark/core/time/units';
import { at, beginStory } from '../../dev/simulation/story';
import { startTestServer } from '../../dev/testing/server';
import { preferencesWrite } from '../outbox/account-writes';

const server = await startTestServer();
afterAll(() => server.stop());

const TOMORROW = { start: '2027-02-04T06:00:00.000Z', end: '2027-02-04T10:00:00.000Z' };
const APPROVAL = { type: 'timesheet', refId: '2027-01-25', details: { outcome: 'approved' } } as const;

test('a new shift is notified once, though socket, refetch and a restart all bring it', async () => {
  const { company, amara, handset, phone } = await beginStory(server);
  let shows = 0;
  phone.onStep((step) => (shows += Number(step === 'after notifications.show')));
  await handset.waitUntil(at('09:05'));
  const shift = await company.addShift([amara], TOMORROW);

  await expect
    .poll(() => phone.notifications())
    .toMatchObject([
      {
        title: 'New shift',
        body: 'Harbour House, Thu 4 Feb, 06:00–10:00.',
        target: { screen: 'shift', id: shift.id },
      },
    ]);
  await handset.sync();
  await handset.launch();
  await handset.sync();
  expect(shows).toBe(1);

  await amara.post('/alerts/read', { id: randomUUID(), before: at('09:05') });
  await expect.poll(() => phone.notifications()).toEqual([]);
});

test('the background catch-up finds what a closed app missed, and a tap opens the shift from a cold start', async () => {
  const { company, shift, handset, phone } = await beginStory(server);
  handset.kill();
  phone.set({ onScreen: false });
  await handset.waitUntil(at('09:05'));
  await company.admin.patch(`/employer/shifts/${shift.id}`, { start: at('11:00') });

  void handset.launch();
  await phone.runCatchUp();
  handset.kill();
  expect(phone.notifications()).toMatchObject([
    { title: 'Shift changed', body: 'Harbour House, Wed 3 Feb, 11:00–17:00. The time has changed.' },
  ]);
  expect(phone.state().reminders).toMatchObject([{ atMs: Date.parse(at('10:30')) }]);

  phone.tapNotification(phone.notifications()[0]!.id);
  await handset.launch();
  expect(handset.runtime.opened.getState().target).toEqual({ screen: 'shift', id: shift.id });
});

test('switching alerts off silences pushes and reminders at once, before the server knows', async () => {
  const { company, amara, handset, phone } = await beginStory(server);
  await company.addShift([amara], TOMORROW);
  await expect.poll(() => phone.state().reminders).toHaveLength(1);
  const titles = () =>
    phone
      .notifications()
      .map(({ title }) => title)
      .filter((title) => title !== 'New shift');
  const switchAlerts = (pushEnabled: boolean) =>
    handset.session.outbox.add(preferencesWrite, { id: randomUUID(), pushEnabled });

  handset.setReach('offline');
  await switchAlerts(false);
  phone.push(APPROVAL);
  handset.setReach('online');
  await expect.poll(() => handset.session.outbox.all()).toEqual([]);
  phone.push(APPROVAL);
  await handset.sync();
  expect([titles(), phone.state().reminders]).toEqual([[], []]);

  await switchAlerts(true);
  phone.push(APPROVAL);
  await expect.poll(titles).toEqual(['Your timesheet was approved']);
  expect(phone.state().reminders).toHaveLength(1);
});

test('reminders come before each shift and after the one being worked, on the phone’s own clock', async () => {
  const { company, amara, shift, handset, phone } = await beginStory(server, { clockErrorMs: HOUR_MS });
  await company.addShift([amara], TOMORROW);
  await handset.clock(shift, 'in');
  await handset.sync();
  const tomorrow = { title: 'Your shift starts at 06:00', atMs: Date.parse('2027-02-04T06:30Z') };
  expect(phone.state().reminders).toMatchObject([
    { title: 'You are still clocked in', atMs: Date.parse(at('18:15')) },
    tomorrow,
  ]);

  await handset.waitUntil(at('17:00'));
  await handset.clock(shift, 'out');
  await expect.poll(() => phone.state().reminders).toMatchObject([tomorrow]);
});

test('a reminder leaves the phone once it is untrue, even when the clock-out is automatic and offline', async () => {
  const { company, amara, handset, phone } = await beginStory(server);
  const evening = await company.addShift([amara], { start: at('18:00'), end: at('19:00') });
  await handset.sync();
  handset.setReach('offline');
  const reminders = () =>
    phone.notifications().flatMap(({ id, title }) => (id.endsWith(evening.id) ? title : []));
  const waitUntil = (time: string) => handset.waitUntil(at(time)).then(phone.tick);

  await waitUntil('17:50');
  expect(reminders()).toEqual(['Your shift starts at 18:00']);
  await handset.clock(evening, 'in');
  await expect.poll(reminders).toEqual([]);
  await waitUntil('19:20');
  expect(reminders()).toEqual(['You are still clocked in']);
  await waitUntil('23:01');
  await expect.poll(reminders).toEqual([]);
});

test('a full rota sets only the forty soonest reminders', async () => {
  const { company, amara, handset, phone } = await beginStory(server);
  const repeat = { weekdays: [1, 2, 3, 4, 5, 6, 7] };
  await company.addShift([amara], { ...TOMORROW, repeat });
  await company.addShift([amara], { start: '2027-02-04T18:00:00Z', end: '2027-02-04T20:00:00Z', repeat });
  await handset.sync();

  await expect.poll(() => phone.state().reminders).toHaveLength(40);
  expect(phone.state().reminders.at(-1)?.atMs).toBe(Date.parse('2027-02-23T17:30Z'));
});
