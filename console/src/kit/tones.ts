import type { Tone as StatusTone } from '@shiftlark/core/theme/tokens';

export type Tone = StatusTone | 'brand';

/** Tailwind finds only class names that are written out whole. */
export const TINTS: Record<Tone, string> = {
  good: 'bg-good-tint text-good-ink',
  warn: 'bg-warn-tint text-warn-ink',
  bad: 'bg-bad-tint text-bad-ink',
  info: 'bg-info-tint text-info-ink',
  idle: 'bg-idle-tint text-idle-ink',
  brand: 'bg-brand-tint text-brand-text',
};
