import type { TextStyle } from 'react-native';
import { LARGE_TEXT_SCALE } from './theme';

export const WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

interface TypeStep {
  size: number;
  leading: number;
  weight: keyof typeof WEIGHTS;
  maxScale?: number;
}

const TYPE_SCALE = {
  badge: { size: 12, leading: 16, weight: 'medium', maxScale: LARGE_TEXT_SCALE },
  caption: { size: 14, leading: 19, weight: 'regular' },
  body: { size: 16, leading: 22, weight: 'regular' },
  title: { size: 18, leading: 23, weight: 'semibold' },
  header: { size: 20, leading: 25, weight: 'bold' },
  total: { size: 24, leading: 29, weight: 'bold' },
  clock: { size: 36, leading: 42, weight: 'bold', maxScale: 1.5 },
} satisfies Record<string, TypeStep>;

export type TextVariant = keyof typeof TYPE_SCALE;

/** The phone's text size is applied here, so views that use this turn `allowFontScaling` off. */
export function typeStyle(
  variant: TextVariant,
  textScale: number,
): TextStyle & { fontSize: number; lineHeight: number } {
  const { size, leading, weight, maxScale = Infinity }: TypeStep = TYPE_SCALE[variant];
  const scale = Math.min(textScale, maxScale);
  return { fontSize: size * scale, lineHeight: leading * scale, fontWeight: WEIGHTS[weight] };
}
