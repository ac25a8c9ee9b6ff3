import { expect, test } from 'vitest';
import { moveBy } from '../geo/projection';
import { MINUTE_MS } from '../time/units';
import { presenceDuring } from './presence';

const site = { lat: 53.4794, lng: -2.2525, radiusM: 150 };
const span = (from: number, to: number) => ({ startMs: from * MINUTE_MS, endMs: to * MINUTE_MS });
const twoHours = { ...span(0, 120), breaks: [] };

const stay = (from: number, to: number, northM: number, accuracyM = 10) =>
  Array.from({ length: to - from }, (_, minute) => ({
    id: '',
    atMs: (from + minute) * MINUTE_MS,
    accuracyM,
    ...moveBy(site, { northM }),
  }));

test('half an hour away is shown, and a minute more is a gap', () => {
  const errand = (minutes: number) => [
    ...stay(0, 30, 0),
    ...stay(30, 30 + minutes, 900),
    ...stay(30 + minutes, 120, 0),
  ];
  expect(presenceDuring(twoHours, errand(30), site)).toEqual({
    onSiteMinutes: 90,
    awayMinutes: 30,
    unknownMinutes: 0,
    hasGap: false,
  });
  expect(presenceDuring(twoHours, errand(31), site).hasGap).toBe(true);
});

test('time away, vague fixes and silence add up to one gap', () => {
  const route = [...stay(0, 60, 0), ...stay(60, 75, 900), ...stay(75, 85, 0, 800), ...stay(100, 120, 0)];
  expect(presenceDuring(twoHours, route, site)).toEqual({
    onSiteMinutes: 80,
    awayMinutes: 15,
    unknownMinutes: 25,
    hasGap: true,
  });
});

test('lunch may be taken anywhere', () => {
  const route = [...stay(0, 30, 0), ...stay(30, 90, 900), ...stay(90, 120, 0)];
  expect(presenceDuring({ ...twoHours, breaks: [span(30, 90)] }, route, site)).toEqual({
    onSiteMinutes: 60,
    awayMinutes: 0,
    unknownMinutes: 0,
    hasGap: false,
  });
});
