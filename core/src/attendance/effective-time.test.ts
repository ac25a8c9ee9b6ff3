import { expect, test } from 'vitest';
import { HOUR_MS } from '../time/units';
import { effectiveTime, isLive } from './effective-time';

const ms = (time: string) => Date.parse(`2027-03-01T${time}Z`);

test.each([
  ['a right clock', '11:59:50', '11:59:58', '11:59:50', []],
  ['a clock exactly a minute slow', '11:58:00', '11:59:00', '11:58:00', []],
  ['a clock half a minute fast', '12:00:30', '12:00:30', '12:00:00', []],
  ['ten minutes in the queue', '11:50:00', '12:00:00', '11:50:00', []],
  ['three hours in the queue', '09:00:00', '12:00:00', '09:00:00', ['time_gap']],
  ['a clock two hours slow', '10:00:00', '10:00:00', '12:00:00', ['time_gap', 'clock_skew']],
  ['a clock an hour fast, and an hour in the queue', '12:00:00', '13:00:00', '11:00:00', ['clock_skew']],
  ['a clock that went back past the tap', '11:55:00', '08:00:00', '11:55:00', ['clock_skew']],
  ['a fast clock that was put right', '14:00:00', '12:00:00', '12:00:00', ['time_gap', 'clock_skew']],
])('an event that arrives at noon after %s', (_story, tapped, sent, effective, flags) => {
  expect(effectiveTime(ms(tapped), null, { arrivedMs: ms('12:00'), sentMs: ms(sent) })).toEqual({
    effectiveMs: ms(effective),
    flags,
    offeredMs: null,
  });
});

test('a clock that was changed between tap and sending offers the time that the phone knew', () => {
  const changed = effectiveTime(ms('07:00'), 2 * HOUR_MS, { arrivedMs: ms('12:00'), sentMs: ms('12:00') });
  expect(changed).toEqual({
    effectiveMs: ms('07:00'),
    flags: ['time_gap', 'clock_changed'],
    offeredMs: ms('09:00'),
  });

  const stillSlow = effectiveTime(ms('07:00'), 2 * HOUR_MS, { arrivedMs: ms('12:00'), sentMs: ms('10:00') });
  expect(stillSlow).toEqual({ effectiveMs: ms('09:00'), flags: ['time_gap', 'clock_skew'], offeredMs: null });
});

test('an event is live for two minutes', () => {
  expect([isLive(ms('11:58:00'), ms('12:00')), isLive(ms('11:57:59'), ms('12:00'))]).toEqual([true, false]);
});
