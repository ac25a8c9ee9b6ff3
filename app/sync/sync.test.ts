import { afterAll, expect, test } from 'vitest';
import { countWorkedTime, timeOnShift } from '@shiftlark/core/attendance/worked-time';
import { HOUR_MS, MINUTE_MS } from '@shiftlark/core/time/units';
import type { Handset } from '../../dev/simulation/handset';
import { at, beginStory } from '../../dev/simulation/story';
import { startTestServer } from '../../dev/testing/server';

const server = await startTestServer();
afterAll(() => server.stop());

const shiftsOn = (handset: Handset) => handset.session.work.store.getState().shifts;
const morningOf = (date: string) => ({ start: `${date}T06:00:00.000Z`, end: `${date}T10:00:00.000Z` });

function minutesOn({ session }: Handset, shift: { id: string }) {
  return timeOnShift(countWorkedTime(session.work.store.getState().events, session.clock.now()), shift.id)
    .workedMinutes;
}

test('a cold start on a hanging network shows the saved shifts, from last week to four weeks ahead', async () => {
  const { company, amara, handset } = await beginStory(server);
  for (const date of ['2027-01-24', '2027-01-25', '2027-03-07', '2027-03-08']) {
    await company.addShift([amara], morningOf(date));
  }
  await handset.sync();

  handset.setReach('hanging');
  await handset.launch();
  expect(shiftsOn(handset).map(({ start }) => start.slice(0, 10))).toEqual(
    expect.arrayContaining(['2027-01-25', '2027-02-03', '2027-03-07']),
  );
  expect(handset.session.account.getState().syncedAtMs).toBe(Date.parse(at('09:00')));
});

test('Amara works two whole shifts without signal, and phone and payroll agree on both', async () => {
  const { company, amara, shift, handset, timesheet } = await beginStory(server);
  const next = await company.addShift([amara], morningOf('2027-02-04'));
  await handset.sync();
  handset.setReach('offline');
  await expect.poll(() => handset.runtime.connection.getState().online).toBe(false);

  for (const [time, worked, type] of [
    [at('08:58:40'), shift, 'in'],
    [at('12:00:10'), shift, 'break_start'],
    [at('12:30:40'), shift, 'break_end'],
    [at('17:01:40'), shift, 'out'],
    [next.start, next, 'in'],
    [next.end, next, 'out'],
  ] as const) {
    await handset.waitUntil(time);
    await handset.launch();
    await handset.clock(worked, type);
  }
  expect([minutesOn(handset, shift), minutesOn(handset, next)]).toEqual([453, 240]);

  handset.setReach('online');
  await expect.poll(() => handset.session.outbox.all()).toEqual([]);
  expect([minutesOn(handset, shift), minutesOn(handset, next)]).toEqual([453, 240]);
  expect((await timesheet()).workedMinutes).toBe(693);
  expect(handset.runtime.connection.getState().online).toBe(true);
});

test('a hotel Wi-Fi shows as offline, and the app finds its own way back when the page is gone', async () => {
  const { company, shift, handset } = await beginStory(server);
  handset.setReach('portal');
  await expect.poll(() => handset.runtime.connection.getState().online).toBe(false);
  await company.admin.patch(`/employer/shifts/${shift.id}`, { instructions: 'Use the side door.' });

  handset.setReach('online');
  await expect.poll(() => shiftsOn(handset)[0]?.instructions).toBe('Use the side door.');
  await expect.poll(() => handset.session.sync.isInStep()).toBe(true);
});

test('a clock-in never drops out of sight between the tap and the refetch', async () => {
  const { shift, handset } = await beginStory(server);
  const { work, outbox } = handset.session;
  await handset.clock(shift, 'in');
  const seen = new Set<number>();
  work.store.subscribe(({ events }) => seen.add(events.length));

  await expect.poll(() => outbox.all()).toEqual([]);
  expect([...seen]).toEqual([1]);
});

test.each([
  ['the refetch is lost', { lostReads: true, storageFull: false }],
  ['the refetch cannot be saved', { lostReads: false, storageFull: true }],
])('a received clock-in survives a kill when %s', async (_when, { lostReads, storageFull }) => {
  const { shift, handset, phone } = await beginStory(server);
  handset.network.fateOf = ({ method }) => (lostReads && method === 'GET' ? 'lose_request' : 'pass');
  const id = await handset.clock(shift, 'in');
  phone.set({ storageFull });
  await handset.sync();
  expect(handset.session.outbox.get(id)?.state).toBe('received');

  handset.setReach('offline');
  await handset.launch();
  expect(handset.session.work.duty()?.stint.clockInId).toBe(id);
});

test('a tick shows at once without signal, and only its own shift is fetched once it is sent', async () => {
  const { amara, shift, handset } = await beginStory(server);
  const [bins, hall] = shift.tasks;
  const { work, outbox } = handset.session;
  handset.network.delivered.length = 0;
  await work.tick(bins!, true);
  await expect.poll(() => outbox.all()).toEqual([]);
  expect(
    new Set(handset.network.delivered.map(({ path }) => path).filter((path) => path.startsWith('/shifts'))),
  ).toEqual(new Set([`/shifts/${shift.id}`]));

  handset.setReach('offline');
  await work.tick(hall!, true);
  await work.tick(bins!, false);
  expect(shiftsOn(handset)[0]!.tasks.map(({ doneBy }) => doneBy)).toEqual([null, amara.id]);
});

test('a new shift arrives by itself, and leaves when it is given to someone else', async () => {
  const { company, amara, handset } = await beginStory(server);
  const tomasz = await company.hire('Tomasz Nowak');
  const extra = await company.addShift([amara], morningOf('2027-02-05'));
  await expect.poll(() => shiftsOn(handset)).toHaveLength(2);

  await company.admin.patch(`/employer/shifts/${extra.id}`, { assigneeIds: [tomasz.id] });
  await expect.poll(() => shiftsOn(handset)).toHaveLength(1);
});

test('a return to the app fetches only what a resync in the pocket left out, and a pull fetches it all', async () => {
  const { handset, phone } = await beginStory(server);
  const { sync } = handset.session;
  const fetched = () => handset.network.delivered.map(({ path }) => path.split('?')[0]);
  async function takeOutAt(time: string) {
    await expect.poll(() => sync.isInStep()).toBe(true);
    phone.set({ onScreen: false });
    await handset.sync();
    await handset.waitUntil(at(time));
    handset.network.delivered.length = 0;
    phone.set({ onScreen: true });
    await expect.poll(() => sync.isInStep()).toBe(true);
    await expect.poll(() => handset.session.cache.client.isFetching()).toBe(0);
  }

  await takeOutAt('09:00');
  expect(fetched()).toContain('/me');
  expect(fetched()).not.toContain('/shifts');
  await sync.resync();
  expect(fetched()).toContain('/shifts');

  await takeOutAt('15:01');
  expect(fetched()).toContain('/shifts');
});

test('a shift cancelled while she worked it offline becomes a claim, and she can still clock out', async () => {
  const { company, shift, handset, timesheet } = await beginStory(server);
  handset.setReach('offline');
  await company.admin.patch(`/employer/shifts/${shift.id}`, { status: 'cancelled' });
  await handset.clock(shift, 'in');
  await handset.waitUntil(at('12:00'));
  handset.setReach('online');
  await handset.sync();
  expect(handset.session.work.duty()?.shift).toMatchObject({ id: shift.id, status: 'cancelled' });

  await handset.clock(shift, 'out');
  await handset.sync();
  expect([handset.session.work.duty(), minutesOn(handset, shift)]).toEqual([null, 0]);
  expect(await timesheet()).toMatchObject({
    workedMinutes: 0,
    clockEvents: [{ claim: true }, { type: 'out' }],
  });
});

test('clocking in elsewhere ends the open stint in the same step, with no overlap', async () => {
  const { company, amara, shift, handset, timesheet } = await beginStory(server);
  const second = await company.addShift([amara], { start: at('12:00'), end: at('15:00') });
  await handset.clock(shift, 'in');
  await handset.sync();
  await handset.waitUntil(at('12:00'));
  await handset.clock(second, 'in');
  await handset.sync();

  expect(handset.session.work.duty()?.shift.id).toBe(second.id);
  expect(await timesheet()).toMatchObject({ workedMinutes: 180, blockers: ['open_stint'] });
});

test('a phone that is two hours slow goes by the server’s time, offline and after a restart too', async () => {
  const { shift, handset, phone, timesheet } = await beginStory(server, { clockErrorMs: -2 * HOUR_MS });
  handset.setReach('offline');
  await handset.launch();
  expect(handset.runtime.clock.now()).toBe(Date.parse(at('09:00')));
  await handset.clock(shift, 'in');
  expect(handset.session.work.duty()?.stint.startMs).toBe(Date.parse(at('09:00')));

  await handset.waitUntil(at('10:00'));
  phone.set({ clockErrorMs: 0 });
  handset.setReach('online');
  await handset.sync();
  expect((await timesheet()).clockEvents).toMatchObject([
    { deviceAt: at('07:00'), offeredAt: at('09:00'), flags: expect.arrayContaining(['clock_changed']) },
  ]);
});

test('the saved reads stay bounded however much is browsed, and the schedule is never what gives way', async () => {
  const { handset } = await beginStory(server);
  const { cache, device, folder } = handset.session;
  for (let page = 0; page < 120; page++) {
    await cache.fetch({ key: ['browsed', page], changedBy: [], fetch: async () => 'x'.repeat(50_000) });
  }
  await handset.sync();
  const keys = (await device.storage.keys()).filter((key) => key.startsWith(folder.cache));
  expect((await device.storage.getMany(keys)).join('').length).toBeLessThan(2_010_000);

  handset.setReach('offline');
  await handset.launch();
  const saved = (page: number) => handset.session.cache.client.getQueryData(['browsed', page]) !== undefined;
  expect([saved(0), saved(119), shiftsOn(handset).length]).toEqual([false, true, 1]);
});

test('a rota too large for the phone to save whole still starts offline, with its nearest weeks', async () => {
  const { company, amara, handset } = await beginStory(server);
  const tasks = Array.from({ length: 100 }, (_, room) => ({ title: `Room ${room}: `.padEnd(200, 'mop, ') }));
  const repeat = { weekdays: [1, 2, 3, 4, 5, 6, 7] };
  await company.addShift([amara], { ...morningOf('2027-02-04'), tasks, repeat });
  await company.addShift([amara], { start: at('18:00'), end: at('20:00'), tasks, repeat });
  await handset.sync();
  const whole = shiftsOn(handset);

  handset.setReach('offline');
  await handset.launch();
  const saved = shiftsOn(handset);
  expect(saved.length).toBeGreaterThan(28);
  expect(saved.length).toBeLessThan(whole.length);
  expect(saved).toEqual(whole.slice(0, saved.length));
});

test('an eight-hour shift on a full rota, with four drops of signal, costs at most 120 requests and 200 KB', async () => {
  const { company, amara, shift, handset, phone, timesheet } = await beginStory(server);
  const tasks = Array.from({ length: 8 }, (_, floor) => ({ title: `Vacuum and dust floor ${floor + 1}` }));
  const instructions = 'Collect the keys from reception, and set the alarm when you leave.';
  await company.admin.patch(`/employer/shifts/${shift.id}`, { tasks, instructions });
  await company.addShift([amara], {
    ...morningOf('2027-02-04'),
    tasks,
    instructions,
    repeat: { weekdays: [1, 2, 3, 4, 5] },
  });
  await handset.sync();
  handset.kill();
  const before = { requests: handset.network.delivered.length, bytes: handset.network.bytes() };
  const settled = () =>
    expect.poll(() => handset.session.outbox.all().filter(({ kind }) => kind !== 'route_points')).toEqual([]);

  await handset.launch();
  await expect.poll(() => handset.session.sync.isInStep()).toBe(true);
  const taps = new Map([
    [0, 'in'],
    [240, 'break_start'],
    [270, 'break_end'],
    [480, 'out'],
  ] as const);
  for (let minute = 0; minute <= 480; minute++) {
    await handset.waitUntil(Date.parse(shift.start) + minute * MINUTE_MS);
    await phone.tick();
    if (minute % 15 === 7) await phone.runCatchUp();
    if (minute % 120 === 100) {
      handset.setReach('offline');
      await expect.poll(() => handset.runtime.connection.getState().online).toBe(false);
      handset.setReach('online');
      await expect.poll(() => handset.session.sync.isInStep()).toBe(true);
    }
    const tap = taps.get(minute as 0);
    const task = minute % 60 === 50 && shiftsOn(handset)[0]!.tasks.find(({ doneAt }) => !doneAt);
    phone.set({ onScreen: Boolean(tap ?? task) });
    if (tap) await handset.clock(shift, tap).then(settled);
    if (task) await handset.session.work.tick(task, true).then(settled);
  }
  await expect.poll(() => handset.session.outbox.all()).toEqual([]);

  expect((await timesheet()).shifts[0]).toMatchObject({
    workedMinutes: 450,
    stints: [{ presence: { onSiteMinutes: 449 } }],
  });
  expect(handset.network.delivered.length - before.requests).toBeLessThanOrEqual(120);
  expect(handset.network.bytes() - before.bytes).toBeLessThanOrEqual(200_000);
});
