import { randomUUID } from 'node:crypto';
import type { Alert } from '@shiftlark/core/alerts/types';
import type { Page } from '@shiftlark/core/http';
import type { CopiedWeek, RotaCard, RotaShift, SavedShift } from '@shiftlark/core/rota/types';
import { formatDateTimeRange } from '@shiftlark/core/time/format';
import { DAY_MS } from '@shiftlark/core/time/units';
import { afterAll, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import type { Person } from '../../../../dev/testing/company';
import { startTestServer } from '../../../../dev/testing/server';
import { topUpSeries } from '../../services/rota/series';

const server = await startTestServer();
afterAll(() => server.stop());

const MONDAY_AT_SIX = { start: '2027-03-22T06:00:00Z', end: '2027-03-22T10:00:00Z' };
const alertsOf = async (person: Person) => (await succeed(person.get<Page<Alert>>('/alerts'))).items;
const when = ({ start, end }: { start: string; end: string }) =>
  formatDateTimeRange(start, end, 'Europe/London');

/** The office, on the Friday before the week in which the clocks go forward. */
async function office() {
  server.clock.set('2027-03-19T09:00:00Z');
  const company = await server.company();
  const { admin } = company;
  return {
    company,
    admin,
    amara: await company.hire('Amara Okafor'),
    tomasz: await company.hire('Tomasz Nowak'),
    edit: ({ id }: { id: string }, patch: object) =>
      succeed(admin.patch<SavedShift>(`/employer/shifts/${id}`, patch)),
    async planned(from: string, to: string) {
      const { items } = await succeed(admin.get<Page<RotaShift>>(`/employer/shifts?from=${from}&to=${to}`));
      return items.filter(({ status }) => status !== 'cancelled');
    },
  };
}

test('each person gets one alert for an edit, which says what changed for them', async () => {
  const { company, amara, tomasz, edit } = await office();
  const ines = await company.hire('Inês Costa');
  const shift = await company.addShift([amara, tomasz], MONDAY_AT_SIX);
  const patch = {
    assigneeIds: [amara.id, ines.id],
    start: '2027-03-22T07:00:00Z',
    instructions: 'Side door',
  };
  await edit(shift, patch);
  await edit(shift, patch);

  expect(await alertsOf(amara)).toMatchObject([
    { type: 'shift_changed', refId: shift.id, details: { changes: ['time', 'instructions'] } },
    { type: 'shift_new' },
  ]);
  expect(await alertsOf(tomasz)).toMatchObject([
    { type: 'shift_cancelled', details: { start: shift.start } },
    { type: 'shift_new' },
  ]);
  expect(await edit(shift, { status: 'cancelled' })).toMatchObject({ status: 'cancelled' });
  expect(await edit(shift, { status: 'scheduled' })).toMatchObject({ status: 'scheduled' });
  expect((await alertsOf(ines)).map(({ type }) => type)).toEqual([
    'shift_new',
    'shift_cancelled',
    'shift_new',
  ]);
});

test('a shift starts with its site’s tasks, and editing them keeps the ticks of those that stay', async () => {
  const { company, amara, edit } = await office();
  const site = await company.addSite({ taskTitles: ['Bins', 'Stairs'] });
  const shift = await company.addShift([amara], { siteId: site.id });
  const taskId = shift.tasks[1]!.id;
  await succeed(
    amara.post('/task-ticks', {
      id: randomUUID(),
      shiftId: shift.id,
      taskId,
      done: true,
      deviceAt: server.clock.inMinutes(0),
    }),
  );

  expect((await edit(shift, { tasks: [{ title: 'Stairs' }, { title: 'Lift' }] })).tasks).toMatchObject([
    { id: taskId, order: 0, doneBy: amara.id },
    { title: 'Lift', order: 1, doneBy: null },
  ]);
});

test('a double booking is stored with a warning, and a shift that follows straight on is not one', async () => {
  const { company, admin, amara, tomasz } = await office();
  const night = await company.addShift([amara], {
    start: '2027-03-21T22:00:00Z',
    end: '2027-03-22T06:30:00Z',
  });
  const morning = await company.addShift([amara, tomasz], MONDAY_AT_SIX);
  const next = await company.addShift([amara], { start: MONDAY_AT_SIX.end, end: '2027-03-22T12:00:00Z' });

  expect([morning, next]).toMatchObject([
    { warnings: [{ userId: amara.id, shiftId: night.id }] },
    { warnings: [] },
  ]);
  const week = await succeed(admin.get<Page<RotaCard>>('/employer/rota/2027-03-22'));
  expect(week.items.map(({ doubleBookedIds }) => doubleBookedIds)).toEqual([[amara.id], []]);
});

test('a shift that makes no sense, or uses another company’s records, is refused whole', async () => {
  const { company, admin, tomasz, planned } = await office();
  const rival = await server.company();
  await succeed(admin.patch(`/employer/people/${tomasz.id}`, { active: false }));
  const shift = { siteId: (await company.addSite()).id, assigneeIds: [], ...MONDAY_AT_SIX };
  const faults = [
    { end: MONDAY_AT_SIX.start },
    { end: '2028-03-22T10:00:00Z' },
    { assigneeIds: [tomasz.id] },
    { repeat: { weekdays: [5], until: '2027-03-23' } },
    { assigneeIds: [rival.admin.id] },
    { siteId: (await rival.addSite()).id },
  ];
  const replies = await Promise.all(
    faults.map((fault) => admin.post('/employer/shifts', { ...shift, ...fault })),
  );
  expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 400, 404, 404]);
  expect(await planned('2027-01-01', '2028-01-01')).toEqual([]);
});

test('a weekly 06:00 shift stays at 06:00 across the clock change, and goes on by itself', async () => {
  const { company, admin, amara, planned } = await office();
  await company.addShift([amara], { ...MONDAY_AT_SIX, repeat: { weekdays: [1] } });
  expect((await planned('2027-03-01', '2027-04-04')).map(({ start }) => start)).toEqual([
    '2027-03-22T06:00:00.000Z',
    '2027-03-29T05:00:00.000Z',
  ]);
  expect(await planned('2027-05-18', '2028-01-01')).toEqual([]);

  server.clock.advance(21 * DAY_MS);
  await Promise.all([topUpSeries(server.ctx), topUpSeries(server.ctx)]);
  expect((await planned('2027-05-18', '2028-01-01')).map(when)).toEqual([
    'Mon 24 May, 06:00–10:00',
    'Mon 31 May, 06:00–10:00',
  ]);

  const november = await succeed(admin.get<Page<RotaCard>>('/employer/rota/2027-11-01'));
  expect(november.items.map(when)).toEqual(['Mon 1 Nov, 06:00–10:00']);
  expect(await alertsOf(amara)).toMatchObject([{ type: 'shift_new', details: { count: 9 } }]);
});

test('a series is changed for one date, changed from a date on, and ended', async () => {
  const { company, admin, amara, tomasz, edit, planned } = await office();
  await company.addShift([amara], { ...MONDAY_AT_SIX, repeat: { weekdays: [1] } });
  const [, second, third, fourth] = await planned('2027-03-22', '2027-05-01');

  await edit(third!, { assigneeIds: [tomasz.id] });
  await edit(second!, { start: '2027-03-29T07:00:00+01:00', scope: 'following' });
  const november = await succeed(admin.get<Page<RotaCard>>('/employer/rota/2027-11-01'));
  expect(november.items.map(when)).toEqual(['Mon 1 Nov, 07:00–10:00']);

  await edit(fourth!, { status: 'cancelled', scope: 'following' });
  await succeed(admin.get('/employer/rota/2027-12-06'));
  expect(
    (await planned('2027-03-22', '2028-01-01')).map((shift) => [when(shift), ...shift.assigneeIds]),
  ).toEqual([
    ['Mon 22 Mar, 06:00–10:00', amara.id],
    ['Mon 29 Mar, 07:00–10:00', amara.id],
    ['Mon 5 Apr, 07:00–10:00', tomasz.id],
  ]);
  expect(await alertsOf(amara)).toHaveLength(4);
});

test('a series takes other days, keeps a cancelled date cancelled, and outlives a leaver unassigned', async () => {
  const { company, admin, amara, edit, planned } = await office();
  const first = await company.addShift([amara], {
    ...MONDAY_AT_SIX,
    repeat: { weekdays: [1, 3], everyWeeks: 2 },
  });
  await edit((await planned('2027-04-05', '2027-04-05'))[0]!, { status: 'cancelled' });
  await edit(first, { repeat: { weekdays: [1, 5], everyWeeks: 2 }, scope: 'following' });
  expect((await planned('2027-03-22', '2027-04-18')).map(({ start }) => start.slice(0, 10))).toEqual([
    '2027-03-22',
    '2027-03-26',
    '2027-04-09',
  ]);

  await succeed(admin.patch(`/employer/people/${amara.id}`, { active: false }));
  const june = await succeed(admin.get<Page<RotaCard>>('/employer/rota/2027-06-14'));
  expect(june.items.map(({ assigneeIds }) => assigneeIds)).toEqual([[], []]);
});

test('a copied week keeps its local times, and copying it again adds nothing', async () => {
  const { company, admin, amara, tomasz, edit, planned } = await office();
  await company.addShift([amara], { ...MONDAY_AT_SIX, tasks: [{ title: 'Bins' }] });
  await company.addShift([amara], { start: '2027-03-27T22:00:00Z', end: '2027-03-28T06:00:00+01:00' });
  await company.addShift([tomasz], {
    start: '2027-03-23T09:00:00Z',
    end: '2027-03-23T11:00:00Z',
    repeat: { weekdays: [2] },
  });
  await edit(await company.addShift([tomasz], MONDAY_AT_SIX), { status: 'cancelled' });
  const copy = () =>
    succeed(admin.post<CopiedWeek>('/employer/shifts/copy-week', { from: '2027-03-22', to: '2027-03-29' }));

  expect((await Promise.all([copy(), copy()])).map(({ created }) => created).sort()).toEqual([0, 2]);
  const week = await planned('2027-03-29', '2027-04-04');
  expect(week.map(when)).toEqual([
    'Mon 29 Mar, 06:00–10:00',
    'Tue 30 Mar, 09:00–11:00',
    'Sat 3 Apr, 22:00–06:00 (Sun)',
  ]);
  expect(week[0]!.tasks).toMatchObject([{ title: 'Bins', shiftId: week[0]!.id }]);
  expect((await alertsOf(amara))[0]).toMatchObject({ refId: week[0]!.id, details: { count: 2 } });

  await edit(week[0]!, { assigneeIds: [tomasz.id] });
  expect(await copy()).toEqual({ created: 0, skipped: 3 });
});
