import { expect, test } from 'vitest';
import { moveBy } from '../geo/projection';
import { haversineM, isUsableFix, verifyLocation } from './verification';

const site = { lat: 53.4794, lng: -2.2525, radiusM: 150 };
const fix = (northM: number, accuracyM: number | null, mockDetected = false) => ({
  ...moveBy(site, { northM }),
  accuracyM,
  mockDetected,
  atMs: 0,
});

test('distance is measured along the globe, across the date line too', () => {
  expect(haversineM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195.08, 1);
  expect(haversineM({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }) / 1000).toBeCloseTo(
    343.6,
    0,
  );
});

test.each([
  ['249 m away with accuracy 100', fix(249, 100), { verified: true }],
  ['251 m away with accuracy 100', fix(251, 100), { verified: false, reason: 'outside_site' }],
  ['10 m away with accuracy 101', fix(10, 101), { verified: false, reason: 'weak_fix' }],
  ['10 m away and mocked', fix(10, 5, true), { verified: false, reason: 'mock_location' }],
  ['an accuracy of zero', fix(10, 0), { verified: false, reason: 'no_fix', distanceM: null }],
  ['no fix', null, { verified: false, reason: 'no_fix', distanceM: null }],
])('radius 150, %s', (_story, reading, expected) => {
  expect(verifyLocation(reading, site)).toMatchObject(expected);
});

test('a fix over 30 s old, at 0,0 or without an accuracy is no fix', () => {
  expect(isUsableFix(fix(0, 10), 30_000)).toBe(true);
  expect(isUsableFix(fix(0, 10), 30_001)).toBe(false);
  expect(isUsableFix({ ...fix(0, 10), lat: 0, lng: 0 }, 0)).toBe(false);
  expect(isUsableFix(fix(0, null), 0)).toBe(false);
});
