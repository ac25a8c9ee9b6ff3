import { randomUUID } from 'node:crypto';
import { CLOCK_EVENT_TYPES, type ClockEventType } from '@shiftlark/core/attendance/types';
import { counts, countWorkedTime, timeOnShift } from '@shiftlark/core/attendance/worked-time';
import type { Page } from '@shiftlark/core/http';
import { PAYROLL_LAYOUTS } from '@shiftlark/core/payroll/types';
import type { Shift, WorkerShift } from '@shiftlark/core/rota/types';
import { addDays } from '@shiftlark/core/time/calendar';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@shiftlark/core/time/units';
import { toInstant, toMs } from '@shiftlark/core/time/zone';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import { payrollRows } from '../../../../dev/testing/payroll';
import { startTestServer } from '../../../../dev/testing/server';
import { NEXT_WEEK, WEEK, Workplace } from '../../../../dev/testing/workplace';

const server = await startTestServer({ runJobs: false });
afterAll(() => server.stop());

const THRESHOLD_MINUTES = 600;
/** The first two can overlap, and so can the last two, across the end of the week. */
const ROTA = [
  ['Mon 09:00', 'Mon 13:00'],
  ['Mon 13:00', 'Mon 18:00'],
  ['Sun 22:00', 'NextMon 06:00'],
  ['NextMon 06:00', 'NextMon 17:00'],
];
/** The last two have no shifts, and pay only adjustments. */
const WEEKS = [WEEK, NEXT_WEEK, addDays(WEEK, 14), addDays(WEEK, 21)];

type Step =
  | { act: 'tap'; shift: number; type: ClockEventType; offS: number }
  | { act: 'correct' | 'ask'; shift: number; offS: number }
  | { act: 'move' | 'cancel'; shift: number }
  | { act: 'accept' | 'decline'; which: number }
  | { act: 'approve'; week: string; tidiesFirst: boolean };

const shiftIndex = fc.nat(ROTA.length - 1);
const offS = fc.integer({ min: -1800, max: 5400 });
const tap = (shift: fc.Arbitrary<number>, ...types: ClockEventType[]) =>
  fc.record({ act: fc.constant('tap'), shift, type: fc.constantFrom(...types), offS });
const approval = fc.record({
  act: fc.constant('approve'),
  week: fc.constantFrom(WEEK, ...WEEKS.slice(0, -1)),
  tidiesFirst: fc.boolean(),
});
const anyStep = fc.oneof(
  { weight: 2, arbitrary: tap(shiftIndex, ...CLOCK_EVENT_TYPES) },
  { weight: 3, arbitrary: fc.record({ act: fc.constantFrom('correct', 'ask'), shift: shiftIndex, offS }) },
  { weight: 1, arbitrary: fc.record({ act: fc.constantFrom('move', 'cancel'), shift: shiftIndex }) },
  { weight: 3, arbitrary: fc.record({ act: fc.constantFrom('accept', 'decline'), which: fc.nat(9) }) },
  { weight: 3, arbitrary: approval },
);
const usualTaps = fc.tuple(
  ...ROTA.flatMap((_, shift) => [tap(fc.constant(shift), 'in'), tap(fc.constant(shift), 'out')]),
);
const story = fc.tuple(usualTaps, fc.array(anyStep, { minLength: 8, maxLength: 18 })).chain((parts) => {
  const steps: Step[] = parts.flat();
  return fc.shuffledSubarray(steps, { minLength: steps.length });
});

const sum = (figures: unknown[]) => figures.reduce<number>((total, figure) => total + Number(figure), 0);
const inMinutes = (hours = '0') => Math.round(Number(hours) * 60);

function tapTime({ start, end }: Shift, type: ClockEventType, seconds: number) {
  const usualMs = {
    in: toMs(start),
    break_start: toMs(start) + HOUR_MS,
    break_end: toMs(start) + 2 * HOUR_MS,
    out: toMs(end),
  };
  return toInstant(usualMs[type] + seconds * SECOND_MS);
}

async function play(steps: Step[]) {
  const work = await Workplace.open(server, 'NextTue 08:00');
  const { amara, office } = work;
  await succeed(office.patch(`/employer/people/${amara.id}`, { payrollId: '00042' }));
  await succeed(
    office.patch('/employer/settings', {
      overtimeThresholdMinutes: THRESHOLD_MINUTES,
      adpCompanyCode: 'B7Q',
    }),
  );
  const shifts = await Promise.all(ROTA.map(([from, to]) => work.shift(from, to)));

  const files = (from: string, to = from) =>
    Promise.all(PAYROLL_LAYOUTS.map((layout) => payrollRows(office, layout, from, to)));
  const filesAtApproval = new Map<string, Awaited<ReturnType<typeof files>>>();
  const onPhone = async () =>
    (await succeed(amara.get<Page<WorkerShift>>(`/shifts?from=${WEEK}&to=${WEEKS.at(-1)}`))).items;

  /** In an order that does not depend on the server's random ids. */
  async function exceptions() {
    const all = await work.exceptions();
    const key = ({ shiftId, kind, occurredAt, request }: (typeof all)[number]) =>
      JSON.stringify([shifts.findIndex(({ id }) => id === shiftId), kind, occurredAt, request?.events]);
    return all.sort((a, b) => key(a).localeCompare(key(b)));
  }
  const decide = (id: string, verb: string) =>
    office.post(`/employer/exceptions/${id}/${verb}`, { reason: 'Checked' });

  async function acceptAll() {
    for (let [next] = await exceptions(); next; [next] = await exceptions()) {
      const { status } = await decide(next.id, 'accept');
      if (status === 409) await succeed(decide(next.id, 'decline'));
      else expect(status).toBe(200);
    }
  }

  async function approve(week: string) {
    const { approved } = await work.approve(week);
    if (approved.length > 0 && !filesAtApproval.has(week)) filesAtApproval.set(week, await files(week));
  }

  async function take(step: Step) {
    switch (step.act) {
      case 'tap': {
        const shift = shifts[step.shift]!;
        return amara.clock(shift, step.type, { deviceAt: tapTime(shift, step.type, step.offS) });
      }
      case 'correct':
      case 'ask': {
        const shift = shifts[step.shift]!;
        const { clockEvents } = await succeed(amara.get<WorkerShift>(`/shifts/${shift.id}`));
        const change = {
          id: randomUUID(),
          userId: amara.id,
          shiftId: shift.id,
          voids: clockEvents.filter(counts).map(({ id }) => id),
          events: [
            { type: 'in', effectiveAt: tapTime(shift, 'in', step.offS) },
            { type: 'out', effectiveAt: tapTime(shift, 'out', -step.offS) },
          ],
          reason: 'From the site log',
        };
        return step.act === 'ask'
          ? amara.post('/correction-requests', change)
          : office.post('/employer/corrections', change);
      }
      case 'move':
      case 'cancel': {
        const { id, start, end } = shifts[step.shift]!;
        const weekLater = {
          start: toInstant(toMs(start) + 7 * DAY_MS),
          end: toInstant(toMs(end) + 7 * DAY_MS),
        };
        return office.patch(
          `/employer/shifts/${id}`,
          step.act === 'move' ? weekLater : { status: 'cancelled' },
        );
      }
      case 'accept':
      case 'decline': {
        const waiting = await exceptions();
        const chosen = waiting[step.which % waiting.length];
        return chosen && decide(chosen.id, step.act);
      }
      case 'approve':
        if (step.tidiesFirst) await acceptAll();
        await approve(step.week);
        return undefined;
    }
  }

  // A step that breaks a rule is refused, and the story goes on.
  for (const step of steps) expect([200, 201, 409]).toContain((await take(step))?.status ?? 200);
  const beforeClosing = {
    phone: await onPhone(),
    sheets: await Promise.all(WEEKS.map((week) => work.timesheet(week))),
  };
  await acceptAll();
  for (const week of WEEKS) await approve(week);
  return { work, files, filesAtApproval, beforeClosing, phone: await onPhone() };
}

function minutesOnPhone(phone: WorkerShift[], shiftId: string) {
  const time = countWorkedTime(
    phone.flatMap((shift) => shift.clockEvents),
    server.clock.now().getTime(),
  );
  return timeOnShift(time, shiftId).workedMinutes;
}

/** Checks that the four layouts say the same, and gives what they say. */
function readAlike([standard, detailed, gusto, adp]: Record<string, string>[][]) {
  const [total, split, adpSplit] = [standard?.[0], gusto?.[0], adp?.[0]];
  const minutes = Number(total?.minutes ?? 0);
  expect(inMinutes(total?.hours)).toBe(minutes);
  expect(sum(detailed!.map((row) => row.minutes))).toBe(minutes);
  expect(sum([split?.regular_hours ?? 0, split?.overtime_hours ?? 0])).toBeCloseTo(
    Number(total?.hours ?? 0),
    6,
  );
  expect([adpSplit?.['Reg Hours'], adpSplit?.['O/T hours']]).toEqual([
    split?.regular_hours,
    split?.overtime_hours,
  ]);
  return { minutes, overtime: inMinutes(split?.overtime_hours), rows: detailed! };
}

test('in any order of taps, corrections, decisions and approvals, the app, the timesheet and every file agree', async () => {
  const met = new Set<string>();

  const property = fc.asyncProperty(story, async (steps) => {
    const { work, files, filesAtApproval, beforeClosing, phone } = await play(steps);
    for (const shift of beforeClosing.sheets.flatMap((sheet) =>
      sheet.status === 'approved' ? [] : sheet.shifts,
    ))
      expect(shift.workedMinutes).toBe(minutesOnPhone(beforeClosing.phone, shift.shiftId));

    const sheets = await Promise.all(WEEKS.map((week) => work.timesheet(week)));
    const weekly = [];
    for (const sheet of sheets) {
      const now = await files(sheet.weekStart);
      expect(now, 'an approved week never changes').toEqual(filesAtApproval.get(sheet.weekStart));
      weekly.push(readAlike(now));
      expect(weekly.at(-1)?.minutes).toBe(sheet.workedMinutes);
    }

    const rows = weekly.flatMap((week) => week.rows);
    const exported = (column: string, value: string) =>
      sum(rows.filter((row) => row[column] === value).map((row) => row.minutes));
    for (const { id } of phone) {
      const listed = sheets.flatMap((sheet) => sheet.shifts).filter((shift) => shift.shiftId === id);
      expect(listed.length, 'a shift belongs to one week').toBeLessThanOrEqual(1);
      // The app and the pay may differ only by what the office has declined, in a decision that Amara sees.
      const worked = minutesOnPhone(phone, id);
      const isDeclined = listed[0]?.corrections.some(
        ({ kind, verdict }) => kind === 'after_approval' && verdict === 'declined',
      );
      if (isDeclined) met.add('declined');
      else expect(exported('shift_id', id), 'each minute is exported once').toBe(worked);
    }

    const overtime = sum(WEEKS.map((week) => Math.max(0, exported('worked_week', week) - THRESHOLD_MINUTES)));
    expect(sum(weekly.map((week) => week.overtime))).toBe(overtime);
    expect(readAlike(await files(WEEK, WEEKS.at(-1)))).toMatchObject({
      minutes: sum(weekly.map((week) => week.minutes)),
      overtime,
    });

    for (const { kind, minutes } of rows)
      if (kind === 'adjustment') met.add(Number(minutes) < 0 ? 'taken back' : 'added');
    if (weekly.slice(2).some((week) => week.overtime !== 0)) met.add('adjusted overtime');
  });

  await fc.assert(property, { seed: 20270301, numRuns: 15, endOnFailure: true });
  expect([...met].sort()).toEqual(['added', 'adjusted overtime', 'declined', 'taken back']);
});
