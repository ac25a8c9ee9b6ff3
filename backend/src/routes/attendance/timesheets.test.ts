import { randomUUID } from 'node:crypto';
import type { TimesheetWeek } from '@shiftlark/core/attendance/timesheet-types';
import { CLOCK_EVENT_TYPES } from '@shiftlark/core/attendance/types';
import { countWorkedTime, timeOnShift } from '@shiftlark/core/attendance/worked-time';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import { startTestServer } from '../../../../dev/testing/server';
import { at, NEXT_WEEK, WEEK, Workplace, type Taps } from '../../../../dev/testing/workplace';

const server = await startTestServer();
afterAll(() => server.stop());

const officeWeek = (work: Workplace, query = '', week = WEEK) =>
  succeed(work.office.get<TimesheetWeek>(`/employer/timesheets?weekStart=${week}${query}`));

function ordersOf(taps: Taps): Taps[] {
  if (taps.length === 0) return [[]];
  return taps.flatMap((first) =>
    ordersOf(taps.filter((tap) => tap !== first)).map((rest) => [first, ...rest]),
  );
}

async function approvedWeek() {
  const work = await Workplace.open(server, 'NextTue 08:00');
  const shift = await work.shift();
  const events = await work.sync(shift, ['in', '09:00'], ['out', '17:00']);
  expect(await work.blockers()).toEqual([]);
  return { work, shift, events };
}

describe('a week', () => {
  test('starts on a Monday, has no minutes when empty, and can be submitted', async () => {
    const work = await Workplace.open(server, 'Fri 08:00');
    expect(await work.timesheet()).toMatchObject({
      status: 'open',
      workedMinutes: 0,
      shiftIds: [],
      clockEvents: [],
    });
    expect((await work.amara.get('/timesheets/2027-03-02')).status).toBe(400);

    const id = randomUUID();
    const submit = () => work.amara.post(`/timesheets/${WEEK}/submit`, { id });
    expect([await submit(), await submit()]).toMatchObject([
      { status: 201, body: { id } },
      { status: 200, body: { id } },
    ]);
    expect(await work.timesheet()).toMatchObject({ status: 'submitted', submittedAt: at('Fri 08:00') });
  });

  test('holds the whole of a night that starts on its Sunday', async () => {
    const work = await Workplace.open(server, 'NextTue 08:00');
    await work.sync(
      await work.shift('Sun 22:00', 'NextMon 06:00'),
      ['in', 'Sun 22:00'],
      ['out', 'NextMon 06:00'],
    );
    expect([await work.minutes(WEEK), await work.minutes(NEXT_WEEK)]).toEqual([480, 0]);
  });

  test("holds Sunday's early clock-in for its Monday's shift", async () => {
    const work = await Workplace.open(server, 'NextTue 08:00');
    await work.sync(
      await work.shift('NextMon 00:00', 'NextMon 04:00'),
      ['in', 'Sun 23:50'],
      ['out', 'NextMon 04:00'],
    );
    expect([await work.minutes(WEEK), await work.minutes(NEXT_WEEK)]).toEqual([0, 250]);
  });

  test('pays 7:33 for the same four taps in each of their 24 orders of arrival', async () => {
    const work = await Workplace.open(server, 'Tue 08:00');
    const orders = ordersOf([
      ['in', '08:58:40'],
      ['break_start', '12:00:10'],
      ['break_end', '12:30:40'],
      ['out', '17:01:40'],
    ]);
    await Promise.all(
      orders.map(async (order) => {
        const worker = await work.company.hire('Sam Lee');
        const shift = await work.shift('09:00', '17:00', [worker]);
        for (const [type, when] of order) await succeed(worker.clock(shift, type, { deviceAt: at(when) }));
      }),
    );
    expect((await officeWeek(work)).items).toMatchObject(
      Array(24).fill({ workedMinutes: 453, blockers: [] }),
    );
  });

  test('stores what the whole ledger adds up to, whichever taps arrive and however they race', async () => {
    const hour = (n: number) => `${String(n).padStart(2, '0')}:00`;
    const anyTaps = fc.array(fc.tuple(fc.constantFrom('in', 'out', ...CLOCK_EVENT_TYPES), fc.nat(7)), {
      minLength: 1,
      maxLength: 4,
    });
    const story = fc.asyncProperty(fc.array(anyTaps, { minLength: 5, maxLength: 5 }), async (tapsByShift) => {
      const work = await Workplace.open(server, 'Fri 08:00');
      const rota = await Promise.all(
        tapsByShift.map(async (taps, n) => ({
          taps,
          from: 4 * n,
          shift: await work.shift(hour(4 * n), hour(4 * n + 7)),
        })),
      );
      const events = await Promise.all(
        rota.flatMap(({ taps, from, shift }) =>
          taps.map(([type, after]) => work.sync(shift, [type, hour(from + after)])),
        ),
      );

      const time = countWorkedTime(events.flat(), server.clock.now().getTime());
      const expected = rota.map(({ shift }) => timeOnShift(time, shift.id));
      const kinds = (await work.exceptions()).map((exception) => exception.kind);
      expect(kinds.sort()).toEqual(
        expected.flatMap((shift) => shift.findings.map((finding) => finding.flag)).sort(),
      );
      const minutes = expected.reduce((sum, shift) => sum + shift.workedMinutes, 0);
      expect([await work.minutes(), (await officeWeek(work)).items[0]?.workedMinutes]).toEqual([
        minutes,
        minutes,
      ]);
    });
    await fc.assert(story, { seed: 2027, numRuns: 15 });
  });
});

describe("the office's week", () => {
  test('has a row per person with days, gaps and blockers, and approves those who are ready', async () => {
    const work = await Workplace.open(server, 'Wed 10:00');
    const { amara, dana } = work;
    await work.sync(await work.shift('Tue 06:00', 'Tue 08:00'), ['in', 'Tue 06:00'], ['out', 'Tue 08:00']);
    await work.sync(await work.shift('Tue 08:45', 'Tue 10:00'), ['in', 'Tue 08:40'], ['out', 'Tue 10:00']);
    await dana.clock(await work.shift('Wed 10:00', 'Wed 12:00', [dana]), 'in');

    const { items, totals, nextCursor } = await officeWeek(work, '&limit=1');
    expect(totals).toMatchObject({
      ready: { people: 1, minutes: 200 },
      blocked: { people: 1 },
      approved: { people: 0 },
    });
    expect(items[0]?.days.map((day) => day.minutes)).toEqual([0, 200, 0, 0, 0, 0, 0]);
    expect(items[0]?.days[1]?.gaps).toMatchObject([{ start: at('Tue 08:00'), minutes: 40 }]);
    for (const query of [`&cursor=${nextCursor ?? ''}`, '&readiness=blocked', '&search=whit']) {
      expect((await officeWeek(work, query)).items).toMatchObject([
        { userId: dana.id, blockers: ['open_stint'] },
      ]);
    }

    const result = { approved: [amara.id], blocked: [{ userId: dana.id, reasons: ['open_stint'] }] };
    expect(await Promise.all([1, 2].map(() => work.approve(WEEK, [amara, dana])))).toEqual([result, result]);
    expect(await work.timesheet()).toMatchObject({
      status: 'approved',
      workedMinutes: 200,
      approval: { byName: 'Helen Marsh' },
    });
    expect(await work.alerts(amara, 'timesheet')).toEqual([{ outcome: 'approved' }]);
  });

  test('counts the shifts that began with no clock-in, and neither a cancelled nor a coming one', async () => {
    const work = await Workplace.open(server, 'Thu 08:00');
    await work.sync(await work.shift(), ['in', '09:00'], ['out', '17:00']);
    await work.shift('Tue 09:00', 'Tue 17:00');
    await work.editShift(await work.shift('Wed 09:00', 'Wed 17:00'), { status: 'cancelled' });
    await work.shift('Thu 09:00', 'Thu 17:00');
    const [row] = (await officeWeek(work)).items;
    expect(row?.days.map((day) => day.unclockedShifts)).toEqual([0, 1, 0, 0, 0, 0, 0]);
  });

  test('is closed to another company', async () => {
    const work = await Workplace.open(server, 'Fri 08:00');
    const { admin } = await server.company();
    expect((await admin.get(`/employer/timesheets/${WEEK}/${work.amara.id}`)).status).toBe(404);
    expect(
      (await admin.post('/employer/timesheets/approve', { weekStart: WEEK, userIds: [work.amara.id] }))
        .status,
    ).toBe(404);
    expect((await work.timesheet()).status).toBe('open');
  });
});

describe('an approved week', () => {
  test('pays a shift once, though the shift is then moved into the next week', async () => {
    const { work, shift } = await approvedWeek();
    const before = await work.timesheet();
    await work.editShift(shift, { start: at('NextMon 09:00'), end: at('NextMon 17:00') });
    await work.approve(NEXT_WEEK);
    expect([await work.timesheet(), await work.minutes(NEXT_WEEK)]).toEqual([before, 0]);
  });

  test('stays as it is when a forgotten shift arrives, which is paid as an adjustment in the next', async () => {
    const { work } = await approvedWeek();
    const forgotten = await work.shift('Sat 09:00', 'Sat 11:00');
    const [clockIn] = await work.sync(forgotten, ['in', 'Sat 09:00'], ['out', 'Sat 11:00']);
    expect(clockIn?.flags).toContain('after_approval');
    expect(await work.timesheet()).toMatchObject({
      workedMinutes: 480,
      shifts: [{ pendingMinutes: 0 }, { pendingMinutes: 120 }],
    });
    expect(await work.blockers(NEXT_WEEK)).toEqual(['after_approval']);

    await work.decide('accept', 'after_approval');
    expect(await work.timesheet(NEXT_WEEK)).toMatchObject({
      workedMinutes: 120,
      adjustments: [{ shiftId: forgotten.id, workedWeekStart: WEEK, minutes: 120, byName: 'Helen Marsh' }],
    });
    expect([await work.blockers(NEXT_WEEK), await work.minutes(WEEK), await work.exceptions()]).toEqual([
      [],
      480,
      [],
    ]);
    expect((await officeWeek(work, '', NEXT_WEEK)).items).toMatchObject([
      { adjustmentMinutes: 120, workedMinutes: 120 },
    ]);
  });

  test('takes back a break that arrives late only when the office accepts it', async () => {
    const { work, shift } = await approvedWeek();
    await work.sync(shift, ['break_start', '12:00'], ['break_end', '12:30']);
    expect(await work.exceptions()).toMatchObject([
      { effect: { minutesNow: 480, minutesIfAccepted: 450, minutesIfDeclined: 480 } },
    ]);
    expect(await work.minutes(NEXT_WEEK)).toBe(0);
    await work.decide('accept', 'after_approval');
    expect([await work.minutes(WEEK), await work.minutes(NEXT_WEEK)]).toEqual([480, -30]);
  });

  test('never takes back a difference that was declined, and so never paid', async () => {
    const { work, shift, events } = await approvedWeek();
    const longer = await succeed(work.correct(shift, [['out', '18:00']], events.slice(1)));
    await work.decide('decline', 'after_approval');
    expect(await work.exceptions()).toEqual([]);
    await succeed(work.correct(shift, [['out', '17:00']], longer.added));
    expect([await work.exceptions(), await work.minutes(WEEK), await work.minutes(NEXT_WEEK)]).toEqual([
      [],
      480,
      0,
    ]);
  });

  test('either holds an event that arrives at the moment of approval, or raises the difference', async () => {
    const work = await Workplace.open(server, 'Fri 08:00');
    await Promise.all(
      Array.from({ length: 12 }, async () => {
        const worker = await work.company.hire('Sam Lee');
        const shift = await work.shift('09:00', '17:00', [worker]);
        await worker.clock(shift, 'in', { deviceAt: at('10:00') });
        await worker.clock(shift, 'out', { deviceAt: at('17:00') });
        await Promise.all([
          work.approve(WEEK, [worker]),
          worker.clock(shift, 'in', { deviceAt: at('09:00') }),
        ]);
      }),
    );
    const { approved } = (await officeWeek(work)).totals;
    const owed = (await work.exceptions()).reduce(
      (sum, { effect }) => sum + effect.minutesIfAccepted - effect.minutesNow,
      0,
    );
    expect([approved.people, approved.minutes + owed]).toEqual([12, 12 * 480]);
  });
});
