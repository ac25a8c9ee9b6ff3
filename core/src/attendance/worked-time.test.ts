import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../time/units';
import { localToInstant, toInstant } from '../time/zone';
import { crewStatus, ownStatus } from './status';
import { CLOCK_EVENT_TYPES, type ClockEventType, type LedgerEvent } from './types';
import { countWorkedTime, runningMs, timeOnShift } from './worked-time';

const ms = (time: string) => Date.parse(time.includes('T') ? time : `2027-03-01T${time}Z`);
const NEXT_YEAR = ms('2028-01-01T00:00Z');
let taps = 0;

function tap(type: ClockEventType, time: string, more: Partial<LedgerEvent> = {}): LedgerEvent {
  const effectiveAt = toInstant(ms(time));
  return {
    id: `tap-${++taps}`,
    shiftId: 'A',
    type,
    effectiveAt,
    verified: true,
    claim: false,
    voided: false,
    cutoffAt: null,
    ...more,
  };
}

function result(events: LedgerEvent[], shiftId = 'A', nowMs = NEXT_YEAR) {
  const { workedMinutes, findings } = timeOnShift(countWorkedTime(events, nowMs), shiftId);
  return [workedMinutes, ...findings.map((finding) => finding.flag)];
}

const B = { shiftId: 'B' };
const CUTOFF = { cutoffAt: '2027-03-02T01:00:00Z' };

test('452.5 minutes round half up to 7:33', () => {
  const day = [
    tap('in', '08:58:40'),
    tap('break_start', '12:00:10'),
    tap('break_end', '12:30:40'),
    tap('out', '17:01:40'),
  ];
  expect(result(day)).toEqual([453]);
});

test('a shift is rounded once, not stint by stint', () => {
  expect(
    result([tap('in', '09:00'), tap('out', '10:00:20'), tap('in', '11:00'), tap('out', '12:00:20')]),
  ).toEqual([121]);
});

test('a clock-out before the cutoff ends the stint, however late it is counted', () => {
  expect(result([tap('in', '18:00', CUTOFF), tap('out', '21:05')])).toEqual([185]);
  expect(result([tap('in', '18:00', CUTOFF), tap('out', CUTOFF.cutoffAt)])).toEqual([420]);
});

test('a stint that nobody ends counts for nothing until its cutoff, and then up to it', () => {
  const forgotten = [tap('in', '18:00', CUTOFF)];
  expect(result(forgotten, 'A', ms(CUTOFF.cutoffAt) - 1)).toEqual([0]);
  expect(result(forgotten, 'A', ms(CUTOFF.cutoffAt))).toEqual([420, 'automatic']);
  expect(result([...forgotten, tap('out', '2027-03-02T08:00Z')])).toEqual([420, 'automatic']);
});

test('clocking in to another shift ends the first, so no minute counts twice', () => {
  const day = [tap('in', '09:00'), tap('in', '12:00', B), tap('out', '12:10'), tap('out', '15:00', B)];
  expect([result(day), result(day, 'B')]).toEqual([[180, 'overlap'], [180]]);
});

test('out of one shift and in to the next at the same instant is no overlap', () => {
  const day = [tap('in', '09:00'), tap('in', '12:00', B), tap('out', '12:00'), tap('out', '15:00', B)];
  expect([result(day), result(day, 'B')]).toEqual([[180], [180]]);
});

test('a break that is never ended runs to the clock-out', () => {
  const day = [tap('in', '09:00'), tap('break_start', '12:00'), tap('out', '17:00')];
  expect(result(day)).toEqual([180, 'open_break']);
  expect(result([...day, tap('break_end', '17:00')])).toEqual([180]);
});

test('repeated taps change nothing, and only a clock-out with no earlier clock-in is flagged', () => {
  const morning = [
    tap('in', '09:00'),
    tap('in', '09:30'),
    tap('break_start', '10:00'),
    tap('break_start', '10:10'),
  ];
  const rest = [
    tap('break_end', '10:30'),
    tap('break_end', '10:40'),
    tap('out', '12:00'),
    tap('out', '12:05'),
  ];
  expect(result([...morning, ...rest])).toEqual([150]);
  expect(result([tap('out', '17:00')])).toEqual([0, 'no_clock_in']);
});

test('claims and voided events add no time', () => {
  const day = [
    tap('in', '07:00', { claim: true }),
    tap('in', '08:00', { voided: true }),
    tap('in', '09:00'),
    tap('out', '10:00'),
  ];
  expect(result(day)).toEqual([60]);
});

test('the running time stands still during a break', () => {
  const { open } = countWorkedTime([tap('in', '09:00'), tap('break_start', '10:00')], ms('10:20'));
  expect(open && runningMs(open, ms('10:20'))).toBe(60 * MINUTE_MS);
});

test("a worker's chip follows their own attendance, and the shift's follows the crew's", () => {
  const shift = { id: 'A', end: toInstant(ms('17:00')), status: 'completed' as const };
  const chip = (events: LedgerEvent[], time: string) =>
    ownStatus(shift, countWorkedTime(events, ms(time)), ms(time));
  expect([chip([], '17:29:59'), chip([], '17:30'), chip([tap('in', '09:00')], '18:00')]).toEqual([
    'scheduled',
    'missed',
    'in_progress',
  ]);

  const crew = { cancelled: false, endMs: ms('17:00'), started: true, openUntilMs: ms('21:00') };
  expect([crewStatus(crew, ms('20:59')), crewStatus(crew, ms('21:00'))]).toEqual([
    'in_progress',
    'completed',
  ]);
});

test('no order of arrival changes the result, and stints never overlap', () => {
  const onTheHour = (hour: number) => toInstant(ms('00:00') + hour * 60 * MINUTE_MS);
  const anyTap = fc
    .tuple(fc.constantFrom(...CLOCK_EVENT_TYPES), fc.constantFrom('A', 'B', 'C'), fc.nat(10), fc.nat(6))
    .map(([type, shiftId, hour, lasts]) =>
      tap(type, onTheHour(hour), { shiftId, cutoffAt: onTheHour(hour + lasts) }),
    );
  const twoOrders = fc
    .array(anyTap, { maxLength: 20, size: 'max' })
    .chain((events) =>
      fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })),
    );

  fc.assert(
    fc.property(twoOrders, ([events, shuffled]) => {
      const time = countWorkedTime(events, NEXT_YEAR);
      expect(countWorkedTime(shuffled, NEXT_YEAR)).toEqual(time);

      const stints = [...time.shifts.values()].flatMap((shift) => shift.stints);
      stints.sort((a, b) => a.startMs - b.startMs || a.endMs - b.endMs);
      expect(
        stints.filter(
          (stint, index) => stint.workedMs < 0 || stint.startMs < (stints[index - 1]?.endMs ?? 0),
        ),
      ).toEqual([]);
    }),
    { seed: 2027, numRuns: 500 },
  );
});

test.each([
  ['2027-03-27', '2027-03-28', 420],
  ['2027-10-30', '2027-10-31', 540],
])('22:00 to 06:00 from %s is paid for the hours that passed', (evening, morning, minutes) => {
  const night = [
    tap('in', localToInstant(evening, '22:00', 'Europe/London')),
    tap('out', localToInstant(morning, '06:00', 'Europe/London')),
  ];
  expect(result(night)).toEqual([minutes]);
});
