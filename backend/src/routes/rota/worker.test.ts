import { randomUUID } from 'node:crypto';
import type { Page } from '@shiftlark/core/http';
import type { RotaShift, Shift, WorkerShift } from '@shiftlark/core/rota/types';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import type { Person } from '../../../../dev/testing/company';
import { startTestServer } from '../../../../dev/testing/server';
import { mailUnfetchedChanges } from '../../services/rota/unfetched-mail';

const server = await startTestServer({ runJobs: true });
afterAll(() => server.stop());
beforeEach(() => server.clock.set('2027-06-09T09:00:00Z'));

const scheduleOf = (person: Person, query = '') => succeed(person.get<Page<WorkerShift>>(`/shifts${query}`));
const idsIn = ({ items }: Page<Shift>) => items.map(({ id }) => id);

test('a schedule holds the local days asked for, page by page, with each site and checklist', async () => {
  const company = await server.company();
  const amara = await company.hire('Amara Okafor');
  const at = (start: string) =>
    company.addShift([amara], { start, end: '2027-06-12T02:00:00Z', tasks: [{ title: 'Bins' }] });
  await at('2027-06-09T23:59:00+01:00');
  const wanted = [
    await at('2027-06-10T00:00:00+01:00'),
    await at('2027-06-11T23:59:00+01:00'),
    await at('2027-06-11T23:59:00+01:00'),
  ];
  await at('2027-06-12T00:00:00+01:00');

  const first = await scheduleOf(amara, '?from=2027-06-10&to=2027-06-11&limit=2');
  const second = await scheduleOf(amara, `?from=2027-06-10&to=2027-06-11&limit=2&cursor=${first.nextCursor}`);

  expect([...idsIn(first), ...idsIn(second)].sort()).toEqual(wanted.map(({ id }) => id).sort());
  expect(second.nextCursor).toBeNull();
  expect(first.items[0]).toMatchObject({
    start: '2027-06-09T23:00:00.000Z',
    status: 'scheduled',
    assigneeIds: [amara.id],
    site: { name: 'Harbour House', radiusM: 150 },
    tasks: [{ shiftId: wanted[0]!.id, title: 'Bins', order: 0, doneBy: null }],
    weekStart: null,
    clockEvents: [],
  });
});

test('a shift is seen by its crew, their supervisor and the office, and by no one else', async () => {
  const company = await server.company();
  const dana = await company.hire('Dana Whitfield', { role: 'supervisor' });
  const other = await company.hire('Owen Price', { role: 'supervisor' });
  const amara = await company.hire('Amara Okafor', { supervisorId: dana.id });
  const shift = await company.addShift([amara]);
  const readers = [amara, dana, company.admin, other, (await server.company()).admin];

  for (const path of [`/shifts/${shift.id}`, `/shifts?userId=${amara.id}`]) {
    const replies = await Promise.all(readers.map((reader) => reader.get(path)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 404, 404]);
  }
  const schedules = await Promise.all(readers.map((reader) => scheduleOf(reader)));
  expect(schedules.map(idsIn)).toEqual([[shift.id], [], [], [], []]);
});

test('a shift that is taken away stays only with someone who has clocked on it', async () => {
  const company = await server.company();
  const [amara, tomasz] = [await company.hire('Amara Okafor'), await company.hire('Tomasz Nowak')];
  const shift = await company.addShift([amara, tomasz]);
  await succeed(amara.clock(shift, 'in'));
  await succeed(company.admin.patch(`/employer/shifts/${shift.id}`, { assigneeIds: [] }));

  expect((await scheduleOf(amara)).items).toMatchObject([
    { status: 'in_progress', weekStart: '2027-06-07', clockEvents: [{ type: 'in' }] },
  ]);
  expect(idsIn(await scheduleOf(tomasz))).toEqual([]);
  expect((await tomasz.get(`/shifts/${shift.id}`)).status).toBe(404);
});

test('a tick that arrives late, or twice, does not undo a newer one', async () => {
  const company = await server.company();
  const [amara, tomasz] = [await company.hire('Amara Okafor'), await company.hire('Tomasz Nowak')];
  const shift = await company.addShift([amara, tomasz], { tasks: [{ title: 'Bins' }, { title: 'Stairs' }] });
  const tick = (task: number, done: boolean, minutesAgo: number) => ({
    id: randomUUID(),
    shiftId: shift.id,
    taskId: shift.tasks[task]!.id,
    done,
    deviceAt: server.clock.inMinutes(-minutesAgo),
  });
  const doneBy = async () => (await scheduleOf(amara)).items[0]!.tasks.map((task) => task.doneBy);

  const first = tick(0, true, 10);
  await Promise.all([
    succeed(amara.post('/task-ticks', first)),
    succeed(tomasz.post('/task-ticks', tick(1, true, 10))),
  ]);
  expect((await amara.post('/task-ticks', tick(1, false, 30))).status).toBe(201);
  expect(await doneBy()).toEqual([amara.id, tomasz.id]);

  await succeed(amara.post('/task-ticks', tick(0, false, 10)));
  expect(await amara.post('/task-ticks', first)).toMatchObject({ status: 200, body: { id: first.id } });
  expect(await doneBy()).toEqual([null, tomasz.id]);
  expect((await company.admin.post('/task-ticks', tick(0, true, 0))).status).toBe(404);
});

test('a near change is e-mailed once, and only to someone whose phone has not fetched it in ten minutes', async () => {
  const company = await server.company();
  const [amara, tomasz] = [await company.hire('Amara Okafor'), await company.hire('Tomasz Nowak')];
  const shift = await company.addShift([amara, tomasz], {
    start: '2027-06-10T17:00:00Z',
    end: '2027-06-10T20:00:00Z',
  });
  await Promise.all([scheduleOf(amara), scheduleOf(tomasz)]);
  const distant = await company.addShift([tomasz], {
    start: '2027-06-14T17:00:00Z',
    end: '2027-06-14T20:00:00Z',
  });
  await succeed(
    company.admin.patch(`/employer/shifts/${shift.id}`, {
      start: '2027-07-01T05:00:00Z',
      end: '2027-07-01T08:00:00Z',
    }),
  );
  await scheduleOf(amara);
  const reached = async ({ id }: Shift, by: 'fetchedAt' | 'mailedAt') => {
    const { deliveries } = await succeed(company.admin.get<RotaShift>(`/employer/shifts/${id}`));
    return deliveries.filter((delivery) => delivery[by]).map(({ userId }) => userId);
  };

  server.clock.advance(9 * MINUTE_MS);
  await mailUnfetchedChanges(server.ctx);
  expect(await reached(shift, 'fetchedAt')).toEqual([amara.id]);
  expect(await reached(shift, 'mailedAt')).toEqual([]);

  server.clock.advance(2 * MINUTE_MS);
  await Promise.all([mailUnfetchedChanges(server.ctx), mailUnfetchedChanges(server.ctx)]);
  await expect
    .poll(() => server.inbox.messagesTo(tomasz.email), { timeout: 20_000 })
    .toMatchObject([{ text: expect.stringContaining('06:00–09:00') }]);
  expect(await reached(shift, 'mailedAt')).toEqual([tomasz.id]);
  expect(await reached(distant, 'mailedAt')).toEqual([]);
});
