import { untappedEvent } from './flags';
import type { ClockEvent, ClockEventType } from './types';
import { expect, test } from 'vitest';
import { changeOfTimes, likeliestDate, nextToAdd, outcomeOf, startingLines } from './correction-form';

const ZONE = 'Europe/London';
const at = (time: string) => new Date(`2027-06-08T${time}+01:00`).toISOString();
const shift = { id: 'shift', start: at('09:00'), end: at('17:00') };
const NEXT_DAY_MS = Date.parse('2027-06-09T10:00+01:00');

const event = (type: ClockEventType, time: string, more: Partial<ClockEvent> = {}) =>
  untappedEvent({ id: type, userId: 'amara', shiftId: shift.id, type, effectiveAt: at(time), ...more });

function correctClockOut(clockEvents: ClockEvent[], time: string) {
  const lines = startingLines(clockEvents, shift, ZONE, NEXT_DAY_MS).map((line) =>
    line.type === 'out' ? { ...line, time } : line,
  );
  const change = changeOfTimes(clockEvents, lines, ZONE);
  return { ...change, ...outcomeOf(change, { userId: 'amara', clockEvents }, shift, NEXT_DAY_MS) };
}

test('changing the clock-out leaves the clock-in alone, seconds and all', () => {
  expect(correctClockOut([event('in', '08:58:40'), event('out', '17:01:40')], '17:30')).toEqual({
    voids: ['out'],
    events: [{ type: 'out', effectiveAt: at('17:30') }],
    minutes: 511,
    fault: null,
  });
});

test('an automatic clock-out gives way to an entered one, earlier or later', () => {
  const events = [
    event('in', '09:00', { cutoffAt: at('21:00') }),
    event('out', '21:00', { flags: ['automatic'] }),
  ];
  expect(correctClockOut(events, '17:00')).toMatchObject({ voids: [], minutes: 480 });
  expect(correctClockOut(events, '22:00')).toMatchObject({ voids: [], minutes: 780 });
});

test('the form offers the planned times for a missed shift, and an empty line for whatever else is missing', () => {
  const offered = (events: ClockEvent[]) =>
    startingLines(events, shift, ZONE, NEXT_DAY_MS).map(({ type, time }) => `${type} ${time}`.trim());
  expect(offered([])).toEqual(['in 09:00', 'out 17:00']);
  expect(offered([event('in', '07:00', { claim: true })])).toEqual(['in 09:00', 'out 17:00']);
  expect(offered([event('out', '17:05')])).toEqual(['in', 'out 17:05']);
  expect(offered([event('in', '09:00'), event('break_start', '12:00'), event('out', '17:00')])).toEqual([
    'in 09:00',
    'break_start 12:00',
    'break_end',
    'out 17:00',
  ]);
});

test.each<[ClockEventType[], string]>([
  [[], '+in +out'],
  [['in', 'out'], 'in out +in +out'],
  [['in', 'break_start', 'break_end'], 'in break_start break_end +out'],
  [['break_start', 'break_end', 'out'], '+in break_start break_end out'],
  [['in', 'in', 'out'], 'in +out in out'],
  [['in', 'out', 'out'], 'in out +in out'],
])('to the lines %j the form offers to add what makes whole stints: %s', (lines, expected) => {
  const { types, place } = nextToAdd(lines.map((type) => ({ type })));
  const added = types.map((type) => `+${type}`);
  expect([...lines.slice(0, place), ...added, ...lines.slice(place)].join(' ')).toBe(expected);
});

test('a clock-out before the clock-in is a fault', () => {
  expect(correctClockOut([event('in', '09:00'), event('out', '17:00')], '08:00').fault).toBe(
    'unpaired_event',
  );
});

test('a time on the wrong day is a fault, but a stint that was already too long can be mended bit by bit', () => {
  const dayBefore = (time: string) => `2027-06-07T${time}+01:00`;
  const faultOfClockIn = (effectiveAt: string, was: ClockEvent) => {
    const week = { userId: 'amara', clockEvents: [was, event('out', '17:00')] };
    return outcomeOf({ voids: [was.id], events: [{ type: 'in', effectiveAt }] }, week, shift, NEXT_DAY_MS)
      .fault;
  };
  expect(faultOfClockIn(dayBefore('09:00'), event('in', '09:10'))).toBe('too_long');
  expect(faultOfClockIn(dayBefore('17:00'), event('in', '09:10'))).toBeNull();
  expect(
    faultOfClockIn(dayBefore('09:00'), event('in', '08:00', { effectiveAt: dayBefore('08:00') })),
  ).toBeNull();
});

test('on a night shift an evening time is on its first day, and a morning time on the next', () => {
  const night = { start: at('22:00'), end: '2027-06-09T05:00:00Z' };
  const days = ['22:45', '23:59', '00:00', '09:30'].map((time) => likeliestDate('out', time, night, ZONE));
  expect(days).toEqual(['2027-06-08', '2027-06-08', '2027-06-09', '2027-06-09']);
});

test('removing an automatic clock-out pays up to the real one that came after it', () => {
  const clockEvents = [
    event('in', '09:00', { cutoffAt: at('21:00') }),
    event('out', '21:00', { id: 'automatic', flags: ['automatic'] }),
    event('out', '22:30:10'),
  ];
  const lines = startingLines(clockEvents, shift, ZONE, NEXT_DAY_MS).filter(({ time }) => time !== '21:00');
  const change = changeOfTimes(clockEvents, lines, ZONE);
  expect(outcomeOf(change, { userId: 'amara', clockEvents }, shift, NEXT_DAY_MS)).toEqual({
    minutes: 810,
    fault: null,
  });
});
