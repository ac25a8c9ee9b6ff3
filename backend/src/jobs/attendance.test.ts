import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@shiftlark/core/time/units';
import { afterAll, expect, test } from 'vitest';
import { Person } from '../../../dev/testing/company';
import { listenAs } from '../../../dev/testing/live';
import { startTestServer } from '../../../dev/testing/server';
import { at, WEEK, Workplace } from '../../../dev/testing/workplace';
import { attendanceJobs } from './attendance';

const server = await startTestServer();
afterAll(() => server.stop());

/** Runs each job twice at once, as two processes might. */
async function runJobs(when?: string) {
  if (when) server.clock.set(at(when));
  await Promise.all([...attendanceJobs, ...attendanceJobs].map((job) => job.run({ ...server.ctx }, {})));
}

async function clockedInForTheEvening() {
  const work = await Workplace.open(server, '18:00');
  const shift = await work.shift('18:00', '21:00');
  await work.sync(shift, ['in', '18:00']);
  return { work, shift };
}

test('Amara never clocks out: 7:00, automatic, Dana is alerted once and approval is blocked', async () => {
  const { work } = await clockedInForTheEvening();
  await runJobs('Tue 00:59');
  expect([await work.minutes(), await work.blockers()]).toEqual([0, ['open_stint']]);

  server.clock.set(at('Thu 08:00'));
  expect([await work.minutes(), await work.blockers()]).toEqual([420, ['automatic']]);
  await runJobs();
  await runJobs();
  expect((await work.timesheet()).clockEvents[1]).toMatchObject({
    type: 'out',
    effectiveAt: at('Tue 01:00'),
    flags: ['automatic'],
  });
  expect(await work.alerts(work.dana, 'attendance')).toMatchObject([
    { cause: 'automatic', workerName: 'Amara Okafor' },
  ]);
  expect(await work.exceptions()).toMatchObject([{ kind: 'automatic' }]);
});

test('her own clock-out, synced the next morning, takes the place of the automatic one', async () => {
  const { work, shift } = await clockedInForTheEvening();
  await runJobs('Tue 07:00');
  await work.sync(shift, ['out', '21:05']);
  expect([await work.minutes(), await work.exceptions(), await work.blockers()]).toEqual([185, [], []]);
});

test('editing the shift moves the cutoff while the stint is open, and not after', async () => {
  const { work, shift } = await clockedInForTheEvening();
  await work.editShift(shift, { end: at('23:00') });
  server.clock.set(at('Tue 03:30'));
  expect(await work.minutes()).toBe(540);
  await work.editShift(shift, { end: at('Tue 06:00') });
  await runJobs('Tue 12:00');
  expect(await work.minutes()).toBe(540);
});

test('shortening the shift never moves the cutoff into the past', async () => {
  const { work, shift } = await clockedInForTheEvening();
  server.clock.set(at('23:30'));
  await work.editShift(shift, { end: at('19:00') });
  expect(await work.minutes()).toBe(330);
});

test('a no-show is reported once, 15 minutes after the start, to the supervisor or else the office', async () => {
  const work = await Workplace.open(server, '09:00');
  const ben = await work.company.hire('Ben Carter', { supervisorId: work.dana.id });
  await ben.clock(await work.shift('09:00', '17:00', [work.amara, ben, work.dana]), 'in');
  await work.editShift(await work.shift(), { status: 'cancelled' });

  await runJobs('09:14:59');
  expect(await work.alerts(work.dana, 'attendance')).toEqual([]);
  await runJobs('09:15');
  await runJobs('09:16');
  expect(await work.alerts(work.dana, 'attendance')).toMatchObject([
    { cause: 'no_show', workerId: work.amara.id },
  ]);
  expect(await work.alerts(work.office, 'attendance')).toMatchObject([
    { cause: 'no_show', workerId: work.dana.id },
  ]);
});

test('a shift missed while the server was down is announced, but one entered after the fact is no alarm', async () => {
  const work = await Workplace.open(server, '08:00');
  const heard = await listenAs(work.amara);
  const shift = await work.shift();
  await expect.poll(() => heard.alerts).toHaveLength(1);
  await runJobs();
  heard.changes.length = 0;

  await runJobs('Thu 08:00');
  await expect.poll(() => heard.changes).toContainEqual({ resource: 'shift', id: shift.id });
  heard.socket.close();
  await work.shift('Tue 09:00', 'Tue 17:00');
  await runJobs('Thu 08:01');
  expect(await work.alerts(work.dana, 'attendance')).toMatchObject([
    { cause: 'no_show', start: shift.start },
  ]);
});

test("a gap in presence shows in the office's week, until late points fill it", async () => {
  const { work, shift } = await clockedInForTheEvening();
  const officeWeek = async () => (await work.office.get(`/employer/timesheets?weekStart=${WEEK}`)).body;
  server.clock.set(at('19:00'));
  await work.sync(shift, ['out', '19:00']);
  await runJobs('19:10');
  expect(await officeWeek()).toMatchObject({ items: [{ flags: ['presence_gap'], readiness: 'ready' }] });

  const points = [
    { id: randomUUID(), at: at('18:28'), lat: shift.site.lat, lng: shift.site.lng, accuracyM: 8 },
  ];
  await work.amara.post('/route-points', { id: randomUUID(), shiftId: shift.id, points });
  await runJobs('19:20');
  expect(await officeWeek()).toMatchObject({ items: [{ flags: [] }] });
});

test('a route is erased after 90 days', async () => {
  const { work, shift } = await clockedInForTheEvening();
  const points = [{ id: randomUUID(), at: at('18:00'), lat: 53.48, lng: -2.25, accuracyM: 8 }];
  await work.amara.post('/route-points', { id: randomUUID(), shiftId: shift.id, points });

  for (const [days, items] of [
    [90, points],
    [1, []],
  ] as const) {
    server.clock.advance(days * DAY_MS);
    await runJobs();
    const amara = await Person.signIn(server, work.amara.id);
    expect((await amara.get(`/shifts/${shift.id}/route-points`)).body).toMatchObject({ items });
  }
});
