import { isAutomatic } from '@shiftlark/core/attendance/correction-form';
import { afterAll, describe, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import { startTestServer } from '../../../../dev/testing/server';
import { at, drafts, stint, Workplace, type Taps } from '../../../../dev/testing/workplace';

const server = await startTestServer();
afterAll(() => server.stop());

async function theDayAfter() {
  const work = await Workplace.open(server, 'Tue 08:00');
  return { work, shift: await work.shift() };
}

describe('a request that the office has overtaken', () => {
  test('is still paid as asked after the automatic clock-out was declined', async () => {
    const { work, shift } = await theDayAfter();
    await work.sync(shift, ['in', '09:00']);
    await work.ask(shift, [['out', '17:40']]);
    await work.decide('decline', 'automatic');
    expect(await work.exceptions()).toMatchObject([{ effect: { minutesNow: 480, minutesIfAccepted: 520 } }]);
    expect((await work.decide('accept', 'request')).voided).toMatchObject(drafts([['out', '17:00']]));
    expect([await work.minutes(), await work.blockers()]).toEqual([520, []]);
  });

  test('replaces the time that the office had put in place of the one it names', async () => {
    const { work, shift } = await theDayAfter();
    const clockIn = (await work.sync(shift, ...stint('09:30', '17:00'))).slice(0, 1);
    await work.ask(shift, [['in', '09:00']], clockIn);
    await succeed(work.correct(shift, [['in', '09:15']], clockIn));
    await work.decide('accept', 'request');
    expect(await work.minutes()).toBe(480);
  });

  test('pays missing time once when it was asked for twice, and leaves the morning that was entered', async () => {
    const { work, shift } = await theDayAfter();
    await succeed(work.correct(shift, stint('09:00', '12:00')));
    await work.ask(shift, stint('13:00', '17:00'));
    await work.ask(shift, stint('13:00', '17:00'));
    await work.decide('accept', 'request');
    await work.decide('accept', 'request');
    expect([await work.minutes(), await work.blockers()]).toEqual([420, []]);
  });
});

describe('a clock-out after the automatic one', () => {
  test('comes back to the office though the automatic one was accepted', async () => {
    const { work, shift } = await theDayAfter();
    await work.sync(shift, ['in', '09:00']);
    await work.decide('accept', 'automatic');
    const [out] = await work.sync(shift, ['out', '22:30']);
    expect([await work.minutes(), await work.blockers()]).toEqual([720, ['automatic']]);
    expect((await work.exceptions())[0]?.eventIds).toContain(out?.id);
    await work.decide('accept', 'automatic');
    expect(await work.blockers()).toEqual([]);
  });

  test('is paid when the office enters that very time', async () => {
    const { work, shift } = await theDayAfter();
    await work.sync(shift, ['in', '09:00']);
    const sortsFirst = '00000000-0000-4000-8000-000000000000';
    await succeed(work.amara.clock(shift, 'out', { id: sortsFirst, deviceAt: at('22:30') }));
    const automatic = (await work.timesheet()).clockEvents.filter(isAutomatic);
    await succeed(work.correct(shift, [['out', '22:30']], automatic));
    expect([await work.minutes(), await work.blockers()]).toEqual([810, []]);
  });
});

test('correcting the clock-in of a shift that was moved after it was worked keeps its clock-out', async () => {
  const { work, shift } = await theDayAfter();
  const clockIn = (await work.sync(shift, ...stint('09:05', '17:00'))).slice(0, 1);
  await work.editShift(shift, { start: at('06:00'), end: at('10:00') });
  await succeed(work.correct(shift, [['in', '09:00']], clockIn));
  expect([await work.minutes(), await work.blockers()]).toEqual([480, []]);
});

describe("the phone's break, after the office has entered the shift", () => {
  const pause = (from: string, to: string): Taps => [
    ['break_start', from],
    ['break_end', to],
  ];

  test.each([
    ['11:00', '11:20'],
    ['13:00', '13:20'],
  ])('at %s is the lunch that the office guessed, and is never taken off twice', async (from, to) => {
    const { work, shift } = await theDayAfter();
    await succeed(work.correct(shift, [...stint('09:00', '17:00'), ...pause('12:00', '12:30')]));
    await work.sync(shift, ['in', '09:00'], ...pause(from, to), ['out', '17:00']);
    expect(await work.exceptions()).toMatchObject([
      { effect: { minutesNow: 450, minutesIfAccepted: 460, minutesIfDeclined: 450 } },
    ]);
    await work.decide('accept', 'claim');
    expect([await work.minutes(), await work.blockers()]).toEqual([460, []]);
  });

  test('between two entered breaks does not join up with either', async () => {
    const { work, shift } = await theDayAfter();
    const breaks = [...pause('10:00', '10:15'), ...pause('14:00', '14:15')];
    await succeed(work.correct(shift, [...stint('09:00', '17:00'), ...breaks]));
    await work.sync(shift, ...pause('12:00', '12:30'));
    await work.decide('accept', 'claim');
    expect(await work.minutes()).toBe(420);
  });
});
