import fc from 'fast-check';
import { expect, test } from 'vitest';
import { brandColors } from './brand';
import { contrast } from './color';
import { cssVariables, paletteFor } from './palette';
import { TONES } from './tokens';

test.each([
  ['#2563EB', 'light', '#2563EB', '#FFFFFF', '#2461E6', '#E5ECFD'],
  ['#2563EB', 'dark', '#2E69EC', '#FFFFFF', '#789EF3', '#22365B'],
  ['#FFE600', 'light', '#FFE600', '#111827', '#7A6E00', '#FFFCE0'],
  ['#FFE600', 'dark', '#FFE600', '#111827', '#FFE600', '#4C4F2C'],
  ['#0A0A0A', 'light', '#0A0A0A', '#FFFFFF', '#0A0A0A', '#E2E2E2'],
  ['#0A0A0A', 'dark', '#717171', '#FFFFFF', '#A2A2A2', '#2F3743'],
  ['#7A7A7A', 'light', '#757575', '#FFFFFF', '#6B6B6B', '#EEEEEE'],
  ['#7A7A7A', 'dark', '#828282', '#111827', '#A5A5A5', '#333B46'],
] as const)(
  'an employer who picks %s gets a legible %s theme',
  (color, scheme, brandFill, onBrand, brandText, brandTint) => {
    expect(brandColors(color, scheme)).toMatchObject({ brandFill, onBrand, brandText, brandTint });
  },
);

test('a yellow button gains an edge on the light page, and a blue one needs none', () => {
  expect(brandColors('#FFE600', 'light').brandEdge).toBe('#7A6E00');
  expect(brandColors('#2563EB', 'light').brandEdge).toBe('#2563EB');
});

test.each([null, undefined, '', 'red', '#12', '#GGGGGG'])(
  'the colour %j gives the default theme',
  (color) => {
    expect(cssVariables(paletteFor('light', color))['--brand-fill']).toBe('37 99 235');
  },
);

test('whatever colour an employer picks, all text keeps a contrast of 4.5', () => {
  const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(anyColor, fc.constantFrom('light', 'dark'), (color, scheme) => {
      const palette = paletteFor(scheme, color);
      const ratios = [
        contrast(palette.onBrand, palette.brandFill),
        ...[palette.page, palette.card, palette.brandTint].flatMap((ground) =>
          [palette.brandText, palette.text, palette.secondary].map((ink) => contrast(ink, ground)),
        ),
        ...TONES.map((tone) => contrast(palette.onFill, palette[tone])),
        ...TONES.map((tone) => contrast(palette[`${tone}Ink`], palette[`${tone}Tint`])),
      ];
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 500 },
  );
});
