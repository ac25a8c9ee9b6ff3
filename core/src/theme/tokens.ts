import { BLACK, WHITE, type Hex } from './color';

export type Scheme = 'light' | 'dark';
export type Appearance = Scheme | 'system';

export const TONES = ['good', 'warn', 'bad', 'info', 'idle'] as const;
export type Tone = (typeof TONES)[number];

export const CARD_SHADOW = '0px 2px 3px rgba(0, 0, 0, 0.1)';

const IN_BOTH_SCHEMES = {
  good: '#047857',
  warn: '#B45309',
  bad: '#DC2626',
  info: '#2563EB',
  idle: '#4B5563',
  /** Text and icons on a tone's fill. */
  onFill: WHITE,
  /** Behind a company's logo. */
  plate: WHITE,
  scrim: BLACK,
};

const LIGHT = {
  ...IN_BOTH_SCHEMES,
  page: '#F3F4F6',
  card: '#FFFFFF',
  field: '#F3F4F6',
  text: '#111827',
  label: '#374151',
  secondary: '#4B5563',
  /** Legible on `card` only. */
  muted: '#6B7280',
  divider: '#E5E7EB',
  outline: '#6B7280',
  entryFrom: '#EEF2FF',
  entryTo: '#E0E7FF',
  goodInk: '#065F46',
  goodTint: '#D1FAE5',
  warnInk: '#92400E',
  warnTint: '#FEF3C7',
  badInk: '#991B1B',
  badTint: '#FEE2E2',
  infoInk: '#1E40AF',
  infoTint: '#DBEAFE',
  idleInk: '#374151',
  idleTint: '#E5E7EB',
};

export type FixedColors = Record<keyof typeof LIGHT, Hex>;

const DARK: FixedColors = {
  ...IN_BOTH_SCHEMES,
  page: '#111827',
  card: '#1F2937',
  field: '#374151',
  text: '#FFFFFF',
  label: '#D1D5DB',
  secondary: '#D1D5DB',
  muted: '#9CA3AF',
  divider: '#374151',
  outline: '#9CA3AF',
  entryFrom: '#1E293B',
  entryTo: '#0F172A',
  goodInk: '#6EE7B7',
  goodTint: '#064E3B',
  warnInk: '#FCD34D',
  warnTint: '#78350F',
  badInk: '#FCA5A5',
  badTint: '#7F1D1D',
  infoInk: '#93C5FD',
  infoTint: '#1E3A8A',
  idleInk: '#D1D5DB',
  idleTint: '#374151',
};

/** Every colour that does not depend on the employer's. */
export const FIXED_COLORS: Record<Scheme, FixedColors> = { light: LIGHT, dark: DARK };
