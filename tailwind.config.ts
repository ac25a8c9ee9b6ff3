import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { tailwindTheme } from './core/src/theme/tailwind';

export default {
  content: { relative: true, files: ['./app/**/*.{ts,tsx}', './native/**/*.{ts,tsx}'] },
  presets: [nativewind],
  // The worker can overrule the phone's appearance, which `media` does not allow.
  darkMode: 'class',
  theme: tailwindTheme,
} satisfies Config;
