/** A colour as `#RRGGBB`. */
export type Hex = string;

export const WHITE: Hex = '#FFFFFF';
export const BLACK: Hex = '#000000';

export function isHex(value: unknown): value is Hex {
  return typeof value === 'string' && /^#[0-9a-f]{6}$/i.test(value);
}

export function channelsOf(color: Hex): [number, number, number] {
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

/** `base` with `share` (0 to 1) of `other` mixed in, per sRGB channel. */
export function mix(base: Hex, other: Hex, share: number): Hex {
  const from = channelsOf(base);
  const to = channelsOf(other);
  const mixed = ([0, 1, 2] as const).map((channel) =>
    Math.round(from[channel] + (to[channel] - from[channel]) * share),
  );
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

function toLinear(channel: number): number {
  const share = channel / 255;
  return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
}

function luminance(color: Hex): number {
  const [red, green, blue] = channelsOf(color);
  return 0.2126 * toLinear(red) + 0.7152 * toLinear(green) + 0.0722 * toLinear(blue);
}

/** The WCAG 2 contrast ratio, from 1 to 21. */
export function contrast(one: Hex, other: Hex): number {
  const [first, second] = [luminance(one), luminance(other)];
  return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
}
