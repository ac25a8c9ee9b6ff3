import { createContext, use } from 'react';
import type { Palette } from '@shiftlark/core/theme/palette';
import type { DeviceViews } from '../device';

/** Above this text size, whatever sits side by side is stacked. */
export const LARGE_TEXT_SCALE = 1.3;

export interface Theme {
  colors: Palette;
  dark: boolean;
  textScale: number;
  largeText: boolean;
  views: DeviceViews;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider above it.');
  return theme;
}
