import fc from 'fast-check';
import { expect, test } from 'vitest';
import { haversineM } from '../attendance/verification';
import { frameMap, moveBy, regionAround } from './projection';

const VIEW = { width: 360, height: 200, padding: 20 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test('anywhere on earth, a map shows the whole circle and the worker, at their true distance', () => {
  const sites = fc.record({ lat: between(-70, 70), lng: between(-180, 180), radiusM: between(10, 1000) });
  const offsets = fc.record({ eastM: between(-3000, 3000), northM: between(-3000, 3000) });
  fc.assert(
    fc.property(sites, offsets, (site, offset) => {
      const worker = moveBy(site, offset);
      const { toPixel, pixelsPerM, scale } = frameMap([site, worker], VIEW);
      const [pin, dot] = [toPixel(site), toPixel(worker)];
      for (const { x, y, reach } of [
        { ...pin, reach: site.radiusM * pixelsPerM },
        { ...dot, reach: 0 },
      ]) {
        expect(Math.min(x, y, VIEW.width - x, VIEW.height - y) - reach).toBeGreaterThan(VIEW.padding - 0.01);
      }
      const drawnM = Math.hypot(dot.x - pin.x, dot.y - pin.y) / pixelsPerM;
      expect(Math.abs(drawnM - haversineM(site, worker))).toBeLessThan(3);
      expect(scale.label).toMatch(/^[125]0* k?m$/);
    }),
    { seed: 1 },
  );
});

test('north is up', () => {
  const site = { lat: 53.48, lng: -2.24, radiusM: 150 };
  const { toPixel } = frameMap([site], VIEW);
  expect(toPixel(moveBy(site, { northM: 150 })).y).toBeCloseTo(VIEW.padding);
});

test('a route across the date line is framed as a street, not as the whole world', () => {
  const { lngSpan } = regionAround([
    { lat: -16.8, lng: 179.999 },
    { lat: -16.8, lng: -179.999 },
  ]);
  expect(lngSpan).toBeCloseTo(0.002, 6);
});
