import { expect, test } from 'vitest';
import { moveBy } from '../geo/projection';
import { SECOND_MS } from '../time/units';
import { shouldKeepFix, type TimedPoint } from './route';

const fix = (second: number, northM: number) => ({
  ...moveBy({ lat: 53.48, lng: -2.25 }, { northM }),
  atMs: second * SECOND_MS,
});

function thinRoute(fixes: TimedPoint[], lastKept: TimedPoint | null = null) {
  const kept: TimedPoint[] = [];
  for (const each of fixes) if (shouldKeepFix(each, kept.at(-1) ?? lastKept)) kept.push(each);
  return kept;
}

test('a fix is kept after 60 s or 50 m, counted from the last one kept', () => {
  const walk = [fix(0, 0), fix(59, 0), fix(60, 0), fix(70, 30), fix(80, 49), fix(90, 51), fix(100, 60)];
  expect(thinRoute(walk)).toEqual([fix(0, 0), fix(60, 0), fix(90, 51)]);
  expect(thinRoute(walk.slice(3), fix(60, 0))).toEqual([fix(90, 51)]);
});
