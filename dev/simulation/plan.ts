import type { ClockEventType } from '@shiftlark/core/attendance/types';
import { HOUR_MS, MINUTE_MS } from '@shiftlark/core/time/units';
import type { Dice } from './dice';

const SHIFT_MS = 8 * HOUR_MS;
const AUTOMATIC_OUT_AFTER_MS = 4 * HOUR_MS;

/** Minutes from the shift's start, between which each moment of a day falls. The last is past the cutoff. */
const MOMENT_WINDOWS = [
  [-14, 40],
  [150, 230],
  [240, 300],
  [420, 560],
  [740, 800],
] as const;

/** The server has one clock, so everyone's day passes through the same few moments. */
export interface Day {
  startMs: number;
  endMs: number;
  momentsMs: number[];
}

export function planDay(dice: Dice, startMs: number): Day {
  const momentsMs = MOMENT_WINDOWS.map(
    ([from, to]) => startMs + dice.between(from * MINUTE_MS, to * MINUTE_MS),
  );
  return { startMs, endMs: startMs + SHIFT_MS, momentsMs };
}

/** What a worker taps at each moment of a day. */
export type Habit = readonly (ClockEventType | null)[];

export const HABITS: readonly [Habit, ...Habit[]] = [
  ['in', 'break_start', 'break_end', 'out'],
  ['in', 'break_start', 'break_end', 'out'],
  ['in', null, null, 'out'],
  ['in', 'out', 'in', 'out'],
  [null, 'in', 'out', null],
  ['in', 'break_start', null, 'out'],
  ['in', 'break_start', 'break_end', null],
  ['in', null, null, null],
];

export interface Tap {
  type: ClockEventType;
  atMs: number;
}

interface Tally {
  minutes: number;
  stints: { fromMs: number; toMs: number }[];
}

/** Adds up a day's taps as a payroll clerk would. It shares no code with the product, which it is there to check. */
export function tally(taps: readonly Tap[], day: Day): Tally {
  const cutoffMs = day.endMs + AUTOMATIC_OUT_AFTER_MS;
  const stints: Tally['stints'] = [];
  let paidMs = 0;

  for (const [index, { type, atMs }] of taps.entries()) {
    const later = taps.slice(index + 1);
    if (type === 'in' || type === 'break_end') paidMs += (later[0]?.atMs ?? cutoffMs) - atMs;
    if (type === 'in')
      stints.push({ fromMs: atMs, toMs: later.find((tap) => tap.type === 'out')?.atMs ?? cutoffMs });
  }
  return { minutes: Math.round(paidMs / MINUTE_MS), stints };
}

export function isInStint({ stints }: Tally, atMs: number): boolean {
  return stints.some(({ fromMs, toMs }) => fromMs <= atMs && atMs <= toMs);
}
