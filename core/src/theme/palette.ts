import { brandColors, type BrandColors } from './brand';
import { channelsOf } from './color';
import { FIXED_COLORS, type FixedColors, type Scheme } from './tokens';

export type Palette = FixedColors & BrandColors;
export type ColorToken = keyof Palette;

export function paletteFor(scheme: Scheme, brandColor?: string | null): Palette {
  return { ...FIXED_COLORS[scheme], ...brandColors(brandColor, scheme) };
}

/** A token's name in CSS and in Tailwind's classes: `brandFill` is `brand-fill`. */
export function cssName(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** The values behind the Tailwind theme's colours, such as `{ '--brand-fill': '37 99 235' }`. */
export function cssVariables(palette: Palette): Record<`--${string}`, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([token, color]) => [`--${cssName(token)}`, channelsOf(color).join(' ')]),
  );
}
