import { randomUUID } from 'node:crypto';
import { isPhoneSilent, rankBoard } from '@shiftlark/core/board/standing';
import type { BoardEntry, BoardShift, Overview } from '@shiftlark/core/board/types';
import type { Page } from '@shiftlark/core/http';
import { afterAll, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import type { Company } from '../../../../dev/testing/company';
import { startTestServer } from '../../../../dev/testing/server';

const server = await startTestServer();
afterAll(() => server.stop());

const tuesday = (time: string) => `2027-06-08T${time}:00+01:00`;
const wednesday = (time: string) => `2027-06-09T${time}:00+01:00`;
const thursday = (time: string) => `2027-06-10T${time}:00+01:00`;

async function boardAt(company: Company, moment: string) {
  server.clock.set(moment);
  const { items } = await succeed(company.admin.get<Page<BoardEntry>>('/employer/board'));
  return rankBoard(items, Date.parse(moment));
}

const lines = (board: Awaited<ReturnType<typeof boardAt>>) =>
  board.map(({ person, standing }) => `${person?.name.split(' ')[0] ?? 'nobody'} ${standing}`);

test('the board puts the no-show first and tells where everyone else stands', async () => {
  server.clock.set(wednesday('08:00'));
  const company = await server.company();
  async function plan(name: string, start: string, end = '17:00') {
    const person = await company.hire(name);
    const shift = await company.addShift([person], { start: wednesday(start), end: wednesday(end) });
    return async (...types: ('in' | 'out' | 'break_start')[]) => {
      for (const type of types) {
        server.clock.advance(60_000);
        await succeed(person.clock(shift, type));
      }
    };
  }
  const amara = await plan('Amara', '08:00');
  const joao = await plan('João', '08:00');
  const ioana = await plan('Ioana', '08:00');
  await plan('Kwame', '14:00');
  await plan('Priya', '09:50');
  await plan('Tom', '09:45');
  await plan('Sofia', '05:00', '07:00');
  await company.addShift([], { start: wednesday('16:00'), end: wednesday('18:00') });
  await amara('in');
  await joao('in', 'break_start');
  await ioana('in', 'out');

  expect(lines(await boardAt(company, wednesday('10:00')))).toEqual([
    'Tom no_show',
    'Priya late',
    'Sofia missed',
    'nobody unassigned',
    'João on_break',
    'Amara clocked_in',
    'Kwame due',
    'Ioana completed',
  ]);
});

test('after midnight it keeps whoever is still at work, and leaves out other days and cancelled shifts', async () => {
  server.clock.set(tuesday('22:00'));
  const company = await server.company();
  const [amara, tom, priya] = [
    await company.hire('Amara'),
    await company.hire('Tom'),
    await company.hire('Priya'),
  ];
  await succeed(
    amara.clock(await company.addShift([amara], { start: tuesday('20:00'), end: tuesday('23:00') }), 'in'),
  );
  await company.addShift([tom], { start: tuesday('23:00'), end: wednesday('06:00') });
  await company.addShift([priya], { start: tuesday('09:00'), end: tuesday('17:00') });
  await company.addShift([priya], { start: thursday('00:00'), end: thursday('04:00') });
  const cancelled = await company.addShift([priya], { start: wednesday('09:00'), end: wednesday('17:00') });
  await succeed(company.admin.patch(`/employer/shifts/${cancelled.id}`, { status: 'cancelled' }));

  expect(lines(await boardAt(company, wednesday('00:30')))).toEqual(['Tom no_show', 'Amara clocked_in']);
  expect(lines(await boardAt(company, wednesday('03:00')))).toEqual(['Tom no_show']);
});

test('someone who worked a shift that was taken from them in a basement shows as a claim', async () => {
  server.clock.set(wednesday('08:00'));
  const company = await server.company();
  const [amara, tom] = [await company.hire('Amara'), await company.hire('Tom')];
  const shift = await company.addShift([amara], { start: wednesday('09:00'), end: wednesday('17:00') });
  await succeed(company.admin.patch(`/employer/shifts/${shift.id}`, { assigneeIds: [tom.id] }));
  server.clock.set(wednesday('11:00'));
  await succeed(amara.clock(shift, 'in', { deviceAt: wednesday('09:00') }));

  const board = await boardAt(company, wednesday('11:00'));
  expect(lines(board)).toEqual(['Tom no_show', 'Amara claimed']);
  expect(isPhoneSilent(board[0]!.person!, Date.parse(wednesday('08:15')))).toBe(false);
  expect(isPhoneSilent(board[0]!.person!, Date.parse(wednesday('08:16')))).toBe(true);

  const path = `/employer/board/shifts/${shift.id}`;
  expect((await succeed(company.admin.get<BoardShift>(path))).crew.map(({ person }) => person?.id)).toEqual([
    amara.id,
    tom.id,
  ]);
  const rival = await server.company();
  expect((await rival.admin.get(path)).status).toBe(404);
  expect(await boardAt(rival, wednesday('11:00'))).toEqual([]);
});

test('the overview follows a new company through set-up to its first issue and exception', async () => {
  server.clock.set(wednesday('08:00'));
  const company = await server.company();
  const overview = () => succeed(company.admin.get<Overview>('/employer/overview'));
  expect(await overview()).toMatchObject({
    setUp: { people: false, sites: false, shifts: false, invitations: false },
    openIssues: 0,
    exceptions: 0,
  });

  const amara = await company.hire('Amara');
  const shift = await company.addShift([amara]);
  await succeed(amara.clock(shift, 'in', { accuracyM: 300, overrideReason: 'No signal indoors' }));
  const issue = {
    category: 'supplies',
    description: 'No bin liners left.',
    photoIds: [],
    deviceAt: wednesday('08:00'),
  };
  await succeed(amara.post('/issues', { id: randomUUID(), shiftId: shift.id, ...issue }));
  expect(await overview()).toMatchObject({
    setUp: { people: true, sites: true, shifts: true, invitations: true },
    openIssues: 1,
    exceptions: 1,
  });
});
